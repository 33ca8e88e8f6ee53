import { readCalendar } from '@/functions/src/calendarImport/reader/readCalendar';

import {
  block,
  calendar,
  event,
  read,
  readSaved,
  rehearsals,
  spans,
  starts,
  YEAR,
} from './fixtures';

const observance = (name, month, from, to) =>
  block(
    name,
    'DTSTART:16010101T020000',
    `TZOFFSETFROM:${from}`,
    `TZOFFSETTO:${to}`,
    `RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=${month}`,
  );
const OWN_ZONE = block(
  'VTIMEZONE',
  'TZID:Dorfzeit',
  observance('STANDARD', 10, '+0200', '+0100'),
  observance('DAYLIGHT', 3, '+0100', '+0200'),
);

test('reads an entry with its texts as they were typed', () => {
  const entry = event(
    'DTSTART:20270515T100000Z',
    'DTEND:20270515T120000Z',
    'SUMMARY;LANGUAGE=de: Fru\u0308hlings\r\n fest',
    'DESCRIPTION:Brot\\, Käse\\nund Most',
    'LOCATION:Halle\\; hinten',
    'STATUS:CANCELLED',
    block('VALARM', 'DESCRIPTION:Erinnerung'),
  );
  expect(read(entry, block('VTODO', 'SUMMARY:Einkaufen'))).toEqual([
    {
      key: expect.stringMatching(/^[0-9a-f]{32}$/),
      title: 'Frühlingsfest',
      description: 'Brot, Käse\nund Most',
      place: 'Halle; hinten',
      startsAt: Date.parse('2027-05-15T10:00Z'),
      endsAt: Date.parse('2027-05-15T12:00Z'),
      allDay: false,
      cancelled: true,
    },
  ]);
});

test.each([
  ['', '11:00', '10:00'],
  [';TZID=Europe/Zurich', '11:00', '10:00'],
  [';TZID=/mozilla.org/20050126_1/Europe/Lisbon', '12:00', '11:00'],
  [';TZID=W. Europe Standard Time', '11:00', '10:00'],
  [';TZID="Eastern Standard Time"', '17:00', '16:00'],
  [';TZID=Asia/Kolkata', '06:30', '06:30'],
  [';TZID=UTC', '12:00', '12:00'],
  [';TZID=Dorfzeit', '11:00', '10:00'],
  [';TZID="(GMT +01:00)"', '11:00', '10:00'],
  [';TZID="(GMT+01.00) Amsterdam / Berlin / Bern / Rom"', '11:00', '10:00'],
  [';TZID="(UTC+00:00) Dublin, Edinburgh, Lisbon, London"', '12:00', '11:00'],
  [';TZID=Mitteleuropäische Zeit', '11:00', '10:00'],
])('noon in DTSTART%s is %s UTC in winter and %s in summer', (zone, winter, summer) => {
  const noon = event(`DTSTART${zone}:20270115T120000`, 'RRULE:FREQ=MONTHLY;INTERVAL=6');
  expect(starts(read(OWN_ZONE, noon))).toEqual([`01-15 ${winter}`, `07-15 ${summer}`]);
});

test.each([
  ['DTSTART:20270515T120000', '05-15 10:00 to 05-15 10:00'],
  ['DTSTART:20270515T120000 DTEND: RRULE: EXDATE:', '05-15 10:00 to 05-15 10:00'],
  ['DTSTART:20270515T120000 DURATION:PT1H30M', '05-15 10:00 to 05-15 11:30'],
  ['DTSTART:20270327T200000 DTEND:20270328T040000', '03-27 19:00 to 03-28 02:00'],
  ['DTSTART:20270327T200000 DURATION:P1D', '03-27 19:00 to 03-28 18:00'],
  ['DTSTART:20270327T200000 DURATION:PT24H', '03-27 19:00 to 03-28 19:00'],
  ['DTSTART:20270328T023000', '03-28 01:30 to 03-28 01:30'],
  ['DTSTART:20271031T023000', '10-31 00:30 to 10-31 00:30'],
])('%s lasts from %s', (lines, span) => {
  expect(spans(read(event(...lines.split(' '))))).toEqual([span]);
});

test.each([
  ['DTSTART;VALUE=DATE:20270515 DTEND;VALUE=DATE:20270518', '05-14 22:00 to 05-17 22:00'],
  ['DTSTART;VALUE=DATE:20270515 DTEND;VALUE=DATE:20270515', '05-14 22:00 to 05-15 22:00'],
  ['DTSTART;TZID=Asia/Tokyo;VALUE=DATE:20270515 DURATION:P1W', '05-14 22:00 to 05-21 22:00'],
  ['DTSTART:20270515T000000 X-MICROSOFT-CDO-ALLDAYEVENT:TRUE', '05-14 22:00 to 05-15 22:00'],
  ['DTSTART:20270328', '03-27 23:00 to 03-28 22:00'],
])("%s covers the region's whole days, %s", (lines, span) => {
  const dates = read(event(...lines.split(' ')));
  expect(spans(dates)).toEqual([span]);
  expect(dates[0].allDay).toBe(true);
});

test('keeps, in order of time, the dates that reach into the range', () => {
  const dates = read(
    event('SUMMARY:after', 'DTSTART:20280101'),
    event('SUMMARY:last', 'DTSTART:20271231'),
    event('SUMMARY:first', 'DTSTART:20270101T000000'),
    event('SUMMARY:running', 'DTSTART:20251224', 'DURATION:P2W', 'RRULE:FREQ=YEARLY;COUNT=2'),
    event('SUMMARY:before', 'DTSTART:20261231'),
  );
  expect(dates.map(({ title }) => title)).toEqual(['running', 'first', 'last']);
});

test.each([
  ['a byte-order mark', (ics) => `\uFEFF${ics}`],
  ['other line ends', (ics) => ics.replaceAll('\r\n', '\r')],
  ['trailing spaces and empty lines', (ics) => ics.replaceAll('\r\n', ' \n\n')],
  [
    'a warning before it, and a note after it',
    (ics) => `<b>Notice</b>: line 3\n${ics}\n<!-- 0.2 s -->`,
  ],
  ['a malformed line that is not needed', (ics) => ics.replace('UID', 'ATTENDEE;CN="Anna\r\nUID')],
  ['names in small letters', (ics) => ics.replace('DTEND', 'Transp:OPAQUE\r\ndtend')],
  ['a second calendar', (ics) => `${calendar()}\n${ics}`],
])('reads the same dates from a file with %s', (_, resave) => {
  expect(readCalendar(resave(calendar(rehearsals())), YEAR).dates).toEqual(read(rehearsals()));
});

test.each([
  ['icloud-address', '03-12 18:30'],
  ['old-entry-ends-early', '03-12 18:30'],
  ['trailing-line', '03-12 18:30'],
  ['zone-display-name', '02-09 17:00'],
  ['floating-other-zone', '02-09 18:00'],
])('%s.ics has one date, at %s UTC', (name, start) => {
  const { dates, unreadable } = readSaved(name);
  expect([starts(dates), unreadable]).toEqual([[start], []]);
});

test('the calendar’s own zone moves neither whole days nor times that name theirs', () => {
  const entries = [event('DTSTART;VALUE=DATE:20270515'), rehearsals()];
  expect(read('X-WR-TIMEZONE:Asia/Tokyo', ...entries)).toEqual(read(...entries));
});
