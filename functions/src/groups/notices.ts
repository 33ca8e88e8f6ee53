import { fullName, type User } from '@/domain/accounts/user';
import type { MembershipChange } from '@/domain/groups/calls';
import { groupLink, requestsLink, type Group } from '@/domain/groups/group';
import type { Notice, Subject } from '@/domain/notifications/notification';
import { groups } from '../core/collections';
import { membershipRef, readIdsWhoMay } from '../core/memberships';
import type { Transaction } from '../core/transaction';
import { announce } from '../notifications/announce';
import { subjectOf } from '../notifications/subjects';

const KINDS = {
  closed: 'groupClosed',
  madeOwner: 'groupInherited',
  madeContact: 'madeContact',
  editor: 'madeEditor',
  admin: 'madeAdmin',
  owner: 'madeOwner',
  approve: 'joinApproved',
  refuse: 'joinRefused',
  remove: 'removedFromGroup',
  droppedFromTeam: 'removedFromTeam',
} as const;

/** Admins hear of a request, the applicant of its answer, and a member of their new role. */
export async function notifyOfMembership(
  tx: Transaction,
  change: MembershipChange,
  group: Group,
  actor: User,
): Promise<void> {
  if (change.action === 'approve' || change.action === 'refuse' || change.action === 'remove') {
    notifyOfGroup(tx, group, change.action, [change.userId]);
  } else if (change.action === 'setRole' && change.role !== 'member') {
    if (change.userId !== actor.id) notifyOfGroup(tx, group, change.role, [change.userId]);
  } else if (change.action === 'join' && group.joinMode === 'request') {
    await notifyOfRequest(tx, group, actor);
  }
}

/** These notices have no actor, so that blocking an admin does not silence them. */
export function notifyOfGroup(
  tx: Transaction,
  { id, name }: Pick<Group, 'id' | 'name'>,
  news: keyof typeof KINDS,
  userIds: string[],
): void {
  const notice: Notice = {
    kind: KINDS[news],
    params: {},
    category: 'groups',
    detail: name,
    link: groupLink(id),
    actorId: null,
    postId: null,
  };
  if (news === 'closed') return announce(tx, { ...notice, link: '/groups' }, { userIds });
  for (const userId of userIds) {
    announce(tx, { ...notice, subject: subjectOfNews(news, id, userId) }, { userIds: [userId] });
  }
}

function subjectOfNews(news: keyof typeof KINDS, groupId: string, userId: string): Subject {
  const membership = membershipRef(groupId, userId);
  switch (news) {
    case 'approve':
      return subjectOf(membership, { state: 'active' });
    case 'editor':
    case 'admin':
    case 'owner':
      return subjectOf(membership, { role: news });
    case 'madeOwner':
      return subjectOf(membership, { role: 'owner' });
    case 'madeContact':
      return subjectOf(groups().doc(groupId), { contactUserId: userId });
    default:
      return subjectOf(groups().doc(groupId));
  }
}

async function notifyOfRequest(tx: Transaction, group: Group, applicant: User): Promise<void> {
  const notice: Notice = {
    kind: 'joinRequested',
    params: { name: fullName(applicant) },
    category: 'groups',
    detail: group.name,
    link: requestsLink(group.id),
    actorId: applicant.id,
    postId: null,
    subject: subjectOf(membershipRef(group.id, applicant.id), { state: 'requested' }),
  };
  announce(tx, notice, { userIds: await readIdsWhoMay(tx, group.id, 'administer') });
}
