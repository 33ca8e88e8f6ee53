import { FieldValue } from 'firebase-admin/firestore';

import { posts } from '../core/collections';
import type { Transaction } from '../core/transaction';

/** Counts a comment in or out, unless its post is gone. */
export async function changeCommentCount(
  tx: Transaction,
  postId: string,
  by: 1 | -1,
): Promise<void> {
  const ref = posts().doc(postId);
  if (await tx.get(ref)) tx.update(ref, { commentCount: FieldValue.increment(by) });
}
