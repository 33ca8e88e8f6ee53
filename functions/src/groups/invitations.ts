import { randomInt } from 'node:crypto';
import { livesIn, type User } from '@/domain/accounts/user';
import { HOUR } from '@/domain/durations';
import { isFrozen, type Group, type JoinMode } from '@/domain/groups/group';
import {
  acceptInvitationCall,
  INVITATION,
  invitationCall,
  invitationLink,
  previewInvitationCall,
  type Invitation,
} from '@/domain/groups/invitation';
import { refuseUnless } from '@/domain/refusal';
import { PAGES_FUNCTION } from '@/domain/website/addresses';
import { publicCall, residentCall } from '../core/callable';
import { collection, groups } from '../core/collections';
import { checkRateLimit, consumeRateLimit, networkOf, type RateLimit } from '../core/rateLimit';
import type { Context } from '../core/services';
import { transact } from '../core/transaction';
import { readGroupFor, readStanding } from './access';
import { applyChange, countJoin } from './changeMembership';

export const invitations = collection<Invitation>('invitations');

/** What a valid code stands for. */
export interface OpenInvitation {
  group: Group;
  joinMode: JoinMode;
}

function newCode(): string {
  const { alphabet, length } = INVITATION;
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}

export const invitation = residentCall(
  invitationCall,
  ({ groupId, rotate, joinMode: chosen }, { user, services, now }) =>
    transact(async (tx) => {
      const group = await readGroupFor(tx, groupId, user, 'administer');
      const ref = invitations().doc(groupId);
      const before = await tx.get(ref);
      const staysValid = before && before.endsAt > now && !rotate;
      const { code, endsAt } = staysValid
        ? before
        : { code: newCode(), endsAt: now + INVITATION.lifetime };
      const joinMode = chosen ?? before?.joinMode ?? null;
      tx.set(ref, { groupId, code, endsAt, joinMode });
      const url = `${services.functionUrl(PAGES_FUNCTION)}${invitationLink(code)}/${user.language}`;
      return { code, url, endsAt, joinMode: joinMode ?? group.joinMode };
    }),
);

/** The limits on wrong codes, for an account or a phone number, and for a network. */
export const misses = {
  by: (who: string): RateLimit => ({
    key: `invitationMisses/${who}`,
    limit: INVITATION.missesHourly,
    period: HOUR,
  }),
  from: (address: string): RateLimit => ({
    key: `invitationMisses/from/${networkOf(address)}`,
    limit: INVITATION.networkMissesHourly,
    period: HOUR,
  }),
};

/** Only wrong codes count against the limits. Past them, a right one is refused as well. */
export async function openInvitation(
  code: string,
  limits: RateLimit[],
  now: number,
): Promise<OpenInvitation> {
  const found = (await invitations().where('code', '==', code).limit(1).get()).docs[0]?.data();
  await (found ? checkRateLimit : consumeRateLimit)(limits, now);
  const group = found && (await groups().doc(found.groupId).get()).data();
  refuseUnless(found && group, 'invitationUnknown');
  refuseUnless(found.endsAt > now, 'invitationExpired');
  refuseUnless(!isFrozen(group), 'groupFrozen');
  return { group, joinMode: found.joinMode ?? group.joinMode };
}

export const previewInvitation = publicCall(
  previewInvitationCall,
  async ({ code }, { address, now }) => {
    const { group, joinMode } = await openInvitation(code, [misses.from(address)], now);
    const { id, name, kind, description, municipalityName } = group;
    return { id, name, kind, description, municipalityName, joinMode };
  },
);

export const acceptInvitation = residentCall(acceptInvitationCall, ({ code }, context) =>
  joinByInvitation(code, context.user, context),
);

/** Joins, or asks to, wherever the person lives. */
export async function joinByInvitation(code: string, user: User, context: Context): Promise<void> {
  const invited = await openInvitation(code, [misses.by(user.id)], context.now);
  const groupId = invited.group.id;
  await countJoin(groupId, user, context.now);
  await transact(async (tx) => {
    const { group, own } = await readStanding(tx, groupId, user);
    const couldWalkIn = group.joinMode === 'open' && livesIn(user, group.regionId);
    const joinMode = couldWalkIn ? 'open' : invited.joinMode;
    await applyChange(
      tx,
      { groupId, action: 'join' },
      { group: { ...group, joinMode }, own },
      { ...context, user },
    );
  });
}
