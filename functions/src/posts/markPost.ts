import { markPostCall } from '@/domain/posts/calls';
import { refuseUnless } from '@/domain/refusal';
import { residentCall } from '../core/callable';
import { posts } from '../core/collections';
import { transact } from '../core/transaction';
import { readManagedPost } from '../postBase/access';

export const markPost = residentCall(markPostCall, ({ postId, mark }, { user }) =>
  transact(async (tx) => {
    const post = await readManagedPost(tx, postId, user);
    refuseUnless(post.status !== 'hidden', 'forbidden');
    if (mark === 'open' || mark === 'settled') {
      refuseUnless(post.section === 'help', 'invalidInput');
      tx.update(posts().doc(postId), { status: mark === 'open' ? 'published' : 'closed' });
    } else {
      refuseUnless(post.market, 'invalidInput');
      tx.update(posts().doc(postId), { market: { ...post.market, state: mark } });
    }
  }),
);
