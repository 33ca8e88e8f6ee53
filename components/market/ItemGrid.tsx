import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { LiveRows, type LiveRowsProps } from '@/components/lists/LiveRows';
import { PostCard } from '@/components/posts/PostCard';
import { isItem } from '@/domain/market/market';
import type { Post } from '@/domain/posts/post';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { useIsWide, useWideContentWidth } from '@/hooks/ui/useIsWide';
import type { Source } from '@/lib/sync/source';
import { ItemTile } from './ItemTile';

const NARROWEST_TILE = { phone: 160, wide: 210 };

interface Props extends Pick<LiveRowsProps<Post>, 'empty' | 'header'> {
  source: Source<Post>;
}

export function ItemGrid({ source, ...rows }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const narrowest = NARROWEST_TILE[useIsWide() ? 'wide' : 'phone'];
  const fitting = Math.floor(useWideContentWidth() / narrowest / fontScale);
  return (
    <LiveRows
      {...rows}
      key={source.key}
      list={useLiveList(source)}
      columns={Math.max(fitting, 1)}
      renderRow={(post) => (isItem(post) ? <ItemTile post={post} /> : <PostCard post={post} />)}
      skeleton="tile"
      holdsNewRows
    />
  );
}
