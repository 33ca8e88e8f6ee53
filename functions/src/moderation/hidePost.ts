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
  const context = { ...change, actorId: null };
  const post = await change.tx.get(posts().doc(targetId));
  if (!post) return null;

  // Also hides the series' dates with the same text, so that a moderator need not hide each.
  const siblings = (await areaOf(post.type).readSiblings?.(post, context)) ?? [];
  const alike = siblings.filter(
    (date) => date.id !== post.id && dequal(evidenceOfPost(date), evidenceOfPost(post)),
  );
  for (const one of [post, ...alike].filter(({ status }) => status !== 'hidden')) {
    followHiding(setStatus(change, one, 'hidden', one === post ? undefined : post.id), context);
  }
  return post.status === 'hidden' ? statusBefore : post.status;
}

export async function restorePost(
  { targetId, statusBefore, isUnannounced = false }: Case,
  reviewed: string[],
  change: Change,
): Promise<void> {
  const { tx } = change;
  function show(hidden: Post, status: Post['status']): Post {
    const shown = setStatus(change, hidden, status);
    areaOf(shown.type).afterRestoring?.(shown, { ...change, actorId: null }, isUnannounced);
    return shown;
  }

  const along = await tx.query(posts().where('hiddenWith', '==', targetId));
  const dates = along.map((doc) => doc.data()).filter(({ id }) => id !== targetId);
  const isReviewed = (date: Post): boolean => reviewed.includes(versionOf(evidenceOfPost(date)));
  dates.filter(isReviewed).forEach((date) => show(date, 'published'));
  await keepForReview(
    dates.filter((date) => !isReviewed(date)),
    change,
  );

  const post = await tx.get(posts().doc(targetId));
  if (!post) return;
  const restored = show(post, statusBefore ?? 'published');
  if (isUnannounced && !areaOf(post.type).announcesItself?.(post)) {
    // No date of a hidden series is in the feed, until a job picks one again.
    announcePost({ ...restored, inFeed: post.section === 'feed' }, change);
  }
}

function setStatus(
  { tx }: Change,
  post: Post,
  status: Post['status'],
  hiddenWith: string | FieldValue = FieldValue.delete(),
): Post {
  const audiences = audiencesOfPost({ ...post, status });
  tx.update(posts().doc(post.id), { status, audiences, hiddenWith });
  return { ...post, status, audiences };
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
