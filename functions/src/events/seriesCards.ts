import { isImported, seriesKey, type EventPost } from '@/domain/events/eventPost';
import { cardOf, helpCardOf, listing } from '@/domain/events/seriesDates';
import { needsHelpUntil } from '@/domain/shifts/shift';
import { posts } from '../core/collections';
import { enqueue, scheduleOnce, type JobKind } from '../core/jobs';
import { Transaction } from '../core/transaction';
import { importedSeriesOf, indexNextImportedDate } from './importedSeries';
import { indexSeries } from './indexSeries';
import { readDates } from './readDates';

/**
 * Picks the date that the feed shows of a series, and the one that Help shows, now and after each
 * date. All dates share one `createdAt`, so the series keeps its position in those lists.
 */
export const placeCards: JobKind<{ seriesId: string }> = {
  name: 'placeCards',
  async step({ seriesId }, context) {
    const { tx, now } = context;
    const dates = await readDates(tx, seriesId);
    const card = cardOf(dates, now);
    const helpCard = helpCardOf(dates, now);
    for (const date of dates) {
      const flags = { ...listing(date === card), inHelp: date === helpCard };
      if (flags.inFeed !== date.inFeed || flags.inHelp !== date.inHelp) {
        tx.update(posts().doc(date.id), flags);
      }
    }
    if (card) indexSeries(card, dates, context);
    if (dates[0]) tx.touch(posts().doc(dates[0].id));

    for (const dueAt of [card?.event.endsAt, helpCard && needsHelpUntil(helpCard.event, now)]) {
      if (dueAt && dueAt > now) scheduleOnce(tx, placeCards, { seriesId }, dueAt);
    }
    return null;
  },
};

/** Lists and search show one date of a series. Call this when a change may make it another. */
export function refreshSeriesCards(tx: Transaction, post: EventPost): void {
  if (!tx.isFirst(`cards/${seriesKey(post)}`)) return;
  if (post.series) enqueue(tx, placeCards, { seriesId: post.series.id });
  if (isImported(post)) enqueue(tx, indexNextImportedDate, importedSeriesOf(post));
}
