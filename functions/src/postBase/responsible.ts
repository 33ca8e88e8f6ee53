import { mayManage } from '@/domain/postBase/basePost';
import type { Post } from '@/domain/posts/post';
import { groups, users } from '../core/collections';
import { idsBySeniority } from '../core/memberships';
import type { Transaction } from '../core/transaction';

/**
 * Who answers for a post: its author. A group's post outlasts its author's role, and then falls to
 * the contact person, or else to an owner.
 */
export async function responsibleFor(tx: Transaction, post: Post): Promise<string | null> {
  const { authorUserId, authorGroupId } = post;
  if (!authorGroupId) return authorUserId;
  const author = authorUserId && (await tx.get(users().doc(authorUserId)));
  if (author && mayManage(author, post)) return authorUserId;

  const group = await tx.get(groups().doc(authorGroupId));
  if (group?.contactUserId) return group.contactUserId;
  const [ownerId = null] = await idsBySeniority(tx, authorGroupId, 'owner');
  return ownerId;
}
