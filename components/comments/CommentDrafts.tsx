import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { DraftCard } from '@/components/drafts/DraftCard';
import { openPost } from '@/lib/navigation';
import { commentOutbox, type CommentText } from '@/lib/outboxes/comments';
import type { Draft } from '@/lib/sync/draft';

interface Props {
  /** Only those for this post, which is no longer there. */
  gonePostId?: string;
  onlyRefused?: boolean;
}

/** Unsent comments, away from the post that they were written for. */
export function CommentDrafts({ gonePostId, onlyRefused }: Props): ReactElement[] {
  const { t } = useTranslation();
  const isShown = ({ content, state }: Draft<CommentText>): boolean =>
    (!gonePostId || content.postId === gonePostId) && (!onlyRefused || state === 'refused');
  const shown = useStore(
    commentOutbox.store,
    useShallow(({ drafts }) => drafts.filter(isShown)),
  );

  return shown.map((draft) => {
    const isStranded = gonePostId !== undefined || draft.refusal === 'notFound';
    return (
      <DraftCard
        key={draft.id}
        title={t('drafts.comment')}
        text={draft.content.body}
        draft={draft}
        outbox={commentOutbox}
        onOpen={isStranded ? undefined : () => openPost(draft.content.postId)}
      />
    );
  });
}
