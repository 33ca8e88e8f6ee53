import * as z from 'zod';

import { contract } from '../contract';
import { id, moment } from '../fields';
import { RHYTHMS } from './rhythm';

/** `dates` is what a weekly series reaches within `months`. */
export const SERIES_LIMITS = { months: 12, dates: 53, hourly: 30 };

/** `until` is any moment of the last day on which a date may start. */
export const repeatInput = z.strictObject({ rhythm: z.enum(RHYTHMS), until: moment });

export type RepeatInput = z.output<typeof repeatInput>;

const ending = z.enum(['cancel', 'delete']);

export type Ending = z.output<typeof ending>;

/** Cancels or deletes a date and all that follow it. */
export const endSeriesCall = contract(
  'endSeries',
  z.strictObject({ postId: id, ending }),
).returning<void>();

export const prolongForm = repeatInput.pick({ until: true });

/** Adds copies of one date to the end of its series, up to a new last day. */
export const prolongSeriesCall = contract(
  'prolongSeries',
  prolongForm.extend({ postId: id }),
).returning<{ addedCount: number }>();
