import { HOUR } from '../durations';
import { shiftFormOf, type ShiftForm } from '../shifts/form';
import { dayOf, lastMomentOf } from '../time/days';
import type { EventInput } from './calls';
import type { EventDetails } from './event';

const USUAL_START = 19 * HOUR;
const USUAL_END = 21 * HOUR;

/** While `allDay` is on, the two moments stand for the first and the last day. */
export interface EventForm {
  startsAt: number;
  endsAt: number;
  allDay: boolean;
  place: string;
  maxParticipants: string;
  shifts: ShiftForm[];
}

export function blankEventForm(now: number): EventForm {
  const tomorrow = dayOf(now, 1);
  return {
    ...usualHours(tomorrow, tomorrow),
    allDay: false,
    place: '',
    maxParticipants: '',
    shifts: [],
  };
}

export function eventFormOf(event: EventDetails): EventForm {
  const { startsAt, endsAt, allDay, place, maxParticipants } = event;
  return {
    ...(allDay ? usualHours(startsAt, dayOf(lastMomentOf(event))) : { startsAt, endsAt }),
    allDay,
    place,
    maxParticipants: String(maxParticipants ?? ''),
    shifts: event.shifts.map(shiftFormOf),
  };
}

export function eventInputOf(form: EventForm): EventInput {
  const maximum = form.maxParticipants.trim();
  return {
    ...form,
    ...(form.allDay && { startsAt: dayOf(form.startsAt), endsAt: dayOf(form.endsAt, 1) }),
    maxParticipants: maximum === '' ? null : wholeNumberIn(maximum),
    shifts: form.shifts.map((shift) => ({ ...shift, needed: wholeNumberIn(shift.needed.trim()) })),
  };
}

function usualHours(firstDay: number, lastDay: number): Pick<EventForm, 'startsAt' | 'endsAt'> {
  return { startsAt: firstDay + USUAL_START, endsAt: lastDay + USUAL_END };
}

/** `Number` alone would read "1.000" as one. */
function wholeNumberIn(text: string): number {
  return /^\d+$/.test(text) ? Number(text) : NaN;
}
