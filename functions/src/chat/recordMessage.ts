import type { Timestamp } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { sharesAudience } from '@/domain/accounts/audiences';
import { FORMER_MEMBER } from '@/domain/byline';
import { afterMessage, isEnquiry } from '@/domain/chat/enquiry';
import { pictureOf, type Message } from '@/domain/chat/message';
import { previewText } from '@/domain/chat/thread';
import type { Trigger } from '../core/area';
import { readByline } from '../core/bylines';
import { messages, posts, profiles, threads, users } from '../core/collections';
import { STEP_SIZE } from '../core/paging';
import type { ServerServices } from '../core/services';
import { transact, type Transaction } from '../core/transaction';
import { withdrawOutdated } from '../notifications/subjects';
import { discardPictures, notePicture } from '../pictures/pictures';
import { updateChatStates } from './chatStates';
import { announceMessage } from './notices';
import { quoteIn } from './previews';
import { deleteMessage } from './threads';

export const messageCreated: Trigger = {
  kind: 'trigger',
  name: 'messageCreated',
  collection: 'messages',
  on: 'created',
  handle: (services, { id }) => recordMessage(id, services),
};

/** Records the messages whose trigger was lost. */
export async function recordMissedMessages(services: ServerServices): Promise<void> {
  const missed = await messages().where('recorded', '==', false).limit(STEP_SIZE).get();
  const sentAt = ({ createdAt }: Message<Timestamp>): number => createdAt.toMillis();
  const inOrder = missed.docs.sort((one, other) => sentAt(one.data()) - sentAt(other.data()));
  for (const { id } of inOrder) {
    await recordMessage(id, services).catch((error: unknown) =>
      logError('A message could not be recorded and will be tried again', error),
    );
  }
}

/**
 * Counts a message and tells the others, once, however often and in whatever order its trigger
 * arrives. In a group the counts take three writes: the message, its thread and the sender's state.
 */
export function recordMessage(messageId: string, services: ServerServices): Promise<void> {
  return transact(async (tx) => {
    const message = await tx.get(messages().doc(messageId));
    if (!message || message.recorded) return;
    const thread = await tx.get(threads().doc(message.threadId));
    if (!thread) return deleteMessage(tx, message, services);
    const { authorUserId } = message;
    const byline = authorUserId ? await readByline(authorUserId, services) : FORMER_MEMBER;
    const imageUrl = await takePicture(tx, { ...message, ...byline }, services);
    const topic = await readTopic(tx, message);
    const quote =
      message.replyToId && quoteIn(message, await tx.get(messages().doc(message.replyToId)));
    tx.update(messages().doc(messageId), {
      ...byline,
      ...topic,
      ...(quote && { quote }),
      imageUrl,
      revision: 0,
      recorded: true,
    });

    const preview = { ...byline, text: previewText(message.text) };
    const sentAt = message.createdAt.toMillis();
    const isLatest = !thread.lastMessage || sentAt >= thread.activeAt;
    const counted = {
      ...thread,
      messageCount: thread.messageCount + 1,
      ...(isLatest && { lastMessage: preview, activeAt: sentAt }),
      ...(topic.postTitle && thread.kind === 'direct' && { postId: message.postId }),
    };
    const after = isEnquiry(counted) ? afterMessage(counted, message, byline) : counted;
    tx.set(threads().doc(thread.id), after);
    if (isEnquiry(thread) && thread.state === 'done')
      withdrawOutdated(tx, threads().doc(thread.id));

    await updateChatStates(tx, after, { by: byline.authorUserId, at: services.now() });
    if (byline.authorUserId) announceMessage(tx, after, preview, messageId);
  });
}

/** The picture that the message keeps. One whose owner has left meanwhile goes out of the store. */
async function takePicture(
  tx: Transaction,
  message: Message<unknown>,
  { media }: ServerServices,
): Promise<string | null> {
  const { imageUrl } = message;
  const ownerId = imageUrl && media?.ownerOf(imageUrl);
  if (!ownerId) return null;
  const kept = pictureOf(message, media);
  if (kept) notePicture(tx, kept, ownerId);
  else if (!(await tx.get(profiles().doc(ownerId)))) discardPictures(tx, [imageUrl]);
  return kept;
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
