import { deletePostCall } from '@/domain/posts/calls';
import type { Post } from '@/domain/posts/post';
import { residentCall } from '../core/callable';
import { comments, notifications, posts, votes } from '../core/collections';
import { enqueue, type JobKind } from '../core/jobs';
import { deleteSome } from '../core/paging';
import { deleteForGood } from '../core/sends';
import { transact, type Transaction } from '../core/transaction';
import { attendance } from '../events/attendance';
import { notifyOfDeletedEvent } from '../events/notices';
import { refreshSeriesCards } from '../events/seriesCards';
import { discardPictures } from '../pictures/pictures';
import { readManagedPost } from '../postBase/access';
import { searchEntries } from '../search/entries';

export const deletePost = residentCall(
  deletePostCall,
  ({ postId }, { user, now }) =>
    transact(async (tx) => removePost(tx, await readManagedPost(tx, postId, user), now)),
  { whileSuspended: true },
);

export function removePost(tx: Transaction, post: Post, now: number): void {
  deleteForGood(tx, posts().doc(post.id), now);
  discardPictures(tx, post.imageUrls);
  notifyOfDeletedEvent(tx, post, now);
  refreshSeriesCards(tx, post);
  enqueue(tx, clearUpAfterPost, { postId: post.id });
}

export const clearUpAfterPost: JobKind<{ postId: string }> = {
  name: 'clearUpAfterPost',
  async step({ postId }, { tx }) {
    const dependents = [
      comments(),
      searchEntries(),
      attendance(),
      votes.all(),
      notifications.all(),
    ];
    const queries = dependents.map((query) => query.where('postId', '==', postId));
    return (await deleteSome(tx, queries)) ? { postId } : null;
  },
};
