import * as z from 'zod';

import { contract } from '../contract';
import { id } from '../fields';

/** A subscription keeps `pastDays`, since a calendar app drops whatever the feed drops. */
export const CALENDAR_LIMITS = { events: 1000, pastDays: 60, hourly: 120 };

export interface CalendarFile {
  text: string;
  eventCount: number;
}

/** An iCalendar file of the person's accepted events, or of the one event named. */
export const exportCalendarCall = contract(
  'exportCalendar',
  z.strictObject({ postId: id.nullish() }),
).returning<CalendarFile>();

/** The address of the person's agenda. `rotate` makes a new one and ends the old. */
export const calendarLinkCall = contract(
  'calendarLink',
  z.strictObject({ rotate: z.boolean().nullish() }),
).returning<{ url: string }>();
