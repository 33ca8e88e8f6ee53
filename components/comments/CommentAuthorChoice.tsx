import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { fullName } from '@/domain/accounts/user';
import { groupsToCommentAs } from '@/domain/comments/comment';
import type { Post } from '@/domain/posts/post';
import { useAccount } from '@/hooks/account/useAccount';

interface Props {
  post: Post;
  /** The group to write as, or null for the person themselves. */
  value: string | null;
  onChange: (groupId: string | null) => void;
}

export function CommentAuthorChoice({ post, ...choice }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { user } = useAccount();
  const groups = groupsToCommentAs(user, post).map((id) => ({
    value: id,
    label: user.groups[id]?.name ?? '',
  }));
  if (groups.length === 0) return null;
  const options = [{ value: null, label: fullName(user) }, ...groups];
  return <ChoiceChips label={t('comments.writeAs')} options={options} {...choice} />;
}
