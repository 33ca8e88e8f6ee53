import { randomInt } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import { SMS_CODE, type CodeAnswer } from '@/domain/accounts/signIn';
import { HOUR, SECOND, withDeadline } from '@/domain/durations';
import type { Language } from '@/domain/language';
import { Refusal, refuseUnless } from '@/domain/refusal';
import { SERVICE_DEADLINES } from '@/domain/services';
import type { SmsService } from '@/domain/services';
import type { Caller } from '../core/callable';
import { collection } from '../core/collections';
import { digest, newSecret } from '../core/secrets';
import type { Context } from '../core/services';
import { transact, type Transaction } from '../core/transaction';
import { translatorFor } from '../core/translator';
import type { Newcomer } from './newResident';
import { spendSmsBudget } from './smsBudget';

const RATIONED_ANSWER_TIME = 3 * SECOND;

/** A right code that leads to further questions lasts through them, so they cost no second SMS. */
const ONCE_PROVEN = { tries: 10, lifetime: HOUR };

/** What was asked for together with the code. */
interface Intent {
  /** Who to create if the number turns out to have no account. */
  newcomer: Newcomer | null;
  /** The code of the invitation to accept. */
  invitation?: string | null;
}

interface SmsCode extends Intent {
  salt: string;
  codeDigest: string;
  triesLeft: number;
  expiresAt: Timestamp;
  isProven?: boolean;
}

const smsCodes = collection<SmsCode>('smsCodes');

export function smsCodeRef(phone: string): DocumentReference<SmsCode> {
  return smsCodes().doc(digest(phone));
}

/** Sends a new code, which replaces the number's earlier one. */
export async function sendCode(
  to: Intent & { phone: string; language: Language },
  { services: { sms, smsPolicy }, address, now }: Context & Pick<Caller, 'address'>,
): Promise<CodeAnswer> {
  refuseUnless(sms, 'smsNotSetUp');
  const startedAt = performance.now();
  const budget = await spendSmsBudget({ phone: to.phone, address }, smsPolicy, now);

  const code = String(randomInt(10 ** SMS_CODE.digits)).padStart(SMS_CODE.digits, '0');
  const salt = newSecret();
  const stored: SmsCode = {
    salt,
    codeDigest: digest(salt + code),
    triesLeft: SMS_CODE.tries,
    expiresAt: Timestamp.fromMillis(now + SMS_CODE.lifetime),
    newcomer: to.newcomer,
    invitation: to.invitation ?? null,
  };
  await smsCodeRef(to.phone).set(stored);

  const message = translatorFor(to.language).t('sms.code', { code });
  if (budget === 'open') {
    refuseUnless(await wasSent(sms, to.phone, message), 'smsFailed');
    return undefined;
  }

  warn('The SMS budget is down to its reserve, so nobody can sign up');
  // Neither the answer, its timing nor the stored code may tell whether an SMS went out.
  if (budget === 'reserve') void wasSent(sms, to.phone, message);
  await pause(Math.max(startedAt + RATIONED_ANSWER_TIME - performance.now(), 0));
  return { isRationed: true };
}

async function wasSent(sms: SmsService, phone: string, message: string): Promise<boolean> {
  try {
    await withDeadline(sms.send(phone, message), SERVICE_DEADLINES.sms);
    return true;
  } catch {
    // The service's own error may quote the number or the code, so it stays out of the log.
    warn('The SMS service failed');
    return false;
  }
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

/**
 * Uses a right code up, and runs `onProof` in the same transaction. If that returns a refusal, its
 * writes are committed and the code stays valid for the person's next answer.
 */
export async function redeemCode<Result>(
  { phone, code }: { phone: string; code: string },
  now: number,
  onProof: (tx: Transaction, intent: Intent) => Promise<Result | Refusal>,
): Promise<Result> {
  const { salt, codeDigest, triesLeft, newcomer, invitation } = await consumeTry(phone, now);
  if (digest(salt + code) !== codeDigest)
    throw new Refusal('codeWrong', { retriesLeft: triesLeft });
  const outcome = await transact(async (tx) => {
    const ref = smsCodeRef(phone);
    const current = await tx.get(ref);
    if (current?.codeDigest !== codeDigest) throw expired();
    const result = await onProof(tx, { newcomer, invitation });
    if (!(result instanceof Refusal)) tx.delete(ref);
    else if (!current.isProven) {
      const expiresAt = Timestamp.fromMillis(now + ONCE_PROVEN.lifetime);
      tx.update(ref, { isProven: true, triesLeft: ONCE_PROVEN.tries, expiresAt });
    }
    return result;
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
