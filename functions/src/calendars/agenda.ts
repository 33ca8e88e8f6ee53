import type { User } from '@/domain/accounts/user';
import { isGroupAudience, sharesAudience } from '@/domain/audiences';
import { CALENDAR_LIMITS } from '@/domain/calendars/calls';
import { isEvent, type EventPost } from '@/domain/events/eventPost';
import { dutiesIn, earliestEventEnd } from '@/domain/shifts/duties';

import { posts } from '../core/collections';
import { asCalendarEntry } from '../shifts/calendarEntries';

async function readEvents(list: string, member: string, since: number): Promise<EventPost[]> {
  const { docs } = await posts()
    .where(list, 'array-contains', member)
    .where('event.endsAt', '>', since)
    .orderBy('event.endsAt')
    .orderBy('event.startsAt')
    .limit(CALENDAR_LIMITS.events)
    .get();
  return docs.map((doc) => doc.data()).filter(isEvent);
}

/** The events for one audience, such as a group's, that end after `since`. */
export function readEventsFor(audienceKey: string, since: number): Promise<EventPost[]> {
  return readEvents('audiences', audienceKey, since);
}

/** The events that list the person, as far as they may still read them. */
async function readOwn(list: string, user: User, since: number): Promise<EventPost[]> {
  const own = await readEvents(list, user.id, since);
  return own.filter((post) => sharesAudience(user.audiences, post.audiences));
}

/** The events and the shifts in which the person has a place. */
export async function readCommitments(user: User, since: number): Promise<EventPost[]> {
  const [accepted, helped] = await Promise.all([
    readOwn('event.acceptedIds', user, since),
    readOwn('event.helperIds', user, earliestEventEnd(since)),
  ]);
  return [...accepted, ...dutiesIn(helped, user.id, since).map(asCalendarEntry)];
}

export async function readAgenda(user: User, since: number): Promise<EventPost[]> {
  const lists = await Promise.all([
    readCommitments(user, since),
    ...user.audiences.filter(isGroupAudience).map((group) => readEventsFor(group, since)),
  ]);
  return [...new Map(lists.flat().map((post) => [post.id, post])).values()];
}
