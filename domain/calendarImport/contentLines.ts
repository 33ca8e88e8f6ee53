import { refuseUnless } from '../refusal';
import { MAX_CALENDAR_ENTRIES, MAX_CALENDAR_LINES } from './limits';

/** The properties that an import reads. */
const USED = new RegExp(
  '^(BEGIN|END|METHOD|X-WR-TIMEZONE|TZID|TZOFFSETFROM|TZOFFSETTO|UID|SEQUENCE|SUMMARY|' +
    'DESCRIPTION|LOCATION|STATUS|CLASS|DTSTART|DTEND|DURATION|RRULE|EXRULE|RDATE|EXDATE|' +
    'RECURRENCE-ID|X-MICROSOFT-CDO-ALLDAYEVENT)[;:]',
  'i',
);

/** The other properties. "Anmeldung: bis Freitag" and "https://…" are none. */
const UNUSED = [
  /^[A-Z][A-Z-]+[;:]/,
  /^(X-[\w-]+|ATTACH|ATTENDEE|CATEGORIES|CREATED|DTSTAMP|LAST-MODIFIED|ORGANIZER|TRANSP|URL)[;:]/i,
];

const LONG_VALUE = /^(SUMMARY|DESCRIPTION|LOCATION|RRULE|RDATE|EXDATE)/i;
const BOUNDARY = /^(BEGIN|END):/i;

function unfoldedLines(ics: string): string[] {
  const lines = ics.replace(/(?:\r\n?|\n)[ \t]/g, '').split(/[\r\n]+/, MAX_CALENDAR_LINES + 1);
  refuseUnless(lines.length <= MAX_CALENDAR_LINES, 'calendarTooLarge');
  // A space after BEGIN:VEVENT would hide the entry. Trimming is safe once lines are unfolded.
  return lines.map((line) => line.trim());
}

/** Some programs break a text's lines without escaping them, so a stray line continues it. */
function usedLines(lines: string[]): string[] {
  const used: string[] = [];
  let mayGoOn = false;
  for (const line of lines) {
    if (USED.test(line)) {
      used.push(line);
      mayGoOn = LONG_VALUE.test(line);
    } else if (UNUSED.some((name) => name.test(line))) mayGoOn = false;
    else if (mayGoOn) used.push(`${used.pop()}\\n${line}`);
  }
  return used;
}

/** Decoded as UTF-8, UTF-16 is full of zeros, and Latin-1 has lost every letter beyond ASCII. */
function wasUtf8(text: string): boolean {
  if (text.includes('B\0E\0G\0I\0N')) return false;
  return !text.includes('\uFFFD') || /[\u00A0-\uFEFE]/.test(text);
}

export function isCalendar(text: string): boolean {
  return /BEGIN:VCALENDAR/i.test(text);
}

/**
 * The lines of an iCalendar file that an import reads, unfolded. The app sends only these: the
 * rest is most of Outlook's bulk, holds the addresses of those invited, and is often malformed.
 */
export function contentLines(ics: string): string[] {
  const lines = usedLines(unfoldedLines(ics));
  refuseUnless(wasUtf8(lines.length > 0 ? lines.join('') : ics), 'calendarNotUtf8');
  const isBoundary = (line: string): boolean => BOUNDARY.test(line);
  const calendar = lines.slice(lines.findIndex(isBoundary), lines.findLastIndex(isBoundary) + 1);
  refuseUnless(calendar[0]?.toUpperCase() === 'BEGIN:VCALENDAR', 'notACalendar');
  const entries = calendar.filter((line) => /^BEGIN:VEVENT/i.test(line));
  refuseUnless(entries.length <= MAX_CALENDAR_ENTRIES, 'calendarTooLarge');
  return calendar;
}
