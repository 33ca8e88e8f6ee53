/** A sold item or a settled request stays in the lists for a day, so that people see how it ended. */
import { DAY } from '@/domain/durations';
import { EVERYONE } from '@/domain/postBase/basePost';
import type { Post } from '@/domain/posts/post';
import { posts } from '../core/collections';
import { scheduleOnce, type JobKind } from '../core/jobs';
import { indexPost } from '../search/entries';
import type { ChangeContext } from './postArea';

type Change = Pick<ChangeContext, 'tx' | 'now'>;

export function settle(post: Post, { tx, now }: Change): void {
  if (post.settledAt) return;
  tx.update(posts().doc(post.id), { settledAt: now });
  scheduleOnce(tx, leaveLists, { postId: post.id }, now + DAY);
}

export function reopen(post: Post, { tx }: Change): void {
  if (!post.settledAt) return;
  const changes = { settledAt: null, listedFor: EVERYONE };
  tx.update(posts().doc(post.id), changes);
  indexPost({ ...post, ...changes }, { tx });
}

export function settleWithoutAuthor(post: Post, change: Change): void {
  settle(post, change);
  if (post.listedFor !== EVERYONE) change.tx.update(posts().doc(post.id), { listedFor: null });
}

export const leaveLists: JobKind<{ postId: string }> = {
  name: 'leaveLists',
  async step({ postId }, { tx, now }) {
    const post = await tx.get(posts().doc(postId));
    if (!post?.settledAt || now < post.settledAt + DAY) return null;
    const listedFor = post.authorGroupId ?? post.authorUserId;
    tx.update(posts().doc(postId), { listedFor });
    indexPost({ ...post, listedFor }, { tx });
    return null;
  },
};
