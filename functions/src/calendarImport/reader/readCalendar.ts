import { runInNewContext } from 'node:vm';
import { MAX_CALENDAR_BYTES, MAX_CALENDAR_DATES } from '@/domain/calendarImport/limits';
import { SECOND } from '@/domain/durations';
import { memoized } from '@/domain/memoized';
import { POST_LIMITS } from '@/domain/postBase/input';
import { Refusal, refuseUnless } from '@/domain/refusal';
import { shortened } from '@/domain/text';
import { overlaps } from '@/domain/time/days';
import type { Range } from './clock';
import { datesAround, type CalendarDate } from './dates';
import { readEntries } from './entry';
import { parseCalendars } from './parse';
import { plainText } from './plainText';
import { groupIntoSeries, type Series } from './series';
import { sourcesIn, type SourceOf } from './sources';

export type { CalendarDate };

export interface CalendarFile<Date = CalendarDate> {
  /** Those that lie at least partly in the range, in order of time. */
  dates: Date[];
  /** The titles of entries that are left out as broken, and may have dates in the range. */
  unreadable: string[];
  sourceOf: SourceOf;
}

/** Many times what the largest real file takes, and less than the app waits for an answer. */
const MAX_READING_TIME = 15 * SECOND;

function datesWithin(all: Series[], range: Range): CalendarDate[] {
  const dates: CalendarDate[] = [];
  for (const series of all) {
    for (const date of datesAround(series, range)) {
      if (overlaps(date, { startsAt: range.from, endsAt: range.to })) dates.push(date);
      refuseUnless(dates.length <= MAX_CALENDAR_DATES, 'calendarTooManyDates');
    }
  }
  return dates.sort((a, b) => a.startsAt - b.startsAt || a.title.localeCompare(b.title, 'de'));
}

/** Descriptions can be long, so only those in the range are converted, and each of them once. */
function withPlainDescriptions(dates: CalendarDate[]): CalendarDate[] {
  const plain = memoized(plainText);
  return dates.map((date) => ({ ...date, description: plain(date.description) }));
}

export function readCalendar(ics: string, range: Range): CalendarFile {
  const entries = parseCalendars(ics).flatMap((calendar) => readEntries(calendar, range));
  const series = groupIntoSeries(entries);
  const missed = entries.filter(({ isMissed, isPrivate }) => isMissed && !isPrivate);
  const unreadable = [...new Set(missed.map(({ title }) => shortened(title, POST_LIMITS.title)))];
  refuseUnless(unreadable.length <= MAX_CALENDAR_DATES, 'calendarTooManyDates');
  return {
    dates: withPlainDescriptions(datesWithin(series, range)),
    unreadable,
    sourceOf: sourcesIn(series),
  };
}

/**
 * Reads the iCalendar files of one call, within the limits of size and time that they share. Each
 * rule has a limit on its steps, but thousands can stay just under it and give no date. `vm` is
 * here only for its timeout, which is Node's way to interrupt synchronous work.
 */
export function readCalendars(
  files: string[],
  range: Range,
  timeout = MAX_READING_TIME,
): CalendarFile[] {
  const bytes = files.reduce((sum, ics) => sum + Buffer.byteLength(ics), 0);
  refuseUnless(bytes <= MAX_CALENDAR_BYTES, 'calendarTooLarge');
  const work = (): CalendarFile[] => files.map((ics) => readCalendar(ics, range));
  try {
    return runInNewContext('work()', { work }, { timeout }) as CalendarFile[];
  } catch (error) {
    const timedOut = (error as NodeJS.ErrnoException).code === 'ERR_SCRIPT_EXECUTION_TIMEOUT';
    throw timedOut ? new Refusal('calendarTooSlow') : error;
  }
}
