import { SMS_CODE } from '@/domain/accounts/signIn';
import { DAY, HOUR } from '@/domain/durations';
import { refuseUnless } from '@/domain/refusal';
import { countUse, networkOf } from '../core/rateLimit';
import { DEFAULT_SMS_POLICY, type SmsPolicy } from '../core/services';
import { transact } from '../core/transaction';
import { phoneNumberRef } from '../people/phoneNumbers';

/** This much of a day's total is kept for numbers that have an account. */
const RESERVED_SHARE = 0.25;

/** Where an SMS is paid from. With `none`, the caller must not learn that it was not sent. */
type Budget = 'open' | 'reserve' | 'none';

/** Refuses past the caps for the number and the address, which count alike with or without account. */
export function spendSmsBudget(
  { phone, address }: { phone: string; address: string },
  policy: SmsPolicy,
  now: number,
): Promise<Budget> {
  const { perAddressHourly, perAddressDaily, totalDaily } = { ...DEFAULT_SMS_POLICY, ...policy };
  const caps = [
    { key: `sms/${phone}`, limit: SMS_CODE.hourly, period: HOUR },
    { key: `sms/${phone}`, limit: SMS_CODE.daily, period: DAY },
    { key: `sms/from/${networkOf(address)}`, limit: perAddressHourly, period: HOUR },
    { key: `sms/from/${networkOf(address)}`, limit: perAddressDaily, period: DAY },
  ];
  const open = { key: 'sms', limit: Math.ceil(totalDaily * (1 - RESERVED_SHARE)), period: DAY };
  const reserve = {
    key: 'sms/reserve',
    limit: Math.floor(totalDaily * RESERVED_SHARE),
    period: DAY,
  };

  return transact(async (tx) => {
    refuseUnless(await countUse(tx, caps, now), 'tooOften');
    if (await countUse(tx, [open], now)) return 'open';
    const hasAccount = await tx.get(phoneNumberRef(phone));
    return hasAccount && (await countUse(tx, [reserve], now)) ? 'reserve' : 'none';
  });
}
