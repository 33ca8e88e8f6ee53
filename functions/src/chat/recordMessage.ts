import { sharesAudience } from '@/domain/accounts/audiences';
import { FORMER_MEMBER } from '@/domain/byline';
import { afterSending } from '@/domain/chat/chatState';
import { pictureOf, type Message } from '@/domain/chat/message';
import { excerpt } from '@/domain/text';
import type { Trigger } from '../core/area';
import { readByline } from '../core/bylines';
import { chatStates, messages, posts, threads, users } from '../core/collections';
import type { ServerServices } from '../core/services';
import { transact, type Transaction } from '../core/transaction';
import { announce } from '../notifications/announce';
import { notePicture } from '../pictures/pictures';
import { noticeOfMessage } from './notices';

const PREVIEW_LENGTH = 120;

export const messageCreated: Trigger = {
  kind: 'trigger',
  name: 'messageCreated',
  collection: 'messages',
  on: 'created',
  handle: (services, { id }) => recordMessage(id, services),
};

/**
 * Counts a message and tells the others, once, however often and in whatever order its trigger
 * arrives. The counts take three writes: the message, its thread and the sender's state.
 */
export function recordMessage(messageId: string, services: ServerServices): Promise<void> {
  return transact(async (tx) => {
    const message = await tx.get(messages().doc(messageId));
    if (!message || message.recorded) return;
    const thread = await tx.get(threads().doc(message.threadId));
    if (!thread) return;
    const { authorUserId } = message;
    const byline = authorUserId ? await readByline(authorUserId, services) : FORMER_MEMBER;
    const imageUrl = pictureOf(message, services.media);
    const topic = await readTopic(tx, message);
    tx.update(messages().doc(messageId), { ...byline, ...topic, imageUrl, recorded: true });
    if (imageUrl && authorUserId) notePicture(tx, imageUrl, authorUserId);

    const preview = { ...byline, text: excerpt(message.text, PREVIEW_LENGTH) };
    const sentAt = message.createdAt.toMillis();
    const isLatest = !thread.lastMessage || sentAt >= thread.activeAt;
    tx.update(threads().doc(thread.id), {
      messageCount: thread.messageCount + 1,
      ...(isLatest && { lastMessage: preview, activeAt: sentAt }),
    });

    if (!byline.authorUserId) return;
    const stateRef = chatStates().doc(byline.authorUserId);
    tx.set(stateRef, afterSending((await tx.get(stateRef)) ?? {}, thread.id, services.now()));
    announce(tx, noticeOfMessage(thread, preview), { audiences: thread.audiences });
  });
}

/** A sender can name any post, so only one that they may read gives its title. */
async function readTopic(
  tx: Transaction,
  { postId, authorUserId }: Message<unknown>,
): Promise<Pick<Message, 'postTitle'>> {
  if (!postId || !authorUserId) return {};
  const [post, sender] = await Promise.all([
    tx.get(posts().doc(postId)),
    tx.get(users().doc(authorUserId)),
  ]);
  const isOpen = post && sender && sharesAudience(sender.audiences, post.audiences);
  return isOpen ? { postTitle: post.title } : {};
}
