import { DAY, HOUR } from '@/domain/durations';
import { dayOf, wholeDay } from '@/domain/time/days';
import { posts, profiles, users } from '@/functions/src/core/collections';
import { enqueue } from '@/functions/src/core/jobs';
import { transact } from '@/functions/src/core/transaction';
import { attendance } from '@/functions/src/events/attendance';
import { cancelEvent } from '@/functions/src/events/cancelEvent';
import { releasePlaces } from '@/functions/src/events/releasePlaces';
import { restampBylines } from '@/functions/src/people/restampBylines';
import { deletePost } from '@/functions/src/posts/deletePost';
import { answer, publishEvent, signUpsOf } from '../support/events';
import { admit, foundGroup } from '../support/groups';
import { dismiss, moderatorOf, reportAll, targetOf, threeNeighbours } from '../support/moderation';
import { read, readAll, refusalOf, server } from '../support/server';

const PROMOTED = 'A place is free: you are going';
const CANCELLED = 'An event was cancelled';

let village, host, anna, beat, cleo, post;

beforeEach(async () => {
  village = await server.foundVillage();
  const names = ['Hans', 'Anna', 'Beat', 'Cleo'];
  [host, anna, beat, cleo] = await Promise.all(names.map((name) => village.resident(name)));
  post = await publishEvent(host, { maxParticipants: 1 });
  for (const person of [anna, beat, cleo]) await answer(person, post);
});

const stored = async () => ({
  ...(await signUpsOf(post)),
  ...(await read(posts().doc(post.id))).event,
});
const edit = (event, fields) =>
  publishEvent(host, { ...post.event, ...event }, { ...post, ...fields });

async function answers() {
  const all = await readAll(attendance().where('postId', '==', post.id));
  return Object.fromEntries(all.map(({ authorName, state }) => [authorName.split(' ')[0], state]));
}

async function runJob(kind, person) {
  await transact(async (tx) => enqueue(tx, kind, { userId: person.id }));
  await server.runJobs();
}

describe('the waitlist', () => {
  test('accepting again costs nobody their place or their turn', async () => {
    expect([await answer(anna, post), await answer(beat, post)]).toEqual([
      'accepted',
      'waitlisted',
    ]);
    expect(await stored()).toMatchObject({ acceptedCount: 1, waitingIds: [beat.id, cleo.id] });
  });

  test('a decline, even sent twice at once, promotes one person and tells them once', async () => {
    await Promise.all([answer(anna, post, false), answer(anna, post, false)]);
    expect(await answers()).toEqual({ Anna: 'declined', Beat: 'accepted', Cleo: 'waitlisted' });
    expect(await server.pushesTo(beat)).toEqual([PROMOTED]);
    expect(await server.pushesTo(cleo)).toEqual([]);
  });

  test('of those who accept at once, only as many attend as there are places', async () => {
    post = await publishEvent(host, { maxParticipants: 2 });
    const states = await Promise.all([host, anna, beat, cleo].map((one) => answer(one, post)));
    expect(states.sort()).toEqual(['accepted', 'accepted', 'waitlisted', 'waitlisted']);
  });

  test('a raised maximum promotes, and a lowered one turns nobody out', async () => {
    await edit({ maxParticipants: 2 });
    await edit({ maxParticipants: 1 });
    expect((await stored()).acceptedIds).toEqual([anna.id, beat.id]);
    await answer(anna, post, false);
    expect(await answers()).toEqual({ Anna: 'declined', Beat: 'accepted', Cleo: 'waitlisted' });
    expect(await server.pushesTo(beat)).toEqual([PROMOTED]);
  });

  test('someone suspended can give a place up, and cannot take one', async () => {
    await users().doc(anna.id).update({ suspended: true });
    expect(await answer(anna, post, false)).toBe('declined');
    expect(await refusalOf(answer(anna, post))).toBe('suspended');
  });

  test('an event takes answers while it runs, and none once it is over', async () => {
    server.time = post.event.startsAt + HOUR;
    expect(await answer(host, post)).toBe('waitlisted');
    server.time = post.event.endsAt;
    expect(await refusalOf(answer(anna, post, false))).toBe('eventOver');
  });
});

describe('changes', () => {
  test.each([
    [{ startsAt: 1000 }, 'timeNotInFuture'],
    [{ endsAt: Date.now() }, 'endBeforeStart'],
    [{ endsAt: Date.now() + 400 * DAY }, 'eventTooLong'],
    [{ maxParticipants: 0 }, 'maximumInvalid'],
    [{ place: ' ' }, 'required'],
  ])('%j is refused as %s', async (event, code) => {
    expect(await refusalOf(edit(event))).toBe(code);
  });

  test('a new title tells nobody, and is allowed after the start', async () => {
    server.time = post.event.startsAt + HOUR;
    await edit({}, { title: 'Cards and cake' });
    expect(await stored()).toMatchObject({ ...post.event, sequence: 0 });
    expect(await server.pushesTo(anna)).toEqual([]);
  });

  test('a move tells those attending or waiting, and keeps it in their agendas', async () => {
    await answer(cleo, post, false);
    const endsAt = post.event.endsAt + DAY;
    await edit({ startsAt: post.event.startsAt + DAY, endsAt });
    expect(await server.pushesTo(anna)).toEqual(['An event has a new time']);
    expect(await server.pushesTo(beat)).toEqual(['An event has a new time']);
    expect(await server.pushesTo(cleo)).toEqual([]);
    expect(await readAll(attendance().where('userId', '==', beat.id))).toMatchObject([{ endsAt }]);
  });

  test('a notice says the new time, in the language of its reader', async () => {
    await users().doc(beat.id).update({ language: 'fr' });
    await edit({ startsAt: Date.UTC(2037, 4, 1, 17), endsAt: Date.UTC(2037, 4, 1, 19) });
    await server.runJobs();
    const bodyFor = ({ id }) => server.pushes.find(({ to }) => to === id).payload.body;
    expect(bodyFor(anna)).toMatch(
      /^Card evening · Friday,? 1 May 2037, 19:00–21:00 \(before: .+\) · Parish hall$/,
    );
    expect(bodyFor(beat)).toMatch(
      /^Card evening · vendredi 1er mai 2037, 19:00–21:00 \(auparavant.+\) · Parish hall$/,
    );
  });

  test('only the author cancels, and a cancelled event stays so and promotes nobody', async () => {
    const cancelAs = (person) => person.call(cancelEvent, { postId: post.id });
    expect(await refusalOf(cancelAs(anna))).toBe('forbidden');
    await cancelAs(host);
    await cancelAs(host);
    await edit({ maxParticipants: 5 });
    expect(await refusalOf(answer(host, post))).toBe('eventCancelled');
    expect(await server.pushesTo(beat)).toEqual([CANCELLED]);
  });

  test('deleting an event tells its people and removes their answers', async () => {
    await host.call(deletePost, { postId: post.id });
    expect(await server.pushesTo(anna)).toEqual([CANCELLED]);
    expect(await answers()).toEqual({});
  });

  test('an internal event that a member attends cannot be made public', async () => {
    const groupIds = [(await foundGroup(host)).id];
    post = await publishEvent(host, {}, { visibility: 'groupInternal', groupIds });
    await answer(host, post);
    expect(await refusalOf(edit({}, { visibility: 'region' }))).toBe('audienceLocked');
  });

  test('a changed name reaches the list of those coming', async () => {
    await profiles().doc(anna.id).update({ firstName: 'Annina' });
    await runJob(restampBylines, anna);
    expect(await answers()).toMatchObject({ Annina: 'accepted' });
  });
});

describe('members of a group', () => {
  let groupId;

  beforeEach(async () => {
    groupId = (await foundGroup(host)).id;
    for (const member of [anna, beat]) await admit(host, groupId, member);
  });

  test.each([
    ['its own for members', () => ({ authorGroupId: groupId, visibility: 'groups' })],
    ['its own in public', () => ({ authorGroupId: groupId, visibility: 'region' })],
    ['in its forum', () => ({ visibility: 'groupInternal', groupIds: [groupId] })],
  ])('hear once of each change to an event, %s, answered or not', async (_, addressing) => {
    post = await publishEvent(host, {}, addressing());
    await answer(anna, post);
    await server.runJobs();
    server.pushes = [];

    await edit({ endsAt: post.event.endsAt + HOUR });
    await server.runJobs();
    await host.call(cancelEvent, { postId: post.id });
    for (const member of [anna, beat]) {
      expect(await server.pushesTo(member)).toEqual(['An event has a new time', CANCELLED]);
    }
    expect([await server.pushesTo(host), await server.pushesTo(cleo)]).toEqual([[], []]);
  });
});

describe('losing access', () => {
  test.each([
    ['moved away', () => users().doc(anna.id).update({ audiences: [] })],
    ['is gone', () => users().doc(anna.id).delete()],
  ])('the place of someone who %s goes to the next', async (_, loseAccess) => {
    await loseAccess();
    await runJob(releasePlaces, anna);
    expect(await answers()).toEqual({ Beat: 'accepted', Cleo: 'waitlisted' });
    expect(await server.pushesTo(beat)).toEqual([PROMOTED]);
  });

  test('leaving a past event promotes nobody', async () => {
    server.time = post.event.endsAt;
    await users().doc(anna.id).delete();
    await runJob(releasePlaces, anna);
    expect(await stored()).toMatchObject({ acceptedIds: [], waitingIds: [beat.id, cleo.id] });
  });

  test('a hidden event keeps its answers and takes no new one', async () => {
    await posts().doc(post.id).update({ status: 'hidden', audiences: [] });
    await runJob(releasePlaces, anna);
    expect((await stored()).acceptedIds).toEqual([anna.id]);
    expect(await refusalOf(answer(host, post))).toBe('notFound');
  });

  test('a cancellation while it is hidden is told once it is restored', async () => {
    const [mona, target] = [await moderatorOf(village, 'Mona'), targetOf('post', post)];
    await reportAll(await threeNeighbours(village), target);
    await host.call(cancelEvent, { postId: post.id });
    const hidden = 'An event in your agenda was hidden and may not take place';
    expect(await server.pushesTo(anna)).toEqual([hidden]);

    await dismiss(mona, target);
    expect(await server.pushesTo(anna)).toEqual([hidden, CANCELLED]);
  });

  test('narrowing an event frees the places of those it shuts out', async () => {
    const max = await village.resident('Max', village.matzendorf);
    post = await publishEvent(host, { maxParticipants: 1 });
    for (const person of [max, anna]) await answer(person, post);
    await edit({}, { visibility: 'municipality' });
    await server.runJobs();
    expect(await answers()).toEqual({ Anna: 'accepted' });
    expect(await refusalOf(answer(max, post))).toBe('notFound');
  });
});

test('an all-day event can be for today, but not for yesterday', async () => {
  const on = (day) => refusalOf(publishEvent(host, { ...wholeDay(day), allDay: true }));
  expect(await on(server.time)).toBe('not refused');
  expect(await on(dayOf(server.time, -1))).toBe('timeNotInFuture');
});
