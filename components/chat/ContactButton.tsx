import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasAuthor, mayManage } from '@/domain/postBase/basePost';
import { definitionOf } from '@/domain/posts/definitions';
import type { Post } from '@/domain/posts/post';
import { useAccount } from '@/hooks/account/useAccount';
import { MessageButton } from './MessageButton';

/** Opens a chat about someone else's help or market post. */
export function ContactButton({ post }: { post: Post }): ReactElement | null {
  const { t } = useTranslation();
  const { user } = useAccount();
  if (post.section === 'feed' || !hasAuthor(post) || mayManage(user, post)) return null;
  if (definitionOf(post.type).isSettled?.(post)) return null;
  return <MessageButton postId={post.id} label={t('chat.contact')} />;
}
