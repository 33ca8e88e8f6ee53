import { randomInt } from 'node:crypto';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import { SMS_CODE } from '@/domain/accounts/signIn';
import { DAY, HOUR, SECOND, withDeadline } from '@/domain/durations';
import type { Language } from '@/domain/language';
import { Refusal, refuseUnless } from '@/domain/refusal';
import type { Caller } from '../core/callable';
import { collection } from '../core/collections';
import { consumeRateLimit } from '../core/rateLimit';
import { digest, newSecret } from '../core/secrets';
import type { Context } from '../core/services';
import { transact, type Transaction } from '../core/transaction';
import { translatorFor } from '../core/translator';
import type { Newcomer } from './newResident';

const SMS_DEADLINE = 12 * SECOND;

interface SmsCode {
  salt: string;
  codeDigest: string;
  triesLeft: number;
  expiresAt: Timestamp;
  /** Who to create if the number turns out to have no account. */
  newcomer: Newcomer | null;
}

const smsCodes = collection<SmsCode>('smsCodes');

export function smsCodeRef(phone: string): DocumentReference<SmsCode> {
  return smsCodes().doc(digest(phone));
}

/** Sends a new code, which replaces the number's earlier one. */
export async function sendCode(
  to: { phone: string; language: Language; newcomer: Newcomer | null },
  { services: { sms, smsPolicy }, address, now }: Context & Pick<Caller, 'address'>,
): Promise<void> {
  refuseUnless(sms, 'smsNotSetUp');
  const limits = [
    { key: `sms/${to.phone}`, limit: SMS_CODE.hourly, period: HOUR },
    { key: `sms/${to.phone}`, limit: SMS_CODE.daily, period: DAY },
    { key: `sms/from/${address}`, limit: smsPolicy.perAddressHourly, period: HOUR },
    { key: 'sms', limit: smsPolicy.totalDaily, period: DAY },
  ];
  await consumeRateLimit(limits, now);

  const code = String(randomInt(10 ** SMS_CODE.digits)).padStart(SMS_CODE.digits, '0');
  const salt = newSecret();
  const stored: SmsCode = {
    salt,
    codeDigest: digest(salt + code),
    triesLeft: SMS_CODE.tries,
    expiresAt: Timestamp.fromMillis(now + SMS_CODE.lifetime),
    newcomer: to.newcomer,
  };
  await smsCodeRef(to.phone).set(stored);

  const message = translatorFor(to.language).t('sms.code', { code });
  await withDeadline(sms.send(to.phone, message), SMS_DEADLINE).catch(() => {
    // The service's own error may quote the number or the code, so it stays out of the log.
    warn('The SMS service failed');
    throw new Refusal('smsFailed');
  });
}

/** Committed before the code is compared, so that tries which arrive at once all count. */
function consumeTry(phone: string, now: number): Promise<SmsCode> {
  return transact(async (tx) => {
    const stored = await tx.get(smsCodeRef(phone));
    if (!stored || stored.triesLeft === 0 || stored.expiresAt.toMillis() <= now) throw expired();
    const triesLeft = stored.triesLeft - 1;
    tx.update(smsCodeRef(phone), { triesLeft });
    return { ...stored, triesLeft };
  });
}

const expired = (): Refusal => new Refusal('codeExpired', { retriesLeft: 0 });

/** Uses a right code up, and runs `onProof` in the same transaction. */
export async function redeemCode<Result>(
  { phone, code }: { phone: string; code: string },
  now: number,
  onProof: (tx: Transaction, newcomer: Newcomer | null) => Promise<Result>,
): Promise<Result> {
  const { salt, codeDigest, triesLeft, newcomer } = await consumeTry(phone, now);
  if (digest(salt + code) !== codeDigest)
    throw new Refusal('codeWrong', { retriesLeft: triesLeft });
  return transact(async (tx) => {
    const current = await tx.get(smsCodeRef(phone));
    if (current?.codeDigest !== codeDigest) throw expired();
    tx.delete(smsCodeRef(phone));
    return onProof(tx, newcomer);
  });
}
