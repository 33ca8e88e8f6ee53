import type { EventPost } from '../events/eventPost';
import type { Post } from '../posts/post';
import type { Origin } from './origin';

export type ImportedPost = EventPost & { origin: Origin };

export function isImported(post: Post | undefined): post is ImportedPost {
  return post?.origin !== undefined;
}
