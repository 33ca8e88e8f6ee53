import * as z from 'zod';

import { paragraphs } from '../fields';
import { statement } from './calls';

export const REPORT_TOPICS = ['abuse', 'untrue', 'privacy', 'spam', 'other'] as const;

/** Leaves room in a report's reason for the name of its topic. */
export const DETAILS_LIMIT = 900;

export const reportForm = z
  .object({ topic: z.enum(REPORT_TOPICS, 'chooseReason'), details: paragraphs(DETAILS_LIMIT) })
  .refine(({ topic, details }) => topic !== 'other' || details !== '', {
    message: 'required',
    path: ['details'],
  });

export const statementForm = z.object({ text: statement });
