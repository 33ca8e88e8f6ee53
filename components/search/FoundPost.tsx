import { memo, type ReactElement } from 'react';
import { viewOf } from '@/components/posts/views';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { dotted } from '@/domain/dotted';
import { wordingIn } from '@/domain/posts/definitions';
import type { Post } from '@/domain/posts/post';
import { currentLanguage } from '@/lib/i18n';
import { formatMoment } from '@/lib/i18n/dates';
import { openPost } from '@/lib/navigation';

export const FoundPost = memo(function FoundPost({ post }: { post: Post }): ReactElement {
  const { look, name, summary } = viewOf(post.type);
  return (
    <ListRow
      leading={<IconTile {...look} size={52} />}
      title={wordingIn(currentLanguage(), post).title}
      subtitle={dotted(
        name(),
        post.municipalityName,
        summary?.(post) ?? formatMoment(post.createdAt, 'date'),
      )}
      onPress={() => openPost(post.id)}
    />
  );
});
