import { markPostCall } from '@/domain/posts/calls';
import { refuseUnless } from '@/domain/refusal';
import { residentCall } from '../core/callable';
import { posts } from '../core/collections';
import { transact } from '../core/transaction';
import { readManagedPost } from '../postBase/access';
import { areaOf } from './postAreas';

export const markPost = residentCall(markPostCall, ({ postId, mark }, { user }) =>
  transact(async (tx) => {
    const post = await readManagedPost(tx, postId, user);
    refuseUnless(post.status !== 'hidden', 'forbidden');
    const changes = areaOf(post.type).marked?.(post, mark);
    refuseUnless(changes, 'invalidInput');
    tx.update(posts().doc(postId), changes);
  }),
);
