import { readCalendar } from '@/functions/src/calendarImport/reader/readCalendar';

import {
  between,
  calendar,
  changedRehearsal,
  event,
  read,
  readSaved,
  rehearsals,
  spans,
  starts,
} from './fixtures';

test('a series keeps its clock time across summer time', () => {
  expect(starts(read(rehearsals()))).toEqual(['03-22 19:00', '03-29 18:00', '04-05 18:00']);
});

test.each([
  'EXDATE;TZID=Europe/Zurich:20270329T200000',
  'EXDATE;TZID=Europe/London:20270329T190000,20270330T190000',
  'EXDATE:20270329T180000Z',
  'EXDATE;VALUE=DATE:20270329',
  'EXRULE:FREQ=MONTHLY;BYMONTHDAY=29',
])('%s leaves out that date', (exception) => {
  expect(starts(read(rehearsals(exception)))).toEqual(['03-22 19:00', '04-05 18:00']);
});

test('RDATE adds each further date once', () => {
  const series = rehearsals(
    'RDATE:20270405T180000Z,20270501T080000Z',
    'RDATE;VALUE=DATE:20270502',
    'RDATE;VALUE=PERIOD:20270503T080000Z/PT1H,20270504T080000Z/20270504T083000Z',
  );
  expect(spans(read(series)).slice(3)).toEqual([
    '05-01 08:00 to 05-01 10:00',
    '05-02 18:00 to 05-02 20:00',
    '05-03 08:00 to 05-03 09:00',
    '05-04 08:00 to 05-04 08:30',
  ]);
});

test.each([
  ['20270601T200000', 'DAILY;UNTIL=20270603T180000Z', 3],
  ['20270601T200000', 'DAILY;UNTIL=20270603T175959Z', 2],
  ['20270601T200000', 'DAILY;UNTIL=20270603', 3],
  ['20270601', 'DAILY;UNTIL=20270602T220000Z', 3],
  ['20270601', 'DAILY;UNTIL=20270603T235959Z', 3],
  ['20270131', 'MONTHLY', 7],
  ['20270129', 'MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1', 12],
  ['20240229', 'YEARLY', 0],
  ['19000101T080000', 'DAILY', 365],
  ['19000101T080000', 'DAILY;COUNT=99999', 365],
  ['19000101T080000', 'SECONDLY;UNTIL=19990101', 0],
  ['20260101T080000', 'YEARLY;BYMONTH=2;BYMONTHDAY=30', 0],
  ['20260101T080000', 'DAILY;BYMONTH=2;BYMONTHDAY=30', 0],
  ['19000101T080000', 'SECONDLY;BYMONTH=2;BYMONTHDAY=30', 0],
])('from %s, %s gives %i dates in 2027', (start, rule, count) => {
  expect(read(event(`DTSTART:${start}`, `RRULE:FREQ=${rule}`))).toHaveLength(count);
});

describe('a changed date', () => {
  test('replaces the original, in its latest revision', () => {
    const dates = read(
      changedRehearsal('20270329T180000Z', '20270331T190000', 'SEQUENCE:2', 'SUMMARY:Hauptprobe'),
      changedRehearsal('20270329T200000', '20270330T190000', 'SEQUENCE:1'),
      rehearsals(),
    );
    expect(starts(dates)).toEqual(['03-22 19:00', '03-31 17:00', '04-05 18:00']);
    expect(dates[1].title).toBe('Hauptprobe');
  });

  test('can move into and out of the range', () => {
    const ics = calendar(
      rehearsals(),
      changedRehearsal('20270322T200000', '20270601T200000'),
      changedRehearsal('20270405T200000', '20270302T200000'),
    );
    const { dates: march } = readCalendar(ics, between('2027-03-01', '2027-04-01'));
    expect(starts(march)).toEqual(['03-02 19:00', '03-29 18:00']);
  });

  test('is gone when the date was deleted afterwards', () => {
    expect(starts(readSaved('deleted-moved-date').dates)).toEqual(['03-12 18:30', '03-26 18:30']);
    const change = changedRehearsal('20270405T200000', '20270406T200000');
    expect(read(rehearsals('EXDATE:20270405T180000Z'), change)).toHaveLength(2);
    expect(read(rehearsals('SEQUENCE:1').replace('COUNT=3', 'COUNT=2'), change)).toHaveLength(2);
    expect(starts(read(rehearsals('SEQUENCE:1'), change))).toContain('04-06 18:00');
  });

  test('stays when its date was excluded in order to move it', () => {
    const change = changedRehearsal('20270405T200000', '20270406T200000', 'SEQUENCE:1');
    expect(starts(read(rehearsals('EXDATE:20270405T180000Z'), change))).toContain('04-06 18:00');
  });

  test('can be cancelled alone', () => {
    const change = changedRehearsal('20270329T200000', '20270329T200000', 'STATUS:CANCELLED');
    const dates = read(rehearsals(), change);
    expect(dates.map(({ cancelled }) => cancelled)).toEqual([false, true, false]);
  });

  test('can take all following dates along', () => {
    const change = event(
      'UID:choir',
      'RECURRENCE-ID;RANGE=THISANDFUTURE:20270329T200000',
      'DTSTART:20270330T190000',
    );
    const dates = read(rehearsals(), change);
    expect(starts(dates)).toEqual(['03-22 19:00', '03-30 17:00', '04-06 17:00']);
  });

  test.each([
    ';VALUE=DATE:20270608',
    ';TZID=GMT Standard Time:20270608T000000',
    ':20270607T220000Z',
  ])('of an all-day series is found by RECURRENCE-ID%s', (original) => {
    const dates = read(
      event('UID:paper', 'DTSTART;VALUE=DATE:20270601', 'RRULE:FREQ=WEEKLY;COUNT=2'),
      event('UID:paper', `RECURRENCE-ID${original}`, 'DTSTART;VALUE=DATE:20270610'),
    );
    expect(starts(dates)).toEqual(['05-31 22:00', '06-09 22:00']);
  });

  test('is kept when the file lacks its series', () => {
    const dates = read(changedRehearsal('20270329T200000', '20270330T200000'));
    expect(starts(dates)).toEqual(['03-30 18:00']);
  });

  test('finds its series among several that share a UID', () => {
    const dates = read(
      event('UID:choir', 'SUMMARY:Konzert', 'DTSTART:20270501T200000'),
      rehearsals(),
      changedRehearsal('20270329T200000', '20270330T200000'),
    );
    expect(starts(dates)).toEqual(['03-22 19:00', '03-30 18:00', '04-05 18:00', '05-01 18:00']);
  });
});

test('a series or a single date that is marked as private is left out', () => {
  expect(read(rehearsals('CLASS:PRIVATE'))).toEqual([]);
  const confidential = changedRehearsal('20270329T200000', '20270329T200000', 'CLASS:CONFIDENTIAL');
  expect(starts(read(rehearsals(), confidential))).toEqual(['03-22 19:00', '04-05 18:00']);
});
