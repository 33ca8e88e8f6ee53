import { sharesAudience } from '@/domain/accounts/audiences';
import type { User } from '@/domain/accounts/user';
import { mayInGroup } from '@/domain/groups/roles';
import { forumOf, mayManage, mayRead } from '@/domain/postBase/basePost';
import type { Post } from '@/domain/posts/post';
import { refuseUnless } from '@/domain/refusal';
import { posts, users } from '../core/collections';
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

/** A group's admins may also delete what a former member has left in its forum. */
export async function readDeletablePost(
  tx: Transaction,
  postId: string,
  user: User,
): Promise<Post> {
  const post = await tx.get(posts().doc(postId));
  refuseUnless(post && mayRead(user, post), 'notFound');
  if (mayManage(user, post)) return post;

  refuseUnless(mayInGroup(user, forumOf(post) ?? '', 'administer'), 'forbidden');
  const author = post.authorUserId && (await tx.get(users().doc(post.authorUserId)));
  refuseUnless(!author || !mayManage(author, post), 'forbidden');
  return post;
}
