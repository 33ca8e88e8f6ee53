import * as z from 'zod';

import { contract } from '../contract';
import { id, moment, verbatim } from '../fields';
import { RHYTHMS } from './rhythm';

/** `dates` is what a weekly series reaches within `months`. */
export const SERIES_LIMITS = { months: 12, dates: 53, hourly: 30 };

/** `until` is any moment of the last day on which a date may start. */
export const repeatInput = z.strictObject({ rhythm: z.enum(RHYTHMS), until: moment });

export type RepeatInput = z.output<typeof repeatInput>;

/** More than a date has, at three for each shift. */
const MAX_FIELDS = 200;

/** What the editor chose when they saw what "all later dates" would do. */
export const followingInput = z.strictObject({
  /** Fields in which the edited date differed before, and which the later dates are to take too. */
  fields: z.array(verbatim(200)).max(MAX_FIELDS, 'tooMany').nullish(),
  /** Dates that give up a value of their own. */
  overruledIds: z.array(id).max(SERIES_LIMITS.dates, 'tooMany').nullish(),
});

export type FollowingInput = z.output<typeof followingInput>;

const ending = z.enum(['cancel', 'delete']);

export type Ending = z.output<typeof ending>;

/** Cancels or deletes a date and all that follow it. */
export const endSeriesCall = contract(
  'endSeries',
  z.strictObject({ postId: id, ending }),
).returning<void>();

export const prolongForm = repeatInput.pick({ until: true });

/** Carries the series of that date on as it ended, up to a new last day. */
export const prolongSeriesCall = contract(
  'prolongSeries',
  prolongForm.extend({ postId: id }),
).returning<{ addedCount: number }>();
