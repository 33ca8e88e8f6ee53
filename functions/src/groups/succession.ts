import { isFrozen, type Group } from '@/domain/groups/group';
import { activeRole } from '@/domain/groups/membership';
import { refuseUnless } from '@/domain/refusal';
import { groups, memberships, users } from '../core/collections';
import { enqueue, type JobKind } from '../core/jobs';
import { idsBySeniority, membershipRef } from '../core/memberships';
import { transact, type Transaction } from '../core/transaction';
import { restampBylines } from '../people/restampBylines';
import { notifyOfGroup } from './notices';
import { setStanding, type MoveContext } from './setStanding';

/**
 * Ends every membership and request of a person whose account goes. A group left without an owner
 * passes to its longest-standing admin, and is frozen if it has none.
 */
export const leaveAllGroups: JobKind<{ userId: string }> = {
  name: 'leaveAllGroups',
  async step({ userId }, context) {
    const { tx } = context;
    const [next] = await tx.query(memberships().where('userId', '==', userId).limit(1));
    if (!next) return null;
    const before = next.data();
    const group = await tx.get(groups().doc(before.groupId));
    if (group) {
      const left = await setStanding(tx, { group, userId, before, after: undefined }, context);
      if (isFrozen(left)) await passToAdmin(tx, left, context);
    } else {
      tx.delete(next.ref);
    }
    return { userId };
  },
};

async function passToAdmin(tx: Transaction, group: Group, context: MoveContext): Promise<void> {
  const [heirId] = await idsBySeniority(tx, group.id, 'admin');
  if (heirId) await makeOwner(tx, group, heirId, context);
}

/** Makes an owner the contact person, so that people can still write to the group. */
export async function passContactOn(tx: Transaction, group: Group): Promise<void> {
  const ownerIds = await idsBySeniority(tx, group.id, 'owner');
  const heirId = ownerIds.find((id) => id !== group.contactUserId);
  if (!heirId) return;
  tx.update(groups().doc(group.id), { contactUserId: heirId, contactHasLeft: false });
  notifyOfGroup(tx, group, 'madeContact', [heirId]);
}

/** For the operator: makes a resident an owner, member or not, which also thaws a frozen group. */
export function nameOwner(groupId: string, userId: string, now: number): Promise<void> {
  return transact(async (tx) => {
    const group = await tx.get(groups().doc(groupId));
    refuseUnless(group, 'notFound', 'groupId');
    refuseUnless((await tx.get(users().doc(userId)))?.phoneVerified, 'notFound', 'userId');
    await makeOwner(tx, group, userId, { now, services: {} });
    // Only the deployed server knows the media store, so it adds the person's photo.
    enqueue(tx, restampBylines, { userId });
  });
}

async function makeOwner(
  tx: Transaction,
  group: Group,
  userId: string,
  context: MoveContext,
): Promise<void> {
  const before = await tx.get(membershipRef(group.id, userId));
  const after = { state: 'active', role: 'owner' } as const;
  await setStanding(tx, { group, userId, before, after }, context);
  if (activeRole(before) !== 'owner') notifyOfGroup(tx, group, 'madeOwner', [userId]);
}
