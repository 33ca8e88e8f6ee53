import { DAY, HOUR } from '@/domain/durations';

import { timeOfDay, toClock, toInstant, type Clock, type Range, type Zone } from './clock';
import type { Entry } from './entry';
import { keyOf } from './identity';
import { clockInSeries, instantOf, type Moment } from './moment';
import type { Length } from './schedule';
import type { Series } from './series';
import { hasStart, isExcluded, startsOf } from './starts';

export interface CalendarDate {
  /** The same in every import, also after the date was moved or renamed. Safe in a document id. */
  key: string;
  title: string;
  description: string;
  place: string;
  startsAt: number;
  /** Exclusive: an all-day date ends at the midnight after its last day. */
  endsAt: number;
  allDay: boolean;
  cancelled: boolean;
}

/** Leaves out the series' time of day, so that keys also last when the whole series starts later. */
function keyIn({ id, entry }: Series, original: Clock): string {
  const isSingle = entry.rules.length === 0 && entry.added.size === 0;
  return isSingle && original === entry.start.clock
    ? keyOf(id)
    : keyOf(id, original - timeOfDay(entry.start.clock));
}

function timesOf(start: Moment, { days, elapsed }: Length) {
  return {
    startsAt: instantOf(start),
    endsAt: toInstant(start.clock + days * DAY, start.zone) + elapsed,
    allDay: start.isDay,
  };
}

function dateOf(series: Series, original: Clock, entry: Entry): CalendarDate {
  const { title, description, place, start, length } = entry;
  const cancelled = entry.cancelled || series.entry.cancelled;
  const key = keyIn(series, original);
  return { key, title, description, place, ...timesOf(start, length), cancelled };
}

/** The starts from which a date can reach into the range, with an hour for a clock change. */
function reachOf({ days, elapsed }: Length, range: Range, zone: Zone): Range {
  return {
    from: toClock(range.from - elapsed, zone) - days * DAY - HOUR,
    to: toClock(range.to, zone) + HOUR,
  };
}

const isLeftOut = ({ isPrivate, isBroken }: Entry): boolean => isPrivate || isBroken;

/**
 * Programs keep the change to a date that was deleted later. Others exclude a date in order to
 * move it, and then the change is the newer of the two.
 */
function isStale(change: Entry, original: Clock, { entry }: Series): boolean {
  if (change.revision > entry.revision) return false;
  if (change.revision === entry.revision) return isExcluded(entry, original);
  return !hasStart(entry, original);
}

/** The dates of a series around a range, one by one so that the caller can stop at its limit. */
export function* datesAround(series: Series, range: Range): Generator<CalendarDate> {
  if (isLeftOut(series.entry)) return;
  const first = series.entry.start;
  const changes = new Map(
    series.changes.map((change) => [clockInSeries(change.replaces, first), change]),
  );
  for (const [original, change] of changes) {
    const date = dateOf(series, original, change);
    const isPast = date.endsAt < range.from;
    if (!isPast && !isLeftOut(change) && !isStale(change, original, series)) yield date;
  }

  // Each change to "this and all following" begins a stretch that is moved as far as it is.
  const stretches = [
    { from: -Infinity, shift: 0, entry: series.entry },
    ...[...changes]
      .filter(([, change]) => change.replacesFollowing)
      .map(([from, entry]) => ({ from, shift: clockInSeries(entry.start, first) - from, entry }))
      .sort((a, b) => a.from - b.from),
  ];
  for (const [index, { from, shift, entry }] of stretches.entries()) {
    if (isLeftOut(entry)) continue;
    const reach = reachOf(entry.length, range, first.zone);
    const to = stretches[index + 1]?.from ?? Infinity;
    const originals = startsOf(series.entry, { from: reach.from - shift, to: reach.to - shift });
    for (const original of originals) {
      if (original < from || original >= to || changes.has(original)) continue;
      const start = { ...first, clock: original + shift };
      const length = series.entry.added.get(original) ?? entry.length;
      yield dateOf(series, original, { ...entry, start, length });
    }
  }
}
