import * as z from 'zod';
import { contract } from '../contract';
import { DAY, MINUTE } from '../durations';
import { id, line } from '../fields';
import { invitationCode } from '../groups/invitation';
import { LANGUAGES } from '../language';
import { refuseUnless } from '../refusal';
import { withoutInvisible } from '../text';
import { deviceName } from './calls';
import type { Credentials } from './sessions';

export const SMS_CODE = { digits: 6, tries: 5, lifetime: 10 * MINUTE, hourly: 6, daily: 10 };

/** Signing in to an account that nobody has used for this long takes `ownerAnswers` too. */
export const IDLE_AFTER = 90 * DAY;

/** After this many wrong answers only the operator lets anyone in. */
export const OWNER_TRIES = 5;

const MAX_NAME_LENGTH = 60;

export const personName = line(MAX_NAME_LENGTH)
  .min(1, 'required')
  .regex(/^['’]?\p{L}[\p{L}\p{M} '’`´.‐–-]*$/u, 'nameInvalid');

export const postalCode = line(20)
  .min(1, 'required')
  .overwrite((typed) => withoutInvisible(typed).replace(/^CH|[\s-]/gi, ''));

/** A guest's is in no directory. It is asked for again when their number is in doubt. */
export function checkGuestPostalCode(code: string): void {
  refuseUnless(
    /^[A-Z]{0,2}\d[A-Z\d]{2,7}$/i.test(code) && !/\p{L}{3}/u.test(code),
    'postalCodeInvalid',
    'postalCode',
  );
}

/** Only the server knows the numbering plans; this catches what cannot be a number at all. */
export const phone = line(40)
  .min(1, 'required')
  .regex(/(\d\D*){7}/, 'phoneInvalid');

export const phoneOnly = z.object({ phone });

export const signUpDetails = z.object({
  firstName: personName,
  lastName: personName,
  postalCode,
  municipalityId: id.nullish(),
  /** Its code. With one, someone whose postal code is not served becomes a guest. */
  invitation: invitationCode.nullish(),
  directoryOptOut: z.boolean().nullish(),
  language: z.enum(LANGUAGES).nullish(),
});

export type SignUpDetails = z.output<typeof signUpDetails>;

export const ownerAnswers = signUpDetails.pick({ lastName: true, postalCode: true });

export type OwnerAnswers = z.output<typeof ownerAnswers>;

export const homeInput = signUpDetails.pick({ postalCode: true, municipalityId: true });

export type HomeInput = z.output<typeof homeInput>;

/** Nothing, unless the day's SMS are so few that only a number with an account got one. */
export type CodeAnswer = { isRationed: true } | undefined;

export const requestCodeCall = contract(
  'requestCode',
  z.strictObject({
    ...signUpDetails.shape,
    // Someone who signs in again gives only the number.
    firstName: personName.nullish(),
    lastName: personName.nullish(),
    postalCode: postalCode.nullish(),
    phone,
  }),
).returning<CodeAnswer>();

export type CodeRequest = z.input<typeof requestCodeCall.input>;

export const numberProof = z.strictObject({
  phone,
  code: line(20).overwrite((typed) => withoutInvisible(typed).replaceAll(' ', '')),
  /** The reply to `numberTaken`: the account that has the number loses it. */
  takeOver: z.boolean().nullish(),
});

export const verifyCodeCall = contract(
  'verifyCode',
  numberProof.extend({
    device: deviceName.nullish(),
    isTemporary: z.boolean().nullish(),
    /** The reply to `notRegistered`. It counts before the details that `requestCode` was given. */
    signUp: signUpDetails.strict().nullish(),
    /** The reply to `answersNeeded`. */
    answers: ownerAnswers.strict().nullish(),
  }),
).returning<Credentials>();

export type SignInRequest = z.input<typeof verifyCodeCall.input>;
