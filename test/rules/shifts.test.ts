import { castOfPeople, whoMay } from '../support/rules';
import { refusalOf, server } from '../support/server';
import { GRILL, publishFestival, take } from '../support/shifts';

let people, post;

beforeAll(async () => {
  people = await castOfPeople(await server.foundVillage());
  post = await publishFestival(people.owner, [GRILL], { visibility: 'municipality' });
  await take(people.neighbour, post, GRILL);
});

const helpers = (db) => db.collection('attendance').where('helps', '==', true);

test('who may read an event sees its helpers, and nobody else can join them', async () => {
  expect(await whoMay(people, (db) => helpers(db).where('postId', '==', post.id).get())).toEqual([
    'owner',
    'neighbour',
  ]);
  expect(await refusalOf(take(people.nextDoor, post, GRILL))).toBe('notFound');
});

test('only a person themselves lists everywhere they help', async () => {
  expect(
    await whoMay(people, (db) => helpers(db).where('userId', '==', people.neighbour.id).get()),
  ).toEqual(['neighbour']);
});

test.each([{ 'event.shifts': [] }, { 'event.waitingCount': 0 }, { inHelp: true }])(
  'nobody writes %j',
  async (change) => {
    expect(await whoMay(people, (db) => db.doc(`posts/${post.id}`).update(change))).toEqual([]);
  },
);

test('nobody takes a helper off the list by themselves', async () => {
  const path = `attendance/${post.id}_${people.neighbour.id}`;
  expect(await whoMay(people, (db) => db.doc(path).update({ helps: false }))).toEqual([]);
});
