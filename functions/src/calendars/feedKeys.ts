import type { DocumentReference, Query } from 'firebase-admin/firestore';

import { collection } from '../core/collections';
import { newSecret } from '../core/secrets';
import { transact } from '../core/transaction';

export interface FeedOwner {
  kind: 'user' | 'group';
  ownerId: string;
}

/** `feedKeys/{kind}_{ownerId}`: no client reads it. */
interface FeedKey extends FeedOwner {
  key: string;
}

const feedKeys = collection<FeedKey>('feedKeys');

export function feedKeyRef({ kind, ownerId }: FeedOwner): DocumentReference<FeedKey> {
  return feedKeys().doc(`${kind}_${ownerId}`);
}

export function feedKeysOfUser(userId: string): Query {
  return feedKeys().where('kind', '==', 'user').where('ownerId', '==', userId);
}

/** The owner's key, made on first use. `rotate` replaces it, and the old one stops at once. */
export function feedKeyOf(owner: FeedOwner, rotate: boolean): Promise<string> {
  return transact(async (tx) => {
    const stored = await tx.get(feedKeyRef(owner));
    if (stored && !rotate) return stored.key;
    const key = newSecret();
    tx.set(feedKeyRef(owner), { ...owner, key });
    return key;
  });
}

export async function ownerOfKey(key: string): Promise<FeedOwner | undefined> {
  const { docs } = await feedKeys().where('key', '==', key).limit(1).get();
  return docs[0]?.data();
}
