import { periodOfShift, SHIFT_LIMITS, type Shift } from '../shifts/shift';
import { dayOf } from '../time/days';
import type { EventTimes } from './event';

export function timesOfShift(event: EventTimes, shift: Shift): EventTimes {
  return { ...periodOfShift(event, shift), allDay: event.allDay && !shift.hours };
}

/** Events that ended before this have no shift that lasts beyond `since`. */
export function earliestEventEnd(since: number): number {
  return dayOf(since, -SHIFT_LIMITS.daysAround - 1);
}
