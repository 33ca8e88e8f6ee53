import { FieldValue } from 'firebase-admin/firestore';
import { outdatedIds, OWN_ANSWER_LIMITS, type OwnEntries } from '@/domain/posts/ownAnswers';
import { refuseUnless } from '@/domain/refusal';
import { ownAnswers } from '../core/collections';
import type { Transaction } from '../core/transaction';

/** It touches only this post's entry, so a person's answers to two posts never conflict. */
export function setOwnAnswer<Kind extends keyof OwnEntries>(
  tx: Transaction,
  kind: Kind,
  { postId, userId }: { postId: string; userId: string },
  entry: OwnEntries[Kind] | null,
): void {
  const entries = { [postId]: entry ?? FieldValue.delete() };
  tx.upsert(ownAnswers().doc(userId), { [kind]: entries }, [`${kind}.${postId}`]);
}

/** Drops old entries, since all of a person's must fit into one document. */
export async function makeRoom(
  tx: Transaction,
  kind: keyof OwnEntries,
  { postIds, userId }: { postIds: string[]; userId: string },
  now: number,
): Promise<void> {
  const entries = (await tx.get(ownAnswers().doc(userId)))?.[kind] ?? {};
  const outdated = outdatedIds(entries, now);
  const { size } = new Set([...Object.keys(entries), ...postIds]);
  refuseUnless(size - outdated.length <= OWN_ANSWER_LIMITS.entries, 'tooMany');
  outdated.forEach((postId) => setOwnAnswer(tx, kind, { postId, userId }, null));
}
