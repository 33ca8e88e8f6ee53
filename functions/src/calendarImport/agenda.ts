import { MAX_AGENDA_DATES } from '@/domain/calendarImport/limits';
import { byStart, isEvent, type EventPost } from '@/domain/events/eventPost';

import { posts } from '../core/collections';

/** The group's own events that are not over, imported or not. */
export async function readOwnEvents(groupId: string, now: number): Promise<EventPost[]> {
  const { docs } = await posts()
    .where('authorGroupId', '==', groupId)
    .where('event.endsAt', '>', now)
    .limit(MAX_AGENDA_DATES)
    .get();
  return docs
    .map((doc) => doc.data())
    .filter(isEvent)
    .sort(byStart);
}
