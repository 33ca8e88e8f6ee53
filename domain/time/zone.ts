/** From moments to what the region's clocks show, and back. */
import { tzOffset } from '@date-fns/tz';
import { UTCDateMini } from '@date-fns/utc/date/mini';
import { TIME_ZONE } from '../deployment';
import { DAY, HOUR, MINUTE } from '../durations';
import { memoized } from '../memoized';

/**
 * How many milliseconds a zone's clocks are ahead of UTC at a moment. `Intl` is slow, above all on a
 * phone, so its answers are kept.
 */
export function offsetsIn(timeZone: string): (moment: number) => number {
  const lookUp = (moment: number): number =>
    Math.round(tzOffset(timeZone, new Date(moment)) * MINUTE);
  const known = memoized(lookUp);

  return (moment) => {
    // Clocks never change twice in a week, so an offset at both ends of such a span holds within it.
    for (const span of [7 * DAY, DAY, HOUR]) {
      const start = Math.floor(moment / span) * span;
      if (known(start) === known(start + span)) return known(start);
    }
    return lookUp(moment);
  };
}

const offsetAt = offsetsIn(TIME_ZONE);

/** What the clocks show, as a date for date-fns. Its own number is no moment: see `momentOf`. */
export function readingAt(moment: number): Date {
  return new UTCDateMini(moment + offsetAt(moment));
}

/** A reading that the clocks skip in spring comes out an hour later. */
export function momentOf(reading: Date | number): number {
  const shown = Number(reading);
  return shown - offsetAt(shown - offsetAt(shown));
}
