import { caseIdOf } from '@/domain/moderation/case';
import { users } from '@/functions/src/core/collections';
import { reportsIn } from '@/functions/src/moderation/collections';
import { appointModerator } from '@/functions/src/moderation/moderators';

import { admit, foundGroup } from '../support/groups';
import { hide, moderatorOf, report, targetOf } from '../support/moderation';
import { castOfPeople, whoMay } from '../support/rules';
import { readAll, server } from '../support/server';
import { publish } from '../support/village';

let village, people, target, caseId;

beforeAll(async () => {
  village = await server.foundVillage();
  people = {
    ...(await castOfPeople(village)),
    moderator: await moderatorOf(village, 'Marco'),
    moderatorNextDoor: await moderatorOf(village, 'Mia', village.matzendorf),
    suspendedModerator: await moderatorOf(village, 'Sven'),
  };
  await users().doc(people.suspendedModerator.id).update({ suspended: true });
  // The author moderates too, which must not show them who reported.
  await appointModerator(people.owner.id, village.balsthal.id);
  target = targetOf('post', await publish(people.owner));
  caseId = caseIdOf(target);
  await report(people.neighbour, target);
  await hide(people.moderator, target);
});

test('a queue is read by the moderators of its municipality', async () => {
  const office = [`moderators:${village.balsthal.id}`];
  const queue = (db) =>
    db.collection('cases').where('audiences', 'array-contains-any', office).get();
  expect(await whoMay(people, queue)).toEqual(['owner', 'moderator']);
  expect(await whoMay(people, (db) => db.collection('cases').get())).toEqual([]);
});

test.each(['reports', 'caseLog'])(
  '%s: read by moderators whom the case is not about',
  async (name) => {
    const ofCase = (db) => db.collection(name).where('caseId', '==', caseId).get();
    expect(await whoMay(people, ofCase)).toEqual(['moderator']);
    expect(await whoMay(people, (db) => db.collection(name).get())).toEqual([]);
  },
);

test('the decision and the hidden post are read by the author alone', async () => {
  for (const path of [`decisions/${caseId}`, `posts/${target.targetId}`]) {
    expect(await whoMay(people, (db) => db.doc(path).get())).toEqual(['owner']);
  }
});

test('a reporter reads their own report, and lists none', async () => {
  const [{ id }] = await readAll(reportsIn(caseId));
  expect(await whoMay(people, (db) => db.doc(`reports/${id}`).get())).toEqual([
    'neighbour',
    'moderator',
  ]);
  const own = (db) => db.collection('reports').where('reporterId', '==', people.neighbour.id).get();
  expect(await whoMay(people, own)).toEqual([]);
});

test('the decision on a group’s post is read by those who may write as the group now', async () => {
  const [head, writer, member] = await Promise.all(
    ['Hedi', 'Walter', 'Max'].map((name) => village.resident(name)),
  );
  const club = await foundGroup(head);
  await admit(head, club.id, writer, 'editor');
  await admit(head, club.id, member);
  const post = await publish(writer, { authorGroupId: club.id });
  await hide(people.moderator, targetOf('post', post));
  const readers = () =>
    whoMay({ head, writer, member }, (db) => db.doc(`decisions/post_${post.id}`).get());
  expect(await readers()).toEqual(['head', 'writer']);
  await users().doc(writer.id).update({ groups: {} });
  expect(await readers()).toEqual(['head']);
});

test.each(['cases', 'reports', 'caseLog', 'decisions', 'formerNumbers'])(
  'nobody writes %s',
  async (name) => {
    const path = `${name}/${caseId}`;
    const forged = { caseId, state: 'dismissed', userId: people.owner.id };
    expect(await whoMay(people, (db) => db.doc(path).set(forged, { merge: true }))).toEqual([]);
    expect(await whoMay(people, (db) => db.doc(path).delete())).toEqual([]);
  },
);

test('nobody appoints themselves or lifts their own suspension', async () => {
  const changing =
    (changes) =>
    (db, { id }) =>
      db.doc(`users/${id}`).update(changes);
  const { neighbour, suspendedModerator } = people;
  for (const changes of [{ role: 'moderator' }, { audiences: ['moderators:all'] }]) {
    expect(await whoMay({ neighbour }, changing(changes))).toEqual([]);
  }
  expect(await whoMay({ suspendedModerator }, changing({ suspended: false }))).toEqual([]);
});
