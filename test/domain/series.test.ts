import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import fc from 'fast-check';
import { TIME_ZONE } from '@/domain/deployment';
import { HOUR, MINUTE } from '@/domain/durations';
import { daysOfSeries, newSeries } from '@/domain/series/series';
import { movedToDay } from '@/domain/time/wallClock';

const noon = (day) => Date.parse(`${day}T11:00Z`);
const local = (moment, pattern) => format(new TZDate(moment, TIME_ZONE), pattern);
const daysOf = (rhythm, first, until) => daysOfSeries(noon(first), { rhythm, until: noon(until) });

test.each([
  ['weekly', '2027-03-23', '2027-04-06', ['03-23', '03-30', '04-06']],
  ['fortnightly', '2027-10-19', '2027-11-29', ['10-19', '11-02', '11-16']],
  ['monthly', '2027-01-31', '2027-04-30', ['01-31', '02-28', '03-31', '04-30']],
  ['monthlyByWeekday', '2027-01-12', '2027-04-30', ['01-12', '02-09', '03-09', '04-13']],
  ['monthlyByWeekday', '2027-01-29', '2027-04-30', ['01-29', '02-26', '03-26', '04-30']],
  ['monthlyByWeekday', '2027-02-26', '2027-04-30', ['02-26', '03-26', '04-23']],
  ['monthlyByLastWeekday', '2027-02-26', '2027-04-30', ['02-26', '03-26', '04-30']],
  ['monthlyByLastWeekday', '2027-02-12', '2027-04-30', ['02-12', '03-12', '04-09']],
])('%s from %s until %s', (rhythm, first, until, days) => {
  expect(daysOf(rhythm, first, until).map((day) => local(day, 'MM-dd'))).toEqual(days);
});

test('a weekly series fills a leap year to its end', () => {
  const days = daysOf('weekly', '2027-06-01', '2028-06-01');
  expect([days.length, local(days.at(-1), 'yyyy-MM-dd')]).toEqual([53, '2028-05-30']);
});

test.each([
  ['2027-06-07', 'seriesTooShort'],
  ['2027-05-01', 'seriesTooShort'],
  ['2028-06-02', 'seriesTooLong'],
])('weekly from 1 June 2027 until %s is refused', (until, code) => {
  expect(() =>
    newSeries('id', noon('2027-06-01'), { rhythm: 'weekly', until: noon(until) }),
  ).toThrow(code);
});

test.each([
  [
    'an evening',
    '2027-03-23T19:00',
    '2027-03-23T21:00',
    '2027-03-30',
    '2027-03-30T18:00',
    '2027-03-30T20:00',
  ],
  [
    'a night',
    '2027-03-20T19:00',
    '2027-03-21T03:00',
    '2027-03-27',
    '2027-03-27T19:00',
    '2027-03-28T02:00',
  ],
  [
    'a whole day',
    '2027-10-23T22:00',
    '2027-10-24T22:00',
    '2027-10-31',
    '2027-10-30T22:00',
    '2027-10-31T23:00',
  ],
  [
    'the skipped hour',
    '2027-03-21T01:30',
    '2027-03-21T02:00',
    '2027-03-28',
    '2027-03-28T01:30',
    '2027-03-28T01:30',
  ],
])('%s, moved across a change of the clocks', (_, start, end, day, newStart, newEnd) => {
  const period = (from, until) => ({
    startsAt: Date.parse(`${from}Z`),
    endsAt: Date.parse(`${until}Z`),
  });
  expect(movedToDay(period(start, end), noon(day))).toEqual(period(newStart, newEnd));
});

test('any time from 03:00 on stays the same on any other day', () => {
  const dayOfYear = fc.integer({ min: 1, max: 730 });
  const minutes = fc.integer({ min: (3 * HOUR) / MINUTE, max: (24 * HOUR) / MINUTE - 1 });
  const keepsTime = fc.property(dayOfYear, dayOfYear, minutes, (from, to, minute) => {
    const at = (day) => new TZDate(2027, 0, day, 0, minute, TIME_ZONE).getTime();
    expect(movedToDay({ startsAt: at(from), endsAt: at(from) }, at(to)).startsAt).toBe(at(to));
  });
  fc.assert(keepsTime, { seed: 7 });
});
