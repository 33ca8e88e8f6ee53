import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Post } from '@/domain/posts/post';
import { useOptimisticValue } from '@/hooks/actions/useOptimisticValue';
import { useOwnAnswers } from '@/hooks/posts/useOwnAnswers';
import { thankPost } from '@/lib/api/posts';
import { CardAction } from './CardAction';

export function ThanksButton({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const { id, thanksCount } = post;
  const isThanked = useOwnAnswers(({ thankedIds = [] }) => thankedIds.includes(id));
  const [{ hasThanked, count }, updateOptimistically] = useOptimisticValue(
    `thanks/${id}`,
    { hasThanked: isThanked, count: thanksCount },
    (actual, expected) => actual.hasThanked === expected.hasThanked,
  );
  const toggled = { hasThanked: !hasThanked, count: count + (hasThanked ? -1 : 1) };
  return (
    <CardAction
      icon={hasThanked ? 'heart' : 'heart-outline'}
      label={t('posts.thanks', { count })}
      details={post.title}
      checked={hasThanked}
      onPress={() => updateOptimistically(toggled, () => thankPost(id, !hasThanked))}
    />
  );
}
