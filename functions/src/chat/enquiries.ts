/** A group's inbox: how an enquiry starts, and how its editors change its state. */
import { FieldValue, type Query } from 'firebase-admin/firestore';
import { audience } from '@/domain/accounts/audiences';
import { livesIn, type User } from '@/domain/accounts/user';
import { openDamageReportCall, setEnquiryStateCall } from '@/domain/chat/calls';
import {
  ENQUIRY_LIMITS,
  isEnquiry,
  senderIdOf,
  subjectText,
  withState,
  type Enquiry,
} from '@/domain/chat/enquiry';
import { EMPTY_THREAD, threadIdOf } from '@/domain/chat/thread';
import { isFrozen, type Group } from '@/domain/groups/group';
import { mayInGroup, rolesThatMay } from '@/domain/groups/roles';
import type { Post } from '@/domain/posts/post';
import { refuseUnless } from '@/domain/refusal';
import { readByline } from '../core/bylines';
import { residentCall, type ResidentContext } from '../core/callable';
import { chatStates, collection, groups, threads } from '../core/collections';
import { membersInRoles } from '../core/memberships';
import { countOf, pagedJob } from '../core/paging';
import { digest } from '../core/secrets';
import { transact, type Transaction } from '../core/transaction';
import { withdrawOutdated } from '../notifications/subjects';
import { updateChatStates } from './chatStates';
import { announceDone } from './notices';
import { removeThread } from './threads';

const enquiries = collection<Enquiry>('threads');

export function enquiriesTo(groupId: string): Query<Enquiry> {
  return enquiries().where('groupId', '==', groupId).where('kind', '==', 'inbox');
}

/** The person's unfinished enquiry about this item, or to the group as such, or else a new one. */
export async function openEnquiry(
  tx: Transaction,
  groupId: string,
  item: Post | undefined,
  context: ResidentContext,
): Promise<string> {
  const { user } = context;
  const group = await readAddressee(tx, groupId, user);
  const about = item
    ? ({ topic: 'item', postId: item.id, subject: subjectText(item.title) } as const)
    : ({ topic: 'message', postId: null, subject: '' } as const);
  const earlier = enquiriesTo(groupId)
    .where('audiences', 'array-contains', audience.user(user.id))
    .where('topic', '==', about.topic)
    .where('postId', '==', about.postId);
  // Counted first, so that two calls at once either pick the same id or find each other's enquiry.
  const count = await countOf(earlier);
  const [unfinished] = await tx.query(earlier.where('state', 'in', ['open', 'inHand']).limit(1));
  return unfinished?.id ?? startEnquiry(tx, `${about.postId}/${count}`, group, about, context);
}

export const openDamageReport = residentCall(
  openDamageReportCall,
  ({ id, groupId }, context) =>
    transact(async (tx) => {
      const group = await readAddressee(tx, groupId, context.user);
      refuseUnless(group.officialFor, 'forbidden');
      const about = { topic: 'damage', postId: null, subject: '' } as const;
      return { threadId: await startEnquiry(tx, id, group, about, context) };
    }),
  { hourlyLimit: ENQUIRY_LIMITS.damageReportsHourly },
);

export const setEnquiryState = residentCall(
  setEnquiryStateCall,
  ({ threadId, state }, { user, services }) =>
    transact(async (tx) => {
      const ref = threads().doc(threadId);
      const before = await tx.get(ref);
      refuseUnless(before && isEnquiry(before) && before.messageCount > 0, 'notFound');
      refuseUnless(mayInGroup(user, before.groupId, 'postAsGroup'), 'notFound');
      if (before.state === state) return;
      const enquiry = withState(before, state, await readByline(user.id, services));
      tx.set(ref, enquiry);
      await updateChatStates(tx, enquiry);
      if (before.state === 'done') withdrawOutdated(tx, ref);
      if (state === 'done') announceDone(tx, enquiry);
    }),
);

export const restampEnquiries = pagedJob({
  name: 'restampEnquiries',
  over: ({ groupId }: { groupId: string }) => enquiriesTo(groupId),
  async visit(docs, { groupId }, { tx }) {
    const group = await tx.get(groups().doc(groupId));
    if (group) docs.forEach(({ ref }) => tx.update(ref, { name: group.name }));
  },
});

/** An answer that its sender has not read must not stay in their badge. */
export async function removeEnquiry(tx: Transaction, enquiry: Enquiry): Promise<void> {
  removeThread(tx, enquiry.id);
  withdrawOutdated(tx, threads().doc(enquiry.id));
  const senderId = senderIdOf(enquiry);
  if (senderId && (await tx.get(chatStates().doc(senderId)))) {
    tx.update(chatStates().doc(senderId), { [`directCounts.${enquiry.id}`]: FieldValue.delete() });
  }
}

/** A group that the person can see, and in which someone is left to read its inbox. */
async function readAddressee(tx: Transaction, groupId: string, user: User): Promise<Group> {
  const group = await tx.get(groups().doc(groupId));
  refuseUnless(group, 'notFound');
  refuseUnless(livesIn(user, group.regionId) || mayInGroup(user, groupId, 'takePart'), 'notFound');
  const editors = membersInRoles(groupId, rolesThatMay('postAsGroup')).limit(1);
  refuseUnless(!isFrozen(group) || (await tx.query(editors)).length > 0, 'inboxUnattended');
  return group;
}

/** One person's calls with the same key start one enquiry. */
async function startEnquiry(
  tx: Transaction,
  key: string,
  group: Group,
  about: Pick<Enquiry, 'topic' | 'postId' | 'subject'>,
  { user, services }: ResidentContext,
): Promise<string> {
  const ref = enquiries().doc(threadIdOf.inbox(digest(`${group.id}/${user.id}/${key}`)));
  if (await tx.get(ref)) return ref.id;
  tx.set(ref, {
    ...EMPTY_THREAD,
    ...about,
    id: ref.id,
    kind: 'inbox',
    audiences: [audience.user(user.id)],
    people: [await readByline(user.id, services)],
    groupId: group.id,
    name: group.name,
    subjectMessageId: null,
    state: 'open',
    handler: null,
    handledCount: 0,
  });
  return ref.id;
}
