import { changeNumberCall } from '@/domain/accounts/changes';
import { refuseUnless } from '@/domain/refusal';
import { readCaller, residentCall } from '../core/callable';
import { parseMobileNumber } from '../people/phoneNumbers';
import { giveNumberTo, readHolder, takeNumberFrom } from './numbers';
import { endSessionsExcept } from './sessions';
import { redeemCode } from './smsCodes';

/** A new number often means a lost phone, so the other devices are signed out. */
export const changeNumber = residentCall(changeNumberCall, async (input, context) => {
  const { services, sessionId, now } = context;
  const phone = parseMobileNumber(input.phone, services.smsPolicy);
  refuseUnless(phone !== context.user.phone, 'sameNumber', 'phone');

  await redeemCode({ phone, code: input.code }, now, async (tx) => {
    const [user, holder] = await Promise.all([readCaller(tx, context), readHolder(tx, phone)]);
    if (holder) {
      refuseUnless(input.takeOver, 'numberTaken');
      await takeNumberFrom(tx, holder, now);
    }
    giveNumberTo(tx, user, phone);
    await endSessionsExcept(tx, user, sessionId);
  });
});
