import { IMPORTED_DAYS } from '@/domain/calendarImport/limits';
import { EVENT_LIMITS } from '@/domain/events/event';
import type { Origin } from '@/domain/events/origin';
import { POST_LIMITS } from '@/domain/postBase/input';
import { shortened, tidyLine } from '@/domain/text';
import { dayOf } from '@/domain/time/days';
import { keyOf } from './reader/identity';
import type { CalendarDate, CalendarFile } from './reader/readCalendar';
import { readFile, refusalOfEmpty } from './readFiles';

/** A date of the file, with texts that fit a post. */
export type FileDate = CalendarDate & Pick<Origin, 'likeness' | 'version'>;

export type AgendaFile = CalendarFile<FileDate>;

export async function readComingYear(
  ics: string,
  from: number,
  untitled: string,
): Promise<AgendaFile> {
  const file = await readFile(ics, { from, to: dayOf(from, IMPORTED_DAYS) });
  const unreadable = file.unreadable.map((title) => title || untitled);
  if (file.dates.length === 0) throw refusalOfEmpty(unreadable);
  return { ...file, unreadable, dates: file.dates.map((date) => fileDateOf(date, untitled)) };
}

function fileDateOf({ key, ...date }: CalendarDate, untitled: string): FileDate {
  const content = {
    ...date,
    title: tidyLine(shortened(date.title, POST_LIMITS.title)),
    description: shortened(date.description, POST_LIMITS.body),
    place: shortened(date.place, EVENT_LIMITS.place),
  };
  return {
    ...content,
    key,
    title: content.title || untitled,
    likeness: keyOf(content.title, content.startsAt),
    version: keyOf(content),
  };
}
