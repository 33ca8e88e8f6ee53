import { calendarFile } from '@/dev/demo/calendarFiles';
import { DAY, HOUR } from '@/domain/durations';
import { MAX_NAMED_DATES } from '@/domain/notifications/kinds/dateNews';
import { importCalendar } from '@/functions/src/calendarImport/importCalendar';
import { changeWordList } from '@/functions/src/cases/wordList';
import { blocks, notifications, posts } from '@/functions/src/core/collections';
import { cancelEvent } from '@/functions/src/events/cancelEvent';
import { prolongSeries } from '@/functions/src/series/prolongSeries';
import { answer, publishEvent } from '../support/events';
import { admit, foundGroup } from '../support/groups';
import {
  hide,
  moderatorOf,
  release,
  reportAll,
  targetOf,
  threeNeighbours,
} from '../support/moderation';
import { duringOutage, newPushesTo } from '../support/pushes';
import { readAll, server } from '../support/server';
import { take } from '../support/shifts';

/** The 3rd is a Tuesday. */
const march = (day, hour = 20) => Date.UTC(2037, 2, day, hour - 1);
const on = (day, hour) => ({ startsAt: march(day, hour), endsAt: march(day, hour) + 2 * HOUR });
const BAR = { id: 'bar', label: 'Bar', needed: 1, hours: { from: 19 * HOUR, until: 20 * HOUR } };
const TUESDAY = 'Tuesday 3 March, 20:00–22:00';
const SATURDAY = 'Saturday 7 March, 14:00–16:00';

let village, editor, anna, guest, groupId, post;

beforeEach(async () => {
  server.time = march(1);
  village = await server.foundVillage();
  [editor, anna, guest] = await Promise.all(
    ['Edi', 'Anna', 'Gina'].map((name) => village.resident(name)),
  );
  groupId = (await foundGroup(editor)).id;
  await admit(editor, groupId, anna);
  const fields = { title: 'Rehearsal', authorGroupId: groupId };
  post = await publishEvent(
    editor,
    { ...on(3), place: 'Hall', maxParticipants: 1, shifts: [BAR] },
    fields,
  );
  for (const person of [anna, guest]) await answer(person, post);
  await newPushesTo(anna);
});

async function edit(event) {
  post = await publishEvent(editor, { ...post.event, ...event }, post);
}
const cancel = () => editor.call(cancelEvent, { postId: post.id });
const send = (...entries) =>
  editor.call(importCalendar, { groupId, ics: calendarFile(...entries), dryRun: false });

test('a change names all that changed, old and new', async () => {
  await edit({ ...on(7, 14), place: 'Church' });
  const both = `An event has a new time and place\nRehearsal · ${SATURDAY} (before: ${TUESDAY}) · Church (before: Hall)`;
  expect(await newPushesTo(anna)).toEqual([both]);
  expect(await newPushesTo(guest)).toEqual([both]);
  expect(await newPushesTo(editor)).toEqual([]);

  await edit(on(7, 15));
  expect(await newPushesTo(anna)).toEqual([
    'An event has a new time\nRehearsal · Saturday 7 March, 15:00–17:00 (before: 14:00–16:00) · Church',
  ]);
});

test('a free place has its date', async () => {
  await answer(anna, post, false);
  expect(await newPushesTo(guest)).toEqual([
    `A place is free: you are going\nRehearsal · ${TUESDAY} · Hall`,
  ]);
});

test('a helper hears that her shift has moved with its event', async () => {
  await take(anna, post, BAR);
  await edit(on(4));
  expect(await newPushesTo(anna)).toContain(
    'Your shift has a new time\nBar · Rehearsal · Wednesday 4 March, 19:00–20:00 (before: Tuesday 3 March, 19:00–20:00)',
  );
});

test('a block silences neither a change to one’s dates nor the group’s word', async () => {
  await blocks.of(anna.id).doc(editor.id).set({ id: editor.id });
  await cancel();
  expect(await newPushesTo(anna)).toEqual([
    `An event was cancelled\nRehearsal · ${TUESDAY} · Hall`,
  ]);
  await publishEvent(editor, on(9), { authorGroupId: groupId });
  await publishEvent(editor, on(9), {
    title: 'Private',
    visibility: 'groups',
    groupIds: [groupId],
  });
  expect(await newPushesTo(anna)).toEqual([
    expect.stringMatching(/^New post by Club.*\nCard evening$/),
  ]);
});

test('members, and whoever comes to a series, hear once of its added dates', async () => {
  const repeat = { rhythm: 'weekly', until: march(10) };
  const series = await publishEvent(editor, on(3), { authorGroupId: groupId, repeat });
  await answer(guest, series);
  await newPushesTo(anna);
  await editor.call(prolongSeries, { postId: series.id, until: march(31) });
  const added =
    'Dates were added\nCard evening · Tuesday 17 March, 20:00–22:00 · Parish hall · 3 dates in all';
  expect(await newPushesTo(anna)).toEqual([added]);
  expect(await newPushesTo(guest)).toEqual([added]);
});

describe('an import', () => {
  const meeting = { uid: 'm', title: 'Meeting', day: march(10), lines: ['LOCATION:Inn'] };
  const outing = { uid: 'o', title: 'Outing', day: march(14), lines: ['LOCATION:Lake'] };

  test('names each event that it adds or changes', async () => {
    await send(meeting, outing);
    expect(await newPushesTo(anna)).toEqual([
      'Dates were added\nMeeting · Tuesday 10 March · All day · Inn\nOuting · Saturday 14 March · All day · Lake',
    ]);
    await send({ ...meeting, day: march(11) }, { ...outing, lines: ['LOCATION:Hills'] });
    expect(await newPushesTo(anna)).toEqual([
      'Several events have changed\n' +
        'Meeting · Wednesday 11 March · All day (before: Tuesday 10 March · All day) · Inn\n' +
        'Outing · Saturday 14 March · All day · Hills (before: Lake)',
    ]);
    expect(await newPushesTo(guest)).toEqual([]);
  });

  test('counts the events that it has no room to name', async () => {
    const titles = Array.from({ length: MAX_NAMED_DATES + 5 }, (_, index) => `Match ${index}`);
    await send(...titles.map((title) => ({ ...meeting, uid: title, title })));
    await server.runJobs();
    const [{ params }] = await readAll(notifications.of(anna.id).where('kind', '==', 'eventAdded'));
    expect([params.dates.length, params.more]).toEqual([MAX_NAMED_DATES, 5]);
  });
});

describe('a push that is tried again', () => {
  async function pushesLater(person) {
    const first = await newPushesTo(person);
    server.time += HOUR;
    return [...first, ...(await newPushesTo(person))];
  }

  test('offers no place at an event that is off', async () => {
    await duringOutage(() => answer(anna, post, false));
    await cancel();
    expect(await pushesLater(guest)).toEqual([expect.stringMatching(/^An event was cancelled/)]);
  });

  test('offers no place that its reader has given up', async () => {
    await duringOutage(() => answer(anna, post, false));
    await answer(guest, post, false);
    expect(await pushesLater(guest)).toEqual([]);
  });

  test('tells only what no later change has overtaken', async () => {
    await duringOutage(() => edit({ ...on(4), place: 'Church' }));
    await edit(on(7, 14));
    expect(await pushesLater(anna)).toEqual([
      `An event has a new time\nRehearsal · ${SATURDAY} (before: Wednesday 4 March, 20:00–22:00) · Church`,
      `An event has a new place\nRehearsal · ${SATURDAY} · Church (before: Hall)`,
    ]);
  });

  test('outlasts a long outage, but not the event', async () => {
    await duringOutage(() => edit({ place: 'Church' }), 8 * HOUR);
    expect(await pushesLater(anna)).toHaveLength(1);
    await duringOutage(cancel);
    server.time += 3 * DAY;
    expect(await newPushesTo(anna)).toEqual([]);
  });
});

test('attendees hear once that an event is hidden, and on its return what changed meanwhile', async () => {
  const [moderator, target] = [await moderatorOf(village, 'Mona'), targetOf('post', post)];
  await take(anna, post, BAR);
  await reportAll(await threeNeighbours(village), target);
  await hide(moderator, target);
  const hidden = `An event in your agenda was hidden and may not take place\n${TUESDAY}`;
  await edit({ ...on(7, 14), maxParticipants: 2, shifts: [] });
  expect(await newPushesTo(anna)).toEqual([hidden]);
  expect(await newPushesTo(guest)).toEqual([hidden]);

  await release(moderator, target);
  const restored = `An event in your agenda is visible again, and has changed\nRehearsal · ${SATURDAY} (before: ${TUESDAY}) · Hall`;
  expect((await newPushesTo(anna)).sort()).toEqual([
    restored,
    expect.stringMatching(/^This help is no longer/),
  ]);
  expect((await newPushesTo(guest)).sort()).toEqual([
    expect.stringMatching(/^A place is free/),
    restored,
  ]);
});

test('an event that was held back from the start is new, and not visible again', async () => {
  const moderator = await moderatorOf(village, 'Mona');
  await changeWordList(() => ['Löli']);
  const held = await publishEvent(editor, on(9), { title: 'Löli', authorGroupId: groupId });
  await release(moderator, targetOf('post', held));
  expect(await newPushesTo(anna)).toEqual([expect.stringMatching(/^New post by/)]);
});

test.each(['Assembly', 'Concert'])(
  'hiding the %s takes only it out of a notice of several events',
  async (title) => {
    const ics = calendarFile(
      { title: 'Assembly', day: march(10) },
      { title: 'Concert', day: march(12) },
    );
    await editor.call(importCalendar, { groupId, ics });
    await server.runJobs();
    const [date] = (await readAll(posts().where('authorGroupId', '==', groupId))).filter(
      (one) => one.title === title,
    );
    const target = targetOf('post', date);
    await reportAll([anna], target);
    await hide(await moderatorOf(village, 'Mona'), target);
    await server.runJobs();

    const added = await readAll(notifications.of(anna.id).where('kind', '==', 'eventAdded'));
    expect(added.map(({ detail }) => detail)).toEqual([
      title === 'Concert' ? 'Assembly' : 'Concert',
    ]);
    expect(JSON.stringify(added)).not.toContain(title);
  },
);
