import { MAX_CALENDAR_BYTES, MAX_CALENDAR_DATES } from '@/domain/calendarImport/limits';
import { readCalendar } from '@/functions/src/calendarImport/reader/readCalendar';

import { block, calendar, event, read, rehearsals, YEAR } from './fixtures';

test.each([
  ['an empty file', ''],
  ['a web page', '<html><body>Bitte anmelden</body></html>'],
  ['a contact', block('VCARD', 'FN:Anna Muster')],
  ['a download that broke off', calendar(rehearsals()).slice(0, -40)],
])('%s is not a calendar', (_, text) => {
  expect(() => readCalendar(text, YEAR)).toThrow('notACalendar');
});

test('a calendar without entries has no dates', () => {
  expect(read()).toEqual([]);
});

test('the size limit counts bytes', () => {
  const entry = rehearsals(`DESCRIPTION:${'ü'.repeat(MAX_CALENDAR_BYTES / 2)}`);
  expect(() => read(entry)).toThrow('calendarTooLarge');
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

test.each([
  ['fill the range', 'FREQ=DAILY'],
  ['count off a century and end before it', 'FREQ=DAILY;BYDAY=MO,TU,WE;COUNT=15000'],
])('thousands of rules that %s are too many', (_, rule) => {
  const entries = Array.from({ length: 15_000 }, (_, uid) =>
    event(`UID:${uid}`, 'DTSTART:19000101T080000', `RRULE:${rule}`),
  );
  expect(() => read(...entries)).toThrow('calendarTooManyDates');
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
])('names the entry that is broken by %s', (lines) => {
  const broken = event(...lines.split(' '), 'SUMMARY:Jass\\, Final');
  expect(() => read(rehearsals(), broken)).toThrow(
    expect.objectContaining({ code: 'calendarEntryBroken', details: { title: 'Jass, Final' } }),
  );
});
