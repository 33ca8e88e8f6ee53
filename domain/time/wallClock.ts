/** Times as the clock on the wall shows them, which stay the same when summer time begins. */
import { tzOffset } from '@date-fns/tz';
import { TIME_ZONE } from '../deployment';
import { MINUTE } from '../durations';
import { dayOf, type Period } from './days';

/** Readings of the clock, in milliseconds from a day's 00:00. 25 hours is 01:00 on the next day. */
export interface Hours {
  from: number;
  until: number;
}

function offsetAt(moment: number): number {
  return tzOffset(TIME_ZONE, new Date(moment)) * MINUTE;
}

function reading(moment: number): number {
  return moment + offsetAt(moment);
}

/** A reading that the clocks skip in spring comes out an hour later. */
function momentOf(shown: number): number {
  return shown - offsetAt(shown - offsetAt(shown));
}

export function hoursOf({ startsAt, endsAt }: Period, day: number): Hours {
  const midnight = reading(dayOf(day));
  return { from: reading(startsAt) - midnight, until: reading(endsAt) - midnight };
}

export function periodOn(day: number, { from, until }: Hours): Period {
  const midnight = reading(dayOf(day));
  return { startsAt: momentOf(midnight + from), endsAt: momentOf(midnight + until) };
}

export function movedToDay(period: Period, day: number): Period {
  const { startsAt, endsAt } = periodOn(day, hoursOf(period, period.startsAt));
  return { startsAt, endsAt: Math.max(startsAt, endsAt) };
}
