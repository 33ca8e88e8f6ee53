import type { Timestamp } from 'firebase-admin/firestore';
import { isEnquiry, subjectText } from '@/domain/chat/enquiry';
import type { Message } from '@/domain/chat/message';
import { previewText } from '@/domain/chat/thread';
import { threads } from '../core/collections';
import type { Transaction } from '../core/transaction';

/** Mends a changed message's copies in its thread: the last message, and an enquiry's subject. */
export async function restampPreviews(tx: Transaction, message: Message<Timestamp>): Promise<void> {
  const { id, threadId, text, hidden = false, createdAt } = message;
  const thread = await tx.get(threads().doc(threadId));
  if (!thread?.lastMessage) return;
  const isLast = thread.activeAt === createdAt.toMillis();
  const isSubject = isEnquiry(thread) && thread.subjectMessageId === id;
  if (!isLast && !isSubject) return;
  tx.update(threads().doc(threadId), {
    ...(isLast && { lastMessage: { ...thread.lastMessage, text: previewText(text), hidden } }),
    ...(isSubject && { subject: subjectText(text) }),
  });
}
