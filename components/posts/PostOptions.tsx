import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionsButton } from '@/components/ui/OptionsButton';
import type { MenuAction } from '@/constants/ui';
import { mayManage, type Post } from '@/domain/posts/post';
import { useAccount } from '@/hooks/account/useAccount';
import { useEndSeries } from '@/hooks/events/useEndSeries';
import { useEventActions } from '@/hooks/events/useEventActions';
import { useReportAction } from '@/hooks/moderation/useReportAction';
import { useAllClearFirst } from '@/hooks/news/useAllClear';
import { useCloseScreen } from '@/hooks/ui/useCloseScreen';
import { deletePost } from '@/lib/api/posts';
import { attempt, attemptIfSure } from '@/lib/failures';
import { openComposer } from '@/lib/navigation';
import { copyIntoDraft } from '@/lib/outboxes/copyPost';
import { postOutbox } from '@/lib/outboxes/posts';

export function PostOptions({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { user } = useAccount();
  const eventActions = useEventActions(post);
  const allClearFirst = useAllClearFirst(post);
  const deleteFollowing = useEndSeries(post, 'delete', leave);
  const deleteLabel = t(post.series ? 'series.delete.one' : 'posts.delete');
  const report = useReportAction({ targetType: 'post', targetId: post.id });

  function leave(): void {
    postOutbox.discard(post.id);
    closeScreen();
  }

  const question = {
    title: t('posts.deleteQuestion'),
    message: t('posts.deleteWarning'),
    confirmLabel: deleteLabel,
    destructive: true,
  };

  const remove = () => attemptIfSure(question, () => deletePost(post.id).then(leave));
  const comesAgain = (post.market ?? post.event) && post.status !== 'hidden';
  const copy: MenuAction = {
    icon: 'copy-outline',
    label: t('posts.copy'),
    onPress: () => attempt(() => copyIntoDraft(post).then(openComposer)),
  };
  const managing: MenuAction[] = [
    {
      icon: 'create-outline',
      label: t('posts.edit'),
      onPress: () => openComposer({ postId: post.id }),
    },
    ...(comesAgain ? [copy] : []),
    ...eventActions,
    allClearFirst ?? { icon: 'trash-outline', tone: 'danger', label: deleteLabel, onPress: remove },
    ...deleteFollowing,
  ];
  return (
    <OptionsButton
      label={t('posts.options')}
      actions={mayManage(user, post) ? managing : [report]}
    />
  );
}
