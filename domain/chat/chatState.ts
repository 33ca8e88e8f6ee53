import { HOUR } from '../durations';
import type { Thread } from './thread';

/** `chatStates/{userId}`: private to its owner, and one read for all their badges. */
export interface ChatState {
  /** The read markers: by thread, how many of its messages the person has read or written. */
  seen?: Record<string, number>;
  mutedIds?: string[];
  /** Kept by the server for the rules, which refuse messages past the hourly limit. */
  sent?: { count: number; until: number };
}

/** A difference of two counters, so a message costs the same in a chat of 500 as in one of two. */
export function unreadIn(thread: Thread, state: ChatState | undefined): number {
  // No badge is better than a wrong one while the markers are still loading.
  if (!state) return 0;
  return Math.max(thread.messageCount - (state.seen?.[thread.id] ?? 0), 0);
}

export function isMuted(threadId: string, state: ChatState | undefined): boolean {
  return state?.mutedIds?.includes(threadId) ?? false;
}

export function totalUnread(threads: Thread[], state: ChatState | undefined): number {
  return threads
    .filter(({ id }) => !isMuted(id, state))
    .reduce((sum, thread) => sum + unreadIn(thread, state), 0);
}

/** One's own message is never unread, and leaves unread what was. */
export function afterSending(state: ChatState, threadId: string, now: number): ChatState {
  const { seen = {}, sent } = state;
  const { count, until } = sent && sent.until > now ? sent : { count: 0, until: now + HOUR };
  return {
    ...state,
    seen: { ...seen, [threadId]: (seen[threadId] ?? 0) + 1 },
    sent: { count: count + 1, until },
  };
}
