import { audiencesOfPost } from '@/domain/audiences';
import type { Post } from '@/domain/posts/post';
import { isSeriesDate, saysTheSame, type SeriesDate } from '@/domain/series/dates';

import { posts } from '../core/collections';
import type { Transaction } from '../core/transaction';
import { readDates } from './readDates';
import { reviewCards } from './reviewCards';

/**
 * Hides or restores, along with a reported date, the dates that say the same. Otherwise the next
 * of them would take its card, and a moderator would have to hide a year one week at a time.
 * Returns the ids of those dates.
 */
export async function setAlikeDatesHidden(
  tx: Transaction,
  reported: Post,
  hidden: boolean,
): Promise<string[]> {
  if (!isSeriesDate(reported)) return [];
  const goesAlong = (date: SeriesDate): boolean =>
    hidden
      ? date.status !== 'hidden' && saysTheSame(date, reported)
      : date.series.hiddenWith === reported.id;
  const dates = await readDates(tx, reported.series.id);
  const alike = dates.filter((date) => date.id !== reported.id && goesAlong(date));

  const status = hidden ? 'hidden' : 'published';
  for (const date of alike) {
    tx.update(posts().doc(date.id), {
      status,
      audiences: audiencesOfPost({ ...date, status }),
      series: { ...date.series, hiddenWith: hidden ? reported.id : null },
    });
  }
  // From now on its own case decides about the reported date.
  tx.update(posts().doc(reported.id), { series: { ...reported.series, hiddenWith: null } });
  reviewCards(tx, reported);
  return alike.map(({ id }) => id);
}
