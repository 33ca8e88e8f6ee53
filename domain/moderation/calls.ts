import * as z from 'zod';

import { contract } from '../contract';
import { id, paragraphs } from '../fields';
import { REPORT_TOPICS, TARGET_TYPES, type Evidence, type Target } from './report';

export const MODERATION_LIMITS = { text: 1000, reportsHourly: 30, messages: 10, additions: 25 };

const targetType = z.enum(TARGET_TYPES);

export const target = z.object({ targetType, targetId: id });

/** The reason for a decision, or an objection. */
export const statement = paragraphs(MODERATION_LIMITS.text).min(1, 'required');

/** A chat message is reported as its sender, with its thread and id. */
export const reportSubject = target.extend({
  targetType: targetType.exclude(['message']),
  threadId: id.nullish(),
  messageId: id.nullish(),
});

export type ReportSubject = z.output<typeof reportSubject>;

/** What the reporter has before them: the message, where it is one. */
export function shownTargetOf({ targetType, targetId, messageId }: ReportSubject): Target {
  return messageId ? { targetType: 'message', targetId: messageId } : { targetType, targetId };
}

export const reportFields = {
  topic: z.enum(REPORT_TOPICS, 'chooseReason'),
  reason: paragraphs(MODERATION_LIMITS.text),
  messageIds: z.array(id).max(MODERATION_LIMITS.messages, 'tooMany'),
};

/** A report needs words unless its topic says what is wrong. */
export const givesReason = z.refine<{ topic?: string | null; reason: string }>(
  ({ topic, reason }) => reason !== '' || (topic ?? 'other') !== 'other',
  { message: 'required', path: ['reason'] },
);

/** Reporting the same thing again changes nothing, and says so. Anything new joins the open report. */
export const sendReportCall = contract(
  'sendReport',
  z
    .strictObject({
      ...reportSubject.shape,
      topic: reportFields.topic.nullish(),
      reason: reportFields.reason,
      messageIds: reportFields.messageIds.nullish(),
    })
    .check(givesReason),
).returning<{ isRepeat: boolean }>();

export type ReportInput = z.output<typeof sendReportCall.input>;

/** A target as it is now. */
export interface TargetPreview {
  /** Null if it has been deleted. */
  evidence: Evidence | null;
  /** Changes with the evidence. `decideCase` takes it as `seen`. */
  version: string | null;
  /** The post that it is or belongs to, if the caller may open that. */
  postId: string | null;
  authorName: string | null;
  mayDecide: boolean;
}

/** What a report would send, or what a decision would hide or restore. */
export const previewTargetCall = contract(
  'previewTarget',
  z.strictObject(target.shape),
).returning<TargetPreview>();

/**
 * Hiding needs no report. Deciding the other way reverses a decision. What was edited since it was
 * reported comes back only with the version that the moderator has `seen`.
 */
export const decideCaseCall = contract(
  'decideCase',
  z.discriminatedUnion('verdict', [
    z.strictObject({ ...target.shape, verdict: z.literal('hidden'), reason: statement }),
    z.strictObject({ ...target.shape, verdict: z.literal('dismissed'), seen: id.nullish() }),
  ]),
).returning<void>();

export const objectToDecisionCall = contract(
  'objectToDecision',
  z.strictObject({ ...target.shape, objection: statement }),
).returning<void>();
