import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import fc from 'fast-check';
import { TIME_ZONE } from '@/domain/deployment';
import { DAY, HOUR } from '@/domain/durations';
import { dayOf, monthOf } from '@/domain/time/days';
import { momentOf, readingAt } from '@/domain/time/zone';

const [SPRING, AUTUMN] = [Date.parse('2027-03-28T01:00Z'), Date.parse('2027-10-31T01:00Z')];

const within = (distance) => fc.integer({ min: -distance, max: distance });
const nearAChange = fc
  .tuple(fc.constantFrom(SPRING, AUTUMN), fc.oneof(within(2), within(3 * HOUR), within(9 * DAY)))
  .map(([change, distance]) => change + distance);
const moments = fc.oneof(nearAChange, fc.integer({ min: 0, max: Date.UTC(2100) }));
const written = (date) => lightFormat(date, 'yyyy-MM-dd HH:mm:ss.SSS');

test('readings, days and months are those of a date that asks Intl at every step', () => {
  const agrees = fc.property(moments, within(40), (moment, steps) => {
    const zoned = new TZDate(moment, TIME_ZONE);
    expect(written(readingAt(moment))).toBe(written(zoned));
    expect(dayOf(moment, steps)).toBe(addDays(startOfDay(zoned), steps).getTime());
    expect(monthOf(moment, steps)).toBe(addMonths(startOfMonth(zoned), steps).getTime());
  });
  fc.assert(agrees, { seed: 1, numRuns: 1000 });
});

test('02:30 is 03:30 when the clocks skip it, and the second one when they repeat it', () => {
  expect(momentOf(Date.parse('2027-03-28T02:30Z'))).toBe(SPRING + HOUR / 2);
  expect(momentOf(Date.parse('2027-10-31T02:30Z'))).toBe(AUTUMN + HOUR / 2);
});
