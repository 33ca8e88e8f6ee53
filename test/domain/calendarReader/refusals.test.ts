import {
  MAX_CALENDAR_BYTES,
  MAX_CALENDAR_DATES,
  MAX_CALENDAR_ENTRIES,
  MAX_CALENDAR_LINES,
} from '@/domain/calendarImport/limits';
import { readCalendar, readCalendars } from '@/functions/src/calendarImport/reader/readCalendar';

import { clubHistory, outlookExport, SAVED_AT } from '../../support/savedCalendars';
import {
  block,
  calendar,
  changedRehearsal,
  event,
  read,
  readFile,
  readSaved,
  rehearsals,
  starts,
  YEAR,
} from './fixtures';

test.each([
  ['an empty file', ''],
  ['a web page', '<html><body>Bitte anmelden</body></html>'],
  ['a contact', block('VCARD', 'FN:Anna Muster')],
  ['a download that broke off', calendar(rehearsals()).slice(0, -40)],
])('%s is not a calendar', (_, text) => {
  expect(() => readCalendar(text, YEAR)).toThrow('notACalendar');
});

test('a file that is not UTF-8 is refused as that', () => {
  expect(() => readSaved('latin1')).toThrow('calendarNotUtf8');
  for (const encoding of ['latin1', 'utf16le']) {
    const saved = Buffer.from(calendar(rehearsals('DESCRIPTION:Grüsse')), encoding);
    expect(() => readCalendar(saved.toString(), YEAR)).toThrow('calendarNotUtf8');
  }
});

test.each([
  ['an export from Outlook', outlookExport(52, SAVED_AT), 2.2e6, 52],
  ['a club’s history', clubHistory(15_000, 82, SAVED_AT), 1.5e6, 82],
])('%s is read', (_, ics, bytes, count) => {
  expect(Buffer.byteLength(ics)).toBeGreaterThan(bytes);
  const [{ dates }] = readCalendars([ics], { ...YEAR, from: SAVED_AT });
  expect(dates).toHaveLength(count);
});

test('a calendar without entries has no dates', () => {
  expect(read()).toEqual([]);
});

test('the size limit counts the bytes of all files', () => {
  const entry = rehearsals(`DESCRIPTION:${'ü'.repeat(MAX_CALENDAR_BYTES / 4)}`);
  expect(() => readCalendars([calendar(entry), calendar(entry)], YEAR)).toThrow('calendarTooLarge');
});

test('very many lines or entries are too large, however short they are', () => {
  expect(() => read('UID:\n'.repeat(MAX_CALENDAR_LINES))).toThrow('calendarTooLarge');
  expect(() => read(`${event()}\n`.repeat(MAX_CALENDAR_ENTRIES + 1))).toThrow('calendarTooLarge');
});

test('the limit on dates holds for all entries together', () => {
  const full = event('DTSTART:20270501T000000', `RRULE:FREQ=HOURLY;COUNT=${MAX_CALENDAR_DATES}`);
  expect(read(full, event('DTSTART:20260101'))).toHaveLength(MAX_CALENDAR_DATES);
  expect(() => read(full, event('DTSTART:20270101'))).toThrow('calendarTooManyDates');
});

test.each(['20270101T000000', '19000101T000000'])('every second from %s is too many', (start) => {
  const endless = event(`DTSTART:${start}`, 'RRULE:FREQ=SECONDLY');
  expect(() => read(endless)).toThrow('calendarTooManyDates');
});

const thousandsOf = (rule) =>
  calendar(
    ...Array.from({ length: 3000 }, (_, uid) =>
      event(`UID:${uid}`, 'DTSTART:19000101T080000', `RRULE:${rule}`),
    ),
  );

test('thousands of rules that fill the range are too many', () => {
  expect(() => readCalendars([thousandsOf('FREQ=DAILY')], YEAR)).toThrow('calendarTooManyDates');
});

test('thousands of rules that count off a century and give no date run out of time', () => {
  const ics = thousandsOf('FREQ=DAILY;BYDAY=MO,TU,WE;COUNT=15000');
  expect(() => readCalendars([ics], YEAR, 50)).toThrow('calendarTooSlow');
});

test.each([
  'LOCATION:Halle',
  'DTSTART:morgen',
  'DTSTART:20270230T100000',
  'DTSTART;VALUE=DATE:20271301',
  'DTSTART:20270501T250000',
  'DTSTART;TZID=Mittelerde:20270501T100000',
  'DTSTART:20270501T100000 DTEND:20270501T090000',
  'DTSTART:20270501T100000 DURATION:lang',
  'DTSTART:20270501T100000 DURATION:-PT1H',
  'DTSTART:20270501T100000 DURATION:P999999999W',
  'DTSTART:20270501T100000 EXDATE:Ostern',
  'DTSTART:20270501T100000 RRULE:COUNT=3',
  'DTSTART:20270501T100000 RRULE:FREQ=OFTEN',
  'DTSTART:20270501T100000 RRULE:FREQ=WEEKLY;BYDAYS=MO',
  'DTSTART:20270501T100000 RRULE:FREQ=WEEKLY;COUNT=0',
  'DTSTART:20270501T100000 RRULE:FREQ=WEEKLY;UNTIL=2027',
])('leaves out and names the entry that is broken by %s', (lines) => {
  const broken = event(...lines.split(' '), 'SUMMARY:Jass\\, Final');
  expect(readFile(rehearsals(), broken)).toMatchObject({
    dates: read(rehearsals()),
    unreadable: ['Jass, Final'],
  });
});

test.each([
  ['DTSTART;TZID=Mittelerde:20190501T100000', []],
  ['DTSTART:20290501T250000', []],
  ['DTSTART:20270501T250000 CLASS:PRIVATE', []],
  ['DTSTART:20190501T250000 RRULE:FREQ=WEEKLY;UNTIL=20200101', []],
  ['DTSTART:20190501T250000 RRULE:FREQ=WEEKLY', ['Jass']],
  ['DTSTART:20190501T100000 RRULE:FREQ=OFTEN', ['Jass']],
  ['DTSTART:20290501T100000 DTEND:20270501T120000', ['Jass']],
])('a broken entry is named only if its dates may be missed: %s', (lines, unreadable) => {
  expect(readFile(event(...lines.split(' '), 'SUMMARY:Jass'))).toMatchObject({
    dates: [],
    unreadable,
  });
});

test('a broken change or revision does not bring back what it replaces', () => {
  const change = changedRehearsal('20270329T200000', '20270330T250000');
  expect(starts(read(rehearsals(), change))).toEqual(['03-22 19:00', '04-05 18:00']);
  expect(read(rehearsals(), rehearsals('SEQUENCE:1', 'EXDATE:Ostern'))).toEqual([]);
});
