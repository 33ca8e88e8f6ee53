import type { ReactElement } from 'react';
import { PictureGrid } from '@/components/ui/PictureGrid';
import type { Post } from '@/domain/posts/post';
import { trustedMediaUrl } from '@/lib/media';

export function PostPictures({ post, low }: { post: Post; low?: boolean }): ReactElement | null {
  const uris = post.imageUrls.filter(trustedMediaUrl);
  return uris.length > 0 ? <PictureGrid uris={uris} label={post.title} low={low} /> : null;
}
