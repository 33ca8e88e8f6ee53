import { NOBODY_YET } from '../participants';
import { refuseUnless } from '../refusal';
import { dayOf, type Period } from '../time/days';
import { periodOn, type Hours } from '../time/wallClock';
import type { ShiftInput } from './calls';
import { SHIFT_LIMITS, type Shift } from './shift';

export function shiftInputOf({ id, label, maxParticipants, hours }: Shift): ShiftInput {
  return { id, label, needed: maxParticipants, hours };
}

/** The shifts as the organiser leaves them. A shift that keeps its id keeps its people. */
export function revisedShifts(inputs: ShiftInput[], before: Shift[]): Shift[] {
  refuseUnless(inputs.length <= SHIFT_LIMITS.shifts, 'tooMany');
  return inputs.map(({ id, label, needed, hours }) => {
    const typed = { id, label, maxParticipants: needed, hours: hours ?? null };
    const known = before.find((shift) => shift.id === id);
    if (!known) return { ...typed, ...NOBODY_YET, sequence: 0 };
    const isMoved = known.hours?.from !== hours?.from || known.hours?.until !== hours?.until;
    return { ...known, ...typed, sequence: known.sequence + Number(isMoved) };
  });
}

export function checkShifts(shifts: Shift[], event: Period): void {
  for (const [index, { hours }] of shifts.entries()) {
    if (hours) checkHours(hours, event, `event.shifts.${index}.hours`);
  }
}

function checkHours(hours: Hours, event: Period, field: string): void {
  const { startsAt, endsAt } = periodOn(event.startsAt, hours);
  const { daysAround } = SHIFT_LIMITS;
  refuseUnless(hours.until >= hours.from, 'endBeforeStart', field);
  refuseUnless(startsAt >= dayOf(event.startsAt, -daysAround), 'shiftTooFar', field);
  refuseUnless(dayOf(endsAt) <= dayOf(event.endsAt, daysAround), 'shiftTooFar', field);
}
