import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LiveRows } from '@/components/lists/LiveRows';
import { useComments } from '@/hooks/comments/useComments';
import { CommentRow } from './CommentRow';

export function CommentList({
  postId,
  header,
}: {
  postId: string;
  header: ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  const comments = useComments(postId);
  return (
    <LiveRows
      list={comments}
      header={header}
      renderRow={(comment) => <CommentRow comment={comment} />}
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
