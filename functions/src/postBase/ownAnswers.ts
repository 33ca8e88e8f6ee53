import { FieldValue } from 'firebase-admin/firestore';
import {
  outdatedIds,
  OWN_ANSWER_LIMITS,
  type OwnEntries,
  type OwnEntry,
} from '@/domain/postBase/ownAnswers';
import { refuseUnless } from '@/domain/refusal';
import { ownAnswers } from '../core/collections';
import type { Transaction } from '../core/transaction';

/** It touches only this post's entry, so a person's answers to two posts never conflict. */
export function setOwnAnswer<Entry extends OwnEntry>(
  tx: Transaction,
  { field }: OwnEntries<Entry>,
  { postId, userId }: { postId: string; userId: string },
  entry: NoInfer<Entry> | null,
): void {
  const entries = { [postId]: entry ?? FieldValue.delete() };
  tx.upsert(ownAnswers().doc(userId), { [field]: entries }, [`${field}.${postId}`]);
}

/** Drops old entries, since all of a person's must fit into one document. */
export async function makeRoom(
  tx: Transaction,
  kind: OwnEntries<OwnEntry>,
  { postIds, userId }: { postIds: string[]; userId: string },
  now: number,
): Promise<void> {
  const entries = kind.of(await tx.get(ownAnswers().doc(userId)));
  const outdated = outdatedIds(entries, now);
  const { size } = new Set([...Object.keys(entries), ...postIds]);
  refuseUnless(size - outdated.length <= OWN_ANSWER_LIMITS.entries, 'tooMany');
  outdated.forEach((postId) => setOwnAnswer(tx, kind, { postId, userId }, null));
}
