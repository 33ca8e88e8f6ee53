import { refuseUnless } from '../refusal';
import { SERIES_LIMITS } from '../series/calls';
import { isWithinAYear } from '../series/series';
import { dayOf } from '../time/days';
import { isRescheduled } from './event';
import type { SeriesDate } from './seriesDates';
import { areInStep, modelFor, timesAt, usualInput, type DateInput, type Dates } from './usual';

export interface FurtherDate {
  position: number;
  input: DateInput;
  /** The date whose readers it takes. */
  model: SeriesDate;
}

/** What carries the series on to `until` as it ended. Past and taken days are left out. */
export function furtherDates(dates: SeriesDate[], until: number, now: number): FurtherDate[] {
  // What a moderator has hidden must not come back in a copy.
  const [last, ...earlier] = dates
    .filter(({ status }) => status !== 'hidden')
    .sort((one, other) => other.series.position - one.series.position);
  if (!last) return [];

  const usual = usualInput([last, ...earlier]);
  const anchor = anchorOf([last, ...earlier]);
  const model = modelFor('readers', [last, ...earlier]);
  const takenDays = new Set(dates.map(({ event }) => dayOf(event.startsAt)));
  const further: FurtherDate[] = [];
  for (
    let position = 1 + Math.max(...dates.map(({ series }) => series.position));
    ;
    position += 1
  ) {
    const event = { ...usual.event, ...timesAt(position, anchor) };
    if (dayOf(event.startsAt) > until) break;
    const isFree = event.startsAt > now && !takenDays.has(dayOf(event.startsAt));
    if (isFree) further.push({ position, input: { ...usual, event }, model });
  }
  return further;
}

/** The same, unless the series would then reach beyond a year. */
export function datesToAdd(dates: SeriesDate[], until: number, now: number): FurtherDate[] {
  refuseUnless(isWithinAYear(now, until), 'seriesTooLong', 'until');
  const further = furtherDates(dates, until, now);
  const coming = dates.filter(({ event }) => event.startsAt > now);
  refuseUnless(coming.length + further.length <= SERIES_LIMITS.dates, 'seriesTooLong', 'until');
  return further;
}

/** The date from which the rhythm counts. For a series that ends on 28 February, that may be 31 January. */
function anchorOf(lastFirst: Dates): SeriesDate {
  const model = modelFor('time', lastFirst);
  const saysMore = (date: SeriesDate): boolean =>
    !date.series.ownFields.includes('time') &&
    areInStep(date, model) &&
    isRescheduled(date.event, timesAt(date.series.position, model));
  return lastFirst.find(saysMore) ?? model;
}
