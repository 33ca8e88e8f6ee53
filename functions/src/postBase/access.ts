import { sharesAudience } from '@/domain/accounts/audiences';
import type { User } from '@/domain/accounts/user';
import { mayManage, mayRead } from '@/domain/postBase/basePost';
import type { Post } from '@/domain/posts/post';
import { refuseUnless } from '@/domain/refusal';
import { posts } from '../core/collections';
import type { Transaction } from '../core/transaction';

/** A post to vote on, comment on or answer. One that is not for the person looks missing. */
export async function readOpenPost(tx: Transaction, postId: string, user: User): Promise<Post> {
  const post = await tx.get(posts().doc(postId));
  refuseUnless(post && sharesAudience(user.audiences, post.audiences), 'notFound');
  return post;
}

export async function readManagedPost(tx: Transaction, postId: string, user: User): Promise<Post> {
  const post = await tx.get(posts().doc(postId));
  refuseUnless(post && mayRead(user, post), 'notFound');
  refuseUnless(mayManage(user, post), 'forbidden');
  return post;
}
