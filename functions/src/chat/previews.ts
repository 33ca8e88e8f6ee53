import type { Timestamp } from 'firebase-admin/firestore';
import { isEnquiry, subjectText } from '@/domain/chat/enquiry';
import { previewOfMessage, type Message } from '@/domain/chat/message';
import { previewText, type Preview } from '@/domain/chat/thread';
import { messages, threads } from '../core/collections';
import { enqueue } from '../core/jobs';
import { pagedJob } from '../core/paging';
import type { Transaction } from '../core/transaction';

/** Mends a changed message's copies: its quotes, the thread's last message and an enquiry's subject. */
export async function restampPreviews(tx: Transaction, message: Message<Timestamp>): Promise<void> {
  const { id, threadId, text, hidden = false, deleted = false, createdAt } = message;
  enqueue(tx, restampQuotes, { messageId: id });
  const thread = await tx.get(threads().doc(threadId));
  if (!thread?.lastMessage) return;
  const isLast = thread.activeAt === createdAt.toMillis();
  const isSubject = isEnquiry(thread) && thread.subjectMessageId === id;
  if (!isLast && !isSubject) return;
  tx.update(threads().doc(threadId), {
    ...(isLast && {
      lastMessage: { ...thread.lastMessage, text: previewText(text), hidden, deleted },
    }),
    ...(isSubject && { subject: subjectText(text) }),
  });
}

export const restampQuotes = pagedJob({
  name: 'restampQuotes',
  over: ({ messageId }: { messageId: string }) => messages().where('replyToId', '==', messageId),
  async visit(replies, { messageId }, { tx }) {
    const quoted = await tx.get(messages().doc(messageId));
    for (const reply of replies) {
      const quote = quoteIn(reply.data(), quoted);
      if (quote) tx.update(reply.ref, { quote });
    }
  },
});

/** A sender can name any message, so only one of the same chat is quoted. */
export function quoteIn(
  reply: Message<unknown>,
  quoted: Message<unknown> | undefined,
): Preview | undefined {
  return quoted?.threadId === reply.threadId ? previewOfMessage(quoted) : undefined;
}
