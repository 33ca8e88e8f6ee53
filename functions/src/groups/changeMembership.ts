import { livesIn, type User } from '@/domain/accounts/user';
import { DAY } from '@/domain/durations';
import { changeMembershipCall, type MembershipChange } from '@/domain/groups/calls';
import { GROUP_LIMITS } from '@/domain/groups/group';
import { activeRole } from '@/domain/groups/membership';
import { standingAfter } from '@/domain/groups/standing';
import { residentCall, type ResidentContext } from '../core/callable';
import { membershipRef } from '../core/memberships';
import { consumeRateLimit } from '../core/rateLimit';
import { transact, type Transaction } from '../core/transaction';
import { readGroupAs, type GroupAndMembership } from './access';
import { notifyOfMembership } from './notices';
import { setStanding } from './setStanding';
import { passContactOn } from './succession';

export const changeMembership = residentCall(
  changeMembershipCall,
  async (change, context) => {
    const { user, now } = context;
    const isJoin = change.action === 'join';
    if (isJoin) await countJoin(change.groupId, user, now);
    await transact(async (tx) => {
      const { group, own } = await readGroupAs(tx, change.groupId, user);
      // A group is open to its region only. Whoever was invited from elsewhere keeps waiting.
      if (isJoin && own?.state === 'requested' && !livesIn(user, group.regionId)) return;
      await applyChange(tx, change, { group, own }, context);
    });
  },
  { whileSuspended: ({ action }) => action === 'leave' },
);

export function countJoin(groupId: string, user: User, now: number): Promise<void> {
  const key = `joinGroup/${groupId}/${user.id}`;
  return consumeRateLimit([{ key, limit: GROUP_LIMITS.joinsDaily, period: DAY }], now);
}

export async function applyChange(
  tx: Transaction,
  change: MembershipChange,
  { group, own }: GroupAndMembership,
  context: ResidentContext,
): Promise<void> {
  const { user } = context;
  const userId = 'userId' in change ? change.userId : user.id;
  const before = userId === user.id ? own : await tx.get(membershipRef(group.id, userId));
  const after = standingAfter(change, { group, actorRole: activeRole(own), before });
  if (after?.state === before?.state && after?.role === before?.role) return;
  await setStanding(tx, { group, userId, before, after }, context);
  if (group.contactUserId === userId && !activeRole(after)) await passContactOn(tx, group);
  await notifyOfMembership(tx, change, group, user);
}
