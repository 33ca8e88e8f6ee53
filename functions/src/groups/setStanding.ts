import { ownGroupOf, type Group } from '@/domain/groups/group';
import {
  activeRole,
  memberStamp,
  type Membership,
  type Standing,
} from '@/domain/groups/membership';
import { countsAfter } from '@/domain/groups/standing';
import { readByline } from '../core/bylines';
import { groups } from '../core/collections';
import { membershipRef } from '../core/memberships';
import type { ServerServices } from '../core/services';
import type { Transaction } from '../core/transaction';
import { withdrawOutdated } from '../notifications/subjects';
import { clearUpAfterMember } from './forgetForum';
import { setOwnGroup } from './ownGroups';
import { leaveTeams } from './teams';

export interface Move {
  group: Group;
  userId: string;
  before: Membership | undefined;
  after: Standing | undefined;
}

export interface MoveContext {
  now: number;
  services: Pick<ServerServices, 'media'>;
}

/**
 * The one place where a membership changes, together with all that rests on it: the group's counts
 * and contact, and the person's audiences and teams. Returns the group as it leaves it.
 */
export async function setStanding(
  tx: Transaction,
  move: Move,
  context: MoveContext,
): Promise<Group> {
  const { group, userId, before, after } = move;
  const role = activeRole(after);
  if (role) {
    await setOwnGroup(tx, userId, group.id, ownGroupOf(group, role));
  } else if (activeRole(before)) {
    await leaveTeams(tx, group.id, userId);
    await setOwnGroup(tx, userId, group.id, undefined);
    clearUpAfterMember(tx, group.id, userId);
  }
  await writeMembership(tx, move, context);

  const losesContact = group.contactUserId === userId && !role;
  const changes = {
    ...countsAfter(group, before, after),
    ...(losesContact && { contactUserId: null, contactHasLeft: true }),
  };
  tx.update(groups().doc(group.id), changes);
  return { ...group, ...changes };
}

async function writeMembership(
  tx: Transaction,
  { group, userId, before, after }: Move,
  { services, now }: MoveContext,
): Promise<void> {
  const ref = membershipRef(group.id, userId);
  if (before) withdrawOutdated(tx, ref);
  if (!after) return tx.delete(ref);
  const lasting = before?.state === after.state ? before : { since: now, teamIds: [] };
  tx.set(ref, {
    // `restampBylines` keeps the name on a stored membership current.
    ...(before ?? memberStamp(await readByline(userId, services))),
    ...lasting,
    id: ref.id,
    groupId: group.id,
    userId,
    state: after.state,
    role: after.role,
  });
}
