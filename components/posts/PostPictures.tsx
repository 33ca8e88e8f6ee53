import type { ReactElement } from 'react';
import { PictureGrid } from '@/components/ui/PictureGrid';
import type { Post } from '@/domain/posts/post';
import { storePicture } from '@/lib/media';

export function PostPictures({ post, low }: { post: Post; low?: boolean }): ReactElement | null {
  const uris = post.imageUrls.filter(storePicture);
  return uris.length > 0 ? <PictureGrid uris={uris} label={post.title} low={low} /> : null;
}
