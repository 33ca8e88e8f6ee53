/** Days, weeks and months as the region counts them. Each is named by its first moment. */
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { momentOf, readingAt } from './zone';

/** The end is the first moment that is no longer part of it. */
export interface Period {
  startsAt: number;
  endsAt: number;
}

export const DAYS_A_WEEK = 7;

export function dayOf(moment: number, daysLater = 0): number {
  return momentOf(addDays(startOfDay(readingAt(moment)), daysLater));
}

export function monthOf(moment: number, monthsLater = 0): number {
  return momentOf(addMonths(startOfMonth(readingAt(moment)), monthsLater));
}

function mondayOf(moment: number): number {
  return momentOf(startOfISOWeek(readingAt(moment)));
}

export function wholeDay(moment: number): Period {
  return { startsAt: dayOf(moment), endsAt: dayOf(moment, 1) };
}

export function wholeMonth(moment: number): Period {
  return { startsAt: monthOf(moment), endsAt: monthOf(moment, 1) };
}

export function fromToday(now: number): Period {
  return { startsAt: dayOf(now), endsAt: Number.MAX_SAFE_INTEGER };
}

export function restOfWeek(now: number): Period {
  return { startsAt: dayOf(now), endsAt: dayOf(mondayOf(now), DAYS_A_WEEK) };
}

/** What ends at midnight does not reach into the next day. */
export function lastMomentOf({ startsAt, endsAt }: Period): number {
  return Math.max(startsAt, endsAt - 1);
}

export function inWholeDays(period: Period): Period {
  return { startsAt: dayOf(period.startsAt), endsAt: dayOf(lastMomentOf(period), 1) };
}

export function overlaps(one: Period, other: Period): boolean {
  return one.startsAt <= lastMomentOf(other) && other.startsAt <= lastMomentOf(one);
}

/** The rows of a wall calendar: Monday to Sunday, with the neighbouring months' days to fill up. */
export function weeksOf(month: Period): Period[][] {
  const weeks: Period[][] = [];
  let monday = mondayOf(month.startsAt);
  while (monday < month.endsAt) {
    weeks.push(Array.from({ length: DAYS_A_WEEK }, (_, index) => wholeDay(dayOf(monday, index))));
    monday = dayOf(monday, DAYS_A_WEEK);
  }
  return weeks;
}
