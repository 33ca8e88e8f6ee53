import { Timestamp, type DocumentReference, type Query } from 'firebase-admin/firestore';

import { FIRST_SESSION } from '@/domain/accounts/sessions';
import { DAY } from '@/domain/durations';
import { registerPushTokenCall, removePushTokenCall } from '@/domain/notifications/calls';
import type { PushDevice } from '@/domain/services';

import { residentCall, signedInUser } from '../core/callable';
import { collection, users } from '../core/collections';
import { digest } from '../core/secrets';
import { transact } from '../core/transaction';

/** Long, because someone who hardly ever opens the app must still get alerts. */
export const PUSH_TOKEN_LIFETIME = 180 * DAY;

export interface PushToken extends PushDevice {
  userId: string;
  /** Its owner's home, so that the phones of a municipality can be counted. */
  municipalityId: string | null;
  /** The token goes when this session ends. */
  sessionId: string;
  /** Each start of the app moves it ahead. */
  expiresAt: Timestamp;
}

/** Firestore's expiry may take a day to remove a token. */
export function isLive({ expiresAt }: PushToken, now: number): boolean {
  return expiresAt.toMillis() > now;
}

export const pushTokens = collection<PushToken>('pushTokens');

export function liveTokensIn(municipalityId: string, now: number): Query<PushToken> {
  return pushTokens()
    .where('municipalityId', '==', municipalityId)
    .where('expiresAt', '>', Timestamp.fromMillis(now));
}

/** Filed under the token itself, so that a phone belongs to one account at a time. */
export function pushTokenRef(token: string): DocumentReference<PushToken> {
  return pushTokens().doc(digest(token));
}

export const registerPushToken = residentCall(
  registerPushTokenCall,
  (
    device,
    { user: { id: userId, homeMunicipalityId: municipalityId }, sessionId = FIRST_SESSION, now },
  ) =>
    transact(async (tx) => {
      const stored = await tx.get(pushTokenRef(device.token));
      if (stored?.userId !== userId || stored.sessionId !== sessionId) {
        // A session that ends at this very moment must not leave a new token behind.
        signedInUser(await tx.get(users().doc(userId)), sessionId);
        tx.touch(users().doc(userId));
      }
      const expiresAt = Timestamp.fromMillis(now + PUSH_TOKEN_LIFETIME);
      tx.set(pushTokenRef(device.token), {
        ...device,
        userId,
        municipalityId,
        sessionId,
        expiresAt,
      });
    }),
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
