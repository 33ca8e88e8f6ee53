import { addMonths } from 'date-fns/addMonths';
import { getDate } from 'date-fns/getDate';
import { getDay } from 'date-fns/getDay';
import { dayOf, DAYS_A_WEEK, monthOf } from '../time/days';
import { momentOf, readingAt } from '../time/zone';

export const RHYTHMS = [
  'weekly',
  'fortnightly',
  'monthlyByWeekday',
  'monthlyByLastWeekday',
  'monthly',
] as const;
export type Rhythm = (typeof RHYTHMS)[number];

const WEEKS_OF_MONTH = ['first', 'second', 'third', 'fourth'] as const;

function weeksIntoMonth(moment: number): number {
  return Math.floor((getDate(readingAt(moment)) - 1) / DAYS_A_WEEK);
}

/** Most months have no fifth Tuesday, so that one stands for the last. */
export function weekOfMonth(moment: number): (typeof WEEKS_OF_MONTH)[number] | 'last' {
  return WEEKS_OF_MONTH[weeksIntoMonth(moment)] ?? 'last';
}

function isLastOfItsWeekday(moment: number): boolean {
  return monthOf(dayOf(moment, DAYS_A_WEEK)) !== monthOf(moment);
}

/** A fifth Friday can only repeat as the last, and a Friday that is not the last only by its number. */
export function fittedRhythm(rhythm: Rhythm, first: number): Rhythm {
  if (rhythm === 'monthlyByWeekday' && weekOfMonth(first) === 'last') return 'monthlyByLastWeekday';
  if (rhythm === 'monthlyByLastWeekday' && !isLastOfItsWeekday(first)) return 'monthlyByWeekday';
  return rhythm;
}

function sameWeekdayIn(month: number, first: number, weeksIn: number): number {
  const toWeekday =
    (getDay(readingAt(first)) - getDay(readingAt(month)) + DAYS_A_WEEK) % DAYS_A_WEEK;
  const day = dayOf(month, toWeekday + weeksIn * DAYS_A_WEEK);
  return monthOf(day) === month ? day : dayOf(day, -DAYS_A_WEEK);
}

/** The day that lies so many repeats after the first. In a short month the 31st is its last day. */
export function repeatedDay(first: number, rhythm: Rhythm, repeats: number): number {
  switch (fittedRhythm(rhythm, first)) {
    case 'weekly':
      return dayOf(first, repeats * DAYS_A_WEEK);
    case 'fortnightly':
      return dayOf(first, repeats * 2 * DAYS_A_WEEK);
    case 'monthlyByWeekday':
      return sameWeekdayIn(monthOf(first, repeats), first, weeksIntoMonth(first));
    case 'monthlyByLastWeekday':
      return sameWeekdayIn(monthOf(first, repeats), first, WEEKS_OF_MONTH.length);
    case 'monthly':
      return momentOf(addMonths(readingAt(dayOf(first)), repeats));
  }
}
