import { readableAudiences } from '@/domain/accounts/audiences';
import type { User } from '@/domain/accounts/user';
import { helps } from '@/domain/events/answer';
import type { Attendance } from '@/domain/events/attendance';
import type { EventPost } from '@/domain/events/eventPost';
import { earliestEventEnd } from '@/domain/events/shiftTimes';
import type { AttendanceState } from '@/domain/participants';
import { OWN_ANSWER_LIMITS } from '@/domain/postBase/ownAnswers';
import { SHIFT_LIMITS } from '@/domain/shifts/shift';
import { fromToday } from '@/domain/time/days';
import type { Source } from '@/lib/sync/source';
import { call } from './call';
import { eventSource } from './eventSource';
import { listSource, orderedBy } from './sources';

/** The events in which the person has a shift or waits for one. */
export function helpedEventsSource(user: User, now: number): Source<EventPost> {
  const period = fromToday(earliestEventEnd(now));
  return eventSource({
    name: 'helped events',
    period,
    pageSize: OWN_ANSWER_LIMITS.entries,
    audiences: readableAudiences(user),
    selection: { userId: user.id, asksFor: helps, scopes: [], includes: () => true },
  });
}

/** The names of an event's helpers, all at once. */
export function helpersSource(postId: string): Source<Attendance> {
  return listSource<Attendance>({
    collection: 'attendance',
    filters: [
      ['postId', '==', postId],
      ['helps', '==', true],
    ],
    order: orderedBy('updatedAt'),
    pageSize: SHIFT_LIMITS.helpers,
  });
}

export async function takeShift(
  postId: string,
  shiftId: string,
  taking: boolean,
): Promise<AttendanceState> {
  return (await call('takeShift', { postId, shiftId, taking })).state;
}
