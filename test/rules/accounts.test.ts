import { notifications } from '@/functions/src/core/collections';
import { pushTokenRef, registerPushToken } from '@/functions/src/notifications/pushTokens';

import { castOfPeople, whoMay } from '../support/rules';
import { server } from '../support/server';

let village, people, own;

beforeAll(async () => {
  village = await server.foundVillage();
  people = await castOfPeople(village);
  own = people.owner.id;
});

const whoMayRead = (path) => whoMay(people, (db) => db.doc(path).get());
const whoMayUpdate = (path, changes) => whoMay(people, (db) => db.doc(path).update(changes));
const whoMaySet = (path, data) => whoMay(people, (db) => db.doc(path).set(data));
const whoMayDelete = (path) => whoMay(people, (db) => db.doc(path).delete());

test('anyone reads regions and municipalities, and nobody writes them', async () => {
  for (const path of [`regions/${village.regionId}`, `municipalities/${village.balsthal.id}`]) {
    expect(await whoMayRead(path)).toEqual(Object.keys(people));
    expect(await whoMayUpdate(path, { name: 'Mine' })).toEqual([]);
  }
});

describe('a user document', () => {
  test('is read by its owner, and never listed, created or deleted', async () => {
    expect(await whoMayRead(`users/${own}`)).toEqual(['owner']);
    expect(await whoMay(people, (db) => db.collection('users').get())).toEqual([]);
    expect(await whoMayDelete(`users/${own}`)).toEqual([]);
    const selfMade = (db) => db.doc('users/new').set({ phoneVerified: true });
    expect(await whoMay({ newcomer: { id: 'new' } }, selfMade)).toEqual([]);
  });

  test('takes settings from its owner', async () => {
    const settings = {
      language: 'fr',
      defaultVisibility: 'municipality',
      wantsLocalPosts: true,
      selectedMunicipalityIds: [village.balsthal.id],
    };
    expect(await whoMayUpdate(`users/${own}`, settings)).toEqual(['owner']);
  });

  test.each([
    { role: 'moderator' },
    { firstName: 'Someone' },
    { audiences: ['group:board'] },
    { suspended: true },
    { groups: { board: { role: 'owner' } } },
    { language: 'xx' },
    { wantsLocalPosts: 'yes' },
    { selectedMunicipalityIds: [] },
  ])('refuses %j', async (changes) => {
    expect(await whoMayUpdate(`users/${own}`, changes)).toEqual([]);
  });

  test('refuses a move, however well its fields agree', async () => {
    const abroad = await server.foundVillage();
    for (const { regionId, matzendorf } of [village, abroad]) {
      const home = { homeMunicipalityId: matzendorf.id, selectedMunicipalityIds: [matzendorf.id] };
      expect(await whoMayUpdate(`users/${own}`, { ...home, regionId })).toEqual([]);
    }
  });

  test('refuses a selection outside the region', async () => {
    const selectedMunicipalityIds = [village.balsthal.id, 'elsewhere'];
    expect(await whoMayUpdate(`users/${own}`, { selectedMunicipalityIds })).toEqual([]);
  });

  test('cannot be verified by its owner', async () => {
    const path = `users/${people.unverified.id}`;
    expect(await whoMayUpdate(path, { phoneVerified: true })).toEqual([]);
  });
});

describe('a profile', () => {
  test('is read within the region', async () => {
    expect(await whoMayRead(`profiles/${own}`)).toEqual(['owner', 'neighbour', 'nextDoor']);
  });

  test('is listed within its municipality, and only without those who opted out', async () => {
    const all = (db) =>
      db.collection('profiles').where('municipalityId', '==', village.balsthal.id);
    const listed = (db) => all(db).where('directoryOptOut', '==', false).get();
    expect(await whoMay(people, listed)).toEqual(['owner', 'neighbour']);
    expect(await whoMay(people, (db) => all(db).get())).toEqual([]);
  });

  test('takes a bio, a photo and the opt-out from its owner', async () => {
    const changes = { bio: 'Beekeeper', photoUrl: 'https://media.test/a', directoryOptOut: true };
    expect(await whoMayUpdate(`profiles/${own}`, changes)).toEqual(['owner']);
  });

  test('is neither created nor deleted', async () => {
    expect(await whoMaySet('profiles/new', { bio: '', regionId: village.regionId })).toEqual([]);
    expect(await whoMayDelete(`profiles/${own}`)).toEqual([]);
  });

  test.each([
    { lastName: 'Other' },
    { municipalityId: 'other' },
    { regionId: 'other' },
    { bio: 'x'.repeat(301) },
    { photoUrl: 7 },
    { directoryOptOut: 'no' },
  ])('refuses change %#', async (changes) =>
    expect(await whoMayUpdate(`profiles/${own}`, changes)).toEqual([]),
  );
});

test('notification preferences belong to their owner, and are switches', async () => {
  const path = `notificationPrefs/${own}`;
  expect(await whoMaySet(path, { chat: false })).toEqual(['owner']);
  expect(await whoMayRead(path)).toEqual(['owner']);
  expect(await whoMaySet(path, { chat: 'no' })).toEqual([]);
  expect(await whoMaySet(path, { other: true })).toEqual([]);
  expect(await whoMayDelete(path)).toEqual([]);
});

test('a notification is read and marked by its recipient, and written by nobody', async () => {
  const ref = notifications.of(own).doc('first');
  await ref.set({ read: false, link: '/' });
  expect(await whoMayRead(ref.path)).toEqual(['owner']);
  expect(await whoMayUpdate(ref.path, { read: true })).toEqual(['owner']);
  expect(await whoMayUpdate(ref.path, { read: false })).toEqual([]);
  expect(await whoMayUpdate(ref.path, { link: '/other' })).toEqual([]);
  expect(await whoMayDelete(ref.path)).toEqual([]);
  expect(await whoMaySet(`users/${own}/notifications/forged`, { read: true })).toEqual([]);
});

test('a block is known only to the person who made it', async () => {
  const { id } = people.neighbour;
  const path = `users/${own}/blocks/${id}`;
  expect(await whoMaySet(path, { id, createdAt: server.time })).toEqual(['owner']);
  expect(await whoMayRead(path)).toEqual(['owner']);
  expect(await whoMayDelete(path)).toEqual(['owner']);
});

test('a block names someone else, and holds nothing more', async () => {
  const { id } = people.neighbour;
  const block = { id, createdAt: server.time };
  for (const fault of [{ id: 'other' }, { createdAt: 'now' }, { note: 'Rude' }]) {
    expect(await whoMaySet(`users/${own}/blocks/${id}`, { ...block, ...fault })).toEqual([]);
  }
  expect(await whoMaySet(`users/${own}/blocks/${own}`, { ...block, id: own })).toEqual([]);
});

test('a push token is read by its owner, and written by nobody', async () => {
  await people.owner.call(registerPushToken, { token: 'abc', platform: 'ios' });
  const { path } = pushTokenRef('abc');
  expect(await whoMayRead(path)).toEqual(['owner']);
  expect(await whoMayUpdate(path, { userId: people.neighbour.id })).toEqual([]);
});
