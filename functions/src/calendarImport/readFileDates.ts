import type { Range } from './reader/clock';
import type { CalendarDate } from './reader/readCalendar';

/** Loads the reader on first use, or every function's cold start would load its libraries. */
export async function readFileDates(ics: string, range: Range): Promise<CalendarDate[]> {
  const { readCalendar } = await import('./reader/readCalendar');
  return readCalendar(ics, range);
}
