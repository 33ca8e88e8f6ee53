import { followedAudiences } from '@/domain/accounts/audiences';
import type { Account } from '@/domain/accounts/user';
import {
  deletePostCall,
  markPostCall,
  savePostCall,
  type PostInput,
  type PostMark,
} from '@/domain/posts/calls';
import type { Post, PostType } from '@/domain/posts/post';
import { thankPostCall } from '@/domain/posts/thanks';
import type { Source } from '@/lib/sync/source';
import { call } from './call';
import { documentSource, listSource, unlessAll, type Filter } from './sources';

/** Posts for those audiences, newest first. */
export function newestPosts(audiences: string[], filters: Filter[]): Source<Post> {
  return listSource<Post>({
    collection: 'posts',
    audiences,
    filters,
    order: { field: 'createdAt', direction: 'desc', of: (post) => post.createdAt },
  });
}

/** An event is under Help only while it lacks helpers. */
const SEEKS_HELP: Filter = ['type', 'in', ['helpSeek', 'event']];

export function sectionSource(
  account: Account,
  section: 'feed' | 'help',
  type: PostType | 'all',
): Source<Post> {
  return newestPosts(followedAudiences(account), [
    [section === 'feed' ? 'inFeed' : 'inHelp', '==', true],
    ...(type === 'helpSeek' ? [SEEKS_HELP] : unlessAll('type', type)),
  ]);
}

export function postSource(postId: string): Source<Post> {
  return documentSource<Post>('posts', postId);
}

export function savePost(input: PostInput): Promise<void> {
  return call(savePostCall, input);
}

export function markPost(postId: string, mark: PostMark): Promise<void> {
  return call(markPostCall, { postId, mark });
}

export function deletePost(postId: string): Promise<void> {
  return call(deletePostCall, { postId });
}

export function thankPost(postId: string, thanks: boolean): Promise<void> {
  return call(thankPostCall, { postId, thanks });
}
