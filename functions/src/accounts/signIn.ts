import { FIRST_SESSION } from '@/domain/accounts/sessions';
import {
  requestCodeCall,
  signUpDetails,
  verifyCodeCall,
  type SignUpDetails,
} from '@/domain/accounts/signIn';
import type { DeviceSession, User } from '@/domain/accounts/user';
import { DEFAULT_LANGUAGE } from '@/domain/language';
import { Refusal } from '@/domain/refusal';
import { publicCall } from '../core/callable';
import { parseOrRefuse } from '../core/failures';
import type { Transaction } from '../core/transaction';
import { parseMobileNumber } from '../people/phoneNumbers';
import { findHome } from '../regions/lookUp';
import { createResident, type Newcomer } from './newResident';
import { announceSignIn } from './notices';
import { readHolder, takeNumberFrom } from './numbers';
import { checkOwner } from './ownerCheck';
import { credentialsFor, newSession, openSession, type SignedIn } from './sessions';
import { redeemCode, sendCode } from './smsCodes';

/** Its answer never tells whether the number has an account. */
export const requestCode = publicCall(requestCodeCall, async (request, context) => {
  const isSignUp = request.firstName || request.lastName || request.postalCode;
  const newcomer = isSignUp ? await newcomerWith(parseOrRefuse(signUpDetails, request)) : null;
  const phone = parseMobileNumber(request.phone, context.services.smsPolicy);
  return sendCode({ phone, language: request.language ?? DEFAULT_LANGUAGE, newcomer }, context);
});

async function newcomerWith({ municipalityId, ...details }: SignUpDetails): Promise<Newcomer> {
  const home = await findHome(details.postalCode, municipalityId);
  return {
    ...details,
    language: details.language ?? DEFAULT_LANGUAGE,
    directoryOptOut: details.directoryOptOut ?? false,
    homeMunicipalityId: home.id,
    regionId: home.regionId,
  };
}

export const verifyCode = publicCall(verifyCodeCall, async (input, context) => {
  const { code, answers, takeOver } = input;
  const { services, now } = context;
  const phone = parseMobileNumber(input.phone, services.smsPolicy);
  const signUp = input.signUp && (await newcomerWith(input.signUp));
  const session = newSession(input.device, now);

  const signedIn = await redeemCode<SignedIn>({ phone, code }, now, async (tx, requested) => {
    const newcomer = signUp ?? requested;
    const holder = await readHolder(tx, phone);
    if (holder && !takeOver) {
      const refusal = checkOwner(tx, holder, { answers, newcomer }, now);
      return refusal ?? signInAgain(tx, holder.user, session);
    }
    if (!newcomer) return new Refusal('notRegistered');
    if (holder) await takeNumberFrom(tx, holder, now);
    const user = await createResident(tx, { phone, newcomer, session }, context);
    return { user, sessionId: FIRST_SESSION };
  });
  return credentialsFor(signedIn);
});

function signInAgain(tx: Transaction, user: User, session: DeviceSession): Promise<SignedIn> {
  if (Object.keys(user.sessions).length > 0) announceSignIn(tx, user.id, session.device);
  return openSession(tx, user, session);
}
