import { calendarLink } from '@/functions/src/calendars/subscription';
import { posts } from '@/functions/src/core/collections';
import { answer, publishEvent } from '../support/events';
import { castOfPeople, clientOf, whoMay } from '../support/rules';
import { server } from '../support/server';
import { CAKE, publishFestival, take } from '../support/shifts';

let people;

beforeAll(async () => {
  people = await castOfPeople(await server.foundVillage());
});

async function acceptedByNeighbour(fields) {
  const post = await publishEvent(people.owner, {}, fields);
  await answer(people.neighbour, post);
  return post.id;
}

const whoMayList = (postId, state = 'accepted') =>
  whoMay(people, (db) =>
    db
      .collection('attendance')
      .where('postId', '==', postId)
      .where('state', '==', state)
      .orderBy('updatedAt')
      .get(),
  );

test.each([
  ['municipality', ['owner', 'neighbour']],
  ['region', ['owner', 'neighbour', 'nextDoor']],
])('the answers to an event for the %s are read by %j', async (visibility, readers) => {
  expect(await whoMayList(await acceptedByNeighbour({ visibility }))).toEqual(readers);
});

test('only the organiser learns who declined, even of a helper', async () => {
  const post = await publishFestival(people.owner, [CAKE]);
  await answer(people.neighbour, post, false);
  const path = `attendance/${post.id}_${people.neighbour.id}`;
  const unfiltered = (db) => db.collection('attendance').where('postId', '==', post.id).get();

  expect(await whoMayList(post.id, 'declined')).toEqual(['owner']);
  expect(await whoMay(people, unfiltered)).toEqual(['owner']);
  expect(await whoMay(people, (db) => db.doc(path).get())).toEqual(['owner', 'neighbour']);
  expect(await whoMay(people, (db) => db.doc(`signUps/${post.id}`).get())).toEqual(['owner']);

  for (const act of [
    () => take(people.neighbour, post, CAKE),
    () => answer(people.neighbour, post, false),
  ]) {
    await act();
    expect((await clientOf(people.nextDoor).doc(path).get()).data()).toMatchObject({
      helps: true,
      state: null,
    });
  }
});

test('the answers to a hidden event are left to its author', async () => {
  const postId = await acceptedByNeighbour();
  await posts().doc(postId).update({ status: 'hidden', audiences: [] });
  expect(await whoMayList(postId)).toEqual(['owner']);
});

test('only the person themselves can list where they are going', async () => {
  await acceptedByNeighbour();
  const { id } = people.neighbour;
  const listed = (db) => db.collection('attendance').where('userId', '==', id).get();
  expect(await whoMay(people, listed)).toEqual(['neighbour']);
  expect(await whoMay(people, (db) => db.doc(`ownAnswers/${id}`).get())).toEqual(['neighbour']);
});

test('no client writes an answer or a count', async () => {
  const postId = await acceptedByNeighbour();
  const path = `attendance/${postId}_${people.neighbour.id}`;
  for (const write of [
    (db, person) => db.collection('attendance').add({ postId, userId: person?.id ?? '' }),
    (db) => db.doc(path).update({ state: 'declined' }),
    (db) => db.doc(path).delete(),
    (db) => db.doc(`ownAnswers/${people.neighbour.id}`).update({ events: {} }),
    (db) => db.doc(`posts/${postId}`).update({ 'event.acceptedCount': 0 }),
  ]) {
    expect(await whoMay(people, write)).toEqual([]);
  }
});

test('no client reads a feed key', async () => {
  await people.owner.call(calendarLink, {});
  expect(await whoMay(people, (db) => db.doc(`feedKeys/user_${people.owner.id}`).get())).toEqual(
    [],
  );
});
