import { changeNumberCall } from '@/domain/accounts/changes';
import { refuseUnless } from '@/domain/refusal';
import { residentCall } from '../core/callable';
import { numberOf, parseMobileNumber, phoneNumberRef } from '../people/phoneNumbers';
import { redeemCode } from './smsCodes';

export const changeNumber = residentCall(
  changeNumberCall,
  async (input, { user, services, now }) => {
    const phone = parseMobileNumber(input.phone, services.smsPolicy);
    await redeemCode({ phone, code: input.code }, now, async (tx) => {
      const holder = await tx.get(phoneNumberRef(phone));
      if (holder?.userId === user.id) return;
      refuseUnless(!holder, 'numberTaken');
      const [old] = await tx.query(numberOf(user.id));
      refuseUnless(old, 'notVerified');
      tx.delete(old.ref);
      tx.set(phoneNumberRef(phone), { phone, userId: user.id });
    });
  },
);
