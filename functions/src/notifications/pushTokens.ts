import {
  FieldValue,
  Timestamp,
  type DocumentReference,
  type Query,
} from 'firebase-admin/firestore';

import { FIRST_SESSION, MAX_SESSIONS } from '@/domain/accounts/sessions';
import type { RegisteredDevice, User } from '@/domain/accounts/user';
import { DAY } from '@/domain/durations';
import { registerPushTokenCall, removePushTokenCall } from '@/domain/notifications/calls';
import type { PushDevice } from '@/domain/services';

import { residentCall, signedInUser } from '../core/callable';
import { collection, users } from '../core/collections';
import { digest } from '../core/secrets';
import { transact, type Transaction } from '../core/transaction';

/** Long, because someone who hardly ever opens the app must still get alerts. */
export const PUSH_TOKEN_LIFETIME = 180 * DAY;

export interface PushToken extends Omit<RegisteredDevice, 'expiresAt'> {
  userId: string;
  /** Its owner's home, so that the phones of a municipality can be counted. */
  municipalityId: string | null;
  /** Registering it again moves this ahead. */
  expiresAt: Timestamp;
}

/** Firestore's expiry removes a token, but not its copy in the user's document. */
export function liveDevicesOf({ pushDevices = [] }: User, now: number): PushDevice[] {
  return pushDevices
    .filter(({ expiresAt }) => expiresAt > now)
    .map(({ token, platform }) => ({ token, platform }));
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

/** With a `userId`, only if the token is that person's. */
export async function deletePushToken(
  tx: Transaction,
  token: string,
  userId?: string,
): Promise<void> {
  const stored = await tx.get(pushTokenRef(token));
  if (!stored || (userId && stored.userId !== userId)) return;
  tx.delete(pushTokenRef(token));
  await removeCopy(tx, stored);
}

async function removeCopy(tx: Transaction, { userId, token }: PushToken): Promise<void> {
  const ref = users().doc(userId);
  const copy = (await tx.get(ref))?.pushDevices?.find((device) => device.token === token);
  if (copy) tx.update(ref, { pushDevices: FieldValue.arrayRemove(copy) });
}

export const registerPushToken = residentCall(
  registerPushTokenCall,
  (device, { user: { id: userId }, sessionId = FIRST_SESSION, now }) =>
    transact(async (tx) => {
      const [tokenRef, userRef] = [pushTokenRef(device.token), users().doc(userId)];
      const [stored, owner] = await Promise.all([tx.get(tokenRef), tx.get(userRef)]);
      // A session that ends at this very moment must not leave a new token behind.
      const { pushDevices = [], homeMunicipalityId } = signedInUser(owner, sessionId);
      if (stored && stored.userId !== userId) await removeCopy(tx, stored);

      const others = pushDevices.filter(({ token }) => token !== device.token);
      const oldest = others.length >= MAX_SESSIONS && others.shift();
      if (oldest) await deletePushToken(tx, oldest.token, userId);

      const copy = { ...device, sessionId, expiresAt: now + PUSH_TOKEN_LIFETIME };
      tx.update(userRef, { pushDevices: [...others, copy] });
      const expiresAt = Timestamp.fromMillis(copy.expiresAt);
      tx.set(tokenRef, { ...copy, userId, municipalityId: homeMunicipalityId, expiresAt });
    }),
  { hourlyLimit: 60, whileSuspended: true },
);

export const removePushToken = residentCall(
  removePushTokenCall,
  ({ token }, { user }) => transact((tx) => deletePushToken(tx, token, user.id)),
  { whileSuspended: true },
);
