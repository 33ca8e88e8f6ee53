import { HOUR } from '@/domain/durations';
import { eventInput } from '@/domain/events/calls';
import { revisedEvent } from '@/domain/events/event';
import { blankEventForm, eventFormOf, eventInputOf } from '@/domain/events/form';
import { suggestedDate } from '@/domain/polls/datePoll';
import { overlaps, restOfWeek, weeksOf, wholeMonth } from '@/domain/time/days';

const at = Date.parse;
const NOW = at('2027-01-07T12:00Z');

const inputOf = (fields) =>
  eventInputOf({ ...blankEventForm(NOW), hasDate: true, place: 'Hall', ...fields });
const created = (fields) => revisedEvent(inputOf(fields), undefined, NOW);
const reopened = (event) => revisedEvent(eventInputOf(eventFormOf(event)), event, NOW);
const daysMarkedFor = (event) =>
  weeksOf(wholeMonth(event.startsAt))
    .flat()
    .filter((day) => overlaps(event, day));

const night = { startsAt: at('2027-03-27T19:00Z'), endsAt: at('2027-03-28T02:00Z') };
const fair = { startsAt: at('2027-05-15T09:00Z'), endsAt: at('2027-05-17T07:00Z'), allDay: true };

test.each([night, fair])('opening and saving %j changes nothing', (fields) => {
  const event = created(fields);
  expect(reopened(reopened(reopened(event)))).toEqual(event);
});

test('all day from 15 to 17 May is three days of Zurich', () => {
  const event = created(fair);
  expect([event.startsAt, event.endsAt]).toEqual([
    at('2027-05-14T22:00Z'),
    at('2027-05-17T22:00Z'),
  ]);
  expect(daysMarkedFor(event)).toHaveLength(3);
});

test.each([
  ['2027-03-28', 23],
  ['2027-10-31', 25],
])('all of %s lasts %i hours', (date, hours) => {
  const event = created({ startsAt: at(date), endsAt: at(date), allDay: true });
  expect(event.endsAt - event.startsAt).toBe(hours * HOUR);
  expect(daysMarkedFor(event)).toHaveLength(1);
});

test('what ends at midnight, or takes no time at midnight, marks one day', () => {
  const midnight = at('2027-02-09T23:00Z');
  expect(daysMarkedFor({ startsAt: midnight - HOUR, endsAt: midnight })).toHaveLength(1);
  expect(daysMarkedFor({ startsAt: midnight, endsAt: midnight })).toHaveLength(1);
  expect(daysMarkedFor(night)).toHaveLength(2);
});

test('the week ends with Sunday in Zurich', () => {
  expect(restOfWeek(at('2027-01-10T22:59Z')).endsAt).toBe(at('2027-01-10T23:00Z'));
  expect(restOfWeek(at('2027-01-10T23:00Z')).endsAt).toBe(at('2027-01-17T23:00Z'));
});

test('a last day before the first is refused', () => {
  expect(() => created({ ...fair, endsAt: at('2027-05-14T09:00Z') })).toThrow('endBeforeStart');
});

test.each(['0', '-3', '2.5', '1.000', 'ten', '5001'])('a maximum of %s is refused', (text) => {
  const { error } = eventInput.safeParse(inputOf({ maxParticipants: text }));
  expect(error.issues).toMatchObject([{ path: ['maxParticipants'], message: 'maximumInvalid' }]);
});

test.each([
  ['2027-03-27', '2027-03-28T19:00+02:00'],
  ['2027-03-28', '2027-03-29T19:00+02:00'],
  ['2027-10-30', '2027-10-31T19:00+01:00'],
  ['2027-10-31', '2027-11-01T19:00+01:00'],
])('on %s, around a change of the clocks, a new date is proposed for 19:00', (today, proposed) => {
  const [now, startsAt] = [at(today), at(proposed)];
  expect(blankEventForm(now)).toMatchObject({ startsAt, endsAt: startsAt + 2 * HOUR });
  expect(suggestedDate([], now)).toBe(startsAt);
});
