import type ICAL from 'ical.js';
import { DAY } from '@/domain/durations';
import type { Range } from './clock';
import type { Moment } from './moment';
import { ifReadable, REJECTED_LINE } from './parse';
import { valuesOf } from './properties';
import { readMoment, type Schedule } from './schedule';
import { REGION_ZONE, type Zones } from './zones';

const DATED_PROPERTIES = ['dtstart', 'dtend', 'rdate', 'recurrence-id', 'rrule'];

/** Enough of a broken entry's times to tell which older version, or which date, it replaces. */
export function salvageTimes(
  event: ICAL.Component,
  zones: Zones,
): Schedule & { replaces?: Moment } {
  const anyZone: Zones = (name) => ifReadable(() => zones(name)) ?? REGION_ZONE;
  const momentIn = (name: string): Moment | undefined =>
    ifReadable(() => readMoment(event.getFirstProperty(name), anyZone));
  const start = momentIn('dtstart') ?? { clock: 0, zone: REGION_ZONE, isDay: true };
  return {
    start,
    length: { days: 0, elapsed: 0 },
    rules: [],
    added: new Map(),
    excluded: [],
    excludingRules: [],
    replaces: event.hasProperty('recurrence-id') ? (momentIn('recurrence-id') ?? start) : undefined,
  };
}

/** False only where the days that a broken entry names show that it lies outside the range. */
export function mayReach(event: ICAL.Component, { from, to }: Range): boolean {
  const written = (name: string): string =>
    JSON.stringify(event.getAllProperties(name).map(valuesOf));
  const days = DATED_PROPERTIES.flatMap((name) => written(name).match(/\d{4}-\d\d-\d\d/g) ?? [])
    .map((day) => Date.parse(day))
    .filter(Number.isFinite);
  if (days.length === 0) return true;
  const mayGoOn =
    event.hasProperty(REJECTED_LINE) ||
    (written('rrule').includes('freq') && !written('rrule').includes('until'));
  return days.some((day) => day < to + DAY) && (mayGoOn || days.some((day) => day > from - DAY));
}
