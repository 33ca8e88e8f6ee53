import {
  listEnrolmentsCall,
  removeDependantCall,
  saveDependantCall,
} from '@/domain/accounts/calls';
import {
  DEPENDANT_LIMITS,
  dependantsAfterLeaving,
  enrolledWith,
  type Enrolment,
} from '@/domain/accounts/dependants';
import type { Dependant, User } from '@/domain/accounts/user';
import { mayInGroup } from '@/domain/groups/roles';
import { refuseUnless } from '@/domain/refusal';
import { sortKey } from '@/domain/words';
import { readCaller, residentCall } from '../core/callable';
import { users } from '../core/collections';
import { enqueue } from '../core/jobs';
import { transact, type Transaction } from '../core/transaction';
import { releasePlaces } from '../events/releasePlaces';

export const saveDependant = residentCall(saveDependantCall, (input, context) =>
  transact(async (tx) => {
    const parent = await readCaller(tx, context);
    const before = parent.dependants ?? [];
    const others = before.filter(({ id }) => id !== input.id);
    const isTaken = others.some(({ firstName }) => sortKey(firstName) === sortKey(input.firstName));
    refuseUnless(!isTaken, 'dependantNameTaken', 'firstName');
    refuseUnless(others.length < DEPENDANT_LIMITS.people, 'tooManyDependants');

    const byId = new Map([...before, input].map((one) => [one.id, enrolledWith(parent, one)]));
    setDependants(tx, parent, [...byId.values()]);
  }),
);

export const removeDependant = residentCall(
  removeDependantCall,
  ({ id }, context) =>
    transact(async (tx) => {
      const parent = await readCaller(tx, context);
      setDependants(tx, parent, parent.dependants?.filter((one) => one.id !== id) ?? []);
      enqueue(tx, releasePlaces, { userId: parent.id });
    }),
  { whileSuspended: true },
);

function setDependants(tx: Transaction, parent: User, dependants: Dependant[]): void {
  const dependantsGroupIds = [...new Set(dependants.flatMap(({ groupIds }) => groupIds))];
  tx.update(users().doc(parent.id), { dependants, dependantsGroupIds });
}

/** Children leave a group or team with their parent, and do not come back unasked when the parent does. */
export function endEnrolments(
  tx: Transaction,
  parent: User,
  left: { groupId?: string; teamId?: string },
): void {
  if (parent.dependants?.length) setDependants(tx, parent, dependantsAfterLeaving(parent, left));
}

export const listEnrolments = residentCall(listEnrolmentsCall, async ({ groupId }, { user }) => {
  refuseUnless(mayInGroup(user, groupId, 'administer'), 'forbidden');
  const { docs } = await users().where('dependantsGroupIds', 'array-contains', groupId).get();
  const parents = docs.map((doc) => doc.data()).filter(({ groups }) => groups[groupId]);
  return { enrolments: parents.map((parent) => enrolmentOf(parent, groupId)) };
});

function enrolmentOf(parent: User, groupId: string): Enrolment {
  const isOfGroup = (teamId: string): boolean => parent.teams?.[teamId]?.groupId === groupId;
  const dependants = (parent.dependants ?? [])
    .filter(({ groupIds }) => groupIds.includes(groupId))
    .map(({ firstName, teamIds }) => ({ firstName, teamIds: teamIds.filter(isOfGroup) }));
  return { id: parent.id, dependants };
}
