import { memo, type ReactElement } from 'react';
import { DraftStatus } from '@/components/drafts/DraftStatus';
import { Seal } from '@/components/groups/Seal';
import { AuthorLine } from '@/components/people/AuthorLine';
import { Card } from '@/components/ui/Card';
import { LinkedText } from '@/components/ui/LinkedText';
import type { ShownComment } from '@/hooks/comments/useComments';
import { commentOutbox } from '@/lib/outboxes/comments';
import { CommentOptions } from './CommentOptions';

export const CommentRow = memo(function CommentRow({
  comment,
}: {
  comment: ShownComment;
}): ReactElement {
  const { draft, authorGroup } = comment;
  return (
    <Card>
      <AuthorLine of={comment} trailing={!draft && <CommentOptions comment={comment} />} />
      {!!authorGroup?.officialFor && <Seal />}
      <LinkedText text={comment.body} />
      {draft && (
        <DraftStatus
          draft={draft}
          outbox={commentOutbox}
          onOpen={() => commentOutbox.reopen(draft.id)}
        />
      )}
    </Card>
  );
});
