import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionsButton } from '@/components/ui/OptionsButton';
import { shareActionsOf } from '@/components/website/shareActions';
import type { MenuAction, PostMenu } from '@/constants/ui';
import { activeRole } from '@/domain/groups/membership';
import { mayInGroup } from '@/domain/groups/roles';
import { forumOf, mayManage } from '@/domain/postBase/basePost';
import type { Post } from '@/domain/posts/post';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveDocument } from '@/hooks/lists/useLiveDocument';
import { useReportActions } from '@/hooks/moderation/useReportActions';
import { useBookmarkActions } from '@/hooks/posts/useBookmarkActions';
import { usePinActions } from '@/hooks/posts/usePinActions';
import { usePostMenu } from '@/hooks/posts/usePostMenu';
import { membershipSource } from '@/lib/api/groups';
import { viewOf } from './views';

export function PostOptions({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { useMenu = plainMenu } = viewOf(post.type);
  const menu = usePostMenu(post);
  const forAll = [...shareActionsOf(post), ...useBookmarkActions(post)];
  const leading = [...forAll, ...usePinActions(post)];
  const managing = [...leading, ...useMenu(post, menu)];
  const reporting = useReportActions({ targetType: 'post', targetId: post.id });
  const forumId = forumOf(post);

  if (mayManage(user, post)) return <OptionsButton label={t('posts.options')} actions={managing} />;
  if (forumId && mayInGroup(user, forumId, 'administer')) {
    return <ForumAdminOptions {...{ post, forumId, leading, reporting }} remove={menu.remove()} />;
  }
  return <OptionsButton label={t('posts.options')} actions={[...forAll, ...reporting]} />;
}

interface ForumAdminProps {
  post: Post;
  forumId: string;
  leading: MenuAction[];
  reporting: MenuAction[];
  remove: MenuAction;
}

/** Admins can delete what a former member has left in the forum. */
function ForumAdminOptions({
  post,
  forumId,
  leading,
  reporting,
  remove,
}: ForumAdminProps): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const author = useLiveDocument(membershipSource(forumId, post.authorUserId ?? user.id));
  const hasLeft = !post.authorUserId || (author.known && !activeRole(author.data));
  return (
    <OptionsButton
      label={t('posts.options')}
      actions={[...leading, ...(hasLeft ? [remove] : []), ...reporting]}
    />
  );
}

/** An app cannot edit a type that it does not know. */
function plainMenu({ type }: Post, { edit, remove }: PostMenu): MenuAction[] {
  return type === 'unknown' ? [remove()] : [edit, remove()];
}
