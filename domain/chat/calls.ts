import * as z from 'zod';
import { contract } from '../contract';
import { id, line, paragraphs } from '../fields';
import { ENQUIRY_LIMITS, ENQUIRY_STATES } from './enquiry';
import { MESSAGE_LIMITS } from './message';
import { EMOJIS } from './reaction';

/** Finds or starts the chat with a person, a group or a post's author. A group's is an enquiry. */
export const openChatCall = contract(
  'openChat',
  z.strictObject({ userId: id.nullish(), groupId: id.nullish(), postId: id.nullish() }),
).returning<{ threadId: string }>();

export type ChatRequest = z.output<typeof openChatCall.input>;

export const messageForm = z.strictObject({ text: paragraphs(MESSAGE_LIMITS.text) });

export const editMessageCall = contract(
  'editMessage',
  messageForm.extend({ messageId: id }),
).returning<void>();

export const retractMessageCall = contract(
  'retractMessage',
  z.strictObject({ messageId: id }),
).returning<void>();

/** Replaces the caller's reaction. Null takes it back. */
export const reactToMessageCall = contract(
  'reactToMessage',
  z.strictObject({ messageId: id, emoji: z.enum(EMOJIS).nullable() }),
).returning<void>();

export const setEnquiryStateCall = contract(
  'setEnquiryState',
  z.strictObject({ threadId: id, state: z.enum(ENQUIRY_STATES) }),
).returning<void>();

export const damageForm = z.object({
  what: paragraphs(ENQUIRY_LIMITS.what).min(1, 'required'),
  where: line(ENQUIRY_LIMITS.where).min(1, 'required'),
});

/** Starts the enquiry for a damage report to an official group. The same `id` finds it again. */
export const openDamageReportCall = contract(
  'openDamageReport',
  z.strictObject({ id, groupId: id }),
).returning<{ threadId: string }>();
