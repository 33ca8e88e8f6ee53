import type { DocumentReference } from 'firebase-admin/firestore';

import { registerPushTokenCall, removePushTokenCall } from '@/domain/notifications/calls';
import type { PushDevice } from '@/domain/services';

import { residentCall } from '../core/callable';
import { collection } from '../core/collections';
import { digest } from '../core/secrets';
import { transact } from '../core/transaction';

export interface PushToken extends PushDevice {
  userId: string;
}

export const pushTokens = collection<PushToken>('pushTokens');

/** Filed under the token itself, so that a phone belongs to one account at a time. */
export function pushTokenRef(token: string): DocumentReference<PushToken> {
  return pushTokens().doc(digest(token));
}

export const registerPushToken = residentCall(
  registerPushTokenCall,
  async (device, { user }) => {
    await pushTokenRef(device.token).set({ ...device, userId: user.id });
  },
  { hourlyLimit: 60, whileSuspended: true },
);

export const removePushToken = residentCall(
  removePushTokenCall,
  ({ token }, { user }) =>
    transact(async (tx) => {
      const stored = await tx.get(pushTokenRef(token));
      if (stored?.userId === user.id) tx.delete(pushTokenRef(token));
    }),
  { whileSuspended: true },
);
