import { dayOf, timeOfDay, toClock, toInstant, UTC, type Clock, type Zone } from './clock';

/** A day or a time as the file states it. */
export interface Moment {
  clock: Clock;
  zone: Zone;
  isDay: boolean;
}

/** ical.js writes a day that lacks VALUE=DATE as "2027-05-15T::", and may leave seconds empty. */
const DAY_OR_TIME = /^(\d{4}-\d\d-\d\d)(?:T::|T(\d\d:\d\d):(\d\d)?(Z)?)?$/;

/** Stricter than ICAL.Time, which would read 30 February as a day in March. */
export function parseMoment(value: unknown, zoneFor: (isDay: boolean) => Zone): Moment {
  const [, day, time, seconds = '00', utc] = DAY_OR_TIME.exec(String(value)) ?? [];
  const clock = Date.parse(`${day}T${time ?? '00:00'}:${seconds}Z`);
  if (!day || Number.isNaN(clock) || !new Date(day).toISOString().startsWith(day)) {
    throw new RangeError(`Not a date: ${String(value)}`);
  }
  const isDay = time === undefined;
  return { clock, zone: utc ? UTC : zoneFor(isDay), isDay };
}

export function instantOf({ clock, zone }: Moment): number {
  return toInstant(clock, zone);
}

/**
 * Which start of a series a moment means. Files name it in other zones, by a time although the
 * series lasts all day, or by the day alone although it has a time.
 */
export function clockInSeries(moment: Moment, first: Moment): Clock {
  if (moment.isDay) return moment.clock + timeOfDay(first.clock);
  const asWritten = moment.zone === first.zone || (first.isDay && moment.zone !== UTC);
  const clock = asWritten ? moment.clock : toClock(instantOf(moment), first.zone);
  return first.isDay ? dayOf(clock) : clock;
}
