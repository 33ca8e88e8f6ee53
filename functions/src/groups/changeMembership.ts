import { DAY } from '@/domain/durations';
import { changeMembershipCall, GROUP_LIMITS } from '@/domain/groups/calls';
import { activeRole } from '@/domain/groups/membership';
import { standingAfter } from '@/domain/groups/standing';
import { residentCall } from '../core/callable';
import { membershipRef } from '../core/memberships';
import { consumeRateLimit } from '../core/rateLimit';
import { transact } from '../core/transaction';
import { readGroupAs } from './access';
import { notifyOfMembership } from './notices';
import { setStanding } from './setStanding';
import { passContactOn } from './succession';

export const changeMembership = residentCall(
  changeMembershipCall,
  async (change, context) => {
    const { user, now } = context;
    const { groupId, action } = change;
    if (action === 'join') {
      const key = `joinGroup/${groupId}/${user.id}`;
      await consumeRateLimit([{ key, limit: GROUP_LIMITS.joinsDaily, period: DAY }], now);
    }

    await transact(async (tx) => {
      const { group, own } = await readGroupAs(tx, groupId, user);
      const userId = 'userId' in change ? change.userId : user.id;
      const before = userId === user.id ? own : await tx.get(membershipRef(groupId, userId));
      const after = standingAfter(change, { group, actorRole: activeRole(own), before });
      if (after?.state === before?.state && after?.role === before?.role) return;
      await setStanding(tx, { group, userId, before, after }, context);
      if (group.contactUserId === userId && !activeRole(after)) await passContactOn(tx, group);
      await notifyOfMembership(tx, change, group, user);
    });
  },
  { whileSuspended: ({ action }) => action === 'leave' },
);
