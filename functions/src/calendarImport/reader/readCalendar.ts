import { runInNewContext } from 'node:vm';
import { MAX_CALENDAR_BYTES, MAX_CALENDAR_DATES } from '@/domain/calendarImport/limits';
import { SECOND } from '@/domain/durations';
import { Refusal } from '@/domain/refusal';
import type { Range } from './clock';
import { datesAround, type CalendarDate } from './dates';
import { readEntries } from './entry';
import { parseCalendars } from './parse';
import { groupIntoSeries } from './series';

export type { CalendarDate };

const MAX_READING_TIME = 4 * SECOND;

function overlaps({ startsAt, endsAt }: CalendarDate, { from, to }: Range): boolean {
  return startsAt < to && (endsAt > from || startsAt >= from);
}

function collectDates(ics: string, range: Range): CalendarDate[] {
  const entries = parseCalendars(ics).flatMap((calendar) => readEntries(calendar, range));
  const dates: CalendarDate[] = [];
  for (const series of groupIntoSeries(entries)) {
    for (const date of datesAround(series, range)) {
      if (overlaps(date, range)) dates.push(date);
      if (dates.length > MAX_CALENDAR_DATES) throw new Refusal('calendarTooManyDates');
    }
  }
  return dates.sort((a, b) => a.startsAt - b.startsAt || a.title.localeCompare(b.title, 'de'));
}

/**
 * Each rule has a limit on its steps, but thousands can stay just under it and give no date.
 * `vm` is here only for its timeout, which is Node's way to interrupt synchronous work.
 */
function withinTimeLimit<T>(work: () => T): T {
  try {
    return runInNewContext('work()', { work }, { timeout: MAX_READING_TIME }) as T;
  } catch (error) {
    const timedOut = (error as NodeJS.ErrnoException).code === 'ERR_SCRIPT_EXECUTION_TIMEOUT';
    throw timedOut ? new Refusal('calendarTooManyDates') : error;
  }
}

/**
 * The dates of an iCalendar file that lie at least partly in the range, in order of time.
 * A file is read whole or refused whole, with a `Refusal` that gives the reason.
 */
export function readCalendar(ics: string, range: Range): CalendarDate[] {
  if (Buffer.byteLength(ics) > MAX_CALENDAR_BYTES) throw new Refusal('calendarTooLarge');
  return withinTimeLimit(() => collectDates(ics, range));
}
