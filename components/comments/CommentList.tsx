import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LiveRows } from '@/components/lists/LiveRows';
import { Folded } from '@/components/people/Folded';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useComments, type ShownComment } from '@/hooks/comments/useComments';
import { useBlockedIds } from '@/hooks/people/useBlockedIds';
import { CommentRow } from './CommentRow';

interface Props {
  postId: string;
  takesComments: boolean;
  header: ReactElement;
}

export function CommentList({ postId, takesComments, header }: Props): ReactElement {
  const { t } = useTranslation();
  const comments = useComments(postId);
  const blockedIds = useBlockedIds();

  function renderComment(comment: ShownComment): ReactElement {
    const row = <CommentRow comment={comment} />;
    // A group's word is the group's, whoever typed it.
    const isBlocked = !comment.authorGroupId && blockedIds.includes(comment.authorUserId ?? '');
    return isBlocked ? (
      <Folded key={comment.id} summary={t('comments.folded')}>
        {row}
      </Folded>
    ) : (
      row
    );
  }

  if (!takesComments && comments.rows.length === 0) return <ScrollBody>{header}</ScrollBody>;
  return (
    <LiveRows
      list={comments}
      header={header}
      renderRow={renderComment}
      revealedId={comments.rows.findLast(({ draft }) => draft?.state === 'waiting')?.id}
      skeleton="row"
      empty={{
        icon: 'chatbubble-outline',
        title: t('comments.empty'),
        hint: t('comments.emptyHint'),
      }}
    />
  );
}
