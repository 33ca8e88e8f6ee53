import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Skeleton } from '@/components/ui/Skeleton';
import { dotted } from '@/domain/dotted';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveDocument } from '@/hooks/lists/useLiveDocument';
import { setBookmark } from '@/lib/api/bookmarks';
import { postSource } from '@/lib/api/posts';
import { attempt } from '@/lib/failures';
import { PostRow } from './PostRow';

export const SavedPost = memo(function SavedPost({ postId }: { postId: string }): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { data: post, known } = useLiveDocument(postSource(postId));
  if (!known) return <Skeleton shape="row" count={1} />;

  const remove = (
    <IconButton
      icon="close"
      label={dotted(t('ownThings.unsave'), post?.title)}
      onPress={() => attempt(() => setBookmark(user.id, postId, false))}
    />
  );
  if (post) return <PostRow post={post} trailing={remove} />;
  const leading = <IconTile icon="eye-off-outline" tone="neutral" size={52} />;
  return <ListRow leading={leading} title={t('ownThings.gone')} trailing={remove} />;
});
