import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { LiveRows, type LiveRowsProps } from '@/components/lists/LiveRows';
import { PostCard } from '@/components/posts/PostCard';
import { sizes } from '@/constants/theme';
import { isItem } from '@/domain/market/market';
import type { Post } from '@/domain/posts/post';
import { useLiveList } from '@/hooks/lists/useLiveList';
import type { Source } from '@/lib/sync/source';
import { ItemTile } from './ItemTile';

const NARROWEST_TILE = 160;

interface Props extends Pick<LiveRowsProps<Post>, 'empty' | 'header'> {
  source: Source<Post>;
}

export function ItemGrid({ source, ...rows }: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const fitting = Math.floor(Math.min(width, sizes.column) / NARROWEST_TILE / fontScale);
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
