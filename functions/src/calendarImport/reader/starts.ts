import { dayOf, type Clock, type Range } from './clock';
import { clockInSeries } from './moment';
import type { Schedule } from './schedule';

/** A schedule's added starts and its regular ones in a range of clock times, less exceptions. */
export function startsOf(schedule: Schedule, range: Range): Clock[] {
  const { start, rules, added, excluded, excludingRules } = schedule;
  const isInRange = (clock: Clock) => clock >= range.from && clock < range.to;
  const regular =
    rules.length > 0 ? rules.flatMap((rule) => rule.startsWithin(range)) : [start.clock];
  const skippedDays = new Set(excluded.filter(({ isDay }) => isDay).map(({ clock }) => clock));
  const skipped = new Set([
    ...excluded.map((moment) => clockInSeries(moment, start)),
    ...excludingRules.flatMap((rule) => rule.startsWithin(range)),
  ]);
  return [...new Set([...regular.filter(isInRange), ...added.keys()])].filter(
    (clock) => !skipped.has(clock) && !skippedDays.has(dayOf(clock)),
  );
}

export function hasStart(schedule: Schedule, clock: Clock): boolean {
  return startsOf(schedule, { from: clock, to: clock + 1 }).includes(clock);
}

export function isExcluded({ excluded, start }: Schedule, clock: Clock): boolean {
  return excluded.some((moment) => clockInSeries(moment, start) === clock);
}
