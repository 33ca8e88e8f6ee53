import { isImported, type EventPost, type ImportedPost } from '@/domain/events/eventPost';
import type { Origin } from '@/domain/events/origin';
import type { FileDate } from './fileDates';

type Mark = (date: Pick<Origin, 'key' | 'likeness'>) => string;

/** The surest first. The key alone comes last, since some programs just number their entries. */
const MARKS: Mark[] = [
  ({ key, likeness }) => key + likeness,
  ({ likeness }) => likeness,
  ({ key }) => key,
];

/** Finds for each date of a file the post that an earlier import made of it, if there is one. */
export function pairUp(dates: FileDate[], stored: ImportedPost[]): Map<FileDate, ImportedPost> {
  const pairs = new Map<FileDate, ImportedPost>();
  for (const markOf of MARKS) {
    const free = new Map(unpaired(stored, pairs).map((post) => [markOf(post.origin), post]));
    for (const date of dates) {
      const post = free.get(markOf(date));
      if (!post || pairs.has(date)) continue;
      pairs.set(date, post);
      free.delete(markOf(date));
    }
  }
  return pairs;
}

export function unpaired(
  stored: ImportedPost[],
  pairs: Map<FileDate, ImportedPost>,
): ImportedPost[] {
  const paired = new Set(pairs.values());
  return stored.filter((post) => !paired.has(post));
}

/** An agenda's imported dates, by the id of their calendar. */
export function calendarsIn(agenda: EventPost[]): Map<string, ImportedPost[]> {
  const calendars = new Map<string, ImportedPost[]>();
  for (const post of agenda.filter(isImported)) {
    const dates = calendars.get(post.origin.calendarId) ?? [];
    dates.push(post);
    calendars.set(post.origin.calendarId, dates);
  }
  return calendars;
}

/**
 * The calendar of which the file is another version: at least half the dates of the shorter are
 * in both. Two calendars that merely share the village fair stay apart.
 */
export function recognise(
  dates: FileDate[],
  calendars: Map<string, ImportedPost[]>,
): string | undefined {
  const candidates = [...calendars]
    .map(([id, stored]) => ({ id, stored, shared: pairUp(dates, stored).size }))
    .filter(
      ({ stored, shared }) => shared > 0 && shared * 2 >= Math.min(stored.length, dates.length),
    );
  return candidates.sort((one, other) => other.shared - one.shared)[0]?.id;
}
