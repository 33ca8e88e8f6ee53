import { dequal } from 'dequal';
import { FieldValue } from 'firebase-admin/firestore';
import type { Case } from '@/domain/moderation/case';
import { evidenceOfPost } from '@/domain/moderation/report';
import { audiencesOfPost } from '@/domain/postBase/basePost';
import type { Post } from '@/domain/posts/post';
import { logStep, readOrOpenCase, storeCase, caseTargetOfPost, type Change } from '../cases/cases';
import { notifyAuthor, notifyModerators } from '../cases/notices';
import { posts } from '../core/collections';
import { announcePost } from '../posts/announcePost';
import { followHiding } from '../posts/hiddenPosts';
import { areaOf } from '../posts/postAreas';
import { versionOf } from './versions';

/** Returns the status to which the post will return. */
export async function hidePost(
  { targetId, statusBefore }: Case,
  change: Change,
): Promise<Case['statusBefore']> {
  const post = await change.tx.get(posts().doc(targetId));
  if (!post) return null;
  setStatus(change, post, 'hidden');
  await hideAlike(post, change);
  return post.status === 'hidden' ? statusBefore : post.status;
}

export async function restorePost(
  { targetId, statusBefore, isUnannounced }: Case,
  reviewed: string[],
  change: Change,
): Promise<void> {
  const { tx } = change;
  // Also when the reported date has been deleted since.
  await restoreAlike(targetId, reviewed, change);
  const post = await tx.get(posts().doc(targetId));
  if (!post) return;
  const restored = setStatus(change, post, statusBefore ?? 'published');
  // No date of a hidden series is in the feed, until a job picks one again.
  if (isUnannounced) announcePost({ ...restored, inFeed: post.section === 'feed' }, change);
}

function setStatus(
  { tx, now }: Change,
  post: Post,
  status: Post['status'],
  hiddenWith: string | FieldValue = FieldValue.delete(),
): Post {
  const audiences = audiencesOfPost({ ...post, status });
  tx.update(posts().doc(post.id), { status, audiences, hiddenWith });
  const changed = { ...post, status, audiences };
  const context = { tx, actorId: null, now };
  const [wasHidden, isHidden] = [post.status === 'hidden', status === 'hidden'];
  if (isHidden && !wasHidden) followHiding(changed, context);
  if (wasHidden && !isHidden) areaOf(post.type).afterRestoring?.(changed, context);
  return changed;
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

async function restoreAlike(reportedId: string, reviewed: string[], change: Change): Promise<void> {
  const along = await change.tx.query(posts().where('hiddenWith', '==', reportedId));
  const dates = along.map((doc) => doc.data()).filter(({ id }) => id !== reportedId);
  const isReviewed = (date: Post): boolean => reviewed.includes(versionOf(evidenceOfPost(date)));
  dates.filter(isReviewed).forEach((date) => setStatus(change, date, 'published'));
  await keepForReview(
    dates.filter((date) => !isReviewed(date)),
    change,
  );
}

/** Dates that say something else by now stay hidden, along with the first of them. */
async function keepForReview(dates: Post[], change: Change): Promise<void> {
  const [first] = dates;
  if (!first) return;
  dates.forEach(({ id }) => change.tx.update(posts().doc(id), { hiddenWith: first.id }));
  const target = caseTargetOfPost(first);
  const opened = await readOrOpenCase(target, change);
  storeCase({ ...opened, state: 'open', hiddenBy: 'edit' }, change);
  logStep(opened.id, { step: 'editedWhileHidden', evidence: target.evidence }, change);
  notifyModerators(opened, 'textHeld', change);
  await notifyAuthor(opened, { outcome: 'editedWhileHidden' }, change);
}
