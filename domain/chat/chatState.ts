import type { User } from '../accounts/user';
import { HOUR } from '../durations';
import { mayInGroup } from '../groups/roles';
import { afterUse, type Usage } from '../usage';
import { isEnquiry, senderIdOf, type Enquiry } from './enquiry';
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
  /** The same for an editor: the enquiries that neither they have read nor a colleague has handled. */
  waiting?: WaitingEnquiry[];
}

interface Counted extends Pick<Thread, 'id' | 'messageCount'> {
  /** So many messages count as read, whatever the person's own marker says. */
  sharedMarker?: number;
}

type WaitingEnquiry = Counted & Pick<Enquiry, 'groupId'>;

/** No badge shows a higher number. */
const MOST_WAITING = 100;

function asWaiting({ id, groupId, messageCount, handledCount }: Enquiry): WaitingEnquiry {
  return { id, groupId, messageCount, sharedMarker: handledCount };
}

/** A difference of two counters, so a message costs the same in a chat of 500 as in one of two. */
export function unreadIn(thread: Counted, state: ChatState | undefined): number {
  // No badge is better than a wrong one while the markers are still loading.
  if (!state) return 0;
  const marker = Math.max(state.seen?.[thread.id] ?? 0, thread.sharedMarker ?? 0);
  return Math.max(thread.messageCount - marker, 0);
}

/** What one editor has handled in an inbox is no longer unread for the others. */
export function unreadFor(userId: string, thread: Thread, state: ChatState | undefined): number {
  const isEditor = isEnquiry(thread) && senderIdOf(thread) !== userId;
  return unreadIn(isEditor ? asWaiting(thread) : thread, state);
}

export function isMuted(threadId: string, state: ChatState | undefined): boolean {
  return state?.mutedIds?.includes(threadId) ?? false;
}

function directChatsIn({ directCounts = {} }: ChatState): Counted[] {
  return Object.entries(directCounts).map(([id, messageCount]) => ({ id, messageCount }));
}

/** Only those of the groups for which the person still writes. */
export function enquiriesWaitingFor(user: User, { waiting = [] }: ChatState): Counted[] {
  return waiting.filter(({ groupId }) => mayInGroup(user, groupId, 'postAsGroup'));
}

/** In these chats, and in all direct ones. */
export function totalUnread(chats: Counted[], state: ChatState): number {
  return [...chats, ...directChatsIn(state)]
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

/** Notes an enquiry for one of its editors. Their own marker goes once the shared one has caught up. */
export function withWaitingEnquiry(state: ChatState, enquiry: Enquiry): ChatState {
  const others = (state.waiting ?? []).filter(({ id }) => id !== enquiry.id);
  const waiting = [...others, asWaiting(enquiry)].filter((one) => unreadIn(one, state) > 0);
  const { [enquiry.id]: ownMarker = 0, ...seen } = state.seen ?? {};
  return {
    ...state,
    ...(ownMarker <= enquiry.handledCount && { seen }),
    waiting: waiting.slice(-MOST_WAITING),
  };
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
