import type { DocumentReference, Query } from 'firebase-admin/firestore';
import type { User } from '@/domain/accounts/user';
import { membershipId, type Membership } from '@/domain/groups/membership';
import { rolesThatMay, type Permission, type Role } from '@/domain/groups/roles';
import type { Team } from '@/domain/groups/team';
import { memberships, teams, users } from './collections';
import { Transaction } from './transaction';

export function membershipRef(groupId: string, userId: string): DocumentReference<Membership> {
  return memberships().doc(membershipId(groupId, userId));
}

export function membershipsOf(groupId: string): Query<Membership> {
  return memberships().where('groupId', '==', groupId);
}

export function membersInRoles(groupId: string, roles: Role[]): Query<Membership> {
  return membershipsOf(groupId).where('state', '==', 'active').where('role', 'in', roles);
}

/** The members whose role has that permission. */
export async function readIdsWhoMay(
  tx: Transaction,
  groupId: string,
  permission: Permission,
): Promise<string[]> {
  const found = await tx.query(membersInRoles(groupId, rolesThatMay(permission)));
  return found.map((member) => member.data().userId);
}

export function teamsOf(groupId: string): Query<Team> {
  return teams().where('groupId', '==', groupId);
}

/** Those who hold a role, beginning with whoever has been a member longest. */
export async function idsBySeniority(
  tx: Transaction,
  groupId: string,
  role: Role,
): Promise<string[]> {
  const holders = await tx.query(membersInRoles(groupId, [role]));
  return holders
    .map((holder) => holder.data())
    .sort((one, other) => one.since - other.since)
    .map(({ userId }) => userId);
}

/** Their user documents, since only those say who is in their care. */
export async function readMembers(tx: Transaction, audiences: string[]): Promise<User[]> {
  if (audiences.length === 0) return [];
  const docs = await tx.query(users().where('audiences', 'array-contains-any', audiences));
  return docs.map((doc) => doc.data());
}
