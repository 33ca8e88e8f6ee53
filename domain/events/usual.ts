/** What is usual in a series, and what a date has of its own. */
import { Merge, type PickField } from '../merge';
import { baseInputOf, pickBaseFields, type BaseInput } from '../postBase/input';
import { repeatedDay } from '../series/rhythm';
import { movedToDay } from '../time/wallClock';
import type { EventInput } from './calls';
import { eventEditOf, pickEventFields, shiftIdOf, type EventEdit } from './edit';
import { isRescheduled, savedEventInput, type EventTimes } from './event';
import type { SeriesDate } from './seriesDates';

/** All that an editor can say about one date. */
export type DateInput = BaseInput & { event: EventEdit };

/** At least one date of a series. The first counts most. */
export type Dates = [SeriesDate, ...SeriesDate[]];

/** The date as it is, or as that input edits it. */
export function dateInputOf(
  date: SeriesDate,
  input?: BaseInput & { event?: EventInput | null },
): DateInput {
  const saved = savedEventInput(date.event);
  return { ...(input ?? baseInputOf(date)), event: eventEditOf(input?.event ?? saved, saved) };
}

/** Puts a date together from versions of it. What is no field comes from the first. */
export function pickDateFields(
  field: PickField<DateInput>,
  [first, ...others]: [DateInput, ...DateInput[]],
): DateInput {
  const event = pickEventFields(
    (name, valueIn) => field(name, (version) => valueIn(version.event)),
    [first, ...others].map((version) => version.event),
  );
  return { id: first.id, ...pickBaseFields(field), event: { ...first.event, ...event } };
}

export function fieldsThatDiffer(one: DateInput, other: DateInput): string[] {
  const merge = new Merge();
  pickDateFields(merge.fieldsOf({ base: one, stored: one, edited: other }), [one, other]);
  return merge.changed;
}

/** Whether the list names the field, a part of it, or the shift that it is part of. */
export function includesField(names: string[], name: string): boolean {
  return names.some((one) => `${one}.`.startsWith(`${name}.`) || name.startsWith(`${one}.`));
}

/** The first date that follows the series in that field. A moved date's shifts are its own too. */
export function modelFor(name: string, dates: Dates): SeriesDate {
  const isOwn = ({ series: { ownFields } }: SeriesDate): boolean =>
    includesField(ownFields, name) || (!!shiftIdOf(name) && ownFields.includes('time'));
  return dates.find((date) => !isOwn(date)) ?? dates[0];
}

/** A date as the series has it. Its times are those of `modelFor('time')`. */
export function usualInput(dates: Dates): DateInput {
  const [first, ...others] = dates;
  return pickDateFields(
    (name, valueIn) => valueIn(dateInputOf(modelFor(name, dates))),
    [dateInputOf(first), ...others.map((date) => dateInputOf(date))],
  );
}

/** The times that the rhythm gives a position, counted from that date. */
export function timesAt(
  position: number,
  { event, series }: Pick<SeriesDate, 'series'> & { event: EventTimes },
): EventTimes {
  const day = repeatedDay(event.startsAt, series.rhythm, position - series.position);
  return { ...movedToDay(event, day), allDay: event.allDay };
}

/** Either way round, since 31 March leads to 28 February, but not back. */
export function areInStep(one: SeriesDate, other: SeriesDate): boolean {
  const leadsTo = (from: SeriesDate, { event, series }: SeriesDate): boolean =>
    !isRescheduled(event, timesAt(series.position, from));
  return leadsTo(one, other) || leadsTo(other, one);
}
