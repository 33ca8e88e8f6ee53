import { HOUR } from '../durations';
import { hoursOf, type Hours } from '../time/wallClock';
import type { ShiftInput } from './calls';
import type { Shift } from './shift';

const USUAL_LENGTH = 2 * HOUR;

export interface ShiftForm extends Pick<Shift, 'id' | 'label' | 'hours'> {
  needed: string;
}

export function shiftFormOf({ id, label, hours = null, needed }: ShiftInput): ShiftForm {
  return { id, label, hours, needed: String(needed) };
}

/** A new shift starts with the event, or where the one before it ends. */
export function nextHours(startsAt: number, shifts: ShiftForm[], shownOffset: number): Hours {
  const previous = shifts.filter(({ hours }) => hours).at(-1)?.hours;
  const from =
    previous?.until ?? hoursOf({ startsAt, endsAt: startsAt }, startsAt).from - shownOffset;
  return { from, until: from + USUAL_LENGTH };
}
