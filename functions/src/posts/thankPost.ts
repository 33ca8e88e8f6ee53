import { MAX_THANKS, thankPostCall, withThanks } from '@/domain/posts/thanks';
import { refuseUnless } from '@/domain/refusal';
import { residentCall } from '../core/callable';
import { posts } from '../core/collections';
import { transact } from '../core/transaction';
import { readOpenPost } from '../postBase/access';

export const thankPost = residentCall(thankPostCall, ({ postId, thanks }, { user }) =>
  transact(async (tx) => {
    const post = await readOpenPost(tx, postId, user);
    const thankerIds = withThanks(post.thankerIds, user.id, thanks);
    refuseUnless(thankerIds.length <= MAX_THANKS, 'tooMany');
    if (thankerIds.length !== post.thankerIds.length)
      tx.update(posts().doc(postId), { thankerIds });
  }),
);
