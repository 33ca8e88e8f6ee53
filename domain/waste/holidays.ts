/** Days that are public holidays in many cantons. Which of them count is the municipality's to say. */
import { DAY } from '../durations';
import { dayOf } from '../time/days';
import { readingAt } from '../time/zone';

const BY_DATE = {
  '1.1': 'newYear',
  '2.1': 'berchtold',
  '1.5': 'labourDay',
  '1.8': 'nationalDay',
  '15.8': 'assumption',
  '1.11': 'allSaints',
  '8.12': 'immaculateConception',
  '25.12': 'christmas',
  '26.12': 'stStephen',
} as const;

const BY_DAYS_AFTER_EASTER = {
  '-2': 'goodFriday',
  '1': 'easterMonday',
  '39': 'ascension',
  '50': 'whitMonday',
  '60': 'corpusChristi',
} as const;

const ALL = { ...BY_DATE, ...BY_DAYS_AFTER_EASTER };

type Holiday = (typeof ALL)[keyof typeof ALL];

/** Gauss's rule, with the constants for 1900 to 2099. */
function easterIn(year: number): number {
  const toFullMoon = (19 * (year % 19) + 24) % 30;
  const toSunday = (2 * (year % 4) + 4 * (year % 7) + 6 * toFullMoon + 5) % 7;
  const isWeekEarlier = toFullMoon >= 28 && toSunday === 6;
  return Date.UTC(year, 2, 22 + toFullMoon + toSunday - (isWeekEarlier ? 7 : 0));
}

export function holidayOn(day: number): Holiday | undefined {
  const date = readingAt(day);
  const afterEaster = Math.floor((date.getTime() - easterIn(date.getUTCFullYear())) / DAY);
  const holidays: Partial<Record<string, Holiday>> = ALL;
  return holidays[`${date.getUTCDate()}.${date.getUTCMonth() + 1}`] ?? holidays[afterEaster];
}

/** The nearest day before or after that is neither a holiday nor at a weekend. */
export function workingDayBeside(day: number, direction: -1 | 1): number {
  const next = dayOf(day, direction);
  const isOff = holidayOn(next) ?? [0, 6].includes(readingAt(next).getUTCDay());
  return isOff ? workingDayBeside(next, direction) : next;
}
