import type { DocumentReference } from 'firebase-admin/firestore';
import type { Message } from '@/domain/chat/message';
import { recounted, withOwnReaction, type Emoji, type Reaction } from '@/domain/chat/reaction';
import { collection, messages, ownAnswers } from '../core/collections';
import { enqueue, type JobKind } from '../core/jobs';
import { deleteSome, STEP_SIZE } from '../core/paging';
import type { Transaction } from '../core/transaction';

export const reactions = collection<Reaction>('reactions');

export function reactionRef(messageId: string, userId: string): DocumentReference<Reaction> {
  return reactions().doc(`${messageId}:${userId}`);
}

/** For a message that `tx` has read. Null takes the person's reaction back. */
export async function setReaction(
  tx: Transaction,
  { id: messageId, reactionCounts: counts = {} }: Message<unknown>,
  userId: string,
  emoji: Emoji | null,
): Promise<void> {
  const [ref, ownRef] = [reactionRef(messageId, userId), ownAnswers().doc(userId)];
  const [before, own = {}] = await Promise.all([tx.get(ref), tx.get(ownRef)]);
  if (emoji) tx.set(ref, { messageId, userId, emoji });
  else tx.delete(ref);
  tx.set(ownRef, withOwnReaction(own, messageId, emoji));
  const reactionCounts = recounted(counts, before?.emoji ?? null, emoji);
  tx.update(messages().doc(messageId), { reactionCounts });
}

/** Takes back some of a person's reactions, and tells whether there may be more. */
export async function withdrawReactions(tx: Transaction, userId: string): Promise<boolean> {
  const given = await tx.query(reactions().where('userId', '==', userId).limit(STEP_SIZE));
  const withdrawals = given.map(async (reaction) => {
    const { messageId, emoji } = reaction.data();
    const ref = messages().doc(messageId);
    const counts = (await tx.get(ref))?.reactionCounts;
    if (counts) tx.update(ref, { reactionCounts: recounted(counts, emoji, null) });
    tx.delete(reaction.ref);
  });
  await Promise.all(withdrawals);
  return given.length > 0;
}

/** Call it when a message is deleted or taken back. */
export function discardReactions(tx: Transaction, { id, reactionCounts }: Message<unknown>): void {
  if (reactionCounts) enqueue(tx, deleteReactions, { messageId: id });
}

export const deleteReactions: JobKind<{ messageId: string }> = {
  name: 'deleteReactions',
  async step({ messageId }, { tx }) {
    const hasMore = await deleteSome(tx, [reactions().where('messageId', '==', messageId)]);
    return hasMore ? { messageId } : null;
  },
};
