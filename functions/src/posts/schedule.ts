import { audience } from '@/domain/accounts/audiences';
import { audiencesOfPost } from '@/domain/postBase/basePost';
import type { Post } from '@/domain/posts/post';
import { advanced } from '@/domain/posts/publication';
import { posts, users } from '../core/collections';
import { enqueue, scheduleOnce, type JobKind } from '../core/jobs';
import type { Transaction } from '../core/transaction';
import { announce } from '../notifications/announce';
import { subjectOf } from '../notifications/subjects';
import { aboutPost } from '../postBase/notices';
import { isOpenGroup } from '../postBase/openGroup';
import { indexPost } from '../search/entries';
import { announcePost } from './announcePost';
import { withdrawNotifications } from './hiddenPosts';
import { areaOf } from './postAreas';

export function scheduleNextPhase(tx: Transaction, { id, schedule, phase }: Post): void {
  const dueAt = phase === 'scheduled' ? schedule?.publishAt : schedule?.showUntil;
  if (dueAt && phase !== 'ended') scheduleOnce(tx, followSchedule, { postId: id }, dueAt);
}

/** Shows or ends a post. A job for a time that was changed since finds nothing to do. */
export const followSchedule: JobKind<{ postId: string }> = {
  name: 'followSchedule',
  async step({ postId }, { tx, now }) {
    const before = await tx.get(posts().doc(postId));
    if (!before?.schedule) return null;
    const changes = advanced(before.schedule, before, now);
    if (changes.phase === before.phase) return null;
    if (changes.phase === 'shown' && !(await clearedToAppear(tx, before))) return null;

    const audiences = audiencesOfPost({ ...before, ...changes });
    const post = { ...before, ...changes, audiences };
    tx.update(posts().doc(postId), { ...changes, audiences });
    indexPost(post, { tx }, areaOf(post.type).searchId?.(post));
    scheduleNextPhase(tx, post);
    if (post.phase === 'ended') {
      enqueue(tx, withdrawNotifications, { postId });
      areaOf(post.type).afterEnding?.(post, { tx, actorId: null, now });
    } else {
      announcePost(post, { tx });
    }
    return null;
  },
};

/** A suspension also stops what its person had scheduled. The post then waits for another editor to save it. */
async function clearedToAppear(tx: Transaction, post: Post): Promise<boolean> {
  const { authorGroupId, authorUserId } = post;
  if (!authorGroupId || !(await isOpenGroup(authorGroupId))) return false;
  const writer = authorUserId ? await tx.get(users().doc(authorUserId)) : undefined;
  if (!writer?.suspended) return true;

  const subject = subjectOf(posts().doc(post.id), { phase: 'scheduled', schedule: post.schedule });
  announce(
    tx,
    // With a `postId` it would reach only readers, of which the post has none yet.
    {
      ...aboutPost(post),
      postId: null,
      subject,
      kind: 'postNotPublished',
      params: {},
      category: 'essential',
      actorId: null,
    },
    { audiences: [audience.editors(authorGroupId)] },
  );
  return false;
}
