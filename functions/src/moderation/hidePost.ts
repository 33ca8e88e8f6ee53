import { dequal } from 'dequal';
import { FieldValue } from 'firebase-admin/firestore';
import type { Case } from '@/domain/moderation/case';
import { evidenceOfPost } from '@/domain/moderation/report';
import { audiencesOfPost } from '@/domain/postBase/basePost';
import type { Post } from '@/domain/posts/post';
import { notifications, posts } from '../core/collections';
import { enqueue, type JobKind } from '../core/jobs';
import { deleteSome } from '../core/paging';
import { areaOf } from '../posts/postAreas';
import type { Change } from './cases';

/** Hides or restores the post. Returns the status to which a hidden one will return. */
export async function setPostHidden(
  { targetId: postId, hiddenBy, statusBefore }: Case,
  change: Change,
): Promise<Case['statusBefore']> {
  const { tx } = change;
  // Also when the reported date has been deleted since.
  if (!hiddenBy) await restoreAlike(postId, change);
  const post = await tx.get(posts().doc(postId));
  if (!post) return null;

  const whenShown = post.status === 'hidden' ? (statusBefore ?? 'published') : post.status;
  if (hiddenBy) {
    setStatus(change, post, 'hidden');
    await hideAlike(post, change);
    return whenShown;
  }
  setStatus(change, post, whenShown);
  return null;
}

function setStatus(
  { tx, now }: Change,
  post: Post,
  status: Post['status'],
  hiddenWith: string | FieldValue = FieldValue.delete(),
): void {
  const audiences = audiencesOfPost({ ...post, status });
  tx.update(posts().doc(post.id), { status, audiences, hiddenWith });
  const area = areaOf(post.type);
  const changed = { ...post, status, audiences };
  if (status === 'hidden') {
    enqueue(tx, withdrawNotifications, { postId: post.id });
    area.afterHiding?.(changed, { tx, actorId: null, now });
  } else if (post.status === 'hidden') {
    area.afterRestoring?.(changed, { tx, actorId: null, now });
  }
}

/** Dates that say the same go along, or a moderator would hide a year one week at a time. */
async function hideAlike(reported: Post, change: Change): Promise<void> {
  const evidence = evidenceOfPost(reported);
  const context = { ...change, actorId: null };
  for (const date of (await areaOf(reported.type).readSiblings?.(reported, context)) ?? []) {
    const isAlike = date.id !== reported.id && dequal(evidenceOfPost(date), evidence);
    if (isAlike && date.status !== 'hidden') setStatus(change, date, 'hidden', reported.id);
  }
}

async function restoreAlike(reportedId: string, change: Change): Promise<void> {
  const alike = await change.tx.query(posts().where('hiddenWith', '==', reportedId));
  alike.forEach((date) => setStatus(change, date.data(), 'published'));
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
