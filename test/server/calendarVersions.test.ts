import { calendarFile } from '@/dev/demo/calendarFiles';
import { DAY } from '@/domain/durations';
import { readOwnEvents } from '@/functions/src/calendarImport/agenda';
import { importCalendar } from '@/functions/src/calendarImport/importCalendar';
import { listCalendars } from '@/functions/src/calendarImport/removeCalendar';
import { answerEvent } from '@/functions/src/events/answerEvent';
import { foundGroup } from '../support/groups';
import { SAVED_AT, savedCalendar } from '../support/savedCalendars';
import { refusalOf, server } from '../support/server';

/** The 1st is a Monday. */
const february = (day) => Date.UTC(2027, 1, day, 12);
const training = (day, rule, more) => ({
  uid: 'training@example.org',
  title: 'Training',
  day: february(day),
  lines: [`RRULE:FREQ=${rule}`],
  ...more,
});
const WEEKLY = 'WEEKLY;COUNT=3';

let editor, groupId;

beforeEach(async () => {
  server.time = SAVED_AT;
  editor = await (await server.foundVillage()).resident('Edith');
  groupId = (await foundGroup(editor)).id;
});

const sendFile = (ics) => editor.call(importCalendar, { groupId, ics });
const send = (...entries) => sendFile(calendarFile(...entries));
const agenda = () => readOwnEvents(groupId, server.time);
const counts = ({ added, changed, cancelled }) =>
  [added, changed, cancelled].map(({ length }) => length);

test('Tuesdays that become Wednesdays stay one calendar, and keep their answers', async () => {
  await sendFile(savedCalendar('club-tuesdays'));
  const [{ id, event }] = await agenda();
  await editor.call(answerEvent, { postId: id, going: true });

  expect(counts(await sendFile(savedCalendar('club-wednesdays')))).toEqual([1, 13, 0]);
  expect((await agenda())[0]).toMatchObject({
    id,
    event: { startsAt: event.startsAt + DAY, acceptedCount: 1 },
  });
  expect(await editor.call(listCalendars, { groupId })).toMatchObject({
    calendars: [{ firstTitle: 'Training', dateCount: 16 }],
  });
  expect(counts(await sendFile(savedCalendar('club-wednesdays')))).toEqual([0, 0, 0]);
  expect(counts(await sendFile(savedCalendar('club-tuesdays')))).toEqual([0, 13, 1]);
});

test.each([
  ['to Saturday', training(2, WEEKLY), training(6, WEEKLY), 4],
  ['to Monday, renamed', training(2, WEEKLY), training(1, WEEKLY, { title: 'Turnen' }), -1],
  ['from Sunday to Monday', training(7, WEEKLY), training(8, WEEKLY), 1],
  [
    'to the second Tuesday',
    training(2, 'MONTHLY;COUNT=3;BYDAY=1TU'),
    training(9, 'MONTHLY;COUNT=3;BYDAY=2TU'),
    7,
  ],
])('a series that moves %s takes each date along', async (_, first, second, days) => {
  await send(first);
  const before = new Map((await agenda()).map(({ id, event }) => [id, event.startsAt]));
  await send(second);
  const moves = (await agenda()).map(({ id, event }) => (event.startsAt - before.get(id)) / DAY);
  expect(moves).toEqual([days, days, days]);
});

test('another team’s training is another calendar', async () => {
  await send(training(2, WEEKLY, { uid: '1' }));
  expect(counts(await send(training(3, WEEKLY, { uid: 'juniors' })))).toEqual([3, 0, 0]);
  expect(counts(await send(training(4, WEEKLY, { uid: '1', title: 'Yoga' })))).toEqual([3, 0, 0]);
});

test('a date struck out and another added are no move', async () => {
  const match = (day) => ({ uid: `match-on-the-${day}`, title: 'Match', day: february(day) });
  await send(training(2, WEEKLY), match(6), match(13));
  expect(counts(await send(training(9, WEEKLY), match(6), match(14)))).toEqual([2, 0, 2]);
});

test('a broken entry is named and cancels nothing, even under a new title', async () => {
  const fair = { title: 'Fair', day: february(20) };
  await send(training(2, WEEKLY), fair);
  const broken = training(2, 'OFTEN', { title: 'Turnen' });
  const report = await send(broken, fair);
  expect([report.unreadable, counts(report)]).toEqual([['Turnen'], [0, 0, 0]]);
  expect(await refusalOf(send(broken))).toBe('calendarEntryBroken');
});
