/** What each release stored. Those files never change: later code must open them. */
import { readFileSync } from 'node:fs';
import { getFirestore, Timestamp, WriteBatch } from 'firebase-admin/firestore';
import { migrate } from '@/functions/src/migrations/migrate';
import { server } from './server';

const changed = new Set();
let inDatabase = {};

// Each write of the Admin SDK goes through a batch.
const unwatched = Object.getOwnPropertyDescriptors(WriteBatch.prototype);
afterAll(() => void Object.defineProperties(WriteBatch.prototype, unwatched));
for (const method of ['create', 'set', 'update', 'delete']) {
  const original = WriteBatch.prototype[method];
  WriteBatch.prototype[method] = function (ref, ...rest) {
    (this.paths ??= []).push(ref.path);
    return original.call(this, ref, ...rest);
  };
}
const { commit } = WriteBatch.prototype;
WriteBatch.prototype.commit = async function () {
  const results = await commit.call(this);
  this.paths?.forEach((path) => changed.add(path));
  return results;
};

/** What was written since a fixture was restored. Even a refused call counts towards its rate. */
export const changedPaths = () =>
  [...changed].filter((path) => !/^(rateCounters|pageCache)\//.test(path));

/** Makes these documents the whole database, and writes only what differs from them. */
export async function resetDatabaseTo(documents) {
  if (documents !== inDatabase) {
    Object.keys({ ...inDatabase, ...documents }).forEach((path) => changed.add(path));
    inDatabase = documents;
  }
  if (changed.size === 0) return;
  const batch = getFirestore().batch();
  for (const path of changed) {
    const ref = getFirestore().doc(path);
    if (documents[path]) batch.set(ref, documents[path]);
    else batch.delete(ref);
  }
  await batch.commit();
  changed.clear();
}

/** The whole database by path. */
export async function readDatabase() {
  const refs = [...changed].map((path) => getFirestore().doc(path));
  const documents = { ...inDatabase };
  for (const doc of refs.length > 0 ? await getFirestore().getAll(...refs) : []) {
    if (doc.exists) documents[doc.ref.path] = doc.data();
    else delete documents[doc.ref.path];
  }
  return documents;
}

/** A migration takes seconds, so its result outlasts the test file. */
const migratedInThisWorker = (globalThis.migratedFixtures ??= {});

function fixtureOf(release, takenAt) {
  const readFile = (name) =>
    JSON.parse(readFileSync(`test/fixtures/${release}/${name}.json`, 'utf8'), (_, value) =>
      value?.timestamp ? Timestamp.fromMillis(value.timestamp) : value,
    );
  const stored = readFile('firestore');
  const migrated = (migratedInThisWorker[release] ??= {});

  return {
    release,
    takenAt,
    /** The documents by path, as that release wrote them. */
    stored,
    /** The same after every migration. The first `restore` fills it. */
    migrated,
    phoneFiles: readFile('phone'),
    /** Puts the migrated documents into the database, and the clock back to `takenAt`. */
    async restore() {
      server.time = takenAt;
      if (Object.keys(migrated).length > 0) return resetDatabaseTo(migrated);
      await resetDatabaseTo(stored);
      await migrate({ now: server.services.now, report() {} });
      inDatabase = Object.assign(migrated, await readDatabase());
      changed.clear();
    },
  };
}

/** A small village. `snapshot.ts` has its people. */
export const RELEASE_1_0 = fixtureOf('1.0', Date.UTC(2027, 0, 7, 9));

/** The demo, with every kind of notification and waiting job. A user's id is their first name. */
export const RELEASE_1_1 = fixtureOf('1.1', Date.UTC(2027, 0, 7, 18));

/** The same for 2.0, with its guests, children, teams, enquiries, date polls and scheduled posts. */
export const RELEASE_2_0 = fixtureOf('2.0', Date.UTC(2027, 0, 9, 18));
