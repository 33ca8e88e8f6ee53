import { FieldValue } from 'firebase-admin/firestore';

import { deleteCommentCall, type Comment } from '@/domain/comments/comment';
import { refuseUnless } from '@/domain/refusal';

import { residentCall } from '../core/callable';
import { comments, posts } from '../core/collections';
import { deleteForGood } from '../core/sends';
import { transact, type Transaction } from '../core/transaction';

export const deleteComment = residentCall(
  deleteCommentCall,
  ({ commentId }, { user, now }) =>
    transact(async (tx) => {
      const comment = await tx.get(comments().doc(commentId));
      if (!comment) return;
      refuseUnless(comment.authorUserId === user.id, 'forbidden');
      await removeComment(tx, comment, now);
    }),
  { whileSuspended: true },
);

export async function removeComment(tx: Transaction, comment: Comment, now: number): Promise<void> {
  const postRef = posts().doc(comment.postId);
  if (!comment.hidden && (await tx.get(postRef))) {
    tx.update(postRef, { commentCount: FieldValue.increment(-1) });
  }
  deleteForGood(tx, comments().doc(comment.id), now);
}
