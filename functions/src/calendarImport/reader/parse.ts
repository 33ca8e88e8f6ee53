import ICAL from 'ical.js';

import { Refusal } from '@/domain/refusal';

import { textOf } from './properties';

function parseComponents(text: string): ICAL.Component[] | undefined {
  try {
    // ical.js returns one component bare, and several as a list.
    const parsed = ICAL.parse(text);
    const roots: unknown[][] = typeof parsed[0] === 'string' ? [parsed] : parsed;
    return roots.map((root) => new ICAL.Component(root));
  } catch {
    return undefined;
  }
}

/** ical.js rejects a whole file without saying where, so its entries are tried one by one. */
function refusalFor(text: string): Refusal {
  const broken = text
    .split(/^(?=BEGIN:VEVENT$)/im)
    .map((part) => /^BEGIN:VEVENT[^]*?\nEND:VEVENT/i.exec(part)?.[0])
    .find((entry) => entry && !parseComponents(entry));
  if (!broken) return new Refusal('notACalendar');

  const summary = /^SUMMARY[:;].*/im.exec(broken)?.[0] ?? '';
  const [event] = parseComponents(`BEGIN:VEVENT\n${summary}\nEND:VEVENT`) ?? [];
  return new Refusal('calendarEntryBroken', { title: event ? textOf(event, 'summary') : '' });
}

/** The VCALENDAR blocks of a file; most files have one. */
export function parseCalendars(ics: string): ICAL.Component[] {
  // A space after BEGIN:VEVENT would hide the entry. Trimming is safe once lines are unfolded.
  const text = ics
    .trim()
    .replace(/\r\n?/g, '\n')
    .replace(/\n[ \t]/g, '')
    .split('\n')
    .map((line) => line.trim())
    .join('\n');
  if (!/^BEGIN:VCALENDAR\n/i.test(text)) throw new Refusal('notACalendar');

  const calendars = parseComponents(text);
  if (!calendars) throw refusalFor(text);
  if (calendars.some(({ name }) => name !== 'vcalendar')) throw new Refusal('notACalendar');
  return calendars;
}
