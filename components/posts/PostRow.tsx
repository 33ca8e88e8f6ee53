import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { dotted } from '@/domain/dotted';
import { isShown } from '@/domain/postBase/basePost';
import { wordingIn, type Post } from '@/domain/posts/post';
import { useAccount } from '@/hooks/account/useAccount';
import { currentLanguage } from '@/lib/i18n';
import { formatMoment } from '@/lib/i18n/dates';
import { reachLabel } from '@/lib/i18n/readers';
import { openPost } from '@/lib/navigation';
import { viewOf } from './views';

interface Props {
  post: Post;
  trailing?: ReactElement;
}

export const PostRow = memo(function PostRow({ post, trailing }: Props): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { look, name, summary } = viewOf(post.type);
  return (
    <ListRow
      leading={<IconTile {...look} size={52} />}
      title={wordingIn(currentLanguage(), post).title}
      subtitle={dotted(
        name(),
        !isShown(post) && t('ownThings.notShown'),
        reachLabel(user, post),
        summary?.(post) ?? formatMoment(post.createdAt, 'date'),
      )}
      trailing={trailing}
      onPress={() => openPost(post.id)}
    />
  );
});
