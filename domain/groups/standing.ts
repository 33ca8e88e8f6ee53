import { refuseUnless } from '../refusal';
import type { MembershipChange } from './calls';
import { isFrozen, type Group } from './group';
import { activeRole, type Standing } from './membership';
import { mayAssign, type Role } from './roles';

type Counts = Pick<Group, 'memberCount' | 'ownerCount'>;

interface Situation {
  group: Group;
  /** The role of whoever asks for the change. */
  actorRole: Role | undefined;
  /** The standing of whoever it is about. */
  before: Standing | undefined;
}

/** Where the person stands after the change, if it is allowed. Asking twice changes nothing. */
export function standingAfter(
  change: MembershipChange,
  situation: Situation,
): Standing | undefined {
  const { group, actorRole, before } = situation;
  if ('userId' in change) refuseUnless(mayAssign(actorRole, before?.role ?? 'member'), 'forbidden');
  if ('role' in change) refuseUnless(mayAssign(actorRole, change.role), 'forbidden');
  const after = outcomeOf(change, situation);
  refuseUnless(isFrozen(group) || countsAfter(group, before, after).ownerCount > 0, 'lastOwner');
  return after;
}

function outcomeOf(change: MembershipChange, { group, before }: Situation): Standing | undefined {
  const state = before?.state;
  switch (change.action) {
    case 'join':
      if (state === 'active') return before;
      refuseUnless(state !== 'removed', 'removedFromGroup');
      refuseUnless(!isFrozen(group), 'groupFrozen');
      return { state: group.joinMode === 'open' ? 'active' : 'requested', role: 'member' };
    case 'leave':
      return state === 'removed' ? before : undefined;
    case 'approve':
      if (state === 'active') return before;
      refuseUnless(state === 'requested', 'requestGone');
      return { state: 'active', role: 'member' };
    case 'refuse':
      refuseUnless(!state || state === 'requested', 'requestGone');
      return undefined;
    case 'remove':
      refuseUnless(state, 'notAMember');
      return { state: 'removed', role: 'member' };
    case 'pardon':
      return state === 'removed' ? undefined : before;
    case 'setRole':
      refuseUnless(state === 'active', 'notAMember');
      return { state, role: change.role };
  }
}

export function countsAfter(
  counts: Counts,
  before: Standing | undefined,
  after: Standing | undefined,
): Counts {
  const [was, is] = [activeRole(before), activeRole(after)];
  return {
    memberCount: counts.memberCount + Number(is !== undefined) - Number(was !== undefined),
    ownerCount: counts.ownerCount + Number(is === 'owner') - Number(was === 'owner'),
  };
}
