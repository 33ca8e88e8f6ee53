import { readFileSync } from 'node:fs';
import { calendarFile } from '@/dev/demo/calendarFiles';
import { DAY, HOUR } from '@/domain/durations';

/** The day for which the files of test/fixtures/calendars were written. */
export const SAVED_AT = Date.parse('2027-01-09T12:00+01:00');

export function savedCalendar(name: string): string {
  return readFileSync(`test/fixtures/calendars/${name}.ics`, 'utf8');
}

const folded = (line: string): string => line.replace(/.{74}/g, '$&\r\n\t');

/** Daily dates after `now`, each with the 42 kB of Word's styles that Outlook adds. */
export function outlookExport(count: number, now: number): string {
  const styles = '<w:LsdException Locked="false" Priority="49" Name="Grün"/>\\n'.repeat(665);
  const lines = [
    'DESCRIPTION:Probe',
    folded(`X-ALT-DESC;FMTTYPE=text/html:<html>${styles}</html>`),
  ];
  const entry = (index: number) => ({
    title: `Probe ${index}`,
    day: now + (index + 1) * DAY,
    lines,
  });
  return calendarFile(...Array.from({ length: count }, (_, index) => entry(index)));
}

/** Short entries, three a day in the past, and one a day for the `coming` ones. */
export function clubHistory(count: number, coming: number, now: number): string {
  const entries = Array.from({ length: count }, (_, index) => {
    const day = index < coming ? now + (index + 2) * DAY : now - DAY - index * 8 * HOUR;
    const start = new Date(day).toISOString().replace(/[-:]|\..*/g, '');
    return `BEGIN:VEVENT\nUID:${index}\nSUMMARY:Übung\nDTSTART;TZID=Europe/Zurich:${start}\nDURATION:PT1H\nEND:VEVENT`;
  });
  return `BEGIN:VCALENDAR\n${entries.join('\n')}\nEND:VCALENDAR`;
}
