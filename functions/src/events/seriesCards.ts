import { isImported, seriesKey } from '@/domain/events/eventPost';
import { cardOf, helpCardOf, listing } from '@/domain/events/seriesDates';
import type { Post } from '@/domain/posts/post';
import { needsHelpUntil } from '@/domain/shifts/shift';
import { posts } from '../core/collections';
import { enqueue, scheduleOnce, type JobKind } from '../core/jobs';
import { Transaction } from '../core/transaction';
import { indexPost } from '../search/entries';
import { importedSeriesOf, indexNextNamesake } from './importedSeries';
import { readDates } from './readDates';

/**
 * Hands a series' cards, in the feed and under Help, on from date to date. All dates were created
 * at the same moment, so a card keeps its place in its list, and costs its reader one read.
 */
export const placeCards: JobKind<{ seriesId: string }> = {
  name: 'placeCards',
  async step({ seriesId }, { tx, now }) {
    const dates = await readDates(tx, seriesId);
    const card = cardOf(dates, now);
    const helpCard = helpCardOf(dates, now);
    for (const date of dates) {
      const flags = { ...listing(date === card), inHelp: date === helpCard };
      if (flags.inFeed !== date.inFeed || flags.inHelp !== date.inHelp) {
        tx.update(posts().doc(date.id), flags);
      }
    }
    if (card) indexPost(card, { tx });
    if (dates[0]) tx.touch(posts().doc(dates[0].id));

    for (const dueAt of [card?.event.endsAt, helpCard && needsHelpUntil(helpCard.event, now)]) {
      if (dueAt && dueAt > now) scheduleOnce(tx, placeCards, { seriesId }, dueAt);
    }
    return null;
  },
};

/** Lists and search show one date of a series. Call this when a change may make it another. */
export function refreshSeriesCards(tx: Transaction, post: Post): void {
  if (!tx.isFirst(`cards/${seriesKey(post)}`)) return;
  if (post.series) enqueue(tx, placeCards, { seriesId: post.series.id });
  if (isImported(post)) enqueue(tx, indexNextNamesake, importedSeriesOf(post));
}
