import { approveRequestsCall } from '@/domain/groups/calls';
import { isFrozen, type Group } from '@/domain/groups/group';
import type { Membership } from '@/domain/groups/membership';
import { isRefusal } from '@/domain/refusal';
import { residentCall } from '../core/callable';
import { groups } from '../core/collections';
import { membershipRef, membershipsOf } from '../core/memberships';
import { pagedJob } from '../core/paging';
import { transact, type Transaction } from '../core/transaction';
import { readGroupFor } from './access';
import { notifyOfGroup } from './notices';
import { setStanding, type MoveContext } from './setStanding';

export const approveRequests = residentCall(approveRequestsCall, ({ groupId, userIds }, context) =>
  transact(async (tx) => {
    const group = await readGroupFor(tx, groupId, context.user, 'administer');
    const found = await tx.getAll([...new Set(userIds)].map((id) => membershipRef(groupId, id)));
    const requests = found.filter((one): one is Membership => one?.state === 'requested');
    return { admittedCount: await admitAll(tx, group, requests, context) };
  }),
);

/** Follows the opening of a group to all. */
export const admitWaiting = pagedJob({
  name: 'admitWaiting',
  over: ({ groupId }: { groupId: string }) =>
    membershipsOf(groupId).where('state', '==', 'requested'),
  async visit(docs, { groupId }, context) {
    const group = await context.tx.get(groups().doc(groupId));
    if (group?.joinMode !== 'open' || isFrozen(group)) return;
    const requests = docs.map((doc) => doc.data());
    await admitAll(context.tx, group, requests, context);
  },
});

/** Tells how many came in. Someone who is in too many groups keeps waiting, and holds nobody up. */
async function admitAll(
  tx: Transaction,
  group: Group,
  requests: Membership[],
  context: MoveContext,
): Promise<number> {
  const after = { state: 'active', role: 'member' } as const;
  async function admit(before: Membership): Promise<string[]> {
    try {
      await setStanding(tx, { group, userId: before.userId, before, after }, context);
      return [before.userId];
    } catch (error) {
      if (!isRefusal(error, 'tooManyGroups')) throw error;
      return [];
    }
  }
  const admittedIds = (await Promise.all(requests.map(admit))).flat();
  // Each admission counted only itself.
  tx.update(groups().doc(group.id), { memberCount: group.memberCount + admittedIds.length });
  notifyOfGroup(tx, group, 'approve', admittedIds);
  return admittedIds.length;
}
