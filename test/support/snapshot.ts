/** A small village as release 1.0 stored it. Its files never change: later code must open them. */
import { readFileSync } from 'node:fs';

import { getFirestore, Timestamp, WriteBatch } from 'firebase-admin/firestore';

import { acting } from '@/dev/demo/resident';

import { server } from './server';

export const TAKEN_AT = Date.UTC(2027, 0, 7, 9);

function readFixture(name) {
  return JSON.parse(readFileSync(`test/fixtures/1.0/${name}.json`, 'utf8'), (_, value) =>
    value?.timestamp ? Timestamp.fromMillis(value.timestamp) : value,
  );
}

export const DOCUMENTS = readFixture('firestore');
export const PHONE_FILES = readFixture('phone');

/** Anna runs the official group, Beat is a member of it, and Mona moderates. */
export const [anna, beat, mona] = ['anna', 'beat', 'mona'].map((id) =>
  acting({ id }, server.services),
);

const changed = new Set(Object.keys(DOCUMENTS));

// Each write of the Admin SDK goes through a batch.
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

/** What was written since the snapshot was restored. Even a refused call counts towards its rate. */
export const changedPaths = () => [...changed].filter((path) => !path.startsWith('rateCounters/'));

export async function restoreSnapshot() {
  server.time = TAKEN_AT;
  if (changed.size === 0) return;
  const batch = getFirestore().batch();
  for (const path of changed) {
    const ref = getFirestore().doc(path);
    if (DOCUMENTS[path]) batch.set(ref, DOCUMENTS[path]);
    else batch.delete(ref);
  }
  await batch.commit();
  changed.clear();
}
