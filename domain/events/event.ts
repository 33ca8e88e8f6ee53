import { everyoneIn, filled, NOBODY_YET, without, type Participants } from '../participants';
import { refuseUnless } from '../refusal';
import { movedShift, shiftOffset } from '../shifts/move';
import { checkShifts, revisedShifts, shiftInputOf } from '../shifts/revise';
import { filledRoster, rosterOf, type Roster } from '../shifts/shift';
import { dayOf, type Period } from '../time/days';
import { EVENT_LIMITS, type EventInput } from './calls';
import { eventEditOf } from './edit';

export interface EventDetails extends Period, Participants, Roster {
  /** It then runs from 00:00 on its first day to 00:00 after its last. */
  allDay: boolean;
  place: string;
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

/** Hands free places on, unless there is nothing left to attend. */
export function settled(event: EventDetails, now: number): EventDetails {
  return { ...(takesAnswers(event, now) ? filled(event) : event), ...filledRoster(event, now) };
}

/** Takes people out of the event and its shifts, and hands their places on. */
export function withoutPeople(event: EventDetails, userIds: string[], now: number): EventDetails {
  const shifts = event.shifts.map((shift) => without(shift, userIds));
  return settled({ ...without(event, userIds), shifts }, now);
}

/** Those who attend, wait or help. */
export function everyoneConcerned(event: EventDetails): string[] {
  return [...new Set([...everyoneIn(event), ...event.helperIds])];
}

export function cancelledEvent(event: EventDetails): EventDetails {
  return event.cancelled ? event : { ...event, cancelled: true, sequence: event.sequence + 1 };
}

/** The input that would save the event as it is. */
export function savedEventInput(event: EventDetails): EventInput {
  const { startsAt, endsAt, allDay, place, maxParticipants, shifts } = event;
  return { startsAt, endsAt, allDay, place, maxParticipants, shifts: shifts.map(shiftInputOf) };
}

/** The event as its author creates or edits it. Answers and a cancellation carry over. */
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
  const typed = { ...period, ...rosterOf(shifts), allDay, place, maxParticipants };
  if (!before) return { ...typed, ...NOBODY_YET, cancelled: false, sequence: 0 };

  const isMoved = isRescheduled(before, typed) || before.place !== typed.place;
  return settled({ ...before, ...typed, sequence: before.sequence + Number(isMoved) }, now);
}
