import { addMonths } from 'date-fns/addMonths';
import { getDate } from 'date-fns/getDate';
import { getDay } from 'date-fns/getDay';
import { dayOf, DAYS_A_WEEK, LOCAL, monthOf } from '../time/days';

export const RHYTHMS = ['weekly', 'fortnightly', 'monthlyByWeekday', 'monthly'] as const;
export type Rhythm = (typeof RHYTHMS)[number];

const WEEKS_OF_MONTH = ['first', 'second', 'third', 'fourth'] as const;

function weeksIntoMonth(moment: number): number {
  return Math.floor((getDate(moment, LOCAL) - 1) / DAYS_A_WEEK);
}

/** Most months have no fifth Tuesday, so that one stands for the last. */
export function weekOfMonth(moment: number): (typeof WEEKS_OF_MONTH)[number] | 'last' {
  return WEEKS_OF_MONTH[weeksIntoMonth(moment)] ?? 'last';
}

function sameWeekdayIn(month: number, first: number): number {
  const toWeekday = (getDay(first, LOCAL) - getDay(month, LOCAL) + DAYS_A_WEEK) % DAYS_A_WEEK;
  const day = dayOf(month, toWeekday + weeksIntoMonth(first) * DAYS_A_WEEK);
  return monthOf(day) === month ? day : dayOf(day, -DAYS_A_WEEK);
}

/** The day that lies so many repeats after the first. In a short month the 31st is its last day. */
export function repeatedDay(first: number, rhythm: Rhythm, repeats: number): number {
  switch (rhythm) {
    case 'weekly':
      return dayOf(first, repeats * DAYS_A_WEEK);
    case 'fortnightly':
      return dayOf(first, repeats * 2 * DAYS_A_WEEK);
    case 'monthlyByWeekday':
      return sameWeekdayIn(monthOf(first, repeats), first);
    case 'monthly':
      return addMonths(dayOf(first), repeats, LOCAL).getTime();
  }
}
