import { internationalNumber, phoneNumberRef } from '@/functions/src/people/phoneNumbers';
import { demoPhone, type DemoPerson } from './logins';

export async function userIdOf(phone: string): Promise<string> {
  const account = (await phoneNumberRef(internationalNumber(phone).number).get()).data();
  if (!account) throw new Error(`There is no account for ${phone}.`);
  return account.userId;
}

/** Needs a database that holds the demo. */
export function demoUserId(person: DemoPerson): Promise<string> {
  return userIdOf(demoPhone(person));
}

/** Turns `/user/:heidi` into the address of her profile. */
export async function withUserIds(address: string): Promise<string> {
  const segments = address
    .split('/')
    .map((segment) => (segment[0] === ':' ? demoUserId(segment.slice(1) as DemoPerson) : segment));
  return (await Promise.all(segments)).join('/');
}
