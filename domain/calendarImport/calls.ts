import * as z from 'zod';
import type { Visibility } from '../accounts/audiences';
import { contract } from '../contract';
import { IMPORT_VISIBILITIES, type Readers } from '../events/origin';
import { id, moment } from '../fields';
import type { Period } from '../time/days';
import { MAX_AGENDA_DATES, MAX_CALENDAR_BYTES } from './limits';

export const calendarText = z.string().max(MAX_CALENDAR_BYTES, 'calendarTooLarge');

export interface ListedDate extends Period {
  title: string;
  allDay: boolean;
}

export const previewCalendarCall = contract(
  'previewCalendar',
  z
    .strictObject({ ics: calendarText, from: moment, to: moment })
    .refine(({ from, to }) => from < to, { error: 'endBeforeStart', path: ['to'] }),
).returning<{ events: (ListedDate & { cancelled: boolean })[]; unreadable: string[] }>();

export const OUTCOMES = ['cancelled', 'changed', 'added', 'tooLong'] as const;
export type Outcome = (typeof OUTCOMES)[number];

export interface DateVersion extends ListedDate {
  description: string;
  place: string;
  visibility: Visibility;
  onWebsite: boolean;
}

/** A date in which the file and an editor have changed the same fields. */
export interface DateConflict {
  postId: string;
  fields: string[];
  own: DateVersion;
  file: DateVersion;
}

/** What an import does, or would do, with each date. */
export interface ImportReport extends Record<Outcome, ListedDate[]> {
  unchangedCount: number;
  /** The titles of entries that are left out as broken. They cancel nothing. */
  unreadable: string[];
  conflicts?: DateConflict[];
}

export function changesAnything({
  added,
  changed,
  cancelled,
  conflicts = [],
}: ImportReport): boolean {
  return added.length + changed.length + cancelled.length + conflicts.length > 0;
}

/** An imported calendar with coming dates. It is named after the first of them. */
export interface KnownCalendar {
  id: string;
  firstTitle: string;
  dateCount: number;
}

export interface AgendaReport extends ImportReport {
  /** The calendar that the file is taken for: one of `known`, or `newCalendarId`. */
  calendarId: string;
  newCalendarId: string;
  known: KnownCalendar[];
  readers: Readers;
}

const agendaImport = z.strictObject({
  groupId: id,
  ics: calendarText,
  /** Left out, the calendar is recognised by its dates. */
  calendarId: id.nullish(),
  /** Left out, a known calendar keeps its readers, and a new one is for members only. */
  readers: z
    .strictObject({ visibility: z.enum(IMPORT_VISIBILITIES), onWebsite: z.boolean() })
    .nullish(),
  /** Of the `conflicts`, those in which the file wins. In the others, the edit by hand stays. */
  overruledIds: z.array(id).max(MAX_AGENDA_DATES, 'tooMany').nullish(),
  dryRun: z.boolean().nullish(),
});

export type AgendaImport = z.output<typeof agendaImport>;

export const importCalendarCall = contract(
  'importCalendar',
  agendaImport,
).returning<AgendaReport>();

export const listCalendarsCall = contract(
  'listCalendars',
  z.strictObject({ groupId: id }),
).returning<{ calendars: KnownCalendar[] }>();

/** Deletes the coming dates of one imported calendar. */
export const removeCalendarCall = contract(
  'removeCalendar',
  z.strictObject({ groupId: id, calendarId: id }),
).returning<void>();
