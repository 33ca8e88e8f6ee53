/** From moments to what the region's clocks show, and back. */
import { tzOffset } from '@date-fns/tz';
import { UTCDateMini } from '@date-fns/utc/date/mini';
import { TIME_ZONE } from '../deployment';
import { DAY, HOUR, MINUTE } from '../durations';
import { memoized } from '../memoized';

/** A call of `Intl.DateTimeFormat`, which on a phone is a slow call of native code. */
function lookUpOffset(moment: number): number {
  return Math.round(tzOffset(TIME_ZONE, new Date(moment)) * MINUTE);
}

const knownOffset = memoized(lookUpOffset);

/** Clocks never change twice in a week, so an offset at both ends of such a span holds within it. */
function offsetAt(moment: number): number {
  for (const span of [7 * DAY, DAY, HOUR]) {
    const start = Math.floor(moment / span) * span;
    if (knownOffset(start) === knownOffset(start + span)) return knownOffset(start);
  }
  return lookUpOffset(moment);
}

/** What the clocks show, as a date for date-fns. Its own number is no moment: see `momentOf`. */
export function readingAt(moment: number): Date {
  return new UTCDateMini(moment + offsetAt(moment));
}

/** A reading that the clocks skip in spring comes out an hour later. */
export function momentOf(reading: Date | number): number {
  const shown = Number(reading);
  return shown - offsetAt(shown - offsetAt(shown));
}
