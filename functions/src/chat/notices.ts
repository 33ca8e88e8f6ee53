import { audience } from '@/domain/accounts/audiences';
import { isEnquiry, senderIdOf, type Enquiry } from '@/domain/chat/enquiry';
import { threadLink, type Preview, type Thread } from '@/domain/chat/thread';
import type { Notice } from '@/domain/notifications/notification';
import { messages, threads } from '../core/collections';
import type { Transaction } from '../core/transaction';
import { announce } from '../notifications/announce';
import { subjectOf } from '../notifications/subjects';

/** An editor's answer goes only to the sender, and as the group's word no block silences it. */
export function announceMessage(
  tx: Transaction,
  thread: Thread,
  message: Preview,
  messageId: string,
): void {
  // A push that is tried again must not bring back words that were changed or deleted.
  const subject = subjectOf(messages().doc(messageId), { revision: 0 });
  const notice = { ...noticeOfMessage(thread, message), subject };
  if (!isEnquiry(thread)) return announce(tx, notice, { audiences: thread.audiences });
  const senderId = senderIdOf(thread);
  if (message.authorUserId === senderId) {
    announce(tx, notice, { audiences: [audience.editors(thread.groupId)] });
  } else if (senderId) {
    announce(tx, { ...notice, actorId: null }, { userIds: [senderId] });
  }
}

export function announceDone(tx: Transaction, enquiry: Enquiry): void {
  const senderId = senderIdOf(enquiry);
  if (!senderId || senderId === enquiry.handler?.authorUserId) return;
  const done: Partial<Enquiry> = { state: 'done' };
  const notice: Notice = {
    kind: 'enquiryDone',
    params: { group: enquiry.name },
    category: 'chat',
    detail: enquiry.subject,
    link: threadLink(enquiry.id),
    actorId: null,
    postId: null,
    subject: subjectOf(threads().doc(enquiry.id), done),
  };
  announce(tx, notice, { userIds: [senderId] });
}

function noticeOfMessage(thread: Thread, message: Preview): Notice {
  const sender = thread.name ? `${message.authorName} (${thread.name})` : `${message.authorName}`;
  return {
    kind: message.text ? 'chatMessage' : 'chatPhoto',
    params: { sender },
    category: 'chat',
    detail: message.text,
    link: threadLink(thread.id),
    actorId: message.authorUserId,
    postId: null,
    threadId: thread.id,
  };
}
