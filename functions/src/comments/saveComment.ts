import {
  COMMENT_LIMITS,
  groupsToCommentAs,
  mayDeleteComment,
  saveCommentCall,
} from '@/domain/comments/comment';
import type { Comment } from '@/domain/comments/comment';
import { authorGroupOf, saveResult } from '@/domain/postBase/basePost';
import type { Post } from '@/domain/posts/post';
import { refuseUnless } from '@/domain/refusal';
import { caseTargetOfComment, type Change } from '../cases/cases';
import { holdForReview, listedWordsIn } from '../cases/wordList';
import { readByline } from '../core/bylines';
import { residentCall } from '../core/callable';
import { comments, posts } from '../core/collections';
import { readForSend } from '../core/sends';
import { transact } from '../core/transaction';
import { readOpenPost } from '../postBase/access';
import { readGroupToWriteAs } from '../postBase/authorship';
import { notifyOfComment, readRecentCommenters } from './notices';

export const saveComment = residentCall(
  saveCommentCall,
  ({ id, sendId, postId, body, authorGroupId = null }, { user, services, now }) => {
    // Read at most once, since the transaction starts again whenever someone else was quicker.
    let commenterIds: string[] | undefined;

    async function startComment(): Promise<Omit<Comment, 'body' | 'sendIds' | 'updatedAt'>> {
      const group = authorGroupId ? await readGroupToWriteAs(authorGroupId) : null;
      const byline = await readByline(user.id, services);
      const author = { ...byline, authorGroupId, authorGroup: group && authorGroupOf(group) };
      return { ...author, id, postId, hidden: false, createdAt: now };
    }

    return transact(async (tx) => {
      const ref = comments().doc(id);
      const { before, isRepeat, sendIds } = await readForSend(tx, ref, sendId);
      const isOwn = before?.authorUserId === user.id;
      if (isRepeat) return saveResult(isOwn && before.hidden);
      const post = await readOpenPost(tx, postId, user);
      const mayWrite = before
        ? isOwn && before.postId === postId && mayDeleteComment(user, before)
        : !authorGroupId || groupsToCommentAs(user, post).includes(authorGroupId);
      refuseUnless(mayWrite, 'forbidden');
      refuseUnless(before || !post.noComments, 'commentsOff');
      if (body === before?.body) {
        tx.update(ref, { sendIds });
        return saveResult(before.hidden);
      }

      const written = { ...(before ?? (await startComment())), body, sendIds, updatedAt: now };
      const comment = await storeComment(written, !before, post, { tx, services, now });
      if (!before && !comment.hidden) {
        commenterIds ??= await readRecentCommenters(postId);
        await notifyOfComment(tx, { post, comment, writer: user }, commenterIds);
      }
      return saveResult(comment.hidden);
    });
  },
  { hourlyLimit: COMMENT_LIMITS.hourly },
);

/** Stores the comment, as hidden if it has to wait for a moderator, and keeps the post's count. */
async function storeComment(
  written: Comment,
  isNew: boolean,
  post: Post,
  change: Change,
): Promise<Comment> {
  const { tx } = change;
  const target = caseTargetOfComment(written, post);
  const words = written.hidden ? [] : await listedWordsIn(tx, target);
  const isHeld = words.length > 0;
  const comment = { ...written, hidden: written.hidden || isHeld };
  tx.set(comments().doc(comment.id), comment);
  if (isNew || isHeld) {
    tx.update(posts().doc(post.id), {
      commentCount: post.commentCount + Number(isNew) - Number(isHeld),
      ...(isHeld && { hasHiddenComments: true }),
    });
  }
  if (isHeld) await holdForReview(target, { words, isUnannounced: isNew }, change);
  return comment;
}
