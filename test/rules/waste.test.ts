import { castOfPeople, whoMay } from '../support/rules';
import { server } from '../support/server';
import { foundZone } from '../support/waste';

let village, people, zoneId;

beforeAll(async () => {
  village = await server.foundVillage();
  people = await castOfPeople(village);
  ({ zoneId } = await foundZone(people.owner, village.balsthal.id));
});

const whoMayChoose = (waste) =>
  whoMay(people, (db) => db.doc(`users/${people.owner.id}`).update({ waste }));

test('the region reads a zone, and no client writes it', async () => {
  const region = ['owner', 'neighbour', 'nextDoor'];
  const zone = (db) => db.doc(`wasteZones/${zoneId}`);
  const list = (db) => db.collection('wasteZones').where('regionId', '==', village.regionId).get();
  expect(await whoMay(people, (db) => zone(db).get())).toEqual(region);
  expect(await whoMay(people, list)).toEqual(region);
  expect(await whoMay(people, (db) => zone(db).update({ pickups: [] }))).toEqual([]);
  expect(await whoMay(people, (db) => zone(db).delete())).toEqual([]);
});

test('only the person chooses their zone, or gives it up', async () => {
  expect(await whoMayChoose({ zoneId, mutedKinds: ['Glass'] })).toEqual(['owner']);
  expect(await whoMayChoose({ zoneId, mutedKinds: [] })).toEqual(['owner']);
  expect(await whoMayChoose(null)).toEqual(['owner']);
});

test.each([
  ['a path as its zone', { zoneId: 'a/b', mutedKinds: [] }],
  ['no kinds', { zoneId: 'a' }],
  ['kinds that are no list', { zoneId: 'a', mutedKinds: 7 }],
  ['an endless kind', { zoneId: 'a', mutedKinds: ['x'.repeat(5000)] }],
  ['a further field', { zoneId: 'a', mutedKinds: [], street: 'Main' }],
])('a choice with %s is denied', async (_, waste) => {
  expect(await whoMayChoose(waste)).toEqual([]);
});
