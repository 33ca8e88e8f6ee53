import { readCalendar } from '@/functions/src/calendarImport/reader/readCalendar';
import { savedCalendar } from '../../support/savedCalendars';

export const between = (from, to) => ({ from: Date.parse(from), to: Date.parse(to) });
export const YEAR = between('2027-01-01T00:00+01:00', '2028-01-01T00:00+01:00');

export const block = (name, ...lines) => [`BEGIN:${name}`, ...lines, `END:${name}`].join('\r\n');
export const event = (...lines) => block('VEVENT', ...lines);
export const calendar = (...blocks) => block('VCALENDAR', 'VERSION:2.0', ...blocks);

export const readFile = (...blocks) => readCalendar(calendar(...blocks), YEAR);

/** The dates that these blocks give in 2027. */
export const read = (...blocks) => readFile(...blocks).dates;

export const readSaved = (name) => readCalendar(savedCalendar(name), YEAR);

/** Month, day and time in UTC. */
const utc = (time) => new Date(time).toISOString().slice(5, 16).replace('T', ' ');
export const starts = (dates) => dates.map(({ startsAt }) => utc(startsAt));
export const spans = (dates) => dates.map((date) => `${utc(date.startsAt)} to ${utc(date.endsAt)}`);
export const keys = (dates) => dates.map(({ key }) => key);

/** Three Mondays at 20:00 in Zurich: 22 March, and in summer time 29 March and 5 April. */
export const rehearsals = (...lines) =>
  event(
    'UID:choir',
    'SUMMARY:Probe',
    'DTSTART;TZID=Europe/Zurich:20270322T200000',
    'DTEND;TZID=Europe/Zurich:20270322T220000',
    'RRULE:FREQ=WEEKLY;COUNT=3',
    ...lines,
  );

export const changedRehearsal = (original, start, ...lines) =>
  event('UID:choir', `RECURRENCE-ID:${original}`, `DTSTART:${start}`, ...lines);
