import * as z from 'zod';
import { contract } from '../contract';
import { DAY } from '../durations';
import { id, line } from '../fields';
import type { AttendanceState } from '../participants';
import { SHIFT_LIMITS } from './shift';

const FURTHEST_READING = 400 * DAY;

const reading = z.int().min(-FURTHEST_READING, 'shiftTooFar').max(FURTHEST_READING, 'shiftTooFar');

const shiftInput = z.strictObject({
  id,
  label: line(SHIFT_LIMITS.label).min(1, 'required'),
  needed: z.int('neededInvalid').min(1, 'neededInvalid').max(SHIFT_LIMITS.needed, 'neededInvalid'),
  hours: z.strictObject({ from: reading, until: reading }).nullish(),
});

export type ShiftInput = z.output<typeof shiftInput>;

export const shiftsInput = z
  .array(shiftInput)
  .max(SHIFT_LIMITS.shifts, 'tooMany')
  .refine((shifts) => new Set(shifts.map((shift) => shift.id)).size === shifts.length);

/** What shifts do when their whole event moves. `byDays` keeps their hours of the day. */
export const shiftMove = z.enum(['along', 'byDays', 'stay']);

export type ShiftMove = z.output<typeof shiftMove>;

export const takeShiftCall = contract(
  'takeShift',
  z.strictObject({ postId: id, shiftId: id, taking: z.boolean() }),
).returning<{ state: AttendanceState }>();
