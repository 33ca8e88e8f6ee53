import { getAuth } from 'firebase-admin/auth';
import {
  requestCodeCall,
  signUpDetails,
  verifyCodeCall,
  type CodeRequest,
} from '@/domain/accounts/signIn';
import { DEFAULT_LANGUAGE, type Language } from '@/domain/language';
import { refuseUnless } from '@/domain/refusal';
import { publicCall } from '../core/callable';
import { users } from '../core/collections';
import { parseOrRefuse } from '../core/failures';
import { parseMobileNumber, phoneNumberRef } from '../people/phoneNumbers';
import { findHome, readRegion } from '../regions/lookUp';
import { createResident, type Newcomer } from './newResident';
import { redeemCode, sendCode } from './smsCodes';

/** Never looks at the accounts, so its answer cannot tell whether the number has one. */
export const requestCode = publicCall(requestCodeCall, async (request, context) => {
  const language = request.language ?? DEFAULT_LANGUAGE;
  const newcomer = await newcomerIn(request, language);
  const phone = parseMobileNumber(request.phone, context.services.smsPolicy);
  await sendCode({ phone, language, newcomer }, context);
});

async function newcomerIn(request: CodeRequest, language: Language): Promise<Newcomer | null> {
  if (!request.firstName && !request.lastName && !request.postalCode) return null;
  const { municipalityId, directoryOptOut, ...details } = parseOrRefuse(signUpDetails, request);
  const home = await findHome(details.postalCode, municipalityId);
  return {
    ...details,
    language,
    homeMunicipalityId: home.id,
    regionId: home.regionId,
    directoryOptOut: directoryOptOut ?? false,
  };
}

export const verifyCode = publicCall(verifyCodeCall, async (input, { services, now }) => {
  const phone = parseMobileNumber(input.phone, services.smsPolicy);
  const user = await redeemCode({ phone, code: input.code }, now, async (tx, newcomer) => {
    const known = await tx.get(phoneNumberRef(phone));
    const resident = known && (await tx.get(users().doc(known.userId)));
    if (resident) return resident;
    refuseUnless(newcomer, 'notRegistered');
    return createResident(tx, phone, newcomer, now);
  });
  const [token, region] = await Promise.all([
    getAuth().createCustomToken(user.id),
    readRegion(user.regionId),
  ]);
  return { token, account: { user, region } };
});
