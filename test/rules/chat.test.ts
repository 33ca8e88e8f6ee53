import { randomUUID } from 'node:crypto';
import { serverTimestamp } from 'firebase/firestore';
import { chatBetween, say } from '@/dev/demo/messages';
import { MESSAGE_LIMITS, newMessage } from '@/domain/chat/message';
import { threadIdOf } from '@/domain/chat/thread';
import { HOUR } from '@/domain/durations';
import { blocks, chatStates, profiles, users } from '@/functions/src/core/collections';
import { changeMembership } from '@/functions/src/groups/changeMembership';
import { admit, formTeam, foundGroup } from '../support/groups';
import { castOfPeople, whoMay } from '../support/rules';
import { server } from '../support/server';
import { publish } from '../support/village';

let people, owner, nextDoor, threadId;

beforeEach(async () => {
  people = await castOfPeople(await server.foundVillage());
  ({ owner, nextDoor } = people);
  threadId = await chatBetween(owner, nextDoor);
});

function write(db, sender, changes = {}) {
  const content = { id: randomUUID(), threadId, text: 'Hello', imageUrl: null };
  return db
    .doc(`messages/${content.id}`)
    .set({ ...newMessage(content, sender ?? owner, serverTimestamp()), ...changes });
}

const BOTH = ['owner', 'nextDoor'];
const writers = (changes) => whoMay(people, (db, person) => write(db, person, changes));
const readers = () =>
  whoMay(people, (db) => db.collection('messages').where('threadId', '==', threadId).get());
const hello = (sender) => say(server.services, sender, { threadId, text: 'Hello' });

test('only its two sides read a direct chat and write in it', async () => {
  const messageId = await hello(owner);
  expect(await writers()).toEqual(BOTH);
  expect(await readers()).toEqual(BOTH);
  for (const path of [`threads/${threadId}`, `messages/${messageId}`]) {
    expect(await whoMay(people, (db) => db.doc(path).get())).toEqual(BOTH);
  }
  const ownersChats = (db) =>
    db
      .collection('threads')
      .where('audiences', 'array-contains-any', [`user:${owner.id}`])
      .get();
  expect(await whoMay(people, ownersChats)).toEqual(['owner']);
  expect(await whoMay(people, (db) => db.collection('messages').get())).toEqual([]);
});

test('nobody writes under another’s id or name', async () => {
  expect(await writers({ authorUserId: owner.id })).toEqual(['owner']);
  expect(await writers({ authorName: owner.name })).toEqual(['owner']);
});

test('a message has no other shape than the app gives it', async () => {
  const faults = [
    { text: '' },
    { text: 7 },
    { imageUrl: 7 },
    { id: 'another' },
    { threadId: 'missing' },
    { authorPhotoUrl: 'https://media.test/someone/face.jpg' },
    { postId: 7 },
    { postId: 'posts/eggs' },
    { postId: 'eggs', postTitle: 'Eggs' },
    { recorded: true },
    { createdAt: new Date(0) },
    { changedAt: new Date(0) },
    { extra: true },
  ];
  for (const fault of faults) {
    expect([fault, await whoMay({ owner }, (db) => write(db, owner, fault))]).toEqual([fault, []]);
  }
  expect(await writers({ postId: 'eggs' })).toEqual(BOTH);
  expect(await writers({ text: '', imageUrl: server.uploadPicture(owner) })).toEqual(BOTH);
});

test.each(['ü', '🌳'])('the rules count %s towards the length as the app does', async (letter) => {
  const longest = `${letter}\n`.repeat(MESSAGE_LIMITS.text / 2);
  expect(await writers({ text: longest })).toEqual(BOTH);
  expect(await writers({ text: longest + letter })).toEqual([]);
});

test('nobody changes or removes a message, or writes a thread', async () => {
  for (const path of [`messages/${await hello(owner)}`, `threads/${threadId}`]) {
    expect(await whoMay(people, (db) => db.doc(path).update({ text: 'Edited' }))).toEqual([]);
    expect(await whoMay(people, (db) => db.doc(path).delete())).toEqual([]);
  }
  const forged = { audiences: [`user:${owner.id}`] };
  expect(await whoMay(people, (db) => db.doc('threads/forged').set(forged))).toEqual([]);
});

test.each([
  ['is blocked', () => blocks.of(nextDoor.id).doc(owner.id).set({ id: owner.id }), BOTH],
  ['is suspended', () => users().doc(owner.id).update({ suspended: true }), BOTH],
  ['is not verified', () => users().doc(owner.id).update({ phoneVerified: false }), ['nextDoor']],
])('someone who %s cannot write', async (_, change, stillReading) => {
  await change();
  expect(await writers()).toEqual(['nextDoor']);
  expect(await readers()).toEqual(stillReading);
});

test('a chat falls silent when one side moves to another region', async () => {
  for (const collection of [users(), profiles()])
    await collection.doc(owner.id).update({ regionId: 'elsewhere' });
  expect(await writers()).toEqual([]);
});

test('someone who opted out is written to only once they have written', async () => {
  await profiles().doc(owner.id).update({ directoryOptOut: true });
  expect(await writers()).toEqual(['owner']);
  await hello(owner);
  expect(await writers()).toEqual(BOTH);
});

test('someone who opted out can be written to about their request for help', async () => {
  await profiles().doc(owner.id).update({ directoryOptOut: true });
  await chatBetween(nextDoor, owner, (await publish(owner, { type: 'helpSeek' })).id);
  expect(await writers()).toEqual(BOTH);
});

test('past the hourly limit, a person waits for the hour to end', async () => {
  const count = MESSAGE_LIMITS.hourly - 1;
  await chatStates()
    .doc(owner.id)
    .set({ sent: { count, until: Date.now() + HOUR } });
  expect(await writers()).toEqual(BOTH);
  await hello(owner);
  expect(await writers()).toEqual(['nextDoor']);
  await chatStates()
    .doc(owner.id)
    .update({ 'sent.until': Date.now() - HOUR });
  expect(await writers()).toEqual(BOTH);
});

test('read markers and mutes are their owner’s, and the counters are the server’s', async () => {
  const path = `chatStates/${owner.id}`;
  const merging = (changes) => whoMay(people, (db) => db.doc(path).set(changes, { merge: true }));
  const reset = { sent: { count: 0, until: 0 } };
  expect(await merging(reset)).toEqual([]);
  expect(await merging({ seen: { [threadId]: 1 } })).toEqual(['owner']);
  expect(await merging({ mutedIds: [threadId] })).toEqual(['owner']);
  expect(await merging({ directCounts: { [threadId]: 9 } })).toEqual([]);
  const filler = 'x'.repeat(600_000);
  for (const mutedIds of [7, [filler], [{ filler }]])
    expect(await merging({ mutedIds })).toEqual([]);
  for (const seen of [7, { filler }]) expect(await merging({ seen })).toEqual([]);
  expect(await merging(reset)).toEqual([]);
  expect(await whoMay(people, (db) => db.doc(path).get())).toEqual(['owner']);
  expect(await whoMay(people, (db) => db.doc(path).delete())).toEqual([]);
});

test('the chats of a group and a team are their members’, until they are removed', async () => {
  const { id: groupId } = await foundGroup(owner);
  for (const member of [people.neighbour, nextDoor]) await admit(owner, groupId, member);
  const team = await formTeam(owner, groupId, [people.neighbour, nextDoor]);
  async function expectAccess(id, names) {
    threadId = id;
    expect({ read: await readers(), write: await writers() }).toEqual({
      read: names,
      write: names,
    });
  }

  await expectAccess(threadIdOf.group(groupId), ['owner', 'neighbour', 'nextDoor']);
  await expectAccess(threadIdOf.team(team.id), ['neighbour', 'nextDoor']);
  await owner.call(changeMembership, { groupId, action: 'remove', userId: nextDoor.id });
  await expectAccess(threadIdOf.group(groupId), ['owner', 'neighbour']);
  await expectAccess(threadIdOf.team(team.id), ['neighbour']);
});
