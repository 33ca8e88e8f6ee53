import type { Account } from '@/domain/accounts/user';
import { followedAudiences } from '@/domain/audiences';
import { deletePostCall, savePostCall, type PostInput } from '@/domain/posts/calls';
import type { Post, PostType } from '@/domain/posts/post';
import type { Source } from '@/lib/sync/source';

import { call } from './call';
import { documentSource, listSource, type Filter } from './sources';

/** Posts for those audiences, newest first. */
export function newestPosts(audiences: string[], filters: Filter[]): Source<Post> {
  return listSource<Post>({
    collection: 'posts',
    audiences,
    filters,
    order: { field: 'createdAt', direction: 'desc', of: (post) => post.createdAt },
  });
}

export function feedSource(account: Account, type: PostType | 'all'): Source<Post> {
  const ofType: Filter[] = type === 'all' ? [] : [['type', '==', type]];
  return newestPosts(followedAudiences(account), [['inFeed', '==', true], ...ofType]);
}

export function postSource(postId: string): Source<Post> {
  return documentSource<Post>('posts', postId);
}

export function savePost(input: PostInput): Promise<void> {
  return call(savePostCall, input);
}

export function deletePost(postId: string): Promise<void> {
  return call(deletePostCall, { postId });
}
