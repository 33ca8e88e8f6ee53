import ICAL from 'ical.js';
import { contentLines } from '@/domain/calendarImport/contentLines';
import { refuseUnless } from '@/domain/refusal';

/** Stands in for a line that ical.js rejects, so that it costs its entry and not the file. */
export const REJECTED_LINE = 'x-rejected-line';

/** What `read` gives, or nothing where the file is too broken for it. */
export function ifReadable<Value>(read: () => Value): Value | undefined {
  try {
    return read();
  } catch {
    return undefined;
  }
}

function parseComponents(lines: string[]): ICAL.Component[] {
  // ical.js returns one component bare, and several as a list.
  const parsed = ICAL.parse(lines.join('\n'));
  const roots: unknown[][] = typeof parsed[0] === 'string' ? [parsed] : parsed;
  return roots.map((root) => new ICAL.Component(root));
}

function unlessRejected(line: string): string {
  const isSound = /^(BEGIN|END):/i.test(line) || ifReadable(() => ICAL.Property.fromString(line));
  return isSound ? line : `${REJECTED_LINE}:`;
}

/** The VCALENDAR blocks of a file; most files have one. */
export function parseCalendars(ics: string): ICAL.Component[] {
  const lines = contentLines(ics);
  const calendars =
    ifReadable(() => parseComponents(lines)) ??
    ifReadable(() => parseComponents(lines.map(unlessRejected)));
  refuseUnless(calendars && calendars.every(({ name }) => name === 'vcalendar'), 'notACalendar');
  return calendars;
}
