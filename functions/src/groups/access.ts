import { livesIn, type User } from '@/domain/accounts/user';
import type { Group } from '@/domain/groups/group';
import { activeRole, type Membership } from '@/domain/groups/membership';
import { roleMay, type Permission } from '@/domain/groups/roles';
import { refuseUnless } from '@/domain/refusal';
import { groups } from '../core/collections';
import { membershipRef } from '../core/memberships';
import type { Transaction } from '../core/transaction';

/** A group to change, and the caller's own membership. */
export interface GroupAndMembership {
  group: Group;
  own: Membership | undefined;
}

/** Changes to one group take turns, so none rests on a role or a count that has changed meanwhile. */
export async function readStanding(
  tx: Transaction,
  groupId: string,
  user: User,
): Promise<GroupAndMembership> {
  // The group first: whatever changes after this read fails the commit.
  const group = await tx.get(groups().doc(groupId));
  const own = await tx.get(membershipRef(groupId, user.id));
  refuseUnless(group, 'notFound');
  tx.touch(groups().doc(groupId));
  return { group, own };
}

/** The same, where a group outside the caller's region looks missing. */
export async function readGroupAs(
  tx: Transaction,
  groupId: string,
  user: User,
): Promise<GroupAndMembership> {
  const { group, own } = await readStanding(tx, groupId, user);
  refuseUnless(own || livesIn(user, group.regionId), 'notFound');
  return { group, own };
}

export async function readGroupFor(
  tx: Transaction,
  groupId: string,
  user: User,
  permission: Permission,
): Promise<Group> {
  const { group, own } = await readGroupAs(tx, groupId, user);
  refuseUnless(roleMay(activeRole(own), permission), 'forbidden');
  return group;
}
