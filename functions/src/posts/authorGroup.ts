import type { Group } from '@/domain/groups/group';
import type { AuthorGroup } from '@/domain/posts/post';

import { posts } from '../core/collections';
import { groups } from '../groups/collections';
import { pageAfter, type JobKind } from '../jobs/job';

export function authorGroupOf({ name, kind, portraitImageUrl, officialFor }: Group): AuthorGroup {
  return { name, kind, portraitImageUrl, officialFor };
}

/** Brings a group's posts up to date with its portrait. */
export const restampAuthorGroup: JobKind<{ groupId: string; afterId?: string }> = {
  name: 'restampAuthorGroup',
  async step({ groupId, afterId }, { tx }) {
    const { docs, lastId } = await pageAfter(
      tx,
      posts().where('authorGroupId', '==', groupId),
      afterId,
    );
    const group = await tx.get(groups().doc(groupId));
    if (!group) return null;
    const authorGroup = authorGroupOf(group);
    docs.forEach(({ ref }) => tx.update(ref, { authorGroup }));
    return lastId ? { groupId, afterId: lastId } : null;
  },
};
