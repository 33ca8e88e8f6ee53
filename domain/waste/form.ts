import * as z from 'zod';
import { moment } from '../fields';
import { repeatedDay, RHYTHMS } from '../series/rhythm';
import { dayOf, monthOf } from '../time/days';
import { readingAt } from '../time/zone';
import { kindName, kindNote } from './calls';
import { holidayOn } from './holidays';
import { isWithinReach } from './zone';

const fields = z.object({
  kind: kindName,
  note: kindNote,
  day: moment.nullable(),
  rhythm: z.enum([...RHYTHMS, 'once']),
  until: moment,
  /** By a holiday's day: the day that takes its place, or null if there is no collection. */
  exceptions: z.record(z.string(), moment.nullable()),
});

/** Dates of one kind, as they are entered by hand. */
export type DatesForm = z.output<typeof fields>;

export function datesFormSchema(now: number): z.ZodType<DatesForm, DatesForm> {
  const at = (field: keyof DatesForm, error: string) => ({ path: [field], error });
  return fields
    .refine(({ day }) => day !== null && isWithinReach({ day }, now), at('day', 'dayOutOfRange'))
    .refine(
      ({ rhythm, until }) => rhythm === 'once' || isWithinReach({ day: until }, now),
      at('until', 'dayOutOfRange'),
    )
    .refine(
      (form) => form.day === null || regularDays(form).length > 0,
      at('until', 'endBeforeStart'),
    )
    .refine(
      (form) => holidaysIn(form).every((day) => day in form.exceptions),
      at('exceptions', 'required'),
    );
}

export function blankDatesForm(kind: string, now: number): DatesForm {
  return { kind, note: '', day: null, rhythm: 'once', until: usualEnd(now), exceptions: {} };
}

/** The end of the year, and from December on that of the next. */
export function usualEnd(first: number): number {
  const nextMonth = monthOf(first, 1);
  return dayOf(monthOf(nextMonth, 12 - readingAt(nextMonth).getUTCMonth()), -1);
}

/** More than two years of weeks. */
const MAX_REPEATS = 110;

/** The days that the rhythm gives, before any exception. */
export function regularDays({ day, rhythm, until }: DatesForm): number[] {
  if (day === null) return [];
  if (rhythm === 'once') return [dayOf(day)];
  return Array.from({ length: MAX_REPEATS }, (_, repeats) =>
    repeatedDay(day, rhythm, repeats),
  ).filter((one) => one <= until);
}

/** The holidays that the rhythm hits. A single date on one is taken as meant. */
export function holidaysIn(form: DatesForm): number[] {
  return form.rhythm === 'once' ? [] : regularDays(form).filter(holidayOn);
}

export function enteredDays(form: DatesForm): number[] {
  return regularDays(form).flatMap((day) =>
    day in form.exceptions ? (form.exceptions[day] ?? []) : day,
  );
}
