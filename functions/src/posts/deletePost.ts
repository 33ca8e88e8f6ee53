import { deletePostCall } from '@/domain/posts/calls';
import type { Post } from '@/domain/posts/post';

import { residentCall } from '../core/callable';
import { comments, notifications, posts, votes } from '../core/collections';
import { deleteForGood } from '../core/sends';
import { transact, type Transaction } from '../core/transaction';
import { attendance } from '../events/attendance';
import { tellOfDeletedEvent } from '../events/notices';
import { enqueue, type JobKind } from '../jobs/job';
import { deleteSome } from '../jobs/paging';
import { discardPictures } from '../pictures/pictures';
import { searchEntries } from '../search/entries';
import { reviewCards } from '../series/reviewCards';
import { readManagedPost } from './access';

export const deletePost = residentCall(
  deletePostCall,
  ({ postId }, { user, now }) =>
    transact(async (tx) => removePost(tx, await readManagedPost(tx, postId, user), now)),
  { whileSuspended: true },
);

export function removePost(tx: Transaction, post: Post, now: number): void {
  deleteForGood(tx, posts().doc(post.id), now);
  discardPictures(tx, post.imageUrls);
  tellOfDeletedEvent(tx, post, now);
  reviewCards(tx, post);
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
