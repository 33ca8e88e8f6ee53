import * as z from 'zod';
import { contract } from '../contract';
import { id, moment, paragraphs } from '../fields';
import type { AttendanceState } from '../participants';
import { shiftMove, shiftsInput } from '../shifts/calls';

/** `people` counts those attending and those waiting together. */
export const EVENT_LIMITS = { place: 200, people: 5000, days: 366 };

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
  /** An edit without them leaves them as they are. */
  shifts: shiftsInput.nullish(),
  /** With it, the shifts' hours count from the first day that the event had before this edit. */
  shiftMove: shiftMove.nullish(),
});

export type EventInput = z.output<typeof eventInput>;

export const answerEventCall = contract(
  'answerEvent',
  z.strictObject({ postId: id, going: z.boolean() }),
).returning<{ state: AttendanceState }>();

export const cancelEventCall = contract(
  'cancelEvent',
  z.strictObject({ postId: id }),
).returning<void>();
