import type { Byline } from '../byline';
import type { MediaStore } from '../services';
import type { ReactionCounts } from './reaction';
import { previewText, type Preview } from './thread';

/** `messages/{id}`: written by its sender, changed only by calls, and read by whoever may read its thread. */
export interface Message<Time = number> extends Byline {
  id: string;
  threadId: string;
  text: string;
  imageUrl: string | null;
  /** The post that the message is about. */
  postId?: string;
  /** That post's title at the time, added by the server so that showing it costs no read. */
  postTitle?: string;
  replyToId?: string;
  /** The start of the message replied to. The server copies it, and keeps it up to date. */
  quote?: Preview;
  reactionCounts?: ReactionCounts;
  /** How often its sender has changed it. */
  revision?: number;
  /** Its sender took it back. It keeps its place in the chat, without text or picture. */
  deleted?: boolean;
  /** Whether the server has counted it, checked its picture and told the others. */
  recorded: boolean;
  /** Set by a moderator. Its text and picture are then kept elsewhere. */
  hidden?: boolean;
  /** The server's time, so it is stored as a Firestore timestamp. */
  createdAt: Time;
  /** The same for its last change of any kind. A script that sends messages may leave it out. */
  changedAt?: Time;
}

export type MessageContent = Pick<
  Message,
  'id' | 'threadId' | 'text' | 'imageUrl' | 'postId' | 'replyToId'
>;

/** firestore.rules enforces the same numbers. */
export const MESSAGE_LIMITS = { text: 2000, hourly: 600 };

/** The photo is left to the server, because rules cannot tell whose picture a URL is. */
export function newMessage<Time>(
  content: MessageContent,
  sender: { id: string; name: string },
  createdAt: Time,
): Message<Time> {
  const byline = { authorUserId: sender.id, authorName: sender.name, authorPhotoUrl: null };
  return { ...content, ...byline, recorded: false, createdAt, changedAt: createdAt };
}

/** The message's picture, if its sender uploaded it. No other is shown, kept or removed. */
export function pictureOf(
  { imageUrl, authorUserId, recorded }: Message<unknown>,
  media: Pick<MediaStore, 'ownerOf'> | undefined,
): string | null {
  const ownerId = imageUrl && media?.ownerOf(imageUrl);
  return ownerId && (recorded || ownerId === authorUserId) ? imageUrl : null;
}

export function previewOfMessage(message: Message<unknown>): Preview {
  const { authorUserId, authorName, text, hidden = false, deleted = false } = message;
  return {
    authorUserId,
    authorName,
    authorPhotoUrl: null,
    text: previewText(text),
    hidden,
    deleted,
  };
}
