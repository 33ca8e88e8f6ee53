import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';

import { TIME_ZONE } from '@/domain/deployment';

export interface FileEntry {
  title: string;
  /** Any moment of its first day. */
  day: number;
  /** From and until, such as ['2000', '2130']. Left out, it takes the whole day. */
  hours?: [string, string];
  uid?: string;
  /** Further lines as a file has them, such as a rule or a place. */
  lines?: string[];
}

function linesOf({ title, day, hours, uid = title, lines = [] }: FileEntry): string[] {
  const date = format(day, 'yyyyMMdd', { in: tz(TIME_ZONE) });
  const times = hours
    ? [`DTSTART:${date}T${hours[0]}00`, `DTEND:${date}T${hours[1]}00`]
    : [`DTSTART;VALUE=DATE:${date}`];
  return ['BEGIN:VEVENT', `UID:${uid}`, `SUMMARY:${title}`, ...times, ...lines, 'END:VEVENT'];
}

/** An .ics file as a club's or a municipality's own program would write it. */
export function calendarFile(...entries: FileEntry[]): string {
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...entries.flatMap(linesOf), 'END:VCALENDAR'].join(
    '\r\n',
  );
}
