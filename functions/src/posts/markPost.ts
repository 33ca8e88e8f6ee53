import { markPostCall } from '@/domain/posts/calls';
import { definitionOf } from '@/domain/posts/definitions';
import type { Post } from '@/domain/posts/post';
import { refuseUnless } from '@/domain/refusal';
import { residentCall } from '../core/callable';
import { posts } from '../core/collections';
import { transact } from '../core/transaction';
import { withdrawOutdated } from '../notifications/subjects';
import { readManagedPost } from '../postBase/access';
import { reopen, settle } from '../postBase/settling';
import { areaOf } from './postAreas';

export const markPost = residentCall(markPostCall, ({ postId, mark }, { user, now }) =>
  transact(async (tx) => {
    const post = await readManagedPost(tx, postId, user);
    refuseUnless(post.status !== 'hidden', 'forbidden');
    const definition = definitionOf(post.type);
    const changes = definition.marked?.(post, mark) as Partial<Post> | undefined;
    refuseUnless(changes, 'invalidInput');
    tx.update(posts().doc(postId), changes);
    const marked = { ...post, ...changes } as Post;
    const follow = definition.isSettled?.(marked) ? settle : reopen;
    follow(marked, { tx, now });
    withdrawOutdated(tx, posts().doc(postId));
    areaOf(post.type).afterMarking?.(marked, { tx, actorId: user.id, now });
  }),
);
