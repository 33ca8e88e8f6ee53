import type { Case } from '@/domain/moderation/case';
import type { Change } from '../cases/cases';
import { setMessageHidden } from '../chat/hiddenMessages';
import { changeCommentCount } from '../comments/commentCount';
import { notifyOfComment, readRecentCommenters } from '../comments/notices';
import { comments, posts, users } from '../core/collections';
import { withdrawOutdated } from '../notifications/subjects';
import { hidePost, restorePost } from './hidePost';
import { setSuspended } from './suspensions';

/** Hides the target, as far as it still exists. Returns the new case. */
export async function hideTarget(
  before: Case,
  hiddenBy: 'reports' | 'moderator',
  change: Change,
): Promise<Case> {
  if (before.targetType === 'post') {
    return { ...before, hiddenBy, statusBefore: await hidePost(before, change) };
  }
  await SWITCHES[before.targetType](before, true, change);
  return { ...before, hiddenBy };
}

/** The reverse. Of the dates hidden along with a post, those in a `reviewed` version come back. */
export async function restoreTarget(
  before: Case,
  reviewed: string[],
  change: Change,
): Promise<Case> {
  if (before.targetType === 'post') await restorePost(before, reviewed, change);
  else await SWITCHES[before.targetType](before, false, change);
  return { ...before, hiddenBy: null, statusBefore: null, isUnannounced: false };
}

const SWITCHES = {
  comment: setCommentHidden,
  message: ({ targetId }, hidden, { tx }) => setMessageHidden(tx, targetId, hidden),
  user: ({ targetId }, hidden, change) => setSuspended(targetId, hidden, change),
} satisfies Record<string, (of: Case, hidden: boolean, change: Change) => Promise<void>>;

async function setCommentHidden(
  { targetId, isUnannounced }: Case,
  hidden: boolean,
  { tx }: Change,
): Promise<void> {
  const comment = await tx.get(comments().doc(targetId));
  const post = comment && (await tx.get(posts().doc(comment.postId)));
  if (!post || comment.hidden === hidden) return;
  tx.update(comments().doc(comment.id), { hidden });
  await changeCommentCount(tx, post.id, hidden ? -1 : 1);
  if (hidden) {
    tx.update(posts().doc(post.id), { hasHiddenComments: true });
    return withdrawOutdated(tx, comments().doc(comment.id));
  }

  const writerId = isUnannounced && comment.authorUserId;
  const writer = writerId && (await tx.get(users().doc(writerId)));
  if (writer)
    await notifyOfComment(tx, { post, comment, writer }, await readRecentCommenters(post.id));
}
