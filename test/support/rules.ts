import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { users } from '@/functions/src/core/collections';

import { projectId, server } from './server';

let environment;
const clients = new Map();

beforeAll(async () => {
  setLogLevel('silent');
  const rules = readFileSync('firestore.rules', 'utf8');
  environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
});
afterAll(() => environment.cleanup());

/** Firestore as that person's phone sees it, or signed out. */
export function clientOf(person) {
  const key = `${person?.id}/${person?.sessionId}`;
  if (!clients.has(key)) {
    const context = person
      ? environment.authenticatedContext(person.id, { sessionId: person.sessionId })
      : environment.unauthenticatedContext();
    clients.set(key, context.firestore());
  }
  return clients.get(key);
}

/** Everyone a rule must have an answer for. `nextDoor` lives in the region's other municipality. */
export async function castOfPeople(village) {
  const elsewhere = await server.foundVillage();
  const people = {
    owner: await village.resident('Olga'),
    neighbour: await village.resident('Nora'),
    nextDoor: await village.resident('Max', village.matzendorf),
    stranger: await elsewhere.resident('Sepp'),
    unverified: await village.resident('Ueli'),
    signedOut: null,
  };
  await users().doc(people.unverified.id).update({ phoneVerified: false });
  return people;
}

/** The names of those in `people` whom the rules let do `action(db, person)`. */
export async function whoMay(people, action) {
  const allowed = [];
  for (const [name, person] of Object.entries(people)) {
    try {
      await action(clientOf(person), person);
      allowed.push(name);
    } catch (error) {
      if (error.code !== 'permission-denied') throw error;
    }
  }
  return allowed;
}
