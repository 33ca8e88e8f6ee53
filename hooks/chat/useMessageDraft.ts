import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { previewOfMessage, type Message } from '@/domain/chat/message';
import type { Preview } from '@/domain/chat/thread';
import { showFailure } from '@/lib/failures';
import { newId } from '@/lib/ids';
import { messageBeingTyped, messageOutbox, type MessageText } from '@/lib/outboxes/messages';
import { askForNotifications } from '@/lib/push';
import { keepPicture, type DraftPicture, type Writing } from '@/lib/sync/draft';

interface MessageDraft {
  text: string;
  picture: DraftPicture | undefined;
  type: (text: string) => void;
  attach: (uris: string[]) => Promise<void>;
  detach: () => void;
  quote: Preview | undefined;
  replyTo: (message: Message | null) => void;
  send: () => void;
}

/** The message being written in a thread, perhaps about a post. It is a draft from the first letter. */
export function useMessageDraft(threadId: string, postId?: string): MessageDraft {
  const draft = useStore(messageOutbox.store, () => messageBeingTyped(threadId));
  useFocusEffect(useCallback(() => messageOutbox.putBack, []));

  function current(changes?: Partial<MessageText>): Writing<MessageText> {
    const typed = messageBeingTyped(threadId);
    const content = {
      threadId,
      text: '',
      ...typed?.content,
      ...(postId && { postId }),
      ...changes,
    };
    return { id: typed?.id ?? newId(), content, pictures: typed?.pictures ?? [] };
  }

  function keep(writing: Writing<MessageText>): void {
    const isEmpty =
      writing.content.text === '' && writing.pictures.length === 0 && !writing.content.quote;
    if (isEmpty) messageOutbox.discard(writing.id);
    else messageOutbox.keepUnfinished(writing).catch(showFailure);
  }

  return {
    text: draft?.content.text ?? '',
    picture: draft?.pictures[0],
    type: (text) => keep(current({ text })),
    async attach(uris) {
      const writing = current();
      // Stored first, so that what is typed while the picture is copied joins the same draft.
      await messageOutbox.keepUnfinished(writing);
      const pictures = await Promise.all(uris.map((uri) => keepPicture(writing.id, uri)));
      keep({ ...current(), pictures });
    },
    detach: () => keep({ ...current(), pictures: [] }),
    quote: draft?.content.quote,
    replyTo(message) {
      const writing = current();
      const { replyToId, quote, ...plain } = writing.content;
      keep({
        ...writing,
        content: {
          ...plain,
          ...(message && { replyToId: message.id, quote: previewOfMessage(message) }),
        },
      });
    },
    send() {
      if (!messageBeingTyped(threadId)) return;
      messageOutbox.submit(current()).then(askForNotifications, showFailure);
    },
  };
}
