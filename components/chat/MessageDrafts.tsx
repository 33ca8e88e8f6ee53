import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftCard } from '@/components/drafts/DraftCard';
import { PictureGrid } from '@/components/ui/PictureGrid';
import { threadLink } from '@/domain/chat/thread';
import { useDrafts } from '@/hooks/posts/useDrafts';
import { messageOutbox } from '@/lib/outboxes/messages';
import { pictureUri } from '@/lib/sync/draft';

interface Props {
  /** Only those for this chat, which is no longer there. */
  goneThreadId?: string;
}

/** Unsent messages, away from the chat that they were written for. */
export function MessageDrafts({ goneThreadId }: Props): ReactElement[] {
  const { t } = useTranslation();
  return useDrafts(messageOutbox)
    .drafts.filter(({ content }) => !goneThreadId || content.threadId === goneThreadId)
    .map((draft) => (
      <DraftCard
        key={draft.id}
        title={t('drafts.message')}
        text={draft.content.text}
        draft={draft}
        outbox={messageOutbox}
        onOpen={
          goneThreadId ? undefined : () => router.navigate(threadLink(draft.content.threadId))
        }
      >
        {draft.pictures.length > 0 && (
          <PictureGrid uris={draft.pictures.map(pictureUri)} label={t('chat.photo')} />
        )}
      </DraftCard>
    ));
}
