import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { newMessage } from '@/domain/chat/message';
import { openChat } from '@/functions/src/chat/openChat';
import { recordMessage } from '@/functions/src/chat/recordMessage';
import { messages } from '@/functions/src/core/collections';
import type { ServerServices } from '@/functions/src/core/services';
import type { Resident } from './resident';

export interface Saying {
  id?: string;
  threadId: string;
  text: string;
  imageUrl?: string;
  postId?: string;
  replyToId?: string;
  at?: number;
}

export async function chatBetween(
  opener: Resident,
  other: Resident,
  postId?: string,
): Promise<string> {
  return (await opener.call(openChat, { userId: other.id, postId })).threadId;
}

/** Stores a message as the sender's phone would, and returns its id. */
export async function storeMessage(sender: Resident, saying: Saying): Promise<string> {
  const { id = randomUUID(), imageUrl = null, at = Date.now(), ...content } = saying;
  await messages()
    .doc(id)
    .set(newMessage({ ...content, id, imageUrl }, sender, Timestamp.fromMillis(at)));
  return id;
}

/** Stores a message and does what its trigger does, without waiting for one. */
export async function say(
  services: ServerServices,
  sender: Resident,
  saying: Saying,
): Promise<string> {
  const id = await storeMessage(sender, saying);
  await recordMessage(id, services);
  return id;
}
