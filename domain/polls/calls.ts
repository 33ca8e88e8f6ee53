import * as z from 'zod';

import { contract } from '../contract';
import { DAY } from '../durations';
import { id, line, moment } from '../fields';

export const POLL_LIMITS = {
  minOptions: 2,
  maxOptions: 10,
  label: 80,
  dates: 20,
  place: 200,
  days: 14,
};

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
  /** An edit without these leaves them as they are. */
  multiple: z.boolean().nullish(),
  named: z.boolean().nullish(),
});

export type PollInput = z.output<typeof pollInput>;

export const datePollInput = z.strictObject({
  dates: z
    .array(moment)
    .min(POLL_LIMITS.minOptions, 'tooFewDates')
    .max(POLL_LIMITS.dates, 'tooMany')
    .refine((dates) => allDiffer(dates.map(String)), 'repeatedDate'),
  place: line(POLL_LIMITS.place).min(1, 'required'),
  duration: z
    .int()
    .min(0)
    .max(POLL_LIMITS.days * DAY)
    .nullish(),
});

export type DatePollInput = z.output<typeof datePollInput>;

export const VOTE_ANSWERS = ['yes', 'maybe', 'no'] as const;
export type VoteAnswer = (typeof VOTE_ANSWERS)[number];

const voteInput = z.strictObject({
  postId: id,
  optionId: id,
  /** Yes, unless it says otherwise. */
  answer: z.enum(VOTE_ANSWERS).nullish(),
  /** The voter has seen that the poll shows names. Its author may have changed that a moment ago. */
  named: z.boolean().nullish(),
});

export type VoteInput = z.output<typeof voteInput>;

/** Ends a date poll, and makes an event of that date. */
export const chooseDateCall = contract(
  'chooseDate',
  z.strictObject({ postId: id, optionId: id }),
).returning<{ eventId: string }>();

export const castVoteCall = contract('castVote', voteInput).returning<void>();
