import * as z from 'zod';

import { contract } from '../contract';
import { id, line, moment } from '../fields';

export const POLL_LIMITS = { minOptions: 2, maxOptions: 10, label: 80 };

function allDiffer(labels: string[]): boolean {
  return new Set(labels.map((label) => label.toLowerCase())).size === labels.length;
}

export const pollInput = z.strictObject({
  options: z
    .array(line(POLL_LIMITS.label))
    .overwrite((labels) => labels.filter((label) => label !== ''))
    .min(POLL_LIMITS.minOptions, 'tooFewOptions')
    .max(POLL_LIMITS.maxOptions, 'tooMany')
    .refine(allDiffer, 'repeatedOption'),
  closesAt: moment,
});

export type PollInput = z.output<typeof pollInput>;

export const castVoteCall = contract(
  'castVote',
  z.strictObject({ postId: id, optionId: id }),
).returning<void>();
