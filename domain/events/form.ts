import { HOUR } from '../durations';
import { refuseUnless } from '../refusal';
import type { ShiftMove } from '../shifts/calls';
import { shiftFormOf, type ShiftForm } from '../shifts/form';
import { movesAsAWhole, shiftOffset } from '../shifts/move';
import { dayOf, lastMomentOf } from '../time/days';
import { periodOn } from '../time/wallClock';
import type { EventInput } from './calls';
import { answerOptionsOf, type AnswerOptions } from './edit';
import type { EventTimes } from './event';

const USUAL_HOURS = { from: 19 * HOUR, until: 21 * HOUR };

/** While `allDay` is on, the two moments stand for the first and the last day. */
export interface EventForm extends AnswerOptions {
  /** False until the author has chosen one. The moments are then only where the picker opens. */
  hasDate: boolean;
  startsAt: number;
  endsAt: number;
  allDay: boolean;
  place: string;
  maxParticipants: string;
  /** In an edit, as they lie before the event moves. */
  shifts: ShiftForm[];
  /** Null until the organiser has been asked. */
  shiftMove: ShiftMove | null;
}

export function blankEventForm(now: number): EventForm {
  const tomorrow = dayOf(now, 1);
  return {
    hasDate: false,
    ...usualHours(tomorrow, tomorrow),
    allDay: false,
    place: '',
    maxParticipants: '',
    ...answerOptionsOf({}),
    shifts: [],
    shiftMove: null,
  };
}

export function eventFormOf(event: EventInput): EventForm {
  const { startsAt, endsAt, allDay, place, maxParticipants } = event;
  return {
    hasDate: true,
    ...(allDay ? usualHours(startsAt, dayOf(lastMomentOf(event))) : { startsAt, endsAt }),
    allDay: allDay ?? false,
    place,
    maxParticipants: String(maxParticipants ?? ''),
    ...answerOptionsOf(event),
    shifts: (event.shifts ?? []).map(shiftFormOf),
    shiftMove: event.shiftMove ?? null,
  };
}

export function eventInputOf(form: EventForm, before?: EventTimes): EventInput {
  const { hasDate, ...fields } = form;
  refuseUnless(hasDate, 'required', 'event.startsAt');
  refuseUnless(
    form.shiftMove || !asksAboutShifts(form, before),
    'chooseShiftMove',
    'event.shiftMove',
  );
  const maximum = form.maxParticipants.trim();
  return {
    ...fields,
    ...timesIn(form),
    shiftMove: form.shiftMove ?? 'byDays',
    maxParticipants: maximum === '' ? null : wholeNumberIn(maximum),
    shifts: form.shifts.map((shift) => ({ ...shift, needed: wholeNumberIn(shift.needed.trim()) })),
  };
}

export function asksAboutShifts(form: EventForm, before: EventTimes | undefined): boolean {
  return !!before && movesAsAWhole(before, timesIn(form)) && form.shifts.some(({ hours }) => hours);
}

/** What to add to the form's hours of a shift, to show them as they will be. */
export function shownShiftOffset(form: EventForm, before: EventTimes | undefined): number {
  return before ? shiftOffset(before, timesIn(form), form.shiftMove ?? 'stay') : 0;
}

function timesIn({ startsAt, endsAt, allDay }: EventForm): EventTimes {
  return allDay
    ? { startsAt: dayOf(startsAt), endsAt: dayOf(endsAt, 1), allDay }
    : { startsAt, endsAt, allDay };
}

function usualHours(firstDay: number, lastDay: number): Pick<EventForm, 'startsAt' | 'endsAt'> {
  return {
    startsAt: periodOn(firstDay, USUAL_HOURS).startsAt,
    endsAt: periodOn(lastDay, USUAL_HOURS).endsAt,
  };
}

/** `Number` alone would read "1.000" as one. */
function wholeNumberIn(text: string): number {
  return /^\d+$/.test(text) ? Number(text) : NaN;
}
