import type { DocumentReference, Query } from 'firebase-admin/firestore';
import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { refuseUnless } from '@/domain/refusal';
import { withoutInvisible } from '@/domain/text';
import { collection } from '../core/collections';
import { digest } from '../core/secrets';
import type { SmsPolicy } from '../core/services';

/** Which account a number opens. No client reads it, and Firebase Auth never sees a number. */
export interface PhoneNumber {
  phone: string;
  userId: string;
  /** How often someone with a right code has given another name or postal code than the account's. */
  wrongTries?: number;
}

const phoneNumbers = collection<PhoneNumber>('phoneNumbers');

export function phoneNumberRef(phone: string): DocumentReference<PhoneNumber> {
  return phoneNumbers().doc(digest(phone));
}

export function numberOf(userId: string): Query<PhoneNumber> {
  return phoneNumbers().where('userId', '==', userId);
}

/** A mobile number in E.164 form, however it was typed. */
export function internationalNumber(typed: string): { number: string; country: string } {
  const parsed = parsePhoneNumberFromString(withoutInvisible(typed), 'CH');
  refuseUnless(parsed?.country && parsed.isValid(), 'phoneInvalid', 'phone');
  return { number: parsed.number, country: parsed.country };
}

/** The same, if codes may be sent there. */
export function parseMobileNumber(typed: string, { countries }: SmsPolicy): string {
  const { number, country } = internationalNumber(typed);
  refuseUnless(countries.includes(country), 'countryNotServed', 'phone');
  return number;
}
