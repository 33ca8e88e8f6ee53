import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionsButton } from '@/components/ui/OptionsButton';
import type { MenuAction } from '@/constants/ui';
import { mayDeleteComment } from '@/domain/comments/comment';
import { useAccount } from '@/hooks/account/useAccount';
import type { ShownComment } from '@/hooks/comments/useComments';
import { useReportActions } from '@/hooks/moderation/useReportActions';
import { deleteComment } from '@/lib/api/comments';
import { attemptIfSure } from '@/lib/failures';
import { nameOf } from '@/lib/i18n/names';
import { reopenComment } from '@/lib/outboxes/comments';

export function CommentOptions({ comment }: { comment: ShownComment }): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const reporting = useReportActions({ targetType: 'comment', targetId: comment.id });

  const question = {
    title: t('comments.deleteQuestion'),
    message: t('comments.deleteWarning'),
    confirmLabel: t('posts.delete'),
    destructive: true,
  };

  const edit: MenuAction = {
    icon: 'create-outline',
    label: t('posts.edit'),
    onPress: () => reopenComment(comment),
  };
  const remove: MenuAction = {
    icon: 'trash-outline',
    tone: 'danger',
    label: t('posts.delete'),
    onPress: () => attemptIfSure(question, () => deleteComment(comment.id)),
  };
  const managing = comment.authorUserId === user.id ? [edit, remove] : [remove];
  return (
    <OptionsButton
      // A recycled row must not hand its open menu to another comment.
      key={comment.id}
      label={t('comments.options')}
      details={nameOf(comment)}
      actions={mayDeleteComment(user, comment) ? managing : reporting}
    />
  );
}
