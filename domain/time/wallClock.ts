/** Times as the clock on the wall shows them, which stay the same when summer time begins. */
import { dayOf, type Period } from './days';
import { momentOf, readingAt } from './zone';

/** Readings of the clock, in milliseconds from a day's 00:00. 25 hours is 01:00 on the next day. */
export interface Hours {
  from: number;
  until: number;
}

const reading = (moment: number): number => readingAt(moment).getTime();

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
