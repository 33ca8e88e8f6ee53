import { refuseUnless } from '../refusal';
import { dayOf } from '../time/days';
import { SERIES_LIMITS, type RepeatInput } from './calls';
import { fittedRhythm, repeatedDay, type Rhythm } from './rhythm';

/** What makes an event one date of a series. Each date is a post of its own. */
export interface SeriesDetails {
  /** The id of the first date's post, which may be gone. */
  id: string;
  rhythm: Rhythm;
  /** From 0. It stays when the date is moved. */
  position: number;
  /** The fields that were changed for this date alone. */
  ownFields: string[];
}

export function furthestDay(from: number): number {
  return repeatedDay(from, 'monthly', SERIES_LIMITS.months);
}

export function isWithinAYear(first: number, until: number): boolean {
  return dayOf(until) <= furthestDay(first);
}

/** The days of all dates, the first included. */
export function daysOfSeries(first: number, { rhythm, until }: RepeatInput): number[] {
  const days: number[] = [];
  while (days.length < SERIES_LIMITS.dates) {
    const day = repeatedDay(first, rhythm, days.length);
    if (day > until) break;
    days.push(day);
  }
  return days;
}

export function newSeries(postId: string, first: number, repeat: RepeatInput): SeriesDetails {
  const { rhythm, until } = repeat;
  refuseUnless(repeatedDay(first, rhythm, 1) <= until, 'seriesTooShort', 'repeat.until');
  refuseUnless(isWithinAYear(first, until), 'seriesTooLong', 'repeat.until');
  return { id: postId, rhythm: fittedRhythm(rhythm, first), position: 0, ownFields: [] };
}
