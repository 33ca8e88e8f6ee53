import { hoursOf, type Hours } from '../time/wallClock';
import type { Period } from '../time/days';
import type { ShiftMove } from './calls';

type Times = Period & { allDay?: boolean | null };

/** Whether the end follows the start at least half the way. Otherwise it only gets longer or shorter. */
export function movesAsAWhole(before: Period, after: Period): boolean {
  const distance = after.startsAt - before.startsAt;
  return distance !== 0 && (after.endsAt - before.endsAt) / distance >= 0.5;
}

/** What to add to a shift's hours, which count from its event's first day, when that event changes. */
export function shiftOffset(before: Times, after: Times, move: ShiftMove): number {
  if (after.startsAt === before.startsAt) return 0;
  const startIn = (times: Times, { startsAt }: Times): number => hoursOf(times, startsAt).from;
  if (move === 'stay' || !movesAsAWhole(before, after)) {
    return startIn(before, after) - startIn(before, before);
  }
  const followsTheHour = move === 'along' && !before.allDay && !after.allDay;
  return followsTheHour ? startIn(after, after) - startIn(before, before) : 0;
}

export function movedHours({ from, until }: Hours, offset: number): Hours {
  return { from: from + offset, until: until + offset };
}

export function movedShift<S extends { hours?: Hours | null }>(shift: S, offset: number): S {
  return { ...shift, hours: shift.hours ? movedHours(shift.hours, offset) : null };
}
