import type { Day } from 'date-fns';
import { nextDay } from 'date-fns/nextDay';
import { HOUR } from '@/domain/durations';
import { dayOf } from '@/domain/time/days';
import type { Hours } from '@/domain/time/wallClock';
import { momentOf, readingAt } from '@/domain/time/zone';

const WEEKDAYS = { Tuesday: 2, Saturday: 6 } satisfies Record<string, Day>;

export function next(weekday: keyof typeof WEEKDAYS, after: number): number {
  return dayOf(momentOf(nextDay(readingAt(after), WEEKDAYS[weekday])));
}

export function between(from: number, until: number): Hours {
  return { from: from * HOUR, until: until * HOUR };
}
