import type { Timestamp } from 'firebase-admin/firestore';
import type { Message } from '@/domain/chat/message';
import { collection, messages } from '../core/collections';
import type { Transaction } from '../core/transaction';
import { restampPreviews } from './previews';

type HiddenMessage = Pick<Message, 'threadId' | 'authorUserId' | 'text' | 'imageUrl'>;

/** What a hidden message said, under the message's id. No client reads it. */
export const hiddenMessages = collection<HiddenMessage>('hiddenMessages');

/** The message with its text and picture, even while those are hidden. */
export async function readWholeMessage(
  tx: Transaction,
  id: string,
): Promise<Message<Timestamp> | undefined> {
  const message = await tx.get(messages().doc(id));
  if (!message?.hidden) return message;
  const content = await tx.get(hiddenMessages().doc(id));
  return content && { ...message, text: content.text, imageUrl: content.imageUrl };
}

/** A hidden message keeps its place in the chat, without its text and picture. */
export async function setMessageHidden(
  tx: Transaction,
  id: string,
  hidden: boolean,
): Promise<void> {
  const message = await readWholeMessage(tx, id);
  if (!message) return;
  const { threadId, authorUserId, text, imageUrl } = message;
  if (hidden) tx.set(hiddenMessages().doc(id), { threadId, authorUserId, text, imageUrl });
  else tx.delete(hiddenMessages().doc(id));
  const shown = hidden ? { text: '', imageUrl: null } : { text, imageUrl };
  tx.update(messages().doc(id), { ...shown, hidden });
  await restampPreviews(tx, { ...message, ...shown, hidden });
}
