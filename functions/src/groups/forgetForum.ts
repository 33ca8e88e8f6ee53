import { mayRead } from '@/domain/postBase/basePost';
import { notifications, posts, users } from '../core/collections';
import { enqueue } from '../core/jobs';
import { pagedJob } from '../core/paging';
import type { Transaction } from '../core/transaction';
import { followAccessLoss } from '../posts/postAreas';

/** Takes a former member's notifications of the group's internal posts, which hold their titles. */
export const forgetForum = pagedJob({
  name: 'forgetForum',
  over: ({ userId }: { userId: string; groupId: string }) => notifications.of(userId),
  async visit(docs, { userId, groupId }, { tx }) {
    const user = await tx.get(users().doc(userId));
    if (!user) return;
    const postIds = new Set(docs.flatMap((doc) => doc.data().postId ?? []));
    const subjects = await tx.getAll([...postIds].map((id) => posts().doc(id)));
    const lost = subjects.filter(
      (post) => post?.groupIds.includes(groupId) && !mayRead(user, post),
    );
    const stale = docs.filter((doc) => lost.some((post) => post?.id === doc.data().postId));
    stale.forEach(({ ref }) => tx.delete(ref));
  },
});

/** Withdraws what someone had in the posts of a group, or of one of its teams, that they can no longer read. */
export function clearUpAfterMember(tx: Transaction, groupId: string, userId: string): void {
  followAccessLoss(tx, { userId, groupId });
  enqueue(tx, forgetForum, { userId, groupId });
}
