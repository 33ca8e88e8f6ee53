import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Post } from '@/domain/posts/post';
import { withThanks } from '@/domain/posts/thanks';
import { useAccount } from '@/hooks/account/useAccount';
import { useOptimisticValue } from '@/hooks/actions/useOptimisticValue';
import { thankPost } from '@/lib/api/posts';
import { CardAction } from './CardAction';

export function ThanksButton({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const { id: userId } = useAccount().user;
  const [thankerIds, updateOptimistically] = useOptimisticValue(
    `thanks/${post.id}`,
    post.thankerIds,
    (actual, expected) => actual.includes(userId) === expected.includes(userId),
  );
  const hasThanked = thankerIds.includes(userId);
  return (
    <CardAction
      icon={hasThanked ? 'heart' : 'heart-outline'}
      label={t('posts.thanks', { count: thankerIds.length })}
      details={post.title}
      checked={hasThanked}
      onPress={() =>
        updateOptimistically(withThanks(thankerIds, userId, !hasThanked), () =>
          thankPost(post.id, !hasThanked),
        )
      }
    />
  );
}
