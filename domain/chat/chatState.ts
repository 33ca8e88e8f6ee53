import { HOUR } from '../durations';
import { afterUse, type Usage } from '../usage';
import type { Thread } from './thread';

/** `chatStates/{userId}`: private to its owner, and one read for all their badges. */
export interface ChatState {
  /** The read markers: by thread, how many of its messages the person has read or written. */
  seen?: Record<string, number>;
  mutedIds?: string[];
  /** Kept by the server for the rules, which refuse messages past the hourly limit. */
  sent?: Usage;
  /** Kept by the server, so that the badge reads no direct chat: each unread one's `messageCount`. */
  directCounts?: Record<string, number>;
}

type Counted = Pick<Thread, 'id' | 'messageCount'>;

/** A difference of two counters, so a message costs the same in a chat of 500 as in one of two. */
export function unreadIn(thread: Counted, state: ChatState | undefined): number {
  // No badge is better than a wrong one while the markers are still loading.
  if (!state) return 0;
  return Math.max(thread.messageCount - (state.seen?.[thread.id] ?? 0), 0);
}

export function isMuted(threadId: string, state: ChatState | undefined): boolean {
  return state?.mutedIds?.includes(threadId) ?? false;
}

function directChatsIn({ directCounts = {} }: ChatState): Counted[] {
  return Object.entries(directCounts).map(([id, messageCount]) => ({ id, messageCount }));
}

export function totalUnread(groupChats: Thread[], state: ChatState): number {
  return [...groupChats, ...directChatsIn(state)]
    .filter(({ id }) => !isMuted(id, state))
    .reduce((sum, thread) => sum + unreadIn(thread, state), 0);
}

/** Notes how many messages these direct chats have, and forgets those that have been read. */
export function withCountsOf(state: ChatState, directChats: Counted[]): ChatState {
  const unread = [...directChatsIn(state), ...directChats].filter(
    (chat) => unreadIn(chat, state) > 0,
  );
  const directCounts = Object.fromEntries(unread.map(({ id, messageCount }) => [id, messageCount]));
  return { ...state, directCounts };
}

/** The sender's state after a message: it counts as read, and earlier unread ones stay so. */
export function afterSending(state: ChatState, threadId: string, now: number): ChatState {
  const { seen = {}, sent } = state;
  return {
    ...state,
    seen: { ...seen, [threadId]: (seen[threadId] ?? 0) + 1 },
    sent: afterUse(sent, HOUR, now),
  };
}
