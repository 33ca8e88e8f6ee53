import type { Byline } from '../byline';
import type { MediaStore } from '../services';

/** `messages/{id}`: written once by its sender, and read by whoever may read its thread. */
export interface Message<Time = number> extends Byline {
  id: string;
  threadId: string;
  text: string;
  imageUrl: string | null;
  /** The post that the message is about. */
  postId?: string;
  /** That post's title at the time, added by the server so that showing it costs no read. */
  postTitle?: string;
  /** Whether the server has counted it, checked its picture and told the others. */
  recorded: boolean;
  /** Set by a moderator. Its text and picture are then kept elsewhere. */
  hidden?: boolean;
  /** The server's time, so it is stored as a Firestore timestamp. */
  createdAt: Time;
}

export type MessageContent = Pick<Message, 'id' | 'threadId' | 'text' | 'imageUrl' | 'postId'>;

/** firestore.rules enforces the same numbers. */
export const MESSAGE_LIMITS = { text: 2000, hourly: 600 };

/** The photo is left to the server, because rules cannot tell whose picture a URL is. */
export function newMessage<Time>(
  content: MessageContent,
  sender: { id: string; name: string },
  createdAt: Time,
): Message<Time> {
  const byline = { authorUserId: sender.id, authorName: sender.name, authorPhotoUrl: null };
  return { ...content, ...byline, recorded: false, createdAt };
}

/** The message's picture, if its sender uploaded it. No other is shown, kept or removed. */
export function pictureOf(
  { imageUrl, authorUserId, recorded }: Message<unknown>,
  media: Pick<MediaStore, 'ownerOf'> | undefined,
): string | null {
  const ownerId = imageUrl && media?.ownerOf(imageUrl);
  return ownerId && (recorded || ownerId === authorUserId) ? imageUrl : null;
}
