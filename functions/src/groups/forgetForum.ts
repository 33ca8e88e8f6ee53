import { mayRead } from '@/domain/audiences';

import { notifications, posts, users } from '../core/collections';
import { pageAfter, type JobKind } from '../jobs/job';

/** Takes a former member's notifications of the group's internal posts, which hold their titles. */
export const forgetForum: JobKind<{ userId: string; groupId: string; afterId?: string }> = {
  name: 'forgetForum',
  async step({ userId, groupId, afterId }, { tx }) {
    const user = await tx.get(users().doc(userId));
    if (!user) return null;
    const { docs, lastId } = await pageAfter(tx, notifications.of(userId), afterId);
    const postIds = new Set(docs.flatMap((doc) => doc.data().postId ?? []));
    const subjects = await tx.getAll([...postIds].map((id) => posts().doc(id)));
    const lost = subjects.filter(
      (post) => post?.groupIds.includes(groupId) && !mayRead(user, post),
    );
    const stale = docs.filter((doc) => lost.some((post) => post?.id === doc.data().postId));
    stale.forEach(({ ref }) => tx.delete(ref));
    return lastId ? { userId, groupId, afterId: lastId } : null;
  },
};
