import { memoized } from '@/domain/memoized';
import { dayOf, toClock } from './clock';
import type { CalendarDate } from './dates';
import { keyOf } from './identity';
import type { Series } from './series';
import { REGION_ZONE } from './zones';

/** The entry of a file from which a date comes. */
export interface Source {
  id: string;
  isBroken: boolean;
}

export type SourceOf = (
  date: Pick<CalendarDate, 'key' | 'title' | 'startsAt'>,
) => Source | undefined;

/** Each costs a digest for each day that is asked about. Those that began last are tried. */
const MAX_CANDIDATES = 500;

/** A UID that another calendar may well have too, since some programs just number their entries. */
const SERIAL_NUMBER = /^\D{0,8}\d{1,3}(@|$)/;

/**
 * Finds the series or broken entry that gave a date its key, also in an earlier version of the
 * file, where it may have fallen on other days. A key is a digest of the entry and the day.
 */
export function sourcesIn(all: Series[]): SourceOf {
  const candidates = all
    .filter(({ entry }) => entry.isBroken || entry.rules.length > 0 || entry.added.size > 0)
    .sort((one, other) => other.entry.start.clock - one.entry.start.clock)
    .slice(0, MAX_CANDIDATES)
    .map(({ id, entry: { title, isBroken } }) => ({ id, title, isBroken }));
  const byKey = (...day: number[]) =>
    new Map(candidates.map((one) => [keyOf(one.id, ...day), one]));
  const singles = byKey();
  const repeatsOn = memoized((day: number) => byKey(day));

  return ({ key, title, startsAt }) => {
    const day = dayOf(toClock(startsAt, REGION_ZONE));
    const source = repeatsOn(day).get(key) ?? singles.get(key);
    return source && (source.title === title || !SERIAL_NUMBER.test(source.id))
      ? source
      : undefined;
  };
}
