import * as z from 'zod';
import { contract } from '../contract';
import { id, line, moment, paragraphs } from '../fields';
import type { AttendanceState } from '../participants';
import { shiftMove, shiftsInput } from '../shifts/calls';

/** `people` counts those attending and those waiting together. */
export const EVENT_LIMITS = { place: 200, people: 5000, days: 366, extraGuests: 10, reason: 200 };

const extraGuests = z.int().min(0).max(EVENT_LIMITS.extraGuests, 'tooManyGuests');

export const eventInput = z.strictObject({
  startsAt: moment,
  endsAt: moment,
  allDay: z.boolean().nullish(),
  place: paragraphs(EVENT_LIMITS.place),
  maxParticipants: z
    .int('maximumInvalid')
    .min(1, 'maximumInvalid')
    .max(EVENT_LIMITS.people, 'maximumInvalid')
    .nullish(),
  // An edit that leaves out one of the next four leaves it as it is.
  maxExtraGuests: extraGuests.nullish(),
  answerDaysBefore: z
    .int()
    .min(0, 'answerByTooLate')
    .max(EVENT_LIMITS.days, 'answerByTooEarly')
    .nullish(),
  everyoneComes: z.boolean().nullish(),
  shifts: shiftsInput.nullish(),
  /** With it, the shifts' hours count from the first day that the event had before this edit. */
  shiftMove: shiftMove.nullish(),
});

export type EventInput = z.output<typeof eventInput>;

const answerInput = z.strictObject({
  postId: id,
  going: z.boolean(),
  extraGuests: extraGuests.nullish(),
  /** Why they decline. Only the organisers read it. */
  reason: line(EVENT_LIMITS.reason).nullish(),
});

export type AnswerInput = z.output<typeof answerInput>;

export const answerEventCall = contract('answerEvent', answerInput).returning<{
  state: AttendanceState;
}>();

export const cancelEventCall = contract(
  'cancelEvent',
  z.strictObject({ postId: id }),
).returning<void>();
