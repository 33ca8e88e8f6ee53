import type { Timestamp } from 'firebase-admin/firestore';

import type { ChatState } from '@/domain/chat/chatState';
import type { Message } from '@/domain/chat/message';
import type { Thread } from '@/domain/chat/thread';

import { collection } from '../core/collections';

export const threads = collection<Thread>('threads');
export const messages = collection<Message<Timestamp>>('messages');
export const chatStates = collection<ChatState>('chatStates');
