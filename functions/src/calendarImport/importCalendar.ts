import {
  importCalendarCall,
  type AgendaImport,
  type AgendaReport,
} from '@/domain/calendarImport/calls';
import { HOURLY_IMPORTS, MAX_AGENDA_DATES } from '@/domain/calendarImport/limits';
import { MEMBERS_ONLY } from '@/domain/events/origin';
import { mayInGroup } from '@/domain/groups/roles';
import { mayManage } from '@/domain/postBase/basePost';
import { refuseUnless } from '@/domain/refusal';
import { residentCall, type ResidentContext } from '../core/callable';
import { posts } from '../core/collections';
import { tombstoneOf } from '../core/sends';
import { transact } from '../core/transaction';
import { readAuthorship } from '../postBase/authorship';
import { requireOpenGroup } from '../postBase/openGroup';
import { readOwnEvents } from './agenda';
import { inCommits } from './commits';
import { readComingYear, type AgendaFile } from './fileDates';
import { calendarsIn, recognise } from './pairing';
import { planImport, type Step } from './plan';
import { keyOf } from './reader/identity';
import { describeCalendars, reportOn } from './report';
import { unretiredId } from './retiredIds';
import { writeDate, type ImportContext } from './writeDate';

export const importCalendar = residentCall(
  importCalendarCall,
  async (input, context) => {
    const { groupId } = input;
    const { user, now } = context;
    refuseUnless(mayInGroup(user, groupId, 'postAsGroup'), 'forbidden');
    const authorship = await readAuthorship({ authorGroupId: groupId }, context);
    const { authorGroup } = authorship.author;
    refuseUnless(authorGroup, 'notFound');

    const file = await readComingYear(input.ics, now, authorGroup.name);
    const { steps, report } = await prepare(file, input, context);
    const overruledIds = input.overruledIds ?? [];
    if (!input.dryRun) await carryOut(steps, { ...context, ...authorship, groupId, overruledIds });
    return report;
  },
  { hourlyLimit: HOURLY_IMPORTS },
);

async function prepare(
  file: AgendaFile,
  input: AgendaImport,
  { user, now }: ResidentContext,
): Promise<{ steps: Step[]; report: AgendaReport }> {
  const { groupId } = input;
  const agenda = await readOwnEvents(groupId, now);
  const calendars = calendarsIn(agenda);
  // Not random, so that two imports of one file at the same time write the same posts.
  const idOfFile = keyOf(
    [...calendars.keys()],
    file.dates.map(({ key }) => key),
  );
  const [newCalendarId, calendarId] = await Promise.all([
    unretiredId(groupId, idOfFile),
    unretiredId(groupId, input.calendarId ?? recognise(file, calendars) ?? idOfFile),
  ]);
  const standing = calendars.get(calendarId)?.find(({ origin }) => !origin.cancelled);
  const readers = input.readers ?? standing?.origin.readers ?? MEMBERS_ONLY;

  // A date that has gone to a team is neither changed by other editors nor shown to them.
  const closedIds = new Set(agenda.filter((post) => !mayManage(user, post)).map(({ id }) => id));
  const planned = planImport(file, agenda, { groupId, calendarId, readers }, now);
  const steps = await withoutDeleted(planned.filter(({ postId }) => !closedIds.has(postId)));
  const report = reportOn(steps, file, agenda);
  refuseUnless(agenda.length + report.added.length <= MAX_AGENDA_DATES, 'agendaFull');
  const known = describeCalendars(calendarsIn(agenda.filter(({ id }) => !closedIds.has(id))));
  return { steps, report: { ...report, calendarId, newCalendarId, known, readers } };
}

/** A date that an editor has deleted does not come back. */
async function withoutDeleted(steps: Step[]): Promise<Step[]> {
  const tombstones = steps.map(({ postId }) => tombstoneOf(posts().doc(postId)));
  const found = await transact((tx) => tx.getAll(tombstones));
  return steps.filter((_, index) => !found[index]);
}

/** If this is cut short, importing the file again does what is left. */
async function carryOut(
  steps: Step[],
  context: Omit<ImportContext, 'tx' | 'heldByTitle'>,
): Promise<void> {
  const possible = steps.filter(({ outcome }) => outcome !== 'tooLong');
  for (const some of inCommits(possible)) {
    await transact(async (tx) => {
      const [stored] = await Promise.all([
        tx.getAll(some.map(({ postId }) => posts().doc(postId))),
        requireOpenGroup(tx, context.groupId),
      ]);
      const commit = { ...context, tx, heldByTitle: new Map<string, string>() };
      for (const [index, step] of some.entries()) await writeDate(step, stored[index], commit);
    });
  }
}
