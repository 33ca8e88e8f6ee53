import { addSeconds } from 'date-fns/addSeconds';
import ICAL from 'ical.js';

import { DAY } from '@/domain/durations';

import { dayOf, type Clock } from './clock';
import { clockInSeries, instantOf, parseMoment, type Moment } from './moment';
import { textOf, valuesOf } from './properties';
import { readRules, type Rule } from './rule';
import { REGION_ZONE, type Zones } from './zones';

/** Whole days follow the wall clock across a clock change; the rest is elapsed time. */
export interface Length {
  days: number;
  elapsed: number;
}

/** When an entry takes place. */
export interface Schedule {
  start: Moment;
  length: Length;
  rules: Rule[];
  added: Map<Clock, Length | undefined>;
  excluded: Moment[];
  excludingRules: Rule[];
}

/** A property's day or time. Days are the region's. */
export function readMoment(
  property: ICAL.Property | null,
  zones: Zones,
  value: unknown = valuesOf(property)[0],
): Moment {
  const name = property?.getFirstParameter('tzid')?.trim();
  return parseMoment(value, (isDay) => (isDay ? REGION_ZONE : zones(name)));
}

function lengthUntil(end: Moment, start: Moment): Length {
  const length = start.isDay
    ? { days: Math.ceil((end.clock - start.clock) / DAY), elapsed: 0 }
    : { days: 0, elapsed: instantOf(end) - instantOf(start) };
  if (length.days < 0 || length.elapsed < 0) throw new RangeError('The end is before the start');
  return length;
}

function lengthOfDuration(value: unknown, start: Moment): Length {
  const duration = ICAL.Duration.fromString(String(value).trim());
  const end = addSeconds(start.clock, duration.toSeconds()).getTime();
  if (Number.isNaN(end) || end < start.clock) throw new RangeError('An impossible duration');
  const days = duration.weeks * 7 + duration.days;
  const elapsed = end - start.clock - days * DAY;
  if (!start.isDay) return { days, elapsed };
  return { days: days + Math.ceil(elapsed / DAY), elapsed: 0 };
}

function readStart(event: ICAL.Component, zones: Zones): Moment {
  const start = readMoment(event.getFirstProperty('dtstart'), zones);
  // Outlook may write an all-day event as midnight to midnight, with this mark.
  const markedAllDay = textOf(event, 'x-microsoft-cdo-alldayevent').toUpperCase() === 'TRUE';
  const isDay = markedAllDay && start.clock === dayOf(start.clock);
  return isDay ? { ...start, zone: REGION_ZONE, isDay } : start;
}

/** With no end, a time lasts no time and a day lasts that day (RFC 5545, 3.6.1). */
function readLength(event: ICAL.Component, zones: Zones, start: Moment): Length {
  const end = event.getFirstProperty('dtend');
  const [duration = 'PT0S'] = valuesOf(event.getFirstProperty('duration'));
  const length =
    valuesOf(end).length > 0
      ? lengthUntil(readMoment(end, zones), start)
      : lengthOfDuration(duration, start);
  return start.isDay ? { ...length, days: Math.max(length.days, 1) } : length;
}

/** An RDATE lists starts, or periods with an end or a duration of their own. */
function readAdded(property: ICAL.Property, zones: Zones, first: Moment) {
  return valuesOf(property).map((value): [Clock, Length | undefined] => {
    const [from, to]: unknown[] = [value].flat();
    const start = readMoment(property, zones, from);
    const clock = clockInSeries(start, first);
    if (to === undefined || first.isDay) return [clock, undefined];
    return ICAL.Duration.isValueString(String(to))
      ? [clock, lengthOfDuration(to, start)]
      : [clock, lengthUntil(readMoment(property, zones, to), start)];
  });
}

export function readSchedule(event: ICAL.Component, zones: Zones): Schedule {
  const start = readStart(event, zones);
  const all = (name: string) => event.getAllProperties(name);
  return {
    start,
    length: readLength(event, zones, start),
    rules: readRules(event, 'rrule', start),
    added: new Map(all('rdate').flatMap((property) => readAdded(property, zones, start))),
    excluded: all('exdate').flatMap((property) =>
      valuesOf(property).map((value) => readMoment(property, zones, value)),
    ),
    excludingRules: readRules(event, 'exrule', start),
  };
}
