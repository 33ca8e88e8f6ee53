import { NOBODY_YET, type Places } from '../participants';
import { refuseUnless } from '../refusal';
import { movedShift, shiftOffset } from '../shifts/move';
import { checkShifts, revisedShifts, shiftInputOf } from '../shifts/revise';
import type { Shift } from '../shifts/shift';
import { dayOf, type Period } from '../time/days';
import type { EventInput } from './calls';
import { answerOptionsOf, eventEditOf, type AnswerOptions } from './edit';

/** `people` counts those attending and those waiting together. */
export const EVENT_LIMITS = {
  place: 200,
  people: 5000,
  days: 366,
  extraGuests: 10,
  answerDaysBefore: 180,
  reason: 200,
  datesInSpan: 400,
  absences: 30,
};

export interface EventDetails extends Period, Places, AnswerOptions {
  /** An all-day event runs from 00:00 on its first day to 00:00 after its last. */
  allDay: boolean;
  place: string;
  shifts: Shift[];
  cancelled: boolean;
  /** Rises when it is moved or cancelled, which tells a calendar to replace its entry. */
  sequence: number;
}

export type EventTimes = Pick<EventDetails, 'startsAt' | 'endsAt' | 'allDay'>;

export function isOver(event: Period, now: number): boolean {
  return event.endsAt <= now;
}

/** Whether people can still take a place or give one up. */
export function takesAnswers(event: EventDetails, now: number): boolean {
  return !event.cancelled && !isOver(event, now);
}

export function isRescheduled(before: EventTimes, after: EventTimes): boolean {
  return (['startsAt', 'endsAt', 'allDay'] as const).some((key) => before[key] !== after[key]);
}

/** The last day on which people can accept, if the organiser has set one. */
export function lastDayToAnswer({
  startsAt,
  answerDaysBefore,
}: Pick<EventDetails, 'startsAt' | 'answerDaysBefore'>): number | null {
  return answerDaysBefore === null ? null : dayOf(startsAt, -answerDaysBefore);
}

/** After "Answer by", people can still decline, and an organiser can still answer for them. */
export function isPastAnswerBy(event: EventDetails, now: number): boolean {
  const lastDay = lastDayToAnswer(event);
  return lastDay !== null && dayOf(now) > lastDay;
}

/** A limit that a date has of its own wins over its series: silence takes no place. */
export function expectsEveryone({ everyoneComes, maxParticipants }: EventDetails): boolean {
  return everyoneComes && maxParticipants === null;
}

export function cancelledEvent(event: EventDetails): EventDetails {
  return event.cancelled ? event : { ...event, cancelled: true, sequence: event.sequence + 1 };
}

/** The input that would save the event as it is. */
export function savedEventInput(event: EventDetails): EventInput {
  const { startsAt, endsAt, allDay, place, maxParticipants, shifts } = event;
  return {
    startsAt,
    endsAt,
    allDay,
    place,
    maxParticipants,
    ...answerOptionsOf(event),
    shifts: shifts.map(shiftInputOf),
  };
}

/** The event as its author creates or edits it. Its counts and a cancellation carry over. */
export function revisedEvent(
  input: EventInput,
  before: EventDetails | undefined,
  now: number,
): EventDetails {
  const { startsAt, endsAt } = input;
  const edit = eventEditOf(input, before ? savedEventInput(before) : input);
  const { allDay, place, maxParticipants } = edit;
  const period = { startsAt: edit.startsAt, endsAt: edit.endsAt };
  const keepsStart = period.startsAt === before?.startsAt;
  const isAhead = allDay ? period.startsAt >= dayOf(now) : startsAt > now;
  refuseUnless(keepsStart || isAhead, 'timeNotInFuture', 'event.startsAt');
  refuseUnless(allDay ? endsAt > startsAt : endsAt >= startsAt, 'endBeforeStart', 'event.endsAt');
  refuseUnless(endsAt <= dayOf(startsAt, EVENT_LIMITS.days), 'eventTooLong', 'event.endsAt');

  const offset = shiftOffset(before ?? edit, edit, edit.shiftMove);
  const shifts = revisedShifts(edit.shifts, before?.shifts ?? []).map((shift) =>
    movedShift(shift, offset),
  );
  if (input.shifts || input.shiftMove) checkShifts(shifts, period);
  const typed = { ...period, ...answerOptionsOf(edit), shifts, allDay, place, maxParticipants };
  if (!before) return { ...typed, ...NOBODY_YET, cancelled: false, sequence: 0 };

  const isMoved = isRescheduled(before, typed) || before.place !== typed.place;
  return { ...before, ...typed, sequence: before.sequence + Number(isMoved) };
}
