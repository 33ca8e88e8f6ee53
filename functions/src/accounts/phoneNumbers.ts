import type { DocumentReference } from 'firebase-admin/firestore';
import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

import { refuseUnless } from '@/domain/refusal';

import { collection } from '../core/collections';
import { digest } from '../core/secrets';
import type { SmsPolicy } from '../core/services';

/** The only place where a number is kept. No client reads it, and Firebase Auth never sees it. */
export interface PhoneNumber {
  phone: string;
  userId: string;
}

export const phoneNumbers = collection<PhoneNumber>('phoneNumbers');

export function phoneNumberRef(phone: string): DocumentReference<PhoneNumber> {
  return phoneNumbers().doc(digest(phone));
}

/** A mobile number in E.164 form, however it was typed. */
export function parseMobileNumber(typed: string, { countries }: SmsPolicy): string {
  const parsed = parsePhoneNumberFromString(typed, 'CH');
  refuseUnless(parsed?.country && parsed.isValid(), 'phoneInvalid', 'phone');
  refuseUnless(countries.includes(parsed.country), 'countryNotServed', 'phone');
  return parsed.number;
}
