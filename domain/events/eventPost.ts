import type { BasePost } from '../postBase/basePost';
import type { SeriesDetails } from '../series/series';
import { needsHelp, type StaffedEvent } from '../shifts/shift';
import type { EventDetails } from './event';
import type { FileDigests, Origin } from './origin';

export interface EventPost extends BasePost<'event'> {
  event: EventDetails;
  /** While it is hidden: the event as its attendees last knew it. */
  eventWhenHidden?: EventDetails;
  series?: SeriesDetails;
  /** Only on a date that came from a calendar file. */
  origin?: Origin;
  fileDigests?: FileDigests;
}

export type ImportedPost = EventPost & { origin: Origin; fileDigests: FileDigests };

export function isEvent(post: BasePost | null | undefined): post is EventPost {
  return post?.type === 'event';
}

export function isImported(post: BasePost | undefined): post is ImportedPost {
  return isEvent(post) && post.origin !== undefined;
}

type Dated = { id: string; event: Pick<EventDetails, 'startsAt'> };

/** Ties go by id, as they do in Firestore. */
export function byStart(one: Dated, other: Dated): number {
  const byId = Number(one.id > other.id) - Number(one.id < other.id);
  return one.event.startsAt - other.event.startsAt || byId;
}

/** Equal for all dates of a series. Imported dates that share a title count as one. */
export function seriesKey({ id, title, series, origin, authorGroupId }: EventPost): string {
  return origin ? `${authorGroupId}/${origin.calendarId}/${title}` : (series?.id ?? id);
}

/** Help shows one date of a series, which `placeCards` picks. No other date lists itself there. */
export function isUnderHelp(
  event: StaffedEvent,
  before: EventPost | undefined,
  now: number,
): boolean {
  return needsHelp(event, now) && (!before?.series || before.inHelp);
}
