import { Filter, type DocumentData } from 'firebase-admin/firestore';
import { audience } from '@/domain/accounts/audiences';
import type { Byline } from '@/domain/byline';
import { isEnquiry } from '@/domain/chat/enquiry';
import type { Thread } from '@/domain/chat/thread';
import type { Stamps } from '../core/bylines';
import { messages, threads } from '../core/collections';
import { removeThread } from './threads';

/** A former member also leaves their direct chats, and a chat that both have left is removed. */
export const threadStamps: Stamps<Thread> = {
  naming: (userId) =>
    threads().where(
      Filter.or(
        Filter.where('audiences', 'array-contains', audience.user(userId)),
        Filter.where('lastMessage.authorUserId', '==', userId),
        Filter.where('handler.authorUserId', '==', userId),
      ),
    ),
  restamp(tx, doc, userId, byline) {
    const thread = doc.data();
    const { audiences, people, lastMessage } = thread;
    const remaining = audiences.filter(
      (key) => byline.authorUserId || key !== audience.user(userId),
    );
    if (remaining.length === 0) return removeThread(tx, doc.id);

    function restamped<Stamped extends Byline>(stamped: Stamped): Omit<Stamped, 'authorIsGuest'> {
      const { authorIsGuest, ...lasting } = stamped;
      return stamped.authorUserId === userId ? { ...lasting, ...byline } : stamped;
    }
    tx.update(doc.ref, {
      audiences: remaining,
      people: people.map(restamped),
      lastMessage: lastMessage && restamped(lastMessage),
      ...(isEnquiry(thread) && { handler: thread.handler && restamped(thread.handler) }),
    });
  },
};

export const quoteStamps: Stamps<DocumentData> = {
  naming: (userId) => messages().where('quote.authorUserId', '==', userId),
  restamp: (tx, { ref }, _, { authorUserId, authorName }) =>
    tx.update(ref, { 'quote.authorUserId': authorUserId, 'quote.authorName': authorName }),
};
