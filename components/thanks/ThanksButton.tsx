import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardAction } from '@/components/posts/CardAction';
import type { Post } from '@/domain/posts/post';
import { withThanks } from '@/domain/thanks/thanks';
import { useAccount } from '@/hooks/useAccount';
import { usePredicted } from '@/hooks/usePredicted';
import { thankPost } from '@/lib/api/thanks';

export function ThanksButton({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const { id: userId } = useAccount().user;
  const [thankerIds, predict] = usePredicted(
    `thanks/${post.id}`,
    post.thankerIds,
    (actual, predicted) => actual.includes(userId) === predicted.includes(userId),
  );
  const hasThanked = thankerIds.includes(userId);
  return (
    <CardAction
      icon={hasThanked ? 'heart' : 'heart-outline'}
      label={t('posts.thanks', { count: thankerIds.length })}
      details={post.title}
      checked={hasThanked}
      onPress={() =>
        predict(withThanks(thankerIds, userId, !hasThanked), () => thankPost(post.id, !hasThanked))
      }
    />
  );
}
