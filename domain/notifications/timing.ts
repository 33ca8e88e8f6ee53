import { HOUR } from '../durations';
import { dayOf } from '../time/days';
import { periodOn } from '../time/wallClock';

const DAYTIME = { from: 7 * HOUR, until: 21 * HOUR };

/** `now` by day, and at night the time at which the morning begins. */
export function nextDaytime(now: number): number {
  const today = periodOn(now, DAYTIME);
  if (now < today.endsAt) return Math.max(now, today.startsAt);
  return periodOn(dayOf(now, 1), DAYTIME).startsAt;
}

/** When the reminders of a day go out: at 18:00 the day before. Clocks never change in between. */
export function eveningBefore(day: number): number {
  return day - 6 * HOUR;
}
