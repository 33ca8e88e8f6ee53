import { DEFAULT_SMS_POLICY } from '@/functions/src/core/services';
import { parseMobileNumber, phoneNumberRef } from '@/functions/src/people/phoneNumbers';
import { demoPhone, type DemoPerson } from './logins';

/** Needs a database that holds the demo. */
export async function demoUserId(person: DemoPerson): Promise<string> {
  const phone = parseMobileNumber(demoPhone(person), DEFAULT_SMS_POLICY);
  const account = (await phoneNumberRef(phone).get()).data();
  if (!account) throw new Error(`The demo has no account for ${person}.`);
  return account.userId;
}

/** Turns `/user/:heidi` into the address of her profile. */
export async function withUserIds(address: string): Promise<string> {
  const segments = address
    .split('/')
    .map((segment) => (segment[0] === ':' ? demoUserId(segment.slice(1) as DemoPerson) : segment));
  return (await Promise.all(segments)).join('/');
}
