import { getFirestore } from 'firebase-admin/firestore';

import { collectionNames, ruledCollections } from '../support/collectionNames';
import { whoMay } from '../support/rules';
import { anna, DOCUMENTS, mona, restoreSnapshot } from '../support/snapshot';

const PUBLIC = ['regions', 'municipalities'];
const WRITTEN_BY_OWNERS = [
  'users',
  'profiles',
  'notificationPrefs',
  'chatStates',
  'notifications',
  'blocks',
  'bookmarks',
];
const CLOSED = collectionNames().filter((name) => !ruledCollections().includes(name));

const people = { groupOwner: anna, moderator: mona, signedOut: null };

/** One stored document of each collection that the rules open. */
const SAMPLES = ruledCollections().map((name) => [
  name,
  Object.keys(DOCUMENTS).find((path) => path.split('/').at(-2) === name) ?? `${name}/anna`,
]);
const samplesBut = (names) => SAMPLES.filter(([name]) => !names.includes(name));

const readsOf = (path) => [(db) => db.doc(path).get(), (db) => db.doc(path).parent.get()];
const writesOf = (path, data) => [
  (db) => db.doc(path).parent.add(data),
  (db) => db.doc(path).set(data, { merge: true }),
  (db) => db.doc(path).delete(),
];

async function whoMayAny(candidates, actions) {
  return (await Promise.all(actions.map((action) => whoMay(candidates, action)))).flat();
}

beforeAll(restoreSnapshot);

test('the secrets are among the collections that no rule opens', () => {
  const secrets = [
    'phoneNumbers',
    'smsCodes',
    'feedKeys',
    'formerNumbers',
    'hiddenMessages',
    'wordLists',
    'searchEntries',
    'pageCache',
    'jobs',
  ];
  expect(CLOSED).toEqual(expect.arrayContaining(secrets));
});

test.each([...CLOSED, '_devOutbox'])('no client reads or writes %s', async (name) => {
  const path = `${name}/anna`;
  const hers = { userId: 'anna', ownerId: 'anna', audiences: ['user:anna'] };
  await getFirestore().doc(path).set(hers);
  expect(await whoMayAny(people, [...readsOf(path), ...writesOf(path, hers)])).toEqual([]);
});

test.each(samplesBut(PUBLIC))('nobody without an account reads %s', async (name, path) => {
  const outsiders = { signedOut: null, tokenWithoutAccount: { id: 'ghost' } };
  expect(await whoMayAny(outsiders, readsOf(path))).toEqual([]);
  expect(await whoMay(people, (db) => db.collectionGroup(name).get())).toEqual([]);
});

test.each(samplesBut(WRITTEN_BY_OWNERS))('no client changes %s', async (_, path) => {
  expect(await whoMayAny(people, writesOf(path, {}))).toEqual([]);
});
