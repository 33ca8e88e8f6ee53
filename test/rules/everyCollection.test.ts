/** A collection that the server or the rules gain is tested here by itself, or fails until it is. */
import { getFirestore } from 'firebase-admin/firestore';
import { DAY } from '@/domain/durations';
import { giveAllClear } from '@/functions/src/news/alerts';
import { collectionNames, ruledCollections } from '../support/collectionNames';
import { readDatabase } from '../support/fixtures';
import { answerDates, publishDatePoll } from '../support/polls';
import { whoMay } from '../support/rules';
import { server } from '../support/server';
import { anna, beat, mona, restoreSnapshot } from '../support/snapshot';

const outsiders = { signedOut: null, tokenWithoutAccount: { id: 'ghost' } };
const people = { anna, beat, mona, ...outsiders };
const ANYONE = Object.keys(people);
const RESIDENTS = ['anna', 'beat', 'mona'];

/** For each collection that the rules open: how one document's path starts, and who reads it. */
const SAMPLES = {
  regions: ['regions/', ANYONE],
  municipalities: ['municipalities/', ANYONE],
  users: ['users/beat', ['beat']],
  votes: ['users/beat/votes/', ['beat']],
  notifications: ['users/beat/notifications/', ['beat']],
  bookmarks: ['users/beat/bookmarks/', ['beat']],
  blocks: ['users/beat/blocks/', ['beat']],
  profiles: ['profiles/beat', RESIDENTS],
  notificationPrefs: ['notificationPrefs/beat', ['beat']],
  pushTokens: ['pushTokens/', ['beat']],
  groups: ['groups/council', RESIDENTS],
  memberships: ['memberships/council:beat', ['anna', 'beat']],
  teams: ['teams/committee', ['anna', 'beat']],
  alertReach: ['alertReach/alert', ['anna']],
  wasteZones: ['wasteZones/', RESIDENTS],
  posts: ['posts/ladder', ['anna', 'beat']],
  ownAnswers: ['ownAnswers/beat', ['beat']],
  signUps: ['signUps/fair', ['anna']],
  attendance: ['attendance/fair_beat', RESIDENTS],
  namedVotes: ['namedVotes/', ['anna', 'beat']],
  comments: ['comments/question', RESIDENTS],
  cases: ['cases/', ['mona']],
  reports: ['reports/', ['anna', 'mona']],
  caseLog: ['caseLog/', ['mona']],
  decisions: ['decisions/', ['beat']],
  threads: ['threads/direct_anna_beat', ['anna', 'beat']],
  messages: ['messages/offer', ['anna', 'beat']],
  chatStates: ['chatStates/beat', ['beat']],
};

/** A change that Beat may make to his own document. In every other collection, only the server changes one. */
const OWN_CHANGES = {
  users: { language: 'fr' },
  profiles: { bio: 'Baker' },
  notificationPrefs: { chat: false },
  chatStates: { mutedIds: [] },
  notifications: { read: true },
  blocks: { createdAt: 2 },
  bookmarks: { createdAt: 2 },
};

const CLOSED = collectionNames().filter((name) => !ruledCollections().includes(name));

let paths;
const sampleOf = (name) => paths.find((path) => path.startsWith(SAMPLES[name][0]));

const writesOf = (path, data) => [
  (db) => db.doc(path).parent.add(data),
  (db) => db.doc(path).set(data, { merge: true }),
  (db) => db.doc(path).delete(),
];

async function whoMayAny(candidates, actions) {
  return (await Promise.all(actions.map((action) => whoMay(candidates, action)))).flat();
}

beforeAll(async () => {
  await restoreSnapshot();
  await anna.call(giveAllClear, { postId: 'alert' });
  const dates = [server.time + DAY, server.time + 2 * DAY];
  const poll = await publishDatePoll(anna, dates, { visibility: 'groups', groupIds: ['council'] });
  await answerDates(beat, poll, 'yes');
  await getFirestore().doc('users/beat/bookmarks/fair').set({ postId: 'fair', createdAt: 1 });
  await getFirestore().doc('users/beat/blocks/mona').set({ id: 'mona', createdAt: 1 });
  paths = Object.keys(await readDatabase()).sort();
});

test('each collection is either closed, or has a sample', () => {
  expect(Object.keys(SAMPLES).sort()).toEqual(ruledCollections().sort());
  const stored = paths.map((path) => path.split('/').at(-2));
  expect(collectionNames()).toEqual(expect.arrayContaining(stored));
});

test.each([...CLOSED, '_devOutbox'])('no client reads or writes %s', async (name) => {
  const path = `${name}/anna`;
  const hers = { userId: 'anna', ownerId: 'anna', audiences: ['user:anna'] };
  await getFirestore().doc(path).set(hers);
  const reads = [(db) => db.doc(path).get(), (db) => db.collection(name).get()];
  expect(
    await whoMayAny({ anna, mona, signedOut: null }, [...reads, ...writesOf(path, hers)]),
  ).toEqual([]);
});

test.each(Object.keys(SAMPLES))('only its readers read a document of %s', async (name) => {
  const [path, readers] = [sampleOf(name), SAMPLES[name][1]];
  expect(await whoMay(people, (db) => db.doc(path).get())).toEqual(readers);
  if (readers === ANYONE) return;
  expect(await whoMay(outsiders, (db) => db.doc(path).parent.get())).toEqual([]);
  expect(
    await whoMay({ anna, mona, signedOut: null }, (db) => db.collectionGroup(name).get()),
  ).toEqual([]);
});

test.each(Object.keys(SAMPLES))('at most its owner changes a document of %s', async (name) => {
  const [path, change] = [sampleOf(name), OWN_CHANGES[name]];
  const others = { anna, mona, signedOut: null, ...(!change && { beat }) };
  expect(await whoMayAny(others, writesOf(path, change ?? {}))).toEqual([]);
  if (change) expect(await whoMay({ beat }, (db) => db.doc(path).update(change))).toEqual(['beat']);
});

test.each([
  { role: 'moderator' },
  { 'groups.council.role': 'owner' },
  { audiences: ['editors:council'] },
  { speaksFor: ['2422'] },
  { 'teams.board': { id: 'board', groupId: 'council', name: 'Board' } },
  { hostMunicipalityId: '2427' },
  { dependantsGroupIds: ['council'] },
])('nobody gives themselves %j', async (change) => {
  expect(await whoMay({ beat }, (db) => db.doc('users/beat').update(change))).toEqual([]);
});
