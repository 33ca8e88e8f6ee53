import { audience } from '../accounts/audiences';
import type { Byline } from '../byline';
import { excerpt } from '../text';
import type { Thread } from './thread';

export const ENQUIRY_STATES = ['open', 'inHand', 'done'] as const;
export type EnquiryState = (typeof ENQUIRY_STATES)[number];

export const ENQUIRY_LIMITS = { subject: 80, what: 1500, where: 200, damageReportsHourly: 20 };

/** A thread in a group's inbox: one person's matter, which all the group's editors share. */
export interface Enquiry extends Thread {
  kind: 'inbox';
  groupId: string;
  name: string;
  topic: 'message' | 'item' | 'damage';
  /** The item's title, or else the start of the first message. */
  subject: string;
  subjectMessageId: string | null;
  state: EnquiryState;
  /** The editor who has it in hand, or who finished it. */
  handler: Byline | null;
  /** The editors' shared read marker: the `messageCount` when one of them last acted. */
  handledCount: number;
}

export function isEnquiry(thread: Thread): thread is Enquiry {
  return thread.kind === 'inbox';
}

/** Null once the sender's account is gone. */
export function senderIdOf({ people: [sender] }: Enquiry): string | null {
  return sender?.authorUserId ?? null;
}

export const subjectText = (text: string): string => excerpt(text, ENQUIRY_LIMITS.subject);

export function withState(enquiry: Enquiry, state: EnquiryState, editor: Byline): Enquiry {
  if (state === 'open') return { ...enquiry, state, handler: null };
  return { ...enquiry, state, handler: editor, handledCount: enquiry.messageCount };
}

/**
 * The first message lets the editors in, so they never learn who only thought of writing. An
 * editor's answer takes the matter in hand, and the sender's next word reopens a finished one.
 */
export function afterMessage(
  enquiry: Enquiry,
  message: { id: string; text: string },
  author: Byline,
): Enquiry {
  if (enquiry.messageCount === 1) {
    const audiences = [...enquiry.audiences, audience.editors(enquiry.groupId)];
    if (enquiry.topic === 'item') return { ...enquiry, audiences };
    const subject = subjectText(message.text);
    return { ...enquiry, audiences, subject, subjectMessageId: message.id };
  }
  const isDone = enquiry.state === 'done';
  if (author.authorUserId === senderIdOf(enquiry)) {
    return isDone ? withState(enquiry, 'open', author) : enquiry;
  }
  return withState(enquiry, isDone ? 'done' : 'inHand', author);
}

export function inboxLink(groupId: string): `/group/${string}/inbox` {
  return `/group/${groupId}/inbox`;
}

export function damageLink(groupId: string): `/group/${string}/damage` {
  return `/group/${groupId}/damage`;
}

export interface DamageForm {
  what: string;
  where: string;
}

/** A report is the first message of its enquiry. The place leads, so that the subject has it. */
export function damageText({ what, where }: DamageForm): string {
  return [where, what].filter(Boolean).join(': ');
}
