import type { ReactElement } from 'react';

import { PostPage } from '@/components/posts/PostPage';
import { ScrollBody } from '@/components/ui/ScrollBody';
import type { Post } from '@/domain/posts/post';

import { HiddenNotice } from './HiddenNotice';

/** A hidden post as its author sees it: without its comments. */
export function HiddenPost({ post }: { post: Post }): ReactElement {
  return (
    <ScrollBody>
      <HiddenNotice targetType="post" targetId={post.hiddenWith ?? post.id} />
      <PostPage post={post} />
    </ScrollBody>
  );
}
