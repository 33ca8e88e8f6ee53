import { getYear } from 'date-fns/getYear';
import type { ImportReport, ListedDate } from '../calendarImport/calls';
import { LOCAL, wholeDay } from '../time/days';
import type { Pickup } from './zone';

const yearOf = ({ day }: Pickup): number => getYear(day, LOCAL);
const nameOf = ({ day, kind }: Pickup): string => `${day} ${kind}`;

/** A file replaces only the years that it has dates in, so next year's can come before Christmas. */
export function revisedPickups(before: Pickup[], inFile: Pickup[]): Pickup[] {
  const years = new Set(inFile.map(yearOf));
  const kept = before.filter((pickup) => !years.has(yearOf(pickup)));
  const distinct = new Map([...kept, ...inFile].map((pickup) => [nameOf(pickup), pickup]));
  return [...distinct.values()].sort((one, other) => one.day - other.day);
}

export function reportOnRevision(before: Pickup[], after: Pickup[]): ImportReport {
  const added = onlyIn(after, before);
  const unchangedCount = after.length - added.length;
  return { added, cancelled: onlyIn(before, after), changed: [], tooLong: [], unchangedCount };
}

function onlyIn(pickups: Pickup[], others: Pickup[]): ListedDate[] {
  const shared = new Set(others.map(nameOf));
  return pickups
    .filter((pickup) => !shared.has(nameOf(pickup)))
    .map(({ day, kind }) => ({ ...wholeDay(day), title: kind, allDay: true }));
}
