import { parse } from 'csv-parse/sync';
import { HOUR } from '@/domain/durations';
import { dayOf } from '@/domain/time/days';
import { exportTable } from '@/functions/src/attendance/exportTable';
import { answerSeries, declineSpan, endAbsence } from '@/functions/src/attendance/manyDates';
import { remindUnanswered, startEveningReminders } from '@/functions/src/attendance/reminders';
import {
  answerForMember,
  markPresent,
  rollCall,
  sortedByName,
} from '@/functions/src/attendance/rollCall';
import { exportCalendar } from '@/functions/src/calendars/exportCalendar';
import { saveComment } from '@/functions/src/comments/saveComment';
import { blocks, notificationPrefs } from '@/functions/src/core/collections';
import { answerEvent } from '@/functions/src/events/answerEvent';
import { attendanceRef } from '@/functions/src/events/attendance';
import { saveTeam } from '@/functions/src/groups/teams';
import { exportData } from '@/functions/src/privacy/exportData';
import { prolongSeries } from '@/functions/src/series/prolongSeries';
import { foundBand, statesAt } from '../support/band';
import { edit } from '../support/edits';
import { answer, publishEvent } from '../support/events';
import { formTeam } from '../support/groups';
import { datesOf, dayIn, evening, publishSeries } from '../support/series';
import { read, refusalOf, server } from '../support/server';
import { CAKE, GRILL, take } from '../support/shifts';

const MISSING = 'Are you coming? Your answer is missing';
const EXPECTED = 'Reminder: you are expected';

let village, ruedi, nina, beat, groupId, asBand;

beforeEach(async () => {
  village = await server.foundVillage();
  ({ ruedi, nina, beat, groupId, asBand } = await foundBand(village.resident));
});

const publishIn = (days, event) => publishEvent(ruedi, { ...evening(days), ...event }, asBand);
const decline = (person, { id }, reason) =>
  person.call(answerEvent, { postId: id, going: false, reason });

/** The first names of those who are pushed that title because of `act`. */
async function whoHears(title, act) {
  await server.runJobs();
  server.pushes = [];
  await act();
  await server.runJobs();
  const ids = server.pushes.filter(({ payload }) => payload.title === title).map(({ to }) => to);
  const names = { [ruedi.id]: 'Ruedi', [nina.id]: 'Nina', [beat.id]: 'Beat' };
  return ids.flatMap((id) => names[id] ?? []).sort();
}

/** The schedule fires twice at that hour, so many days from today. */
const at = (days, hour) => async () => {
  server.time = dayIn(days + 1) - (24 - hour) * HOUR;
  await Promise.all([
    startEveningReminders(server.services),
    startEveningReminders(server.services),
  ]);
};

test('the organiser sees three lists with the reasons, and reminds once a day', async () => {
  const post = await publishIn(7, { shifts: [CAKE] });
  const remind = () => ruedi.call(remindUnanswered, { postId: post.id });
  await answer(ruedi, post);
  await decline(beat, post, 'Night shift');
  await decline(beat, post);
  expect((await ruedi.call(rollCall, { postId: post.id })).entries).toMatchObject([
    { name: 'Nina Burg', state: 'unanswered' },
    { name: 'Lea', userName: 'Nina Burg', state: 'unanswered' },
    { name: 'Ruedi Fluri', state: 'accepted' },
    { name: 'Beat Zemp', state: 'declined', reason: 'Night shift' },
  ]);

  expect(await whoHears(MISSING, remind)).toEqual(['Nina']);
  expect(await refusalOf(remind())).toBe('remindedToday');
  server.time = dayOf(server.time, 1);
  expect(await remind()).toEqual({ remindedCount: 1 });
  expect(await refusalOf(nina.call(remindUnanswered, { postId: post.id }))).toBe('forbidden');

  // Every reader may read a helper's answer.
  await take(beat, post, CAKE);
  expect(await read(attendanceRef(post.id, beat.id))).toMatchObject({ helps: true, reason: '' });
});

test('the silent are reminded two days before, and those who come or help the evening before', async () => {
  const post = await publishIn(40, { shifts: [GRILL] });
  await answer(ruedi, post);
  await take(beat, post, GRILL);
  await notificationPrefs().doc(beat.id).set({ answerReminders: false });
  expect(await whoHears(MISSING, at(38, 17))).toEqual([]);
  expect(await whoHears(MISSING, at(38, 18))).toEqual(['Nina']);

  await answer(nina, post);
  await notificationPrefs().doc(nina.id).set({ dateReminders: false });
  expect(await whoHears(EXPECTED, at(39, 18))).toEqual(['Beat', 'Ruedi']);
});

test('"Answer by" brings the reminder forward, and afterwards only an organiser accepts', async () => {
  const post = await publishIn(60, { answerDaysBefore: 10 });
  expect(await whoHears(MISSING, at(48, 18))).toEqual(['Beat', 'Nina', 'Ruedi']);
  server.time = dayIn(51) - 1;
  await answer(nina, post);
  server.time += 1;
  expect(await refusalOf(answer(beat, post))).toBe('answersClosed');
  expect([await answer(nina, post), await answer(nina, post, false)]).toEqual([
    'accepted',
    'declined',
  ]);

  const acceptFor = ({ id }) =>
    ruedi.call(answerForMember, { postId: post.id, userId: id, going: true });
  expect(await whoHears('An organiser has accepted for you', () => acceptFor(beat))).toEqual([
    'Beat',
  ]);
  expect(await refusalOf(acceptFor(await village.resident('Otto')))).toBe('notAMember');
});

test('those who come by their silence hear of the organiser’s comment', async () => {
  const post = await publishIn(90, { everyoneComes: true });
  await decline(beat, post);
  await server.runJobs();
  server.pushes = [];
  await ruedi.call(saveComment, { id: post.id, postId: post.id, body: 'In uniform' });
  expect(await server.pushesTo(nina)).toEqual([expect.stringContaining('wrote about an event')]);
  expect(await server.pushesTo(beat)).toEqual([]);
});

test('an organiser’s export has what they chose about answering', async () => {
  const event = { everyoneComes: true, maxExtraGuests: 2, answerDaysBefore: 3 };
  await publishIn(100, event);
  expect((await ruedi.call(exportData, {})).posts).toMatchObject([{ event }]);
});

test('where everyone comes unless they decline, silence is a yes', async () => {
  const post = await publishIn(70, { everyoneComes: true });
  await decline(beat, post);
  expect(await statesAt(post, ruedi)).toEqual({
    Ruedi: 'accepted',
    Nina: 'accepted',
    Lea: 'accepted',
    Beat: 'declined',
  });
  expect(await nina.call(exportCalendar, {})).toMatchObject({ eventCount: 1 });
  expect(await whoHears(MISSING, at(68, 18))).toEqual([]);
  expect(await whoHears(EXPECTED, at(69, 18))).toEqual(['Nina', 'Ruedi']);
  expect(await refusalOf(publishIn(80, { everyoneComes: true, maxParticipants: 5 }))).toBe(
    'limitForEveryone',
  );
});

test('one answers for a whole series, and declines the dates and shifts of a holiday', async () => {
  const series = await publishSeries(ruedi, { answerDaysBefore: 8, shifts: [GRILL] }, asBand);
  const dates = await datesOf(series);
  const outcome = await nina.call(answerSeries, {
    postId: series.id,
    going: true,
    dependantIds: ['lea'],
  });
  expect(outcome).toEqual({ accepted: 3, waitlisted: 0, declined: 0, refused: 1 });

  await take(nina, dates[2], GRILL);
  const holiday = { from: dayOf(server.time, 14), until: dayOf(server.time, 21), reason: 'Skiing' };
  expect(await nina.call(declineSpan, holiday)).toEqual({ declinedCount: 3 });
  const states = await Promise.all(dates.map(async (date) => (await statesAt(date, ruedi)).Lea));
  expect(states).toEqual(['unanswered', 'declined', 'declined', 'accepted']);
  expect(await read(attendanceRef(dates[2].id, nina.id))).toMatchObject({
    helps: false,
    reason: 'Skiing',
  });
  expect(
    await refusalOf(nina.call(declineSpan, { ...holiday, until: dayOf(server.time, 400) })),
  ).toBe('spanTooLong');
});

test('people are listed as under Neighbours, every Meier before a Meier-Huber', () => {
  const people = [
    { lastName: 'Meier', firstName: 'Zoe' },
    { lastName: 'Meier-Huber', firstName: 'Anna' },
  ];
  expect(sortedByName(people.toReversed())).toEqual(people);
});

test('an answer that an organiser gives twice is told once', async () => {
  const input = { postId: (await publishIn(7)).id, userId: nina.id, going: true };
  const earlier = await server.pushesTo(nina);
  await ruedi.call(answerForMember, input);
  const told = await server.pushesTo(nina);
  expect(told).toHaveLength(earlier.length + 1);
  await ruedi.call(answerForMember, input);
  expect(await server.pushesTo(nina)).toEqual(told);
});

test('someone who is blocked answers for that member only at the group’s own events', async () => {
  await blocks.of(nina.id).doc(ruedi.id).set({ id: ruedi.id, createdAt: 0 });
  const own = await publishEvent(ruedi, {}, { visibility: 'groups', groupIds: [groupId] });
  const tryAt = ({ id }) =>
    refusalOf(ruedi.call(answerForMember, { postId: id, userId: nina.id, going: true }));
  expect([await tryAt(own), await tryAt(await publishIn(7))]).toEqual([
    'notAMember',
    'not refused',
  ]);
});

describe('an absence', () => {
  const holiday = () => ({ from: dayOf(server.time, 14), until: dayOf(server.time, 35) });
  beforeEach(() => nina.call(declineSpan, { ...holiday(), reason: 'Skiing' }));

  async function answersTo(dates) {
    await server.runJobs();
    const answers = await Promise.all(dates.map(({ id }) => read(attendanceRef(id, nina.id))));
    return answers.map((one) => one && `${one.state} ${one.reason}`.trim());
  }
  const SKIING = 'declined Skiing';

  test('declines the dates of a new or prolonged series, but none that she has accepted since', async () => {
    const series = await publishSeries(ruedi, {}, asBand);
    await server.runJobs();
    await answer(nina, (await datesOf(series))[2]);
    await ruedi.call(prolongSeries, { postId: series.id, until: evening(42).startsAt });
    await edit(ruedi, (await datesOf(series))[2], { event: evening(22) });
    expect(await answersTo(await datesOf(series))).toEqual([
      undefined,
      SKIING,
      'accepted',
      SKIING,
      SKIING,
      undefined,
    ]);
  });

  test('declines a date that moves into it, appears on schedule, or is her new team’s', async () => {
    const moved = await publishIn(7);
    await edit(ruedi, moved, { event: evening(15) });
    const schedule = { publishAt: server.time + HOUR, showUntil: null };
    const scheduled = await publishEvent(ruedi, evening(16), { ...asBand, schedule });
    const { id } = await formTeam(ruedi, groupId, [ruedi]);
    const ofTeam = await publishEvent(ruedi, evening(17), {
      ...asBand,
      visibility: 'team',
      teamId: id,
    });
    expect(await answersTo([moved, scheduled, ofTeam])).toEqual([SKIING, undefined, undefined]);
    await ruedi.call(saveTeam, { id, groupId, add: [nina.id] });
    server.time += HOUR;
    expect(await answersTo([scheduled, ofTeam])).toEqual([SKIING, SKIING]);
  });

  test('keeps its reason from a member who adds an event, and stops once it is ended', async () => {
    const byBeat = await publishEvent(beat, evening(15), {
      visibility: 'groups',
      groupIds: [groupId],
    });
    expect(await answersTo([byBeat])).toEqual(['declined']);
    await nina.call(endAbsence, holiday());
    expect(await answersTo([byBeat, await publishIn(16)])).toEqual(['declined', undefined]);
  });

  test('is in her export until it is over', async () => {
    const exported = async () => (await nina.call(exportData, {})).account[0].absences;
    expect(await exported()).toMatchObject([{ reason: 'Skiing' }]);
    server.time = dayOf(server.time, 36);
    await server.runJobs();
    expect(await exported()).toEqual([]);
  });
});

describe('tables', () => {
  const textOf = async (input, format = 'csv') =>
    (await ruedi.call(exportTable, { ...input, format })).text;
  const rowsOf = async (input) =>
    parse(await textOf(input), { bom: true, delimiter: ';' }).slice(1);

  test('attendance counts who was ticked off, from the day of the event', async () => {
    const [first] = await datesOf(await publishSeries(ruedi, {}, asBand));
    await answer(ruedi, first);
    await decline(beat, first);
    const tick = (people, present = true) =>
      ruedi.call(markPresent, { postId: first.id, people, present });
    const [mother, lea] = [{ userId: nina.id }, { userId: nina.id, dependantId: 'lea' }];
    expect(await refusalOf(tick([lea]))).toBe('eventNotBegun');
    server.time = first.event.endsAt + HOUR;
    await tick([mother, lea]);
    await tick([mother], false);

    const span = { from: first.event.startsAt, until: dayOf(first.event.startsAt, 7) };
    expect(await rowsOf({ table: 'attendance', groupId, ...span })).toEqual([
      ['Nina Burg', '0', '1', '0', '0', 'Was missing', 'Not answered'],
      ['Lea (Nina Burg)', '1', '0', '0', '0', 'Was there', 'Not answered'],
      ['Ruedi Fluri', '0', '1', '0', '0', 'Was missing', 'Not answered'],
      ['Beat Zemp', '0', '0', '0', '1', 'Not coming', 'Not answered'],
    ]);
  });

  test('attendance keeps an event that is no longer shown', async () => {
    const times = evening(7);
    const schedule = { publishAt: null, showUntil: times.endsAt };
    await decline(beat, await publishEvent(ruedi, times, { ...asBand, schedule }));
    server.time = times.endsAt + HOUR;
    await server.runJobs();
    const span = { from: times.startsAt, until: times.startsAt };
    const rows = await rowsOf({ table: 'attendance', groupId, ...span });
    expect(rows).toContainEqual(['Beat Zemp', '0', '0', '0', '1', 'Not coming']);
  });

  test('the member list has children under their parent, and is for admins', async () => {
    expect(await rowsOf({ table: 'members', groupId })).toEqual([
      ['Burg', 'Nina', '', 'Member', ''],
      ['', 'Lea', 'Nina Burg', '', ''],
      ['Fluri', 'Ruedi', '', 'Owner', ''],
      ['Zemp', 'Beat', '', 'Member', ''],
    ]);
    expect(
      await refusalOf(beat.call(exportTable, { table: 'members', groupId, format: 'csv' })),
    ).toBe('forbidden');
  });

  test('text stays text, in Excel and on paper', async () => {
    const post = await publishIn(7, { shifts: [{ ...CAKE, label: '1-2', needed: 2 }] });
    const reason = '=1+1; "Zoë" <img src=x>';
    await decline(beat, post, reason);
    await take(nina, post, CAKE);
    const participants = { table: 'participants', postId: post.id };

    expect(await textOf(participants)).toMatch(/^\uFEFF"Name";.*\r\n/);
    expect((await rowsOf(participants)).at(-1)).toEqual([
      'Beat Zemp',
      '',
      'Not coming',
      '',
      `'${reason}`,
      '',
    ]);
    expect(await textOf(participants, 'html')).toContain('&quot;Zoë&quot; &lt;img');
    expect(await rowsOf({ table: 'helpers', postId: post.id })).toEqual([
      ["'1-2", expect.any(String), 'Nina Burg', 'Coming'],
      ["'1-2", expect.any(String), '', 'Open'],
    ]);
  });
});
