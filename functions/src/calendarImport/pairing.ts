import { isImported, type EventPost, type ImportedPost } from '@/domain/events/eventPost';
import type { Origin } from '@/domain/events/origin';
import type { AgendaFile, FileDate } from './fileDates';
import type { Source } from './reader/sources';

export type Pairs = Map<FileDate, ImportedPost>;

type Mark = (date: Pick<Origin, 'key' | 'likeness'>) => string;

/** Ways to match a date, the surest first. Keys come last: some programs just number entries. */
const MARKS: Mark[] = [
  ({ key, likeness }) => key + likeness,
  ({ likeness }) => likeness,
  ({ key }) => key,
];

/** Finds for each date of a file the post that an earlier import made of it, if there is one. */
export function pairUp(dates: FileDate[], stored: ImportedPost[]): Pairs {
  const pairs: Pairs = new Map();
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

export function unpaired(stored: ImportedPost[], pairs: Pairs): ImportedPost[] {
  const paired = new Set(pairs.values());
  return stored.filter((post) => !paired.has(post));
}

/** The series or broken entry of the file from which an earlier import made the post. */
export function sourceOfPost(
  { origin, title, event }: ImportedPost,
  file: AgendaFile,
): Source | undefined {
  const on = (startsAt: number) => file.sourceOf({ key: origin.key, title, startsAt });
  // Of a date that was moved by hand, only the end tells on which day the file had it.
  return on(event.startsAt) ?? on(origin.endsAt - 1);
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
 * in both, on whatever day. Two calendars that merely share the village fair stay apart.
 */
export function recognise(
  file: AgendaFile,
  calendars: Map<string, ImportedPost[]>,
): string | undefined {
  const { dates } = file;
  const countShared = (stored: ImportedPost[]): number =>
    stored.length -
    unpaired(stored, pairUp(dates, stored)).filter((post) => !sourceOfPost(post, file)).length;
  const candidates = [...calendars]
    .map(([id, stored]) => ({ id, stored, shared: countShared(stored) }))
    .filter(
      ({ stored, shared }) => shared > 0 && shared * 2 >= Math.min(stored.length, dates.length),
    );
  return candidates.sort((one, other) => other.shared - one.shared)[0]?.id;
}
