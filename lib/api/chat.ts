import type { DocumentData, DocumentSnapshot, Timestamp } from 'firebase/firestore';
import { memberAudiences } from '@/domain/accounts/audiences';
import { fullName, type User } from '@/domain/accounts/user';
import type { ChatRequest } from '@/domain/chat/calls';
import type { ChatState } from '@/domain/chat/chatState';
import { newMessage, type Message, type MessageContent } from '@/domain/chat/message';
import type { Emoji } from '@/domain/chat/reaction';
import { chatAudiences, type Thread } from '@/domain/chat/thread';
import { isRefusal, Refusal } from '@/domain/refusal';
import type { Identified, Source } from '@/lib/sync/source';
import { call, request } from './call';
import { changedRows } from './fromCache';
import type { Database } from './database';
import {
  asStored,
  documentSource,
  listSource,
  orderedBy,
  unlessAll,
  type ListDescription,
} from './sources';

/** The time of a message that Firestore lists before the server has accepted it. */
export const NOT_YET_ACCEPTED = Number.MAX_SAFE_INTEGER;

const THREADS: ListDescription<Thread> = {
  collection: 'threads',
  filters: [['activeAt', '>', 0]],
  order: orderedBy('activeAt', 'desc'),
};

export function threadsSource(user: User): Source<Thread> {
  return listSource({ ...THREADS, audiences: chatAudiences(user) });
}

/** The chats of all the person's groups and teams, on one page. */
export function groupChatsSource(user: User): Source<Thread> {
  const audiences = memberAudiences(user);
  const cache = { name: 'groupChats', keeps: () => true };
  return listSource({ ...THREADS, audiences, pageSize: audiences.length + 1, cache });
}

export function threadSource(threadId: string): Source<Thread> {
  return documentSource<Thread>('threads', threadId);
}

function decodeMessage(snapshot: DocumentSnapshot): Message {
  const { createdAt, changedAt, ...stored } = asStored<Message<Timestamp | null>>(snapshot);
  const timeOf = (stamp: Timestamp | null): number => stamp?.toMillis() ?? NOT_YET_ACCEPTED;
  return {
    ...stored,
    createdAt: timeOf(createdAt),
    ...(changedAt !== undefined && { changedAt: timeOf(changedAt) }),
  };
}

/** Newest first: all of them, or a few of one sender at a time. */
export function messagesSource(threadId: string, senderId?: string): Source<Message> {
  return listSource<Message>({
    collection: 'messages',
    filters: [['threadId', '==', threadId], ...unlessAll('authorUserId', senderId ?? 'all')],
    order: {
      field: 'createdAt',
      direction: 'desc',
      of: (message) => message.createdAt,
      cursorOf: (message) => new Date(message.createdAt),
    },
    pageSize: senderId ? 5 : 30,
    decode: decodeMessage,
    fromCache: senderId ? undefined : changedRows(),
  });
}

export function chatStateSource(userId: string): Source<ChatState & Identified> {
  return documentSource<ChatState>('chatStates', userId);
}

export async function openChat(request: ChatRequest): Promise<string> {
  return (await call('openChat', request)).threadId;
}

const isForbidden = (error: unknown): boolean => isRefusal(error, 'forbidden');

export async function sendMessage(content: MessageContent, sender: User): Promise<void> {
  const author = { id: sender.id, name: fullName(sender) };
  const refIn = (sdk: Database) => sdk.documentAt('messages', content.id);
  await request((sdk) => sdk.setDoc(refIn(sdk), newMessage(content, author, sdk.serverTimestamp())))
    .catch((error: unknown) => {
      // The rules also refuse a message that is already there, and only that one can be read.
      if (isForbidden(error)) return request((sdk) => sdk.getDocFromServer(refIn(sdk)));
      throw error;
    })
    .catch((error: unknown) => {
      throw isForbidden(error) ? new Refusal('cannotWriteHere') : error;
    });
}

function changeChatState(userId: string, changes: (sdk: Database) => DocumentData): Promise<void> {
  return request((sdk) =>
    sdk.setDoc(sdk.documentAt('chatStates', userId), changes(sdk), { merge: true }),
  );
}

export function markAsRead(userId: string, threadId: string, messageCount: number): Promise<void> {
  return changeChatState(userId, () => ({ seen: { [threadId]: messageCount } }));
}

export function setMuted(userId: string, threadId: string, muted: boolean): Promise<void> {
  return changeChatState(userId, ({ arrayUnion, arrayRemove }) => ({
    mutedIds: (muted ? arrayUnion : arrayRemove)(threadId),
  }));
}

export function editMessage(messageId: string, text: string): Promise<void> {
  return call('editMessage', { messageId, text });
}

export function retractMessage(messageId: string): Promise<void> {
  return call('retractMessage', { messageId });
}

export function reactToMessage(messageId: string, emoji: Emoji | null): Promise<void> {
  return call('reactToMessage', { messageId, emoji });
}
