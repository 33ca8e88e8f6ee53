import type { ReactElement } from 'react';
import { LiveRows, type LiveRowsProps } from '@/components/lists/LiveRows';
import type { Post } from '@/domain/posts/post';
import { useLiveList } from '@/hooks/lists/useLiveList';
import type { Source } from '@/lib/sync/source';
import { PostCard } from './PostCard';

interface Props extends Pick<LiveRowsProps<Post>, 'empty' | 'header'> {
  source: Source<Post>;
}

const renderCard = (post: Post): ReactElement => <PostCard post={post} />;

export function PostList({ source, ...rows }: Props): ReactElement {
  return (
    <LiveRows
      {...rows}
      // A new query remounts the list, which scrolls it to the top.
      key={source.key}
      list={useLiveList(source)}
      renderRow={renderCard}
      kindOf={(post) => post.type}
      holdsNewRows
    />
  );
}
