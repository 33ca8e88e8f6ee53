import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionsButton } from '@/components/ui/OptionsButton';
import type { MenuAction, PostMenu } from '@/constants/ui';
import { mayManage } from '@/domain/postBase/basePost';
import type { Post } from '@/domain/posts/post';
import { useAccount } from '@/hooks/account/useAccount';
import { useReportAction } from '@/hooks/moderation/useReportAction';
import { usePostMenu } from '@/hooks/posts/usePostMenu';
import { viewOf } from './views';

export function PostOptions({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { useMenu = plainMenu } = viewOf(post.type);
  const managing = useMenu(post, usePostMenu(post));
  const report = useReportAction({ targetType: 'post', targetId: post.id });

  return (
    <OptionsButton
      label={t('posts.options')}
      actions={mayManage(user, post) ? managing : [report]}
    />
  );
}

/** An app cannot edit a type that it does not know. */
function plainMenu({ type }: Post, { edit, remove }: PostMenu): MenuAction[] {
  return type === 'unknown' ? [remove()] : [edit, remove()];
}
