import { afterSending, withCountsOf, withWaitingEnquiry } from '@/domain/chat/chatState';
import { isEnquiry } from '@/domain/chat/enquiry';
import type { Thread } from '@/domain/chat/thread';
import { chatStates, threads } from '../core/collections';
import { readIdsWhoMay } from '../core/memberships';
import type { Transaction } from '../core/transaction';

/**
 * Counts a message for its sender, and notes the thread's counts for the badges of those who do not
 * watch it: the people that it names, and an enquiry's editors.
 */
export async function updateChatStates(
  tx: Transaction,
  thread: Thread,
  sent?: { by: string | null; at: number },
): Promise<void> {
  const namedIds = thread.people.map(({ authorUserId }) => authorUserId);
  const editorIds = isEnquiry(thread) ? await readIdsWhoMay(tx, thread.groupId, 'postAsGroup') : [];
  const ids = new Set([sent?.by, ...namedIds, ...editorIds]);
  const refs = [...ids].flatMap((id) => (id ? chatStates().doc(id) : []));
  const states = await tx.getAll(refs);
  for (const [index, ref] of refs.entries()) {
    const before = states[index] ?? {};
    const state = ref.id === sent?.by ? afterSending(before, thread.id, sent.at) : before;
    if (namedIds.includes(ref.id)) tx.set(ref, withCountsOf(state, [thread]));
    else tx.set(ref, isEnquiry(thread) ? withWaitingEnquiry(state, thread) : state);
  }
}

/** What was written before people joined a chat is not unread for them. */
export async function skipHistory(
  tx: Transaction,
  threadId: string,
  userIds: string[],
): Promise<void> {
  const count = userIds.length > 0 && (await tx.get(threads().doc(threadId)))?.messageCount;
  if (!count) return;
  for (const id of userIds) {
    tx.upsert(chatStates().doc(id), { seen: { [threadId]: count } }, [`seen.${threadId}`]);
  }
}
