import { DAY } from '@/domain/durations';

/**
 * What a wall clock shows, in milliseconds as if it stood in UTC. Every day is equally long on
 * it, so repeats are counted here and keep their time of day across summer time.
 */
export type Clock = number;

/** How many milliseconds a place's clocks are ahead of UTC at an instant. */
export type Zone = (instant: number) => number;

/** Includes `from` and excludes `to`. */
export interface Range {
  from: number;
  to: number;
}

export const UTC: Zone = () => 0;

export function toClock(instant: number, zone: Zone): Clock {
  return instant + zone(instant);
}

/** A time that a clock change skips or repeats takes the earlier offset (RFC 5545, 3.3.5). */
export function toInstant(clock: Clock, zone: Zone): number {
  const earlier = clock - zone(clock - DAY);
  if (toClock(earlier, zone) === clock) return earlier;
  const later = clock - zone(clock + DAY);
  return toClock(later, zone) === clock ? later : earlier;
}

export function dayOf(clock: Clock): Clock {
  return Math.floor(clock / DAY) * DAY;
}

export function timeOfDay(clock: Clock): number {
  return clock - dayOf(clock);
}
