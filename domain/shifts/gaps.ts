import { placesLeft } from '../events/places';
import { periodOfShift, takesHelpers, type Shift, type StaffedEvent } from './shift';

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
