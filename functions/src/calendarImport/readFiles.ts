import { Refusal } from '@/domain/refusal';
import type { Range } from './reader/clock';
import type { CalendarFile } from './reader/readCalendar';

/** Loads the reader on first use, or every function's cold start would load its libraries. */
export async function readFiles(files: string[], range: Range): Promise<CalendarFile[]> {
  const { readCalendars } = await import('./reader/readCalendar');
  return readCalendars(files, range);
}

export async function readFile(ics: string, range: Range): Promise<CalendarFile> {
  const [file] = await readFiles([ics], range);
  return file as CalendarFile;
}

/** Why there is nothing to import. */
export function refusalOfEmpty([title]: CalendarFile['unreadable']): Refusal {
  return title === undefined
    ? new Refusal('calendarEmpty')
    : new Refusal('calendarEntryBroken', { title });
}
