import {
  audiencesInGroup,
  followedAudiences,
  memberAudiences,
  publicAudiences,
  sharesAudience,
  readableAudiences,
} from '@/domain/accounts/audiences';
import type { Account, User } from '@/domain/accounts/user';
import { agendaOf, stateOf } from '@/domain/events/agenda';
import type { Attendance } from '@/domain/events/attendance';
import { type AnswerInput } from '@/domain/events/calls';
import type { EventPost } from '@/domain/events/eventPost';
import { isGoing, type AttendanceState } from '@/domain/participants';
import { fromToday, restOfWeek, wholeMonth, type Period } from '@/domain/time/days';
import type { Source } from '@/lib/sync/source';
import { call } from './call';
import { eventSource } from './eventSource';
import type { Filter } from './query';
import { listSource, orderedBy } from './sources';

/** The stretch of time that a list of events covers. */
export interface Span {
  name: string;
  period: Period;
  pageSize: number;
}

export const span = {
  upcoming: (now: number): Span => ({ name: 'upcoming', period: fromToday(now), pageSize: 20 }),
  week: (now: number): Span => ({ name: 'week', period: restOfWeek(now), pageSize: 20 }),
  // The grid marks every day, so a month comes in one piece.
  month(moment: number): Span {
    const period = wholeMonth(moment);
    return { name: `month ${period.startsAt}`, period, pageSize: 1000 };
  },
};

export function eventsSource(account: Account, within: Span): Source<EventPost> {
  const name = `events ${within.name}`;
  return eventSource({ ...within, name, audiences: followedAudiences(account) });
}

export function acceptedSource({ user }: Account, within: Span): Source<EventPost> {
  return eventSource({
    ...within,
    name: `accepted ${within.name}`,
    audiences: readableAudiences(user),
    selection: {
      userId: user.id,
      asksFor: ({ state }) => state === 'accepted',
      scopes: [
        { audiences: memberAudiences(user), filters: [['event.everyoneComes', '==', true]] },
      ],
      includes: (post, answers) => stateOf(user, post, answers[post.id]) === 'accepted',
    },
  });
}

/** Not by `authorGroupId`: the emulator fails on the rule that tests it when a query sets it to null. */
function writtenBy({ id }: User): Filter[] {
  return [
    ['authorGroup', '==', null],
    ['authorUserId', '==', id],
  ];
}

/** What the person goes to or organises, whatever My region says, and all of the groups named. */
export function ownEventsSource(
  user: User,
  within: Span,
  allFor: string[] = [],
): Source<EventPost> {
  return eventSource({
    ...within,
    name: `own ${within.name}`,
    audiences: readableAudiences(user),
    selection: {
      userId: user.id,
      asksFor: ({ state, audiences }) => isGoing(state) && !sharesAudience(allFor, audiences),
      scopes: [
        { audiences: allFor },
        { audiences: publicAudiences(user), filters: writtenBy(user) },
      ],
      includes: (post, answers) => agendaOf(user, [post], answers).some(({ shift }) => !shift),
    },
  });
}

/** What the person attends, waits for or organises, and every event of their groups. */
export function agendaSource(user: User, now: number): Source<EventPost> {
  // Only the first page is cached, and the agenda should be whole offline.
  const within = { name: 'agenda', period: fromToday(now), pageSize: 100 };
  return ownEventsSource(user, within, memberAudiences(user));
}

/** All of a group's events for its members, and its public ones for everyone else. */
export function groupAgendaSource(user: User, groupId: string, now: number): Source<EventPost> {
  const list = { ...span.upcoming(now), name: `agenda ${groupId}` };
  if (groupId in user.groups)
    return eventSource({ ...list, audiences: audiencesInGroup(user, groupId) });
  const filters: Filter[] = [['authorGroupId', '==', groupId]];
  return eventSource({ ...list, audiences: publicAudiences(user), filters });
}

export function attendeesSource(postId: string, state: AttendanceState): Source<Attendance> {
  return listSource<Attendance>({
    collection: 'attendance',
    filters: [
      ['postId', '==', postId],
      ['state', '==', state],
    ],
    order: orderedBy('updatedAt'),
  });
}

export async function answerEvent(answer: AnswerInput): Promise<AttendanceState> {
  return (await call('answerEvent', answer)).state;
}

export function cancelEvent(postId: string): Promise<void> {
  return call('cancelEvent', { postId });
}
