import type { Post } from '@/domain/posts/post';
import { cardOf, listing } from '@/domain/series/dates';

import { posts } from '../core/collections';
import type { Transaction } from '../core/transaction';
import { enqueue, type JobKind } from '../jobs/job';
import { scheduleOnce } from '../jobs/scheduleOnce';
import { readDates } from './readDates';

/** After a date was added, moved, cancelled, hidden or deleted. */
export function reviewCards(tx: Transaction, { series }: Post): void {
  if (series && tx.isFirst(`cards/${series.id}`)) enqueue(tx, placeCards, { seriesId: series.id });
}

/**
 * Hands a series' card on from date to date. All dates were created at the same moment, so the
 * card keeps its place in the feed, and still costs its reader one read.
 */
export const placeCards: JobKind<{ seriesId: string }> = {
  name: 'placeCards',
  async step({ seriesId }, { tx, now }) {
    const dates = await readDates(tx, seriesId);
    const card = cardOf(dates, now);
    for (const date of dates) {
      const isCard = date === card;
      if (isCard !== date.inFeed) tx.update(posts().doc(date.id), listing(isCard));
    }
    if (dates[0]) tx.touch(posts().doc(dates[0].id));

    const dueAt = card?.event.endsAt ?? 0;
    if (dueAt > now) scheduleOnce(tx, placeCards, { seriesId }, dueAt);
    return null;
  },
};
