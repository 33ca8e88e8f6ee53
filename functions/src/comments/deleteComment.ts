import { deleteCommentCall, mayDeleteComment, type Comment } from '@/domain/comments/comment';
import { refuseUnless } from '@/domain/refusal';

import { residentCall } from '../core/callable';
import { comments } from '../core/collections';
import { deleteForGood } from '../core/sends';
import { transact, type Transaction } from '../core/transaction';
import { withdrawOutdated } from '../notifications/subjects';
import { changeCommentCount } from './commentCount';

export const deleteComment = residentCall(
  deleteCommentCall,
  ({ commentId }, { user, now }) =>
    transact(async (tx) => {
      const comment = await tx.get(comments().doc(commentId));
      if (!comment) return;
      refuseUnless(mayDeleteComment(user, comment), 'forbidden');
      await removeComment(tx, comment, now);
    }),
  { whileSuspended: true },
);

export async function removeComment(tx: Transaction, comment: Comment, now: number): Promise<void> {
  if (!comment.hidden) await changeCommentCount(tx, comment.postId, -1);
  deleteForGood(tx, comments().doc(comment.id), now);
  withdrawOutdated(tx, comments().doc(comment.id));
}
