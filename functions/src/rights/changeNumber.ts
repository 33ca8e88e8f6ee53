import { refuseUnless } from '@/domain/refusal';
import { changeNumberCall } from '@/domain/rights/calls';

import { parseMobileNumber, phoneNumberRef, phoneNumbers } from '../accounts/phoneNumbers';
import { redeemCode } from '../accounts/smsCodes';
import { residentCall } from '../core/callable';

export const changeNumber = residentCall(
  changeNumberCall,
  async (input, { user, services, now }) => {
    const phone = parseMobileNumber(input.phone, services.smsPolicy);
    await redeemCode({ phone, code: input.code }, now, async (tx) => {
      const holder = await tx.get(phoneNumberRef(phone));
      if (holder?.userId === user.id) return;
      refuseUnless(!holder, 'numberTaken');
      const [old] = await tx.query(phoneNumbers().where('userId', '==', user.id));
      refuseUnless(old, 'notVerified');
      tx.delete(old.ref);
      tx.set(phoneNumberRef(phone), { phone, userId: user.id });
    });
  },
);
