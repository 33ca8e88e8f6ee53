import { between } from '@/dev/demo/weekdays';
import { HOUR } from '@/domain/durations';
import { calendarFeed, calendarLink } from '@/functions/src/calendars/subscription';
import { posts, users } from '@/functions/src/core/collections';
import { enqueue } from '@/functions/src/core/jobs';
import { transact } from '@/functions/src/core/transaction';
import { attendanceRef } from '@/functions/src/events/attendance';
import { cancelEvent } from '@/functions/src/events/cancelEvent';
import { releasePlaces } from '@/functions/src/events/releasePlaces';
import { deletePost } from '@/functions/src/posts/deletePost';
import { answer, entriesIn, publishEvent, signUpsOf } from '../support/events';
import { admit, foundGroup } from '../support/groups';
import { datesOf, evening, publishSeries } from '../support/series';
import { read, refusalOf, server } from '../support/server';
import { CAKE, GRILL, publishFestival, take } from '../support/shifts';

const PROMOTED = 'A place is free: you are helping';

let village, host, anna, beat, post;

beforeEach(async () => {
  village = await server.foundVillage();
  [host, anna, beat] = await Promise.all([
    village.resident('Hans'),
    village.resident('Anna', village.matzendorf),
    village.resident('Beat'),
  ]);
  post = await publishFestival(host, [GRILL, CAKE]);
  for (const person of [anna, beat]) await take(person, post, GRILL);
});

const edit = (event, fields) =>
  publishEvent(host, { ...post.event, ...event }, { ...post, ...fields });
const answerOf = (person) => read(attendanceRef(post.id, person.id));
const stored = () => server.runJobs().then(() => read(posts().doc(post.id)));
const atGrill = () =>
  server.runJobs().then(async () => (await signUpsOf(post)).shifts.grill.acceptedIds);
const inHelp = async () => (await stored()).inHelp;

describe('places', () => {
  test('withdrawing, even twice at once, gives the shift to who waits and tells them once', async () => {
    expect([await take(anna, post, GRILL), await take(beat, post, GRILL)]).toEqual([
      'accepted',
      'waitlisted',
    ]);
    await Promise.all([take(anna, post, GRILL, false), take(anna, post, GRILL, false)]);
    expect(await atGrill()).toEqual([beat.id]);
    expect(await server.pushesTo(beat)).toEqual([PROMOTED]);
  });

  test('the organiser hears of a withdrawal once, and only if it leaves a place open', async () => {
    await take(anna, post, GRILL, false);
    expect(await server.pushesTo(host)).toEqual([]);
    await Promise.all([take(beat, post, GRILL, false), take(beat, post, GRILL, false)]);
    expect(await server.pushesTo(host)).toEqual(['Someone has withdrawn: a helper is missing']);
    expect(server.pushes.at(-1).payload.body).toMatch(/^Grill · Festival · .*18:00.+20:00$/);
  });

  test('needing more people promotes, and needing fewer turns nobody out', async () => {
    await edit({ shifts: [{ ...GRILL, needed: 2 }] });
    await edit({ shifts: [GRILL] });
    expect(await atGrill()).toEqual([anna.id, beat.id]);
  });

  test('a shift and an answer to the event leave each other alone', async () => {
    expect(await answerOf(anna)).toMatchObject({ state: null, helps: true });
    await Promise.all([answer(host, post), take(host, post, CAKE)]);
    expect(await answerOf(host)).toMatchObject({ state: 'accepted', helps: true });
    await take(host, post, CAKE, false);
    expect(await answerOf(host)).toMatchObject({ state: 'accepted', helps: false });
  });

  test('are freed when the event is no longer for the helper', async () => {
    await edit({}, { visibility: 'municipality' });
    expect([await atGrill(), await answerOf(anna)]).toEqual([[beat.id], undefined]);
  });

  test('are freed when the account is gone, which leaves no trace of it', async () => {
    await users().doc(anna.id).delete();
    await transact(async (tx) => enqueue(tx, releasePlaces, { userId: anna.id }));
    expect(JSON.stringify([await stored(), await signUpsOf(post)])).not.toContain(anna.id);
    expect(await server.pushesTo(beat)).toEqual([PROMOTED]);
  });

  test('cannot be taken in a shift that is gone, over or called off', async () => {
    server.time = post.event.startsAt;
    expect(await refusalOf(take(host, post, { id: 'bar' }))).toBe('shiftGone');
    expect(await refusalOf(take(host, post, GRILL))).toBe('shiftOver');
    await host.call(cancelEvent, { postId: post.id });
    expect(await refusalOf(take(host, post, CAKE))).toBe('eventCancelled');
  });
});

test.each([
  [{ label: ' ' }, 'required'],
  [{ needed: 0 }, 'neededInvalid'],
  [{ hours: between(20, 18) }, 'endBeforeStart'],
  [{ hours: between(-200, -198) }, 'shiftTooFar'],
  [{ hours: between(198, 200) }, 'shiftTooFar'],
  [{ id: CAKE.id }, 'invalidInput'],
])('a shift with %j is refused', async (fields, code) => {
  expect(await refusalOf(edit({ shifts: [{ ...GRILL, ...fields }, CAKE] }))).toBe(code);
});

test.each([
  ['Your shift has a new time', () => edit({ shifts: [{ ...GRILL, hours: between(17, 19) }] })],
  ['This help is no longer needed', () => edit({ shifts: [CAKE] })],
  ['An event was cancelled', () => host.call(deletePost, { postId: post.id })],
])('a helper hears "%s"', async (headline, change) => {
  await change();
  expect(await server.pushesTo(anna)).toEqual([headline]);
});

test('a helper hears of the event and of her shift when the two move together', async () => {
  await edit(evening(8));
  expect((await server.pushesTo(anna)).sort()).toEqual([
    'An event has a new time',
    'Your shift has a new time',
  ]);
});

describe('under Help', () => {
  test('an event stands while a place is open', async () => {
    const seen = [await inHelp()];
    await take(anna, post, CAKE);
    seen.push(await inHelp());
    await take(anna, post, CAKE, false);
    seen.push(await inHelp());
    await host.call(cancelEvent, { postId: post.id });
    expect([...seen, await inHelp()]).toEqual([true, false, true, false]);
  });

  test('it goes when the last open shift is over, though the event goes on', async () => {
    await edit({ shifts: [{ ...GRILL, needed: 5 }, CAKE] });
    await take(anna, post, CAKE);
    server.time = post.event.startsAt - 1;
    expect(await inHelp()).toBe(true);
    server.time += 1;
    expect(await inHelp()).toBe(false);
  });

  test('it goes when the event is over and nobody ever signed up', async () => {
    post = await publishFestival(host, [CAKE]);
    server.time = post.event.endsAt;
    expect(await inHelp()).toBe(false);
  });

  test('a series stands once, with its next date that lacks people', async () => {
    const series = await publishSeries(host, { shifts: [GRILL] });
    const flags = async () =>
      (await server.runJobs().then(() => datesOf(series))).map((date) => date.inHelp);
    expect(await flags()).toEqual([true, false, false, false]);
    await take(anna, series, GRILL);
    expect(await flags()).toEqual([false, true, false, false]);
    server.time = evening(14).startsAt;
    expect(await flags()).toEqual([false, false, true, false]);
  });
});

test('a shift added to all later dates leaves them their own shifts and helpers', async () => {
  post = await publishSeries(host);
  const [, second] = await datesOf(post);
  await edit({ ...evening(14), shifts: [CAKE] }, { id: second.id });
  await take(anna, second, CAKE);
  await edit({ shifts: [GRILL] }, { andFollowing: true });
  const rosters = (await datesOf(post)).map(({ event }) =>
    event.shifts.map(({ label, acceptedCount }) => `${label} ${acceptedCount}`).join(),
  );
  expect(rosters).toEqual(['Grill 0', 'Cake 1,Grill 0', 'Grill 0', 'Grill 0']);
});

test('the subscription has a shift that one holds, and moves it with its event', async () => {
  async function subscribed(person) {
    const { url } = await person.call(calendarLink, {});
    const entries = entriesIn((await calendarFeed.answer(server.services, url)).body);
    return entries.map(({ uid, summary, sequence, dtstart }) => [
      uid,
      summary,
      sequence,
      Date.parse(dtstart),
    ]);
  }
  const entry = [`${post.id}.grill`, 'Grill · Festival'];
  expect(await subscribed(anna)).toEqual([[...entry, '0', evening(7).startsAt - 2 * HOUR]]);
  const waiting = await calendarFeed.answer(
    server.services,
    (await beat.call(calendarLink, {})).url,
  );
  expect(entriesIn(waiting.body)).toMatchObject([{ status: 'TENTATIVE' }]);

  await edit({ ...evening(200), shifts: null });
  expect(await subscribed(anna)).toEqual([[...entry, '1', evening(200).startsAt - 2 * HOUR]]);
  await server.runJobs();
  expect(await answerOf(anna)).toMatchObject({ endsAt: evening(200).endsAt });
});

test('an internal event cannot be made public once a member has a shift in it', async () => {
  const { id } = await foundGroup(host);
  await admit(host, id, anna);
  post = await publishFestival(host, [CAKE], { visibility: 'groupInternal', groupIds: [id] });
  await take(anna, post, CAKE);
  expect(await refusalOf(edit({}, { visibility: 'region' }))).toBe('audienceLocked');
});
