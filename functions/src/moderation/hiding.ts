import { FieldValue } from 'firebase-admin/firestore';

import { audiencesOfPost } from '@/domain/audiences';
import type { Case } from '@/domain/moderation/case';

import { comments, notifications, posts } from '../core/collections';
import { deleteSome, enqueue, type JobKind } from '../jobs/job';
import { closeIfDue } from '../polls/closing';
import { setAlikeDatesHidden } from '../series/hideAlike';
import type { Change } from './cases';
import { setSuspended } from './suspensions';

/** Hides the target, or restores it for `null`, as far as it still exists. Returns the new case. */
export async function setHidden(
  before: Case,
  hiddenBy: Case['hiddenBy'],
  change: Change,
): Promise<Case> {
  const after = { ...before, hiddenBy };
  switch (after.targetType) {
    case 'post':
      return { ...after, statusBefore: await setPostHidden(after, change) };
    case 'comment':
      await setCommentHidden(after.targetId, hiddenBy !== null, change);
      return after;
    case 'user':
      await setSuspended(after.targetId, hiddenBy !== null, change);
      return after;
  }
}

async function setPostHidden(
  { targetId: postId, hiddenBy, statusBefore }: Case,
  { tx, now }: Change,
): Promise<Case['statusBefore']> {
  const post = await tx.get(posts().doc(postId));
  if (!post) return null;
  const whenShown = post.status === 'hidden' ? (statusBefore ?? 'published') : post.status;
  const status = hiddenBy ? 'hidden' : whenShown;
  tx.update(posts().doc(postId), { status, audiences: audiencesOfPost({ ...post, status }) });
  // A poll's time may have run out while it was hidden.
  closeIfDue(tx, { ...post, status }, now);
  const postIds = [postId, ...(await setAlikeDatesHidden(tx, post, hiddenBy !== null))];
  if (hiddenBy) postIds.forEach((id) => enqueue(tx, withdrawNotifications, { postId: id }));
  return hiddenBy ? whenShown : null;
}

async function setCommentHidden(commentId: string, hidden: boolean, { tx }: Change): Promise<void> {
  const comment = await tx.get(comments().doc(commentId));
  if (!comment || comment.hidden === hidden) return;
  tx.update(comments().doc(commentId), { hidden });
  const postRef = posts().doc(comment.postId);
  if (await tx.get(postRef)) {
    tx.update(postRef, { commentCount: FieldValue.increment(hidden ? -1 : 1) });
  }
}

/** Notifications quote a post's title, so they go when it is hidden. */
export const withdrawNotifications: JobKind<{ postId: string }> = {
  name: 'withdrawNotifications',
  async step({ postId }, { tx }) {
    const post = await tx.get(posts().doc(postId));
    if (post?.status !== 'hidden') return null;
    const quoting = notifications.all().where('postId', '==', postId);
    return (await deleteSome(tx, [quoting])) ? { postId } : null;
  },
};
