import { audience } from '@/domain/accounts/audiences';
import type { Post } from '@/domain/posts/post';
import type { Source } from '@/lib/sync/source';
import { call } from './call';
import { newestPosts } from './posts';

export function pinnedPostsSource(groupId: string): Source<Post> {
  return newestPosts([audience.group(groupId)], [['pinnedIn', '==', groupId]]);
}

export function pinPost(postId: string, pinned: boolean): Promise<void> {
  return call('pinPost', { postId, pinned });
}
