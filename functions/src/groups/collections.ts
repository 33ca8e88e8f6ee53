import type { DocumentReference, Query } from 'firebase-admin/firestore';

import type { Group } from '@/domain/groups/group';
import { membershipId, type Membership } from '@/domain/groups/membership';
import type { Role } from '@/domain/groups/roles';
import type { Team } from '@/domain/groups/team';

import { collection } from '../core/collections';

export const groups = collection<Group>('groups');
export const memberships = collection<Membership>('memberships');
export const teams = collection<Team>('teams');

export function membershipRef(groupId: string, userId: string): DocumentReference<Membership> {
  return memberships().doc(membershipId(groupId, userId));
}

export function membershipsOf(groupId: string): Query<Membership> {
  return memberships().where('groupId', '==', groupId);
}

export function membersInRoles(groupId: string, roles: Role[]): Query<Membership> {
  return membershipsOf(groupId).where('state', '==', 'active').where('role', 'in', roles);
}

export function teamsOf(groupId: string): Query<Team> {
  return teams().where('groupId', '==', groupId);
}
