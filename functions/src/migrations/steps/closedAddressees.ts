import { withoutGroups } from '@/domain/posts/addressing';
import type { Post } from '@/domain/posts/post';
import { groups } from '../../core/collections';
import type { MigrationStep } from '../step';

/** In version 1 a post stayed addressed to a group that had closed, and every edit was refused. */
export const closedAddressees: MigrationStep = {
  name: 'closedAddressees',
  collections: {
    async posts(post: Post, { tx, ref }) {
      if (post.visibility !== 'groups') return;
      const found = await tx.getAll(post.groupIds.map((id) => groups().doc(id)));
      const closedIds = post.groupIds.filter((_, at) => !found[at]);
      if (closedIds.length > 0) tx.update(ref, withoutGroups(post, closedIds));
    },
  },
};
