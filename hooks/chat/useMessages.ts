import { useMemo } from 'react';
import { fullName } from '@/domain/accounts/user';
import { newMessage, type Message } from '@/domain/chat/message';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveList, type Live } from '@/hooks/lists/useLiveList';
import { useSubmittedDrafts } from '@/hooks/posts/useDrafts';
import { messagesSource, NOT_YET_ACCEPTED } from '@/lib/api/chat';
import { messageOutbox, type MessageText } from '@/lib/outboxes/messages';
import type { Draft } from '@/lib/sync/draft';

export interface ShownMessage extends Message {
  /** Set while the message has not reached the server. */
  draft?: Draft<MessageText>;
}

/** A thread's messages, newest first, beginning with those that are still in the outbox. */
export function useMessages(threadId: string): Live<ShownMessage> {
  const { user } = useAccount();
  const list = useLiveList(messagesSource(threadId));
  const submitted = useSubmittedDrafts(messageOutbox);

  const rows = useMemo(() => {
    const sender = { id: user.id, name: fullName(user) };
    const arrived = list.rows.filter(({ createdAt }) => createdAt !== NOT_YET_ACCEPTED);
    const unsent = submitted
      .filter(({ content }) => content.threadId === threadId)
      .filter((draft) => !arrived.some(({ id }) => id === draft.id))
      .map((draft) => {
        const content = { ...draft.content, id: draft.id, imageUrl: null };
        return { ...newMessage(content, sender, draft.savedAt), draft };
      });
    return [...unsent.reverse(), ...arrived];
  }, [list.rows, submitted, threadId, user]);

  return { ...list, rows };
}
