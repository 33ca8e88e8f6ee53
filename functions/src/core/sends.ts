/** Makes sends idempotent, since the outbox sends again when a reply is lost. */
import type { DocumentReference } from 'firebase-admin/firestore';

import { isRepeatedOrOutdated } from '@/domain/sendIds';

import { collection } from './collections';
import type { Transaction } from './transaction';

const REMEMBERED_SENDS = 20;

const tombstones = collection<{ deletedAt: number }>('tombstones');

interface Sent {
  sendIds: string[];
}

export function tombstoneOf<Data>(
  ref: DocumentReference<Data>,
): DocumentReference<{ deletedAt: number }> {
  return tombstones().doc(`${ref.parent.id}_${ref.id}`);
}

export async function wasDeleted<Data>(
  tx: Transaction,
  ref: DocumentReference<Data>,
): Promise<boolean> {
  return (await tx.get(tombstoneOf(ref))) !== undefined;
}

/** Reads what a send would change, and tells whether it arrived before or was deleted since. */
export async function readForSend<Data extends Sent>(
  tx: Transaction,
  ref: DocumentReference<Data>,
  sendId: string | null | undefined,
): Promise<{ before: Data | undefined; isRepeat: boolean; sendIds: string[] }> {
  const before = await tx.get(ref);
  const known = before?.sendIds ?? [];
  const isRepeat = before
    ? Boolean(sendId && isRepeatedOrOutdated(sendId, known))
    : await wasDeleted(tx, ref);
  const sendIds = sendId ? [...known, sendId].slice(-REMEMBERED_SENDS) : known;
  return { before, isRepeat, sendIds };
}

export function deleteForGood<Data>(
  tx: Transaction,
  ref: DocumentReference<Data>,
  now: number,
): void {
  tx.delete(ref);
  tx.set(tombstoneOf(ref), { deletedAt: now });
}
