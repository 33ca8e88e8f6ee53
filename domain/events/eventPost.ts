import type { Post } from '../posts/post';
import { needsHelp, type StaffedEvent } from '../shifts/shift';
import type { EventDetails } from './event';
import type { Origin } from './origin';

export type EventPost = Post & { event: EventDetails };

export function isEvent(post: Post | undefined): post is EventPost {
  return post?.event !== undefined;
}

/** Ties go by id, as they do in Firestore. */
export function byStart(one: EventPost, other: EventPost): number {
  const byId = Number(one.id > other.id) - Number(one.id < other.id);
  return one.event.startsAt - other.event.startsAt || byId;
}

/** A series is under Help once, so a date of one gets there only when that card is handed to it. */
export function isUnderHelp(event: StaffedEvent, before: Post | undefined, now: number): boolean {
  return needsHelp(event, now) && (!before?.series || before.inHelp);
}

/** Equal for all dates of a series. Imported dates that share a title count as one. */
export function seriesKey({ id, title, series, origin, authorGroupId }: Post): string {
  return origin ? `${authorGroupId}/${origin.calendarId}/${title}` : (series?.id ?? id);
}

export type ImportedPost = EventPost & { origin: Origin };

export function isImported(post: Post | undefined): post is ImportedPost {
  return post?.origin !== undefined;
}
