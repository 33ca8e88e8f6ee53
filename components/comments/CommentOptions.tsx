import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionsButton } from '@/components/ui/OptionsButton';
import type { MenuAction } from '@/constants/ui';
import { useAccount } from '@/hooks/account/useAccount';
import type { ShownComment } from '@/hooks/comments/useComments';
import { useReportAction } from '@/hooks/moderation/useReportAction';
import { deleteComment } from '@/lib/api/comments';
import { attemptIfSure } from '@/lib/failures';
import { nameOf } from '@/lib/i18n/names';
import { reopenComment } from '@/lib/outboxes/comments';

export function CommentOptions({ comment }: { comment: ShownComment }): ReactElement {
  const { t } = useTranslation();
  const isOwn = comment.authorUserId === useAccount().user.id;
  const report = useReportAction({ targetType: 'comment', targetId: comment.id });

  const question = {
    title: t('comments.deleteQuestion'),
    message: t('comments.deleteWarning'),
    confirmLabel: t('posts.delete'),
    destructive: true,
  };

  const remove = () => attemptIfSure(question, () => deleteComment(comment.id));
  const managing: MenuAction[] = [
    { icon: 'create-outline', label: t('posts.edit'), onPress: () => reopenComment(comment) },
    { icon: 'trash-outline', tone: 'danger', label: t('posts.delete'), onPress: remove },
  ];
  return (
    <OptionsButton
      // A recycled row must not hand its open menu to another comment.
      key={comment.id}
      label={t('comments.options')}
      details={nameOf(comment)}
      actions={isOwn ? managing : [report]}
    />
  );
}
