import { placesLeft, type Places } from '../participants';
import type { Period } from '../time/days';
import { periodOn, type Hours } from '../time/wallClock';

/**
 * `people` counts one shift with its waitlist, and `helpers` everyone of one event. Setting up and
 * clearing away may lie `daysAround` the event.
 */
export const SHIFT_LIMITS = {
  shifts: 40,
  label: 60,
  needed: 100,
  people: 200,
  helpers: 1000,
  daysAround: 7,
};

/** A job at an event, or a thing to bring to it. */
export interface Shift extends Places {
  id: string;
  label: string;
  maxParticipants: number;
  /** Counted from the event's first day. Null for a thing to bring. */
  hours: Hours | null;
  /** Rises when it is given other hours. Moving with its event raises the event's. */
  sequence: number;
}

export type StaffedEvent = Period & { shifts: Shift[]; cancelled: boolean };

export function periodOfShift(
  { startsAt, endsAt }: Period,
  { hours }: Pick<Shift, 'hours'>,
): Period {
  return hours ? periodOn(startsAt, hours) : { startsAt, endsAt };
}

/** Whether people can still take the shift or give it up. */
export function takesHelpers(event: StaffedEvent, shift: Shift, now: number): boolean {
  return !event.cancelled && periodOfShift(event, shift).endsAt > now;
}

export function openShifts(event: StaffedEvent, now: number): Shift[] {
  return event.shifts.filter((shift) => placesLeft(shift) > 0 && takesHelpers(event, shift, now));
}

export function needsHelp(event: StaffedEvent, now: number): boolean {
  return openShifts(event, now).length > 0;
}

/** When the last open shift ends, unless someone takes it first. Zero if there is none. */
export function needsHelpUntil(event: StaffedEvent, now: number): number {
  return Math.max(0, ...openShifts(event, now).map((shift) => periodOfShift(event, shift).endsAt));
}
