import { ROLES } from '@/domain/groups/roles';
import { mayManage } from '@/domain/postBase/basePost';
import type { Post } from '@/domain/posts/post';
import { groups, memberships, users } from '../core/collections';
import { idsBySeniority } from '../core/memberships';
import type { Transaction } from '../core/transaction';

/**
 * Who answers for a post: its author. A group's post outlasts its author's role, and then falls to
 * the contact person, or else to an owner. A team's post stays within the team.
 */
export async function responsibleFor(tx: Transaction, post: Post): Promise<string | null> {
  const { authorUserId, authorGroupId } = post;
  if (!authorGroupId) return authorUserId;
  const author = authorUserId && (await tx.get(users().doc(authorUserId)));
  if (author && mayManage(author, post)) return authorUserId;
  if (post.teamId) return headOfTeam(tx, post.teamId);

  const group = await tx.get(groups().doc(authorGroupId));
  if (group?.contactUserId) return group.contactUserId;
  const [ownerId = null] = await idsBySeniority(tx, authorGroupId, 'owner');
  return ownerId;
}

/** Its member with the highest role in the group, and among equals the longest-standing. */
async function headOfTeam(tx: Transaction, teamId: string): Promise<string | null> {
  const members = await tx.query(memberships().where('teamIds', 'array-contains', teamId));
  const [head] = members
    .map((member) => member.data())
    .sort(
      (one, other) =>
        ROLES.indexOf(other.role) - ROLES.indexOf(one.role) || one.since - other.since,
    );
  return head?.userId ?? null;
}
