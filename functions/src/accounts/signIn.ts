import { FIRST_SESSION } from '@/domain/accounts/sessions';
import {
  requestCodeCall,
  signUpDetails,
  verifyCodeCall,
  type SignUpDetails,
} from '@/domain/accounts/signIn';
import { isGuest, type DeviceSession, type User } from '@/domain/accounts/user';
import type { Group } from '@/domain/groups/group';
import { DEFAULT_LANGUAGE } from '@/domain/language';
import { Refusal } from '@/domain/refusal';
import { publicCall, type Caller } from '../core/callable';
import { users } from '../core/collections';
import { parseOrRefuse } from '../core/failures';
import type { Context } from '../core/services';
import type { Transaction } from '../core/transaction';
import { joinByInvitation, misses, openInvitation } from '../groups/invitations';
import { parseMobileNumber } from '../people/phoneNumbers';
import { createResident, newcomerWith } from './newResident';
import { announceSignIn } from './notices';
import { readHolder, takeNumberFrom } from './numbers';
import { checkOwner } from './ownerCheck';
import { credentialsFor, newSession, openSession, scheduleExpiry, type SignedIn } from './sessions';
import { redeemCode, sendCode } from './smsCodes';

/** Its answer never tells whether the number has an account. */
export const requestCode = publicCall(requestCodeCall, async (request, context) => {
  const { invitation, language } = request;
  const isSignUp = request.firstName || request.lastName || request.postalCode;
  const details = isSignUp && parseOrRefuse(signUpDetails, request);
  const phone = parseMobileNumber(request.phone, context.services.smsPolicy);
  const host = await hostOf(invitation, phone, context);
  const newcomer = details ? await newcomerWith(details, host) : null;
  return sendCode({ phone, language: language ?? DEFAULT_LANGUAGE, newcomer, invitation }, context);
});

async function hostOf(
  code: SignUpDetails['invitation'],
  phone: string,
  { address, now }: Context & Caller,
): Promise<Group | undefined> {
  if (!code) return undefined;
  return (await openInvitation(code, [misses.by(phone), misses.from(address)], now)).group;
}

export const verifyCode = publicCall(verifyCodeCall, async (input, context) => {
  const { code, answers, takeOver, signUp, isTemporary } = input;
  const { services, now } = context;
  const phone = parseMobileNumber(input.phone, services.smsPolicy);
  const given =
    signUp && (await newcomerWith(signUp, await hostOf(signUp.invitation, phone, context)));
  const session = { ...newSession(input.device, now), ...(isTemporary && { isTemporary }) };

  let invitation = signUp?.invitation;
  const signedIn = await redeemCode<SignedIn>({ phone, code }, now, async (tx, intent) => {
    invitation ??= intent.invitation;
    const newcomer = given ?? intent.newcomer;
    const holder = await readHolder(tx, phone);
    if (holder && !takeOver) {
      const refusal = checkOwner(tx, holder, { answers, newcomer }, now);
      return refusal ?? signInAgain(tx, holder.user, session);
    }
    if (!newcomer) return new Refusal('notRegistered');
    // An invitation that was replaced while the SMS was under way makes no guest.
    if (isGuest(newcomer)) await hostOf(invitation, phone, context);
    if (holder) await takeNumberFrom(tx, holder, now);
    const user = await createResident(tx, { phone, newcomer, session }, context);
    const first = { user, sessionId: FIRST_SESSION };
    scheduleExpiry(tx, first);
    return first;
  });
  return credentialsFor(invitation ? await afterJoining(invitation, signedIn, context) : signedIn);
});

/** A group's refusal must not undo the sign-in. The invitation's screen gives the reason. */
async function afterJoining(code: string, signedIn: SignedIn, context: Context): Promise<SignedIn> {
  const { user, sessionId } = signedIn;
  if (user.suspended) return signedIn;
  await joinByInvitation(code, user, context).catch((error: unknown) => {
    if (!(error instanceof Refusal)) throw error;
  });
  return { sessionId, user: (await users().doc(user.id).get()).data() ?? user };
}

function signInAgain(tx: Transaction, user: User, session: DeviceSession): Promise<SignedIn> {
  if (Object.keys(user.sessions).length > 0) announceSignIn(tx, user.id, session.device);
  return openSession(tx, user, session);
}
