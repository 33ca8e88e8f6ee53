import { audience, audiencesWhenShown } from '@/domain/accounts/audiences';
import { fullName, isGuest, type User } from '@/domain/accounts/user';
import { dotted } from '@/domain/dotted';
import { distinctEvents, isAskedTo } from '@/domain/events/agenda';
import { periodOfSpan, type DaySpan } from '@/domain/events/calls';
import { EVENT_LIMITS } from '@/domain/events/event';
import { isEvent, type EventPost } from '@/domain/events/eventPost';
import { entriesOfFamily, organises, type RollCallEntry } from '@/domain/events/rollCall';
import { answersIn, NO_SIGN_UPS } from '@/domain/events/signUps';
import { groupBy } from '@/domain/groupBy';
import { mayInGroup, roleIn } from '@/domain/groups/roles';
import { momentText } from '@/domain/i18n/dates';
import { refuseUnless } from '@/domain/refusal';
import type { Period } from '@/domain/time/days';
import { posts, signUps } from '../core/collections';
import { readMembers, teamsOf } from '../core/memberships';
import type { TableContext } from './eventTables';
import { sortedByName } from './rollCall';
import type { Cell, Table } from './tableFiles';

async function readOwnMembers(groupId: string, { tx, viewer }: TableContext): Promise<User[]> {
  refuseUnless(mayInGroup(viewer, groupId, 'administer'), 'forbidden');
  return sortedByName(await readMembers(tx, [audience.group(groupId)]));
}

export async function membersTable(groupId: string, context: TableContext): Promise<Table> {
  const { viewer, translator } = context;
  const { t } = translator;

  function rowsOf(member: User): Cell[][] {
    const teams = Object.values(member.teams ?? {}).filter((team) => team.groupId === groupId);
    const listed = (some: typeof teams): string =>
      some
        .map(({ name }) => name)
        .sort()
        .join(', ');
    const role = dotted(
      t(`groups.roles.${roleIn(member, groupId) ?? 'member'}`),
      isGuest(member) && t('guests.guest'),
    );
    const dependants = (member.dependants ?? []).filter(({ groupIds }) =>
      groupIds.includes(groupId),
    );
    return [
      [member.lastName, member.firstName, '', role, listed(teams)],
      ...dependants.map(({ firstName, teamIds }) => [
        '',
        firstName,
        fullName(member),
        '',
        listed(teams.filter(({ id }) => teamIds.includes(id))),
      ]),
    ];
  }

  const columns = ['lastName', 'firstName', 'inCareOf', 'role', 'teams'] as const;
  return {
    title: t('tables.members'),
    subtitle: viewer.groups[groupId]?.name ?? '',
    header: columns.map((column) => t(`tables.columns.${column}`)),
    rows: (await readOwnMembers(groupId, context)).flatMap(rowsOf),
  };
}

const MARKS = {
  present: '●',
  absent: '×',
  accepted: '○',
  declined: '–',
  waitlisted: '…',
  unanswered: '?',
};
const COUNTED = ['present', 'absent', 'accepted', 'declined'] as const;

type Mark = keyof typeof MARKS;

/** Once anyone is ticked off, whoever is not, and has not declined, was absent. */
function markOf({ state, isPresent }: RollCallEntry, isTickedOff: boolean): Mark {
  if (isPresent) return 'present';
  return isTickedOff && (state === 'accepted' || state === 'unanswered') ? 'absent' : state;
}

/** A row for each member and enrolled dependant, and a column for each date. */
export async function attendanceTable(
  groupId: string,
  span: DaySpan,
  context: TableContext,
): Promise<Table> {
  const { tx, viewer, translator } = context;
  const { t } = translator;
  const period = periodOfSpan(span);
  const members = await readOwnMembers(groupId, context);
  const events = await readOrganisedDates(groupId, period, context);
  const stored = await tx.getAll(events.map(({ id }) => signUps().doc(id)));
  const dates = events.map((post, index) => {
    const all = stored[index] ?? NO_SIGN_UPS;
    return {
      post,
      answers: answersIn(all),
      present: all.present,
      isTickedOff: Object.keys(all.present).length > 0,
    };
  });
  const cells = new Map(
    Object.entries(MARKS).map(([mark, short]) => [
      mark,
      { short, long: t(`answers.states.${mark as Mark}`) },
    ]),
  );

  function rowsOf(member: User): Cell[][] {
    const marked = dates.flatMap(({ post, answers, present, isTickedOff }) => {
      const reply = { answer: answers.get(member.id), present: present[member.id] };
      const entries = isAskedTo(member, post)
        ? entriesOfFamily(member, reply, { post, viewer })
        : [];
      return entries.map((entry) => ({ ...entry, post, mark: markOf(entry, isTickedOff) }));
    });
    return groupBy(marked, ({ id }) => id).map((own) => {
      const byDate = new Map(own.map(({ post, mark }) => [post, cells.get(mark)]));
      return [
        own[0]?.dependantId ? `${own[0].name} (${fullName(member)})` : fullName(member),
        ...COUNTED.map((counted) => own.filter(({ mark }) => mark === counted).length),
        ...events.map((post) => byDate.get(post) ?? ''),
      ];
    });
  }

  const dateText = (moment: number): string => momentText(translator, moment, 'date');
  return {
    title: t('tables.attendance'),
    subtitle: dotted(
      viewer.groups[groupId]?.name,
      `${dateText(span.from)} – ${dateText(span.until)}`,
    ),
    legend: dotted(...[...cells.values()].map(({ short, long }) => `${short} ${long}`)),
    header: [
      t('tables.columns.name'),
      ...COUNTED.map((mark) => t(`answers.states.${mark}`)),
      ...events.map(({ title, event }) => dotted(dateText(event.startsAt), title)),
    ],
    rows: members.flatMap(rowsOf),
  };
}

/** The dates of the group and its teams that took or take place, and whose declines the viewer may see. */
async function readOrganisedDates(
  groupId: string,
  period: Period,
  { tx, viewer }: TableContext,
): Promise<EventPost[]> {
  const teams = await tx.query(teamsOf(groupId));
  const shown = [audience.group(groupId), ...teams.map(({ id }) => audience.team(id))].map((key) =>
    posts().where('audiences', 'array-contains', key),
  );
  // "Show until" takes an event's audiences, but it took place all the same.
  const ended = posts().where('authorGroupId', '==', groupId).where('phase', '==', 'ended');
  const lists = await Promise.all(
    [...shown, ended].map((some) =>
      tx.query(
        some
          .where('event.startsAt', '>=', period.startsAt)
          .where('event.startsAt', '<', period.endsAt)
          .limit(EVENT_LIMITS.datesInSpan + 1),
      ),
    ),
  );
  const events = distinctEvents(
    lists
      .flat()
      .map((doc) => doc.data())
      .filter(isEvent),
  );
  refuseUnless(events.length <= EVENT_LIMITS.datesInSpan, 'spanTooLong', 'until');
  return events
    .filter((post) => post.status !== 'hidden' && !post.event.cancelled && organises(viewer, post))
    .map((post) => ({ ...post, audiences: audiencesWhenShown(post) }));
}
