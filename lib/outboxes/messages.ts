import type { Preview } from '@/domain/chat/thread';
import { tidy } from '@/domain/text';
import { sendMessage } from '@/lib/api/chat';
import { currentAccount } from '@/lib/stores/session';
import type { Draft } from '@/lib/sync/draft';
import { Outbox } from '@/lib/sync/outbox';

export interface MessageText {
  threadId: string;
  text: string;
  postId?: string;
  replyToId?: string;
  /** Shown until the server has made its own copy. */
  quote?: Preview;
}

export const messageOutbox = new Outbox<MessageText>(
  'messages',
  ({ id, content: { quote, ...content } }, [imageUrl = null]) =>
    sendMessage({ ...content, id, text: tidy(content.text), imageUrl }, currentAccount().user),
);

export function messageBeingTyped(threadId: string): Draft<MessageText> | undefined {
  return messageOutbox.beingTyped((message) => message.threadId === threadId);
}
