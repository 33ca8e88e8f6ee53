import { isImported } from '@/domain/calendarImport/importedPost';
import type { Post } from '@/domain/posts/post';
import { kinOf } from '@/domain/series/kin';

import { indexNextNamesake, namesakesOf } from '../calendarImport/namesakes';
import type { Transaction } from '../core/transaction';
import { enqueue } from '../jobs/job';
import { placeCards } from './placeCards';

/**
 * Settles anew which date stands for its kin, after one was saved, cancelled, hidden or deleted, or
 * its open shifts changed.
 */
export function reviewCards(tx: Transaction, post: Post): void {
  if (!tx.isFirst(`cards/${kinOf(post)}`)) return;
  if (post.series) enqueue(tx, placeCards, { seriesId: post.series.id });
  if (isImported(post)) enqueue(tx, indexNextNamesake, namesakesOf(post));
}
