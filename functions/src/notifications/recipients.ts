import { sharesAudience } from '@/domain/accounts/audiences';
import type { User } from '@/domain/accounts/user';
import { hasPreference, type Notice } from '@/domain/notifications/notification';
import {
  blocks,
  chatStates,
  notificationPrefs,
  notifications,
  posts,
  threads,
  users,
} from '../core/collections';
import { findAmong } from '../core/paging';
import type { Transaction } from '../core/transaction';

export async function readPeople(tx: Transaction, userIds: string[]): Promise<User[]> {
  const found = await tx.getAll(userIds.map((id) => users().doc(id)));
  return found.filter((user) => user !== undefined);
}

/**
 * Applies access, blocks, mutes and preferences as they are now, not as they were at the cause. It
 * looks only for the reasons to leave someone out, which few people have.
 */
export async function whoShouldHear(
  tx: Transaction,
  people: User[],
  { actorId, postId, threadId, category, onceAs }: Notice,
): Promise<User[]> {
  if (people.length === 0) return [];
  const audiences = await audiencesOfSubject(tx, { postId, threadId });
  const readers = people.filter(
    (user) =>
      user.phoneVerified &&
      user.id !== actorId &&
      (!audiences || sharesAudience(user.audiences, audiences)),
  );
  const ids = readers.map(({ id }) => id);
  const reasons = await Promise.all([
    hasPreference(category) &&
      findAmong(
        notificationPrefs().where(category, '==', false),
        ids.map((id) => notificationPrefs().doc(id)),
      ),
    onceAs &&
      findAmong(
        notifications.all(),
        ids.map((id) => notifications.of(id).doc(onceAs)),
      ),
    actorId &&
      findAmong(
        blocks.all(),
        ids.map((id) => blocks.of(id).doc(actorId)),
      ),
    threadId &&
      findAmong(
        chatStates().where('mutedIds', 'array-contains', threadId),
        ids.map((id) => chatStates().doc(id)),
      ),
  ]);
  return readers.filter((_, index) => !reasons.some((found) => found && found[index]));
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
