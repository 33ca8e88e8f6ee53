import * as z from 'zod';

import { contract } from '../contract';
import { id, paragraphs } from '../fields';
import { TARGET_TYPES } from './report';

export const MODERATION_LIMITS = { text: 1000, reportsHourly: 30, additions: 10 };

const target = { targetType: z.enum(TARGET_TYPES), targetId: id };

/** A reason for a report or a decision, or an objection. */
export const statement = paragraphs(MODERATION_LIMITS.text).min(1, 'required');

/** A chat message is reported as its sender, with its thread and id. */
export const reportSubject = z.object({
  ...target,
  threadId: id.nullish(),
  messageId: id.nullish(),
});

export type ReportSubject = z.output<typeof reportSubject>;

/** Reporting the same thing again changes nothing, and says so. Anything new joins the open report. */
export const sendReportCall = contract(
  'sendReport',
  z.strictObject({ ...reportSubject.shape, reason: statement }),
).returning<{ isRepeat: boolean }>();

/** Deciding the other way reverses a decision. */
export const decideCaseCall = contract(
  'decideCase',
  z.discriminatedUnion('verdict', [
    z.strictObject({ ...target, verdict: z.literal('hidden'), reason: statement }),
    z.strictObject({ ...target, verdict: z.literal('dismissed') }),
  ]),
).returning<void>();

export const objectToDecisionCall = contract(
  'objectToDecision',
  z.strictObject({ ...target, objection: statement }),
).returning<void>();
