import { COMMENT_LIMITS, saveCommentCall, type Comment } from '@/domain/comments/comment';
import type { Post } from '@/domain/posts/post';
import { refuseUnless } from '@/domain/refusal';
import { readByline } from '../core/bylines';
import { residentCall } from '../core/callable';
import { comments, posts } from '../core/collections';
import { readForSend } from '../core/sends';
import { transact, type Transaction } from '../core/transaction';
import { readOpenPost } from '../postBase/access';
import { notifyOfComment, readRecentCommenters } from './notices';

export const saveComment = residentCall(
  saveCommentCall,
  async ({ id, sendId, postId, body }, { user, services, now }) => {
    // Read once, since the transaction starts again whenever someone else was quicker.
    const [byline, commenterIds] = await Promise.all([
      readByline(user.id, services),
      readRecentCommenters(postId),
    ]);
    await transact(async (tx) => {
      const ref = comments().doc(id);
      const { before, isRepeat, sendIds } = await readForSend(tx, ref, sendId);
      if (isRepeat) return;
      const post = await readOpenPost(tx, postId, user);
      const text = { body, sendIds, updatedAt: now };
      if (before) {
        refuseUnless(before.authorUserId === user.id && before.postId === postId, 'forbidden');
        tx.update(ref, body === before.body ? { sendIds } : text);
      } else {
        addComment(tx, post, { ...byline, ...text, id, postId, hidden: false, createdAt: now });
        await notifyOfComment(tx, post, user, commenterIds);
      }
    });
  },
  { hourlyLimit: COMMENT_LIMITS.hourly },
);

function addComment(tx: Transaction, post: Post, comment: Comment): void {
  tx.set(comments().doc(comment.id), comment);
  tx.update(posts().doc(post.id), { commentCount: post.commentCount + 1 });
}
