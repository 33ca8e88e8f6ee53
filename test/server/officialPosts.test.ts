import { notifications, users } from '@/functions/src/core/collections';
import { STEP_SIZE } from '@/functions/src/core/paging';
import { transact } from '@/functions/src/core/transaction';
import { setOfficial } from '@/functions/src/groups/setOfficial';
import { deletePost } from '@/functions/src/posts/deletePost';
import { readRegion } from '@/functions/src/regions/lookUp';
import { officialSource } from '@/lib/api/posts';
import { edit } from '../support/edits';
import { admit, foundGroup } from '../support/groups';
import { rowsOf, takePhoneOf } from '../support/lists';
import { newPushesTo } from '../support/pushes';
import { whoMay } from '../support/rules';
import { read, readAll, server } from '../support/server';
import { publish } from '../support/village';

const OFFICIAL = 'Official: Council';

let village, clerk, council, anna, max;

beforeEach(async () => {
  // The night that follows is the one in which summer time begins.
  server.time = Date.parse('2037-03-28T12:00+01:00');
  village = await server.foundVillage();
  clerk = await village.resident('Sandra');
  anna = await village.resident('Anna');
  max = await village.resident('Max', village.matzendorf);
  council = await foundGroup(clerk, { name: 'Council', kind: 'institution' });
  await setOfficial(council.id, village.balsthal.id);
});

const notice = (fields) => publish(clerk, { authorGroupId: council.id, ...fields });

test('residents hear of it once unless they switch it off, and members elsewhere as usual', async () => {
  const [quiet, keen] = [await village.resident('Quirin'), await village.resident('Kim')];
  const neighbour = await village.resident('Nora', village.matzendorf);
  const switchOff = (db) => db.doc(`users/${quiet.id}`).update({ wantsOfficialPosts: false });
  expect(await whoMay({ anna, quiet }, switchOff)).toEqual(['quiet']);
  await users().doc(keen.id).update({ wantsLocalPosts: true });
  for (const member of [keen, max]) await admit(clerk, council.id, member);
  await server.runJobs();
  server.pushes = [];

  await notice();
  expect(await server.pushesTo(anna)).toEqual([OFFICIAL]);
  expect(await server.pushesTo(keen)).toEqual([OFFICIAL]);
  expect(await server.pushesTo(max)).toEqual(['New post by Council']);
  for (const person of [quiet, neighbour, clerk]) expect(await server.pushesTo(person)).toEqual([]);
});

test('the council’s request for help is told once, also with official posts off', async () => {
  const quiet = await village.resident('Quirin');
  await users().doc(quiet.id).update({ wantsOfficialPosts: false });
  await notice({ type: 'helpSeek' });
  expect(await server.pushesTo(anna)).toEqual([OFFICIAL]);
  expect(await server.pushesTo(quiet)).toEqual(['Council is asking for help']);
});

test('what the council says to its members is no official notice', async () => {
  await notice({ visibility: 'groups' });
  expect(await server.pushesTo(anna)).toEqual([]);
});

test('at night it is listed at once, and pushed at seven if it still stands', async () => {
  server.time = Date.parse('2037-03-28T21:00+01:00');
  const [, mistake] = [await notice(), await notice()];
  expect(await server.pushesTo(anna)).toEqual([]);
  expect(await readAll(notifications.of(anna.id))).toHaveLength(2);
  await clerk.call(deletePost, { postId: mistake.id });
  server.time = Date.parse('2037-03-29T06:59+02:00');
  expect(await server.pushesTo(anna)).toEqual([]);
  server.time = Date.parse('2037-03-29T07:00+02:00');
  expect(await server.pushesTo(anna)).toEqual([OFFICIAL]);
});

test('a title that is corrected overnight is listed and pushed as corrected', async () => {
  server.time = Date.parse('2037-03-28T22:00+01:00');
  const post = await notice({ title: 'No water on Monday' });
  await server.runJobs();
  await edit(clerk, post, { title: 'No water on Tuesday' });
  server.time = Date.parse('2037-03-29T07:00+02:00');
  expect(await newPushesTo(anna)).toEqual([`${OFFICIAL}\nNo water on Tuesday`]);
  expect(await readAll(notifications.of(anna.id))).toMatchObject([
    { detail: 'No water on Tuesday' },
  ]);
});

test('a post that is taken back to the members leaves everyone else’s list, however many they are', async () => {
  await admit(clerk, council.id, max);
  const post = await notice();
  await server.runJobs();
  await transact(async (tx) => {
    for (let count = 0; count < STEP_SIZE; count += 1)
      tx.set(notifications.of(anna.id).doc(), { postId: post.id });
  });
  await edit(clerk, post, { visibility: 'groups' });
  await server.runJobs();
  const { docs } = await notifications.all().where('postId', '==', post.id).get();
  expect(docs.map(({ ref }) => ref.parent.parent.id)).toEqual([max.id]);
});

test('the Official chip lists what the person may read of official groups', async () => {
  await publish(anna);
  await notice({ title: 'Regional' });
  await notice({ title: 'Local', visibility: 'municipality' });
  async function titlesFor(person) {
    takePhoneOf(person);
    const account = {
      user: await read(users().doc(person.id)),
      region: await readRegion(village.regionId),
    };
    return (await rowsOf(officialSource(account))).map(({ title }) => title).sort();
  }
  expect(await titlesFor(anna)).toEqual(['Local', 'Regional']);
  expect(await titlesFor(max)).toEqual(['Regional']);
});
