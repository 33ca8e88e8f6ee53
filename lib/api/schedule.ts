import { VISIBILITIES } from '@/domain/accounts/audiences';
import type { Phase } from '@/domain/postBase/schedule';
import type { Post } from '@/domain/posts/post';
import type { Source } from '@/lib/sync/source';
import { postIn } from './posts';
import { listSource, orderedBy } from './sources';

/** A group's scheduled or ended posts. They have no audiences, so only its editors may ask. */
export function unlistedPostsSource(
  groupId: string,
  phases: readonly Phase[],
  pageSize?: number,
): Source<Post> {
  return listSource<Post>({
    collection: 'posts',
    filters: [
      ['authorGroupId', '==', groupId],
      ['phase', 'in', phases],
      ['visibility', 'in', VISIBILITIES.filter((visibility) => visibility !== 'team')],
    ],
    order: orderedBy('createdAt', 'desc'),
    pageSize,
    decode: postIn,
  });
}
