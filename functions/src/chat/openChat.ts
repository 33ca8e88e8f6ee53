import { audience } from '@/domain/accounts/audiences';
import { livesIn, type User } from '@/domain/accounts/user';
import { openChatCall, type ChatRequest } from '@/domain/chat/calls';
import { EMPTY_THREAD, mayChat, threadIdOf, type Thread } from '@/domain/chat/thread';
import { refuseUnless } from '@/domain/refusal';
import { readByline } from '../core/bylines';
import { residentCall, type ResidentContext } from '../core/callable';
import { blocks, groups, profiles, threads, users } from '../core/collections';
import { transact, type Transaction } from '../core/transaction';
import { readOpenPost } from '../postBase/access';
import { responsibleFor } from '../postBase/responsible';
import { openEnquiry } from './enquiries';

export const openChat = residentCall(
  openChatCall,
  (request, context) =>
    transact(async (tx) => ({ threadId: await findOrStart(tx, request, context) })),
  { hourlyLimit: 120 },
);

async function findOrStart(
  tx: Transaction,
  { userId, groupId, postId }: ChatRequest,
  context: ResidentContext,
): Promise<string> {
  if (groupId) {
    refuseUnless(!userId && !postId, 'invalidInput', 'groupId');
    return openEnquiry(tx, groupId, undefined, context);
  }
  if (!postId) {
    refuseUnless(userId, 'invalidInput', 'userId');
    return openDirectChat(tx, userId, null, context);
  }
  const post = await readOpenPost(tx, postId, context.user);
  refuseUnless(post.section !== 'feed' && (!userId || userId === post.authorUserId), 'forbidden');
  // An enquiry would show a team's post to all the group's editors.
  if (post.authorGroupId && !post.teamId) return openEnquiry(tx, post.authorGroupId, post, context);
  const responsibleId = await responsibleFor(tx, post);
  refuseUnless(responsibleId, 'takesNoMessages');
  return openDirectChat(tx, responsibleId, postId, context);
}

/** Refuses early, and with a reason, what `mayWriteTo` in firestore.rules would refuse later. */
async function openDirectChat(
  tx: Transaction,
  userId: string,
  postId: string | null,
  { user, services }: ResidentContext,
): Promise<string> {
  refuseUnless(userId !== user.id, 'invalidInput', 'userId');
  const ref = threads().doc(threadIdOf.direct(user.id, userId));
  const [before, person, other, block] = await Promise.all([
    tx.get(ref),
    tx.get(users().doc(userId)),
    tx.get(profiles().doc(userId)),
    tx.get(blocks.of(userId).doc(user.id)),
  ]);
  refuseUnless(person && other, 'notInRegion');
  const asContact = !mayChat(user, person) && {
    contactOf: await groupBetween(tx, user, person, before),
  };
  const isExpected = !other.directoryOptOut || postId || before?.messageCount;
  // One answer for both, so that nobody learns that they were blocked.
  refuseUnless(isExpected && !block, 'takesNoMessages');

  if (!before) {
    const userIds = [user.id, userId];
    const people = await Promise.all(userIds.map((id) => readByline(id, services)));
    const audiences = userIds.map(audience.user);
    tx.set(ref, { ...EMPTY_THREAD, id: ref.id, kind: 'direct', audiences, people, postId });
  } else if (before.messageCount === 0) {
    // Nobody sees the chat yet. Later, only a message changes its subject.
    tx.update(ref, { postId });
  }
  if (asContact) tx.update(ref, asContact);
  return ref.id;
}

/** Residents reach the contact person of a group in their region, wherever that person lives. */
async function groupBetween(
  tx: Transaction,
  user: User,
  other: User,
  thread: Thread | undefined,
): Promise<string> {
  const earlierId = thread?.contactOf;
  if (earlierId && (earlierId in user.groups || earlierId in other.groups)) return earlierId;
  const represented = await tx.query(groups().where('contactUserId', '==', other.id));
  const group = represented.find((doc) => livesIn(user, doc.data().regionId));
  refuseUnless(group, 'notInRegion');
  return group.id;
}
