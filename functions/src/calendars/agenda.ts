import type { User } from '@/domain/accounts/user';
import { isGroupAudience, sharesAudience } from '@/domain/audiences';
import { CALENDAR_LIMITS } from '@/domain/calendars/calls';
import { isEvent, type EventPost } from '@/domain/events/eventPost';

import { posts } from '../core/collections';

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

/** The events in which the person has a place, as far as they may still read them. */
export async function readAcceptedEvents(user: User, since: number): Promise<EventPost[]> {
  const accepted = await readEvents('event.acceptedIds', user.id, since);
  return accepted.filter((post) => sharesAudience(user.audiences, post.audiences));
}

export async function readAgenda(user: User, since: number): Promise<EventPost[]> {
  const lists = await Promise.all([
    readAcceptedEvents(user, since),
    ...user.audiences.filter(isGroupAudience).map((group) => readEventsFor(group, since)),
  ]);
  return [...new Map(lists.flat().map((post) => [post.id, post])).values()];
}
