import type { Case } from '@/domain/moderation/case';

import { changeCommentCount } from '../comments/commentCount';
import { comments, posts } from '../core/collections';
import type { Change } from './cases';
import { setPostHidden } from './hidePost';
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

async function setCommentHidden(commentId: string, hidden: boolean, { tx }: Change): Promise<void> {
  const comment = await tx.get(comments().doc(commentId));
  if (!comment || comment.hidden === hidden) return;
  tx.update(comments().doc(commentId), { hidden });
  await changeCommentCount(tx, comment.postId, hidden ? -1 : 1);
  const postRef = posts().doc(comment.postId);
  if (hidden && (await tx.get(postRef))) tx.update(postRef, { hasHiddenComments: true });
}
