import { FieldValue } from 'firebase-admin/firestore';
import { admit } from '@/dev/demo/members';
import { audience } from '@/domain/accounts/audiences';
import { DAY } from '@/domain/durations';
import { exportCalendar } from '@/functions/src/calendars/exportCalendar';
import { feedKeyOf } from '@/functions/src/calendars/feedKeys';
import { calendarFeed, calendarLink } from '@/functions/src/calendars/subscription';
import { posts, users } from '@/functions/src/core/collections';
import { cancelEvent } from '@/functions/src/events/cancelEvent';
import { answer, entriesIn, publishEvent } from '../support/events';
import { foundGroup } from '../support/groups';
import { refusalOf, server } from '../support/server';

const at = Date.parse;
const NIGHT = { startsAt: at('2027-03-27T20:00+01:00'), endsAt: at('2027-03-28T04:00+02:00') };

let village, host, anna, url;

beforeEach(async () => {
  server.time = at('2027-03-01');
  village = await server.foundVillage();
  [host, anna] = await Promise.all([village.resident('Hans'), village.resident('Anna')]);
  ({ url } = await anna.call(calendarLink, {}));
});

const announced = (event, fields) => publishEvent(host, { ...NIGHT, ...event }, fields);
const fetchFeed = (address = url, etag) => calendarFeed.answer(server.services, address, etag);
const subscribed = async () => entriesIn((await fetchFeed()).body);
const exported = async (input = {}) => entriesIn((await anna.call(exportCalendar, input)).text);

async function accepted(event, fields) {
  const post = await announced(event, fields);
  await answer(anna, post);
  return post;
}

test('the export has one entry for each accepted event, and none for any other', async () => {
  const going = await accepted();
  await answer(anna, await accepted(), false);
  const full = await announced({ maxParticipants: 1 });
  for (const person of [host, anna]) await answer(person, full);
  expect(await exported()).toMatchObject([
    { uid: going.id, summary: 'Card evening', location: 'Parish hall' },
  ]);
});

test('a night in which the clocks change keeps its times through three edits', async () => {
  const post = await accepted();
  for (const title of ['One', 'Two', 'Three']) await announced({}, { id: post.id, title });
  expect(await exported()).toMatchObject([
    { summary: 'Three', dtstart: '2027-03-27T19:00:00Z', dtend: '2027-03-28T02:00:00Z' },
  ]);
});

test('all day from 15 to 17 May is three days', async () => {
  const days = { startsAt: at('2027-05-15T00:00+02:00'), endsAt: at('2027-05-18T00:00+02:00') };
  await accepted({ ...days, allDay: true });
  expect(await exported()).toMatchObject([{ dtstart: '2027-05-15', dtend: '2027-05-18' }]);
});

test('texts come back as they were typed', async () => {
  const place = 'Saal "Kreuz"; 1. Stock, links\nEND:VEVENT\nC:\\neu';
  const title = `Fête ${'👩‍🌾é'.repeat(25)}`;
  await accepted({ place }, { title, body: place });
  expect(await exported()).toMatchObject([{ summary: title, location: place, description: place }]);
});

test('one event can be exported by whoever may read it', async () => {
  const { id: postId } = await announced({}, { visibility: 'municipality' });
  expect(await exported({ postId })).toMatchObject([{ uid: postId }]);
  const max = await village.resident('Max', village.matzendorf);
  expect(await refusalOf(max.call(exportCalendar, { postId }))).toBe('notFound');
});

test('the feed answers 304 until an event moves, and then has it under the same UID', async () => {
  const { id } = await accepted();
  const { headers, body } = await fetchFeed();
  expect(entriesIn(body)).toMatchObject([{ uid: id, sequence: '0' }]);
  server.time += DAY;
  await answer(host, { id });
  expect(await fetchFeed(url, headers.ETag)).toMatchObject({ status: 304, body: '' });

  await announced({ startsAt: at('2027-03-27T20:00Z') }, { id });
  expect(entriesIn((await fetchFeed(url, headers.ETag)).body)).toMatchObject([
    { uid: id, dtstart: '2027-03-27T20:00:00Z', sequence: '1' },
  ]);
  await host.call(cancelEvent, { postId: id });
  expect(await subscribed()).toMatchObject([{ uid: id, status: 'CANCELLED', sequence: '2' }]);
});

test('a hidden event leaves the feed and the export at once', async () => {
  const { id } = await accepted();
  await posts().doc(id).update({ status: 'hidden', audiences: [] });
  expect([await subscribed(), await exported()]).toEqual([[], []]);
});

test('a group’s events are in its members’ feeds, and only while they are members', async () => {
  const members = audience.group(`choir-${anna.id}`);
  await users()
    .doc(anna.id)
    .update({ audiences: FieldValue.arrayUnion(members) });
  for (const { id } of [await accepted(), await announced()]) {
    await posts()
      .doc(id)
      .update({ audiences: [members] });
  }
  expect([(await subscribed()).length, (await exported()).length]).toEqual([2, 1]);

  await users()
    .doc(anna.id)
    .update({ audiences: FieldValue.arrayRemove(members) });
  expect([await subscribed(), await exported()]).toEqual([[], []]);
});

test('the feed has a waitlisted event as tentative, and drops a club date that was declined', async () => {
  const { id: groupId } = await foundGroup(host);
  await admit(host, groupId, anna);
  const forClub = { authorGroupId: groupId, visibility: 'groups' };
  await announced({}, { ...forClub, title: 'Unanswered' });
  await answer(anna, await announced({}, { ...forClub, title: 'Declined' }), false);
  const full = await announced({ maxParticipants: 1 }, { title: 'Full' });
  for (const person of [host, anna]) await answer(person, full);
  const statuses = async () =>
    Object.fromEntries((await subscribed()).map(({ summary, status }) => [summary, status]));

  expect(await statuses()).toEqual({ Unanswered: 'CONFIRMED', Full: 'TENTATIVE' });
  expect(await exported()).toEqual([]);
  await answer(host, full, false);
  expect(await statuses()).toEqual({ Unanswered: 'CONFIRMED', Full: 'CONFIRMED' });
});

test('the link stays the same until it is replaced', async () => {
  expect(await anna.call(calendarLink, {})).toEqual({ url });
  const replaced = await anna.call(calendarLink, { rotate: true });
  expect((await fetchFeed(replaced.url)).status).toBe(200);
  expect((await fetchFeed(url)).status).toBe(404);
});

test('an unknown key, a key of another kind and a deleted account get the same 404', async () => {
  const groupKey = await feedKeyOf({ kind: 'group', ownerId: host.id }, false);
  await users().doc(anna.id).update({ phoneVerified: false });
  for (const path of ['/', '/abc/agenda.ics', `/${groupKey}/agenda.ics`, url]) {
    expect(await fetchFeed(path)).toMatchObject({ status: 404, body: '' });
  }
});
