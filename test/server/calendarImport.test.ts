import { calendarFile } from '@/dev/demo/calendarFiles';
import { MAX_CALENDAR_BYTES } from '@/domain/calendarImport/limits';
import { readOwnEvents } from '@/functions/src/calendarImport/agenda';
import { importCalendar } from '@/functions/src/calendarImport/importCalendar';
import { previewCalendar } from '@/functions/src/calendarImport/previewCalendar';
import { listCalendars, removeCalendar } from '@/functions/src/calendarImport/removeCalendar';
import { saveComment } from '@/functions/src/comments/saveComment';
import { posts } from '@/functions/src/core/collections';
import { answerEvent } from '@/functions/src/events/answerEvent';
import { cancelEvent } from '@/functions/src/events/cancelEvent';
import { deletePost } from '@/functions/src/posts/deletePost';

import { admit, foundGroup } from '../support/groups';
import { refusalOf, server } from '../support/server';
import { CAKE } from '../support/shifts';
import { publish } from '../support/village';

const march = (day) => Date.UTC(2037, 2, day, 12);
const concert = { uid: 'c', title: 'Concert', day: march(20), hours: ['2000', '2200'] };
const outing = { uid: 'o', title: 'Outing', day: march(21) };
const meeting = { uid: 'm', title: 'Meeting', day: march(22) };
const PUBLIC = { visibility: 'region', onWebsite: true };

let village, editor, member, groupId;

beforeEach(async () => {
  server.time = march(10);
  village = await server.foundVillage();
  [editor, member] = [await village.resident('Edith'), await village.resident('Max')];
  groupId = (await foundGroup(editor, { name: 'Choir' })).id;
  await admit(editor, groupId, member);
  await server.runJobs();
  server.pushes = [];
});

const send = (entries, options = {}, person = editor) =>
  person.call(importCalendar, { groupId, ics: calendarFile(...entries), ...options });
const agenda = () => readOwnEvents(groupId, server.time);
const titles = (dates) => dates.map(({ title }) => title);
const standing = async () => titles((await agenda()).filter(({ event }) => !event.cancelled));

/** An import of which the members have heard already. */
async function start(entries) {
  await send(entries);
  await server.runJobs();
  server.pushes = [];
}

async function attendFirst() {
  const [{ id }] = await agenda();
  await member.call(answerEvent, { postId: id, going: true });
  return id;
}

test('any resident can preview a file', async () => {
  const ics = calendarFile(concert, { ...outing, day: march(31) });
  const { events } = await member.call(previewCalendar, { ics, from: march(1), to: march(25) });
  expect(events).toMatchObject([
    {
      title: 'Concert',
      startsAt: Date.UTC(2037, 2, 20, 19),
      endsAt: Date.UTC(2037, 2, 20, 21),
      allDay: false,
    },
  ]);
});

test('the coming year goes into the members’ agenda, and they are told once', async () => {
  await send([{ ...concert, day: march(3), lines: ['RRULE:FREQ=MONTHLY'] }]);
  const dates = await agenda();
  expect(dates).toHaveLength(12);
  expect(dates[0]).toMatchObject({
    inFeed: false,
    agendaOnly: true,
    audiences: [`group:${groupId}`],
    authorGroup: { name: 'Choir' },
    createdAt: server.time,
  });
  expect(await server.pushesTo(member)).toEqual(['Dates were added']);
});

test('a dry run reports what an import then does', async () => {
  await send([concert, outing, meeting]);
  const next = [{ ...concert, day: march(19) }, meeting, { title: 'Fair', day: march(28) }];
  const preview = await send(next, { dryRun: true });
  expect([preview.added, preview.changed, preview.cancelled].map(titles)).toEqual([
    ['Fair'],
    ['Concert'],
    ['Outing'],
  ]);
  expect(preview.unchangedCount).toBe(1);
  expect(await standing()).toEqual(['Concert', 'Outing', 'Meeting']);

  expect(await send(next)).toEqual(preview);
  expect(await standing()).toEqual(['Concert', 'Meeting', 'Fair']);
  expect(await send(next)).toMatchObject({ added: [], changed: [], cancelled: [] });
});

test('two imports of one file at the same time make each date once', async () => {
  await Promise.all([send([concert, outing]), send([concert, outing])]);
  expect(titles(await agenda())).toEqual(['Concert', 'Outing']);
});

test('a date keeps its attendance when it is moved, dropped and brought back', async () => {
  await start([concert, outing]);
  const id = await attendFirst();
  const moved = { ...concert, title: 'Spring concert', day: march(19) };
  for (const entries of [[moved, outing], [outing], [moved, outing]]) {
    await send(entries);
    await server.runJobs();
  }
  expect((await agenda())[0]).toMatchObject({
    id,
    title: 'Spring concert',
    event: { acceptedCount: 1, cancelled: false, sequence: 3 },
  });
  expect(await server.pushesTo(member)).toEqual([
    'An event has a new time',
    'An event was cancelled',
    'An event takes place after all',
  ]);
});

test('whoever attends many dates of a moved entry is told once', async () => {
  const weekly = { ...concert, lines: ['RRULE:FREQ=WEEKLY;COUNT=3'] };
  await start([weekly]);
  for (const { id } of await agenda()) await member.call(answerEvent, { postId: id, going: true });
  await send([{ ...weekly, hours: ['1930', '2130'] }]);
  expect(await server.pushesTo(member)).toEqual(['An event has a new time']);
});

test('a member hears once of an import that moves many entries', async () => {
  await start([concert, outing, meeting]);
  await send([concert, { ...outing, day: march(25) }, { ...meeting, day: march(24) }]);
  expect(await server.pushesTo(member)).toEqual(['Several events have changed']);
  expect(server.pushes[0].payload.body).toMatch(
    /^Meeting · .*24 March.*22 March.*\nOuting · .*25 March.*21 March/,
  );
});

test('signing up for one moved entry does not keep a member from hearing of another', async () => {
  await start([outing, meeting]);
  const { id: postId } = (await agenda()).find(({ title }) => title === 'Outing');
  await member.call(answerEvent, { postId, going: true });
  await send([
    { ...outing, day: march(25) },
    { ...meeting, day: march(24) },
  ]);
  await server.runJobs();
  const subjects = server.pushes.flatMap(({ payload }) => payload.body.match(/^\w+/gm));
  expect(subjects).toEqual(['Outing', 'Meeting']);
});

test('a file’s own cancellation cancels a known date, and adds no unknown one', async () => {
  await send([concert, outing]);
  const lines = ['STATUS:CANCELLED'];
  await send([{ ...concert, lines }, outing, { ...meeting, lines }]);
  expect(titles(await agenda())).toEqual(['Concert', 'Outing']);
  expect(await standing()).toEqual(['Outing']);
});

test('attendance stays with its date when a program renumbers its entries', async () => {
  const numbered = (...entries) => entries.map((entry, uid) => ({ ...entry, uid }));
  await send(numbered(outing, meeting));
  await attendFirst();
  await send(numbered(concert, outing, meeting));
  expect((await agenda()).map(({ title, event }) => [title, event.acceptedCount])).toEqual([
    ['Concert', 0],
    ['Outing', 1],
    ['Meeting', 0],
  ]);
});

test('a date that a member attends stays internal when its calendar is made public', async () => {
  await send([concert, outing]);
  await attendFirst();
  await send([concert, outing], { readers: PUBLIC });
  expect((await agenda()).map(({ onWebsite }) => onWebsite)).toEqual([false, true]);
});

test('another calendar and events made by hand are neither cancelled nor doubled', async () => {
  const event = { startsAt: Date.UTC(2037, 2, 20, 19), endsAt: march(21), place: 'Hall' };
  await publish(editor, { type: 'event', title: 'Concert', authorGroupId: groupId, event });
  await send([outing]);
  const { known } = await send([concert, meeting]);
  expect(known).toMatchObject([{ firstTitle: 'Outing', dateCount: 1 }]);
  expect(await standing()).toEqual(['Concert', 'Outing', 'Meeting']);
});

test('the editor can overrule which calendar a file is', async () => {
  const first = await send([concert, outing]);
  const { calendarId, newCalendarId } = await send([concert, meeting], { dryRun: true });
  expect(calendarId).toBe(first.calendarId);
  await send([concert, meeting], { calendarId: newCalendarId });
  expect(await standing()).toEqual(['Concert', 'Outing', 'Meeting']);
});

test('what an editor changed, cancelled or deleted by hand outlasts the next import', async () => {
  await send([concert, outing, meeting]);
  const [edited, cancelled, deleted] = await agenda();
  const event = { startsAt: march(20), endsAt: march(21), place: 'Church', maxParticipants: 40 };
  await publish(editor, {
    id: edited.id,
    type: 'event',
    title: 'Gala',
    visibility: 'groups',
    event,
  });
  await editor.call(cancelEvent, { postId: cancelled.id });
  await editor.call(deletePost, { postId: deleted.id });

  await send([concert, { ...outing, title: 'Long outing' }, meeting], { readers: PUBLIC });
  expect(await standing()).toEqual(['Gala']);
  expect((await agenda())[0]).toMatchObject({ ...PUBLIC, event });
});

test.each([
  ['knows what the file said', {}, undefined],
  [
    'does not, and gets new readers',
    { 'fileDigests.description': null, 'fileDigests.place': null },
    PUBLIC,
  ],
])('a text taken out of the file goes from a date that %s', async (_, stored, readers) => {
  await send([{ ...concert, lines: ['DESCRIPTION:Door code 4711', 'LOCATION:Cellar'] }]);
  const [{ id }] = await agenda();
  await posts()
    .doc(id)
    .update({ id, ...stored });

  await send([concert], { readers });
  expect(await agenda()).toMatchObject([{ body: '', event: { place: '' } }]);
});

test('what an editor added stays when the file changes the date and says nothing of it', async () => {
  await send([concert]);
  const [{ id, event }] = await agenda();
  const added = { body: 'Wear black.', imageUrls: [server.uploadPicture(editor)] };
  await publish(editor, {
    ...added,
    id,
    type: 'event',
    title: 'Gala',
    visibility: 'groups',
    event: { startsAt: event.startsAt, endsAt: event.endsAt, place: 'Church', shifts: [CAKE] },
  });

  await send([{ ...concert, title: '', day: march(19) }]);
  expect(await agenda()).toMatchObject([
    {
      ...added,
      title: 'Gala',
      event: { startsAt: Date.UTC(2037, 2, 19, 19), place: 'Church', shifts: [{ label: 'Cake' }] },
    },
  ]);
  await send([{ ...concert, lines: ['LOCATION:School'] }], { overruledIds: [id] });
  expect(await agenda()).toMatchObject([{ ...added, event: { place: 'School' } }]);
});

test('a calendar made public keeps dropped dates and members’ comments to the members', async () => {
  await send([concert, outing, meeting]);
  const [{ id: postId }] = await agenda();
  await member.call(saveComment, { id: `c${postId}`, postId, body: 'Among ourselves' });
  await send([concert, meeting], { readers: PUBLIC });
  expect((await agenda()).map(({ visibility }) => visibility)).toEqual([
    'groups',
    'groups',
    'region',
  ]);
  expect((await send([concert, meeting], { dryRun: true })).readers).toEqual(PUBLIC);
});

test('entries that no form would take are made to fit, or reported', async () => {
  const { tooLong } = await send([
    { title: 'Holidays', day: march(7), lines: ['DURATION:P7D'] },
    { title: 'Term of office', day: march(11), lines: ['DURATION:P800D'] },
    { ...concert, title: '' },
    { ...outing, title: 'x'.repeat(500), lines: [`DESCRIPTION:${'y'.repeat(9000)}`] },
  ]);
  const dates = await agenda();
  expect(titles(dates)).toEqual(['Holidays', 'Choir', `${'x'.repeat(119)}…`]);
  expect(dates[2].body).toHaveLength(5000);
  expect(titles(tooLong)).toEqual(['Term of office']);
});

test('a removed calendar leaves the others, and can be imported again', async () => {
  const { calendarId } = await send([concert]);
  await send([outing]);
  await editor.call(removeCalendar, { groupId, calendarId });
  expect(titles(await agenda())).toEqual(['Outing']);
  await send([concert], { calendarId });
  expect(await standing()).toEqual(['Concert', 'Outing']);
});

test('only editors import or remove a calendar', async () => {
  const { calendarId } = await send([concert]);
  for (const person of [member, await village.resident('Nora')]) {
    expect(await refusalOf(send([outing], { dryRun: true }, person))).toBe('forbidden');
    expect(await refusalOf(person.call(listCalendars, { groupId }))).toBe('forbidden');
    expect(await refusalOf(person.call(removeCalendar, { groupId, calendarId }))).toBe('forbidden');
  }
});

test.each([
  ['notACalendar', 'Name;Date\nConcert;20.3.'],
  ['calendarTooLarge', 'ü'.repeat(MAX_CALENDAR_BYTES / 2 + 1)],
  ['calendarTooManyDates', calendarFile(meeting, { ...concert, lines: ['RRULE:FREQ=SECONDLY'] })],
  ['calendarEmpty', calendarFile({ ...concert, day: march(1) })],
])('a file refused as %s changes nothing', async (code, ics) => {
  const { calendarId } = await send([outing]);
  expect(await refusalOf(send([], { ics, calendarId }))).toBe(code);
  expect(await standing()).toEqual(['Outing']);
});
