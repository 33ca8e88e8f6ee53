import { formatISO } from 'date-fns/formatISO';
import ical, { escape, ICalEventStatus, type ICalEventData } from 'ical-generator';
import { HOUR, SECOND } from '@/domain/durations';
import type { EventPost } from '@/domain/events/eventPost';
import { withoutBold } from '@/domain/plainText';
import type { CalendarDate } from '@/domain/postBase/publicDetails';
import { readingAt } from '@/domain/time/zone';

export const CALENDAR_TYPE = 'text/calendar; charset=utf-8';

export interface CalendarEntry extends Pick<EventPost, 'id' | 'title' | 'body' | 'updatedAt'> {
  event: CalendarDate;
  isTentative?: boolean;
}

/** A calendar needs a component (RFC 5545, 3.6). An empty one gets this, which shows nowhere. */
const UNUSED_ZONE = [
  'BEGIN:VTIMEZONE',
  'TZID:UTC',
  'BEGIN:STANDARD',
  'DTSTART:19700101T000000',
  'TZOFFSETFROM:+0000',
  'TZOFFSETTO:+0000',
  'END:STANDARD',
  'END:VTIMEZONE',
];

/** An iCalendar file. The same events give the same text, which is what an ETag rests on. */
export function writeCalendar(name: string, events: CalendarEntry[]): string {
  const calendar = ical({
    // The library escapes every text but this one.
    name: escape(name, false),
    prodId: { company: 'Tilia', product: 'Tilia' },
    ttl: HOUR / SECOND,
    events: events.map(entryOf),
  });
  const lines = calendar.toString().split('\r\n');
  if (events.length === 0) lines.splice(-1, 0, ...UNUSED_ZONE);
  // The format ends every line with a break; the library leaves out the last.
  return `${lines.join('\r\n')}\r\n`;
}

function entryOf({ id, title, body, event, updatedAt, isTentative }: CalendarEntry): ICalEventData {
  const standing = isTentative ? ICalEventStatus.TENTATIVE : ICalEventStatus.CONFIRMED;
  return {
    ...timesOf(event),
    id,
    sequence: event.sequence,
    stamp: new Date(updatedAt),
    summary: title,
    description: withoutBold(body) || null,
    location: event.place || null,
    status: event.cancelled ? ICalEventStatus.CANCELLED : standing,
  };
}

function timesOf(event: CalendarEntry['event']): Pick<ICalEventData, 'start' | 'end' | 'allDay'> {
  const { startsAt, endsAt, allDay } = event;
  if (allDay) return { allDay, start: localDate(startsAt), end: localDate(endsAt) };
  // An entry's end must lie after its start, so one that takes no time has none.
  return { start: new Date(startsAt), end: endsAt > startsAt ? new Date(endsAt) : null };
}

function localDate(moment: number): string {
  return formatISO(readingAt(moment), { representation: 'date' });
}
