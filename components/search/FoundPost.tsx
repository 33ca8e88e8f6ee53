import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { POST_LOOKS } from '@/components/posts/looks';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { dotted } from '@/domain/dotted';
import { wordingIn } from '@/domain/news/alert';
import type { Post } from '@/domain/posts/post';
import { currentLanguage } from '@/lib/i18n';
import { formatMoment } from '@/lib/i18n/dates';
import { priceText } from '@/lib/i18n/prices';
import { openPost } from '@/lib/navigation';

export const FoundPost = memo(function FoundPost({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const date = formatMoment(post.event?.startsAt ?? post.createdAt, 'date');
  return (
    <ListRow
      leading={<IconTile {...POST_LOOKS[post.type]} size={52} />}
      title={wordingIn(currentLanguage(), post).title}
      subtitle={dotted(
        t(`posts.types.${post.type}`),
        post.municipalityName,
        post.market ? priceText(post.market) : date,
      )}
      onPress={() => openPost(post.id)}
    />
  );
});
