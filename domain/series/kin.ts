import type { Post } from '../posts/post';

/** The same for dates that count as one thing: those of a series, or imported ones of one name. */
export function kinOf({ id, title, series, origin, authorGroupId }: Post): string {
  return origin ? `${authorGroupId}/${origin.calendarId}/${title}` : (series?.id ?? id);
}
