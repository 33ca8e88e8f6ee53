import { sharesAudience } from '@/domain/accounts/audiences';
import type { User } from '@/domain/accounts/user';
import { isMuted } from '@/domain/chat/chatState';
import { hasPreference, wants, type Notice } from '@/domain/notifications/notification';
import {
  blocks,
  chatStates,
  notificationPrefs,
  notifications,
  posts,
  threads,
} from '../core/collections';
import type { Transaction } from '../core/transaction';

/** Applies access, blocks and preferences as they are now, not as they were at the cause. */
export async function whoShouldHear(
  tx: Transaction,
  people: User[],
  { actorId, postId, threadId, category, onceAs }: Notice,
): Promise<User[]> {
  const audiences = await audiencesOfSubject(tx, { postId, threadId });
  const readers = people.filter(
    (user) =>
      user.phoneVerified &&
      user.id !== actorId &&
      (!audiences || sharesAudience(user.audiences, audiences)),
  );
  const [prefs, earlier, blocksOfActor, chats] = await Promise.all([
    tx.getAll(hasPreference(category) ? readers.map(({ id }) => notificationPrefs().doc(id)) : []),
    tx.getAll(onceAs ? readers.map(({ id }) => notifications.of(id).doc(onceAs)) : []),
    tx.getAll(actorId ? readers.map(({ id }) => blocks.of(id).doc(actorId)) : []),
    tx.getAll(threadId ? readers.map(({ id }) => chatStates().doc(id)) : []),
  ]);
  return readers.filter(
    (_, index) =>
      wants(prefs[index], category) &&
      !earlier[index] &&
      !blocksOfActor[index] &&
      !(threadId && isMuted(threadId, chats[index])),
  );
}

/** Who may read the post or chat that a notice is about. Null when it is about neither. */
async function audiencesOfSubject(
  tx: Transaction,
  { postId, threadId }: Pick<Notice, 'postId' | 'threadId'>,
): Promise<string[] | null> {
  if (postId) return (await tx.get(posts().doc(postId)))?.audiences ?? [];
  if (threadId) return (await tx.get(threads().doc(threadId)))?.audiences ?? [];
  return null;
}
