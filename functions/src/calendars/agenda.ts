import { isGroupAudience, sharesAudience } from '@/domain/accounts/audiences';
import type { User } from '@/domain/accounts/user';
import { CALENDAR_LIMITS } from '@/domain/calendars/calls';
import { dotted } from '@/domain/dotted';
import { dutiesIn, earliestEventEnd, type Duty } from '@/domain/events/duties';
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

/** A shift as an event of its own, which a calendar replaces when the shift or its event moves. */
function asCalendarEntry({ id, post, shift, ...times }: Duty): EventPost {
  const sequence = post.event.sequence + shift.sequence;
  return {
    ...post,
    id,
    title: dotted(shift.label, post.title),
    event: { ...post.event, ...times, sequence },
  };
}
