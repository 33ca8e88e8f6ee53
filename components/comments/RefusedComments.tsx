import type { ReactElement } from 'react';
import { DraftCard } from '@/components/drafts/DraftCard';
import { useDrafts } from '@/hooks/posts/useDrafts';
import { openPost } from '@/lib/navigation';
import { commentOutbox } from '@/lib/outboxes/comments';

/** Comments whose post has gone, and with it the page that would show them. */
export function RefusedComments(): ReactElement[] {
  return useDrafts(commentOutbox)
    .drafts.filter(({ refusal }) => refusal === 'notFound')
    .map((draft) => (
      <DraftCard
        key={draft.id}
        title={draft.content.body}
        draft={draft}
        outbox={commentOutbox}
        onOpen={() => openPost(draft.content.postId)}
      />
    ));
}
