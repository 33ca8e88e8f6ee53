import * as z from 'zod';
import { DEPENDANT_LIMITS } from '../accounts/dependants';
import { contract } from '../contract';
import { id, line, moment, paragraphs } from '../fields';
import type { AttendanceState } from '../participants';
import { refuseUnless } from '../refusal';
import { shiftMove, shiftsInput } from '../shifts/calls';
import { dayOf, type Period } from '../time/days';
import { EVENT_LIMITS } from './event';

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
    .max(EVENT_LIMITS.answerDaysBefore, 'answerByTooEarly')
    .nullish(),
  everyoneComes: z.boolean().nullish(),
  shifts: shiftsInput.nullish(),
  /** With it, the shifts' hours count from the first day that the event had before this edit. */
  shiftMove: shiftMove.nullish(),
});

export type EventInput = z.output<typeof eventInput>;

/** Why someone declines. Only the organisers read it. */
export const reason = line(EVENT_LIMITS.reason);

export const answerInput = z.strictObject({
  postId: id,
  going: z.boolean(),
  // Who comes. What an answer leaves out stays as it was: at first, the person alone.
  withSelf: z.boolean().nullish(),
  dependantIds: z.array(id).max(DEPENDANT_LIMITS.people, 'tooMany').nullish(),
  extraGuests: extraGuests.nullish(),
  reason: reason.nullish(),
});

export type AnswerInput = z.output<typeof answerInput>;

export const answerEventCall = contract('answerEvent', answerInput).returning<{
  state: AttendanceState;
}>();

/** Gives the same answer to each coming date of that date's series, and counts the outcomes. */
export const answerSeriesCall = contract('answerSeries', answerInput).returning<SeriesOutcome>();

export type SeriesOutcome = Record<AttendanceState | 'refused', number>;

/** Any moments of the first and the last day. */
export const daySpan = z.strictObject({ from: moment, until: moment });

export type DaySpan = z.output<typeof daySpan>;

export function periodOfSpan({ from, until }: DaySpan): Period {
  refuseUnless(dayOf(from) <= until, 'endBeforeStart', 'until');
  refuseUnless(dayOf(until) <= dayOf(from, EVENT_LIMITS.days), 'spanTooLong', 'until');
  return { startsAt: dayOf(from), endsAt: dayOf(until, 1) };
}

/** Declines the caller's dates that start on those days, also those added later, and gives up such shifts. */
export const declineSpanCall = contract(
  'declineSpan',
  daySpan.extend({ reason: reason.nullish() }),
).returning<{ declinedCount: number }>();

/** Forgets the absences within those days. What has been declined stays so. */
export const endAbsenceCall = contract('endAbsence', daySpan).returning<void>();

export const cancelEventCall = contract(
  'cancelEvent',
  z.strictObject({ postId: id }),
).returning<void>();
