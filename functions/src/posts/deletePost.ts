import { chunksOf, MAX_ALTERNATIVES } from '@/domain/chunks';
import { mediaUrlsOf } from '@/domain/postBase/basePost';
import { deletePostCall } from '@/domain/posts/calls';
import type { Post } from '@/domain/posts/post';
import { residentCall } from '../core/callable';
import { bookmarks, comments, posts } from '../core/collections';
import { enqueue, type JobKind } from '../core/jobs';
import { deleteSome } from '../core/paging';
import { searchEntries } from '../core/searchEntries';
import { deleteForGood } from '../core/sends';
import { transact, type Transaction } from '../core/transaction';
import { withdrawOutdated, withdrawPosts } from '../notifications/subjects';
import { discardPictures } from '../pictures/pictures';
import { readDeletablePost } from '../postBase/access';
import { ALL_POST_AREAS, areaOf } from './postAreas';
import { allThanks } from './thankPost';

export const deletePost = residentCall(
  deletePostCall,
  ({ postId }, { user, now }) =>
    transact(async (tx) => removePost(tx, await readDeletablePost(tx, postId, user), now)),
  { whileSuspended: true },
);

export function removePost(tx: Transaction, post: Post, now: number): void {
  deleteForGood(tx, posts().doc(post.id), now);
  if (post.phase === 'scheduled') withdrawOutdated(tx, posts().doc(post.id));
  discardPictures(tx, mediaUrlsOf(post));
  areaOf(post.type).afterDeletion?.(post, { tx, actorId: null, now });
  tx.gather(clearUpAfterPosts.name, post.id, (all) =>
    chunksOf(all, MAX_ALTERNATIVES).forEach((postIds) =>
      enqueue(tx, clearUpAfterPosts, { postIds }),
    ),
  );
}

/** One job for many posts, since a query costs a read even if it finds nothing. */
export const clearUpAfterPosts: JobKind<{ postIds: string[] }> = {
  name: 'clearUpAfterPosts',
  async step({ postIds }, context) {
    const { tx } = context;
    if (await withdrawPosts(postIds, context)) return { postIds };
    const dependents = [
      comments(),
      allThanks(),
      bookmarks.all(),
      searchEntries(),
      ...ALL_POST_AREAS.flatMap((area) => area.dependents?.() ?? []),
    ];
    const queries = dependents.map((query) => query.where('postId', 'in', postIds));
    return (await deleteSome(tx, queries)) ? { postIds } : null;
  },
};
