import { DAY } from '@/domain/durations';
import type { ImportedPost } from '@/domain/events/eventPost';
import { restOfWeek } from '@/domain/time/days';
import type { AgendaFile, FileDate } from './fileDates';
import { sourceOfPost, type Pairs } from './pairing';

/** From the first Tuesday of each month to the third. */
const REACH_OF_SERIES = 15 * DAY;

/** A week off and a week added to a weekly series are no move. */
const REACH_OF_DATE = 6.5 * DAY;

/** Tuesdays become the Saturdays after them, although those before them are nearer. */
const OTHER_WEEK = 3.5 * DAY;

/** Of two series with one title, each keeps its own dates. */
const OTHER_ENTRY = 2 * REACH_OF_SERIES;

const weekOf = (moment: number): number => restOfWeek(moment).endsAt;

/**
 * Adds the pairs of dates that the file has moved to another day, which changes their keys. Each
 * post that lost its date takes the nearest new one of the same entry or title.
 */
export function withMoves(pairs: Pairs, file: AgendaFile, lost: ImportedPost[]): Pairs {
  const staying = new Set([...pairs.values()].map(({ title }) => title));
  const arrivals = file.dates
    .filter((date) => !pairs.has(date) && !date.cancelled)
    .map((date) => ({ date, source: file.sourceOf(date), week: weekOf(date.startsAt) }));

  const moves = lost.flatMap((post) => {
    const { title, event, origin } = post;
    const source = sourceOfPost(post, file);
    // One match of many that is struck out, and another that is added, are two matches.
    if (origin.cancelled || (staying.has(title) && !source)) return [];
    const reach = staying.has(title) ? REACH_OF_DATE : REACH_OF_SERIES;
    const distanceTo = (date: FileDate): number => Math.abs(date.startsAt - event.startsAt);
    const ownWeek = weekOf(event.startsAt);
    return arrivals
      .filter(({ date }) => distanceTo(date) <= reach)
      .filter((arrival) => arrival.date.title === title || (source && arrival.source === source))
      .map((arrival) => ({
        post,
        date: arrival.date,
        cost:
          distanceTo(arrival.date) +
          (arrival.week === ownWeek ? 0 : OTHER_WEEK) +
          (arrival.source === source ? 0 : OTHER_ENTRY),
      }));
  });

  const all = new Map(pairs);
  const moved = new Set<ImportedPost>();
  for (const { post, date } of moves.sort((one, other) => one.cost - other.cost)) {
    if (all.has(date) || moved.has(post)) continue;
    all.set(date, post);
    moved.add(post);
  }
  return all;
}
