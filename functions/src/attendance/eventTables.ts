import type { User } from '@/domain/accounts/user';
import { dotted } from '@/domain/dotted';
import { helpersIn } from '@/domain/events/attendance';
import type { EventPost } from '@/domain/events/eventPost';
import { timesOfShift } from '@/domain/events/shiftTimes';
import { timesText } from '@/domain/i18n/dates';
import type { Translator } from '@/domain/i18n/translator';
import { placesLeft } from '@/domain/participants';
import type { Shift } from '@/domain/shifts/shift';
import type { Transaction } from '../core/transaction';
import { attendance } from '../events/attendance';
import { readOrganised, readRollCall } from './rollCall';
import type { Cell, Table } from './tableFiles';

export interface TableContext {
  tx: Transaction;
  viewer: User;
  translator: Translator;
  now: number;
}

/** Paper outlasts the year, so dates are written as if from another. */
const ANOTHER_YEAR = 0;

function subtitleOf({ title, event }: EventPost, translator: Translator): string {
  return dotted(title, timesText(translator, event, ANOTHER_YEAR, 'longDay'), event.place);
}

export async function participantsTable(
  postId: string,
  { tx, viewer, translator }: TableContext,
): Promise<Table> {
  const { t } = translator;
  const organised = await readOrganised(tx, postId, viewer);
  const columns = ['name', 'inCareOf', 'answer', 'extraGuests', 'reason', 'present'] as const;
  return {
    title: t('tables.participants'),
    subtitle: subtitleOf(organised.post, translator),
    header: columns.map((column) => t(`tables.columns.${column}`)),
    rows: (await readRollCall(tx, organised)).map((entry) => [
      entry.name,
      entry.dependantId ? entry.userName : '',
      t(`answers.states.${entry.state}`),
      entry.extraGuests || '',
      entry.reason,
      entry.isPresent ? 'x' : '',
    ]),
  };
}

/** A place that is still open has a row too, to be filled in by hand. */
export async function helpersTable(
  postId: string,
  { tx, viewer, translator, now }: TableContext,
): Promise<Table> {
  const { t } = translator;
  const { post } = await readOrganised(tx, postId, viewer);
  const docs = await tx.query(
    attendance().where('postId', '==', postId).where('helps', '==', true).orderBy('updatedAt'),
  );
  const helpers = docs.map((doc) => doc.data());
  const startOf = (shift: Shift): number => shift.hours?.from ?? Number.MAX_SAFE_INTEGER;

  function rowsOf(shift: Shift): Cell[][] {
    const when = shift.hours
      ? timesText(translator, timesOfShift(post.event, shift), now, 'longDay')
      : t('shifts.thing.name');
    const named = (state: 'accepted' | 'waitlisted'): string[][] =>
      helpersIn(helpers, shift.id, state).map(({ authorName }) => [
        authorName ?? '',
        t(`answers.states.${state}`),
      ]);
    const open = Array.from({ length: placesLeft(shift) }, () => ['', t('tables.open')]);
    return [...named('accepted'), ...open, ...named('waitlisted')].map((who) => [
      shift.label,
      when,
      ...who,
    ]);
  }

  return {
    title: t('tables.helpers'),
    subtitle: subtitleOf(post, translator),
    header: (['shift', 'time', 'name', 'answer'] as const).map((column) =>
      t(`tables.columns.${column}`),
    ),
    rows: [...post.event.shifts]
      .sort((one, other) => startOf(one) - startOf(other))
      .flatMap(rowsOf),
  };
}
