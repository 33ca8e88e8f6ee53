import * as z from 'zod';

import { contract } from '../contract';
import { MINUTE } from '../durations';
import { id, line } from '../fields';
import { LANGUAGES } from '../language';
import type { Account } from './user';

export const SMS_CODE = { digits: 6, tries: 5, lifetime: 10 * MINUTE, hourly: 6, daily: 10 };

const MAX_NAME_LENGTH = 60;

export const personName = line(MAX_NAME_LENGTH)
  .min(1, 'required')
  .regex(/^['’]?\p{L}[\p{L}\p{M} '’`´.‐–-]*$/u, 'nameInvalid');

export const postalCode = line(20)
  .min(1, 'required')
  .overwrite((typed) => typed.replace(/^CH|[\s-]/gi, ''));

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
  directoryOptOut: z.boolean().nullish(),
});

export const homeInput = signUpDetails.pick({ postalCode: true, municipalityId: true });

export type HomeInput = z.output<typeof homeInput>;

export const requestCodeCall = contract(
  'requestCode',
  z.strictObject({
    ...signUpDetails.shape,
    // Someone who signs in again gives only the number.
    firstName: personName.nullish(),
    lastName: personName.nullish(),
    postalCode: postalCode.nullish(),
    phone,
    language: z.enum(LANGUAGES).nullish(),
  }),
).returning<void>();

export type CodeRequest = z.input<typeof requestCodeCall.input>;

export const verifyCodeCall = contract(
  'verifyCode',
  z.strictObject({ phone, code: line(20).overwrite((typed) => typed.replaceAll(' ', '')) }),
).returning<{ token: string; account: Account }>();
