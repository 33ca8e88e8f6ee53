import type { User } from '@/domain/accounts/user';
import { DAY } from '@/domain/durations';
import { refuseUnless } from '@/domain/refusal';
import { users } from '../core/collections';
import { countUse } from '../core/rateLimit';
import { transact, type Transaction } from '../core/transaction';
import { phoneNumberRef, type PhoneNumber } from '../people/phoneNumbers';
import { announceLostNumber } from './notices';
import { endSessionsExcept } from './sessions';

/** Each leaves an account behind that lives on, so one SIM card could otherwise make many. */
const TAKEOVERS = { limit: 2, period: 30 * DAY };

/** A number with the account that it opens. */
export interface Holder extends PhoneNumber {
  user: User;
}

export async function readHolder(tx: Transaction, phone: string): Promise<Holder | undefined> {
  const number = await tx.get(phoneNumberRef(phone));
  const user = number && (await tx.get(users().doc(number.userId)));
  return user && { ...number, user };
}

/** The account stays signed in on its devices. The caller gives the number to another. */
export async function takeNumberFrom(tx: Transaction, holder: Holder, now: number): Promise<void> {
  const limit = { ...TAKEOVERS, key: `takeover/${holder.phone}` };
  refuseUnless(await countUse(tx, [limit], now), 'numberMovedTooOften');
  leaveWithoutNumber(tx, holder.user);
}

function leaveWithoutNumber(tx: Transaction, { id }: User): void {
  tx.update(users().doc(id), { phone: null });
  announceLostNumber(tx, id);
}

export function giveNumberTo(tx: Transaction, user: User, phone: string): void {
  if (user.phone && user.phone !== phone) tx.delete(phoneNumberRef(user.phone));
  tx.set(phoneNumberRef(phone), { phone, userId: user.id });
  tx.update(users().doc(user.id), { phone });
}

/** For the operator's command: afterwards this number alone opens the account, with no questions. */
export function restoreAccess(userId: string, phone: string, now: number): Promise<void> {
  return transact(async (tx) => {
    const [user, holder] = await Promise.all([tx.get(users().doc(userId)), readHolder(tx, phone)]);
    refuseUnless(user?.phoneVerified, 'notFound');
    if (holder && holder.userId !== userId) leaveWithoutNumber(tx, holder.user);
    giveNumberTo(tx, user, phone);
    await endSessionsExcept(tx, { ...user, activeAt: now }, undefined);
  });
}
