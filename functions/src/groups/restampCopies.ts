import { dequal } from 'dequal';
import type { Query } from 'firebase-admin/firestore';
import { audience } from '@/domain/accounts/audiences';
import { ownGroupOf, type Group } from '@/domain/groups/group';
import { roleIn } from '@/domain/groups/roles';
import { authorGroupOf } from '@/domain/postBase/basePost';
import type { Post } from '@/domain/posts/post';
import { restampEnquiries } from '../chat/enquiries';
import { comments, groups, posts, users } from '../core/collections';
import { enqueue } from '../core/jobs';
import { pagedJob } from '../core/paging';
import type { Transaction } from '../core/transaction';

/** A group's name, kind and picture are repeated wherever showing them would cost a read. */
export function restampCopies(tx: Transaction, before: Group, group: Group): void {
  if (!dequal(authorGroupOf(group), authorGroupOf(before))) {
    enqueue(tx, restampAuthorGroup, { groupId: group.id });
    enqueue(tx, restampAuthorGroup, { groupId: group.id, inComments: true });
  }
  if (!dequal(ownGroupOf(group, 'member'), ownGroupOf(before, 'member'))) {
    enqueue(tx, restampOwnGroups, { groupId: group.id });
  }
  if (group.name !== before.name) enqueue(tx, restampEnquiries, { groupId: group.id });
}

export const restampAuthorGroup = pagedJob({
  name: 'restampAuthorGroup',
  over: ({
    groupId,
    inComments,
  }: {
    groupId: string;
    inComments?: true;
  }): Query<Pick<Post, 'authorGroup'>> =>
    (inComments ? comments() : posts()).where('authorGroupId', '==', groupId),
  async visit(docs, { groupId }, { tx }) {
    const group = await tx.get(groups().doc(groupId));
    if (group) docs.forEach(({ ref }) => tx.update(ref, { authorGroup: authorGroupOf(group) }));
  },
});

export const restampOwnGroups = pagedJob({
  name: 'restampOwnGroups',
  over: ({ groupId }: { groupId: string }) =>
    users().where('audiences', 'array-contains', audience.group(groupId)),
  async visit(docs, { groupId }, { tx }) {
    const group = await tx.get(groups().doc(groupId));
    if (!group) return;
    for (const member of docs) {
      const role = roleIn(member.data(), groupId);
      if (!role) continue;
      const restamped = { ...member.data().groups, [groupId]: ownGroupOf(group, role) };
      tx.update(member.ref, { groups: restamped });
    }
  },
});
