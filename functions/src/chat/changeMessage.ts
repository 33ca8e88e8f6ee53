import type { Timestamp } from 'firebase-admin/firestore';
import { sharesAudience } from '@/domain/accounts/audiences';
import { editMessageCall, reactToMessageCall, retractMessageCall } from '@/domain/chat/calls';
import type { Message } from '@/domain/chat/message';
import { partnerIn, type Thread } from '@/domain/chat/thread';
import { refuseUnless } from '@/domain/refusal';
import { residentCall, type ResidentContext } from '../core/callable';
import { blocks, messages, threads } from '../core/collections';
import { transact, type Transaction } from '../core/transaction';
import { discardPictures } from '../pictures/pictures';
import { restampPreviews } from './previews';
import { discardReactions, setReaction } from './reactions';
import { recordMessage } from './recordMessage';

export const editMessage = residentCall(editMessageCall, ({ messageId, text }, context) =>
  withMessage(messageId, context, async (tx, message, thread) => {
    refuseUnless(message.authorUserId === context.user.id && !message.deleted, 'forbidden');
    refuseUnless(!(await isBlockedIn(tx, thread, context.user.id)), 'cannotWriteHere');
    refuseUnless(text !== '' || message.imageUrl, 'required', 'text');
    if (text !== message.text) await revise(tx, { ...message, text });
  }),
);

export const retractMessage = residentCall(
  retractMessageCall,
  ({ messageId }, context) =>
    withMessage(messageId, context, async (tx, message) => {
      const { replyToId, quote, reactionCounts, postId, postTitle, ...lasting } = message;
      refuseUnless(message.authorUserId === context.user.id, 'forbidden');
      if (message.imageUrl) discardPictures(tx, [message.imageUrl]);
      discardReactions(tx, message);
      await revise(tx, { ...lasting, text: '', imageUrl: null, deleted: true });
    }),
  { whileSuspended: true },
);

export const reactToMessage = residentCall(
  reactToMessageCall,
  ({ messageId, emoji }, context) =>
    withMessage(messageId, context, async (tx, message, thread) => {
      const { user } = context;
      const isBlocked = await isBlockedIn(tx, thread, user.id);
      refuseUnless(!emoji || !(message.deleted || isBlocked), 'cannotWriteHere');
      await setReaction(tx, message, user.id, emoji);
    }),
  { whileSuspended: ({ emoji }) => emoji === null },
);

async function isBlockedIn(tx: Transaction, thread: Thread, userId: string): Promise<boolean> {
  const partnerId = thread.kind === 'direct' && partnerIn(thread, userId)?.authorUserId;
  return !!partnerId && (await tx.get(blocks.of(partnerId).doc(userId))) !== undefined;
}

/** A message outside the caller's chats, or one that a moderator has hidden, looks missing. */
async function withMessage(
  messageId: string,
  { user, services }: ResidentContext,
  change: (tx: Transaction, message: Message<Timestamp>, thread: Thread) => Promise<void>,
): Promise<void> {
  // A quick hand can be ahead of the trigger.
  await recordMessage(messageId, services);
  await transact(async (tx) => {
    const message = await tx.get(messages().doc(messageId));
    const thread = message && (await tx.get(threads().doc(message.threadId)));
    refuseUnless(
      thread && !message.hidden && sharesAudience(user.audiences, thread.audiences),
      'notFound',
    );
    await change(tx, message, thread);
  });
}

async function revise(tx: Transaction, message: Message<Timestamp>): Promise<void> {
  tx.set(messages().doc(message.id), { ...message, revision: (message.revision ?? 0) + 1 });
  await restampPreviews(tx, message);
}
