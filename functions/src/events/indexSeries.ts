import { seriesKey, type EventPost } from '@/domain/events/eventPost';
import { cardOf } from '@/domain/events/seriesDates';
import { groupBy } from '@/domain/groupBy';
import type { StepContext } from '../core/jobs';
import { digest } from '../core/secrets';
import { indexPost, searchableText } from '../search/entries';

/** A series is found once. The key of an imported one holds its title, which is not safe in an id. */
export function searchIdOf(post: EventPost): string {
  return post.origin ? digest(seriesKey(post)) : seriesKey(post);
}

/** Indexes the series' card, and one date for each set of words or readers that the card does not have. */
export function indexSeries(card: EventPost, dates: EventPost[], { tx, now }: StepContext): void {
  for (const alike of groupBy(dates, (date) => [date.audiences, searchableText(date)])) {
    const next = !alike.includes(card) && cardOf(alike, now);
    if (next) indexPost(next, { tx }, digest(next.id));
  }
  // Last, since one of those dates may have held the series' entry, and has just deleted it.
  indexPost(card, { tx }, searchIdOf(card));
}
