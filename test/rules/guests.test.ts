import { randomUUID } from 'node:crypto';
import { serverTimestamp } from 'firebase/firestore';
import { chatBetween } from '@/dev/demo/messages';
import { newMessage } from '@/domain/chat/message';
import { changeMembership } from '@/functions/src/groups/changeMembership';
import { saveGroup } from '@/functions/src/groups/saveGroup';
import { setOfficial } from '@/functions/src/groups/setOfficial';
import { saveTeam } from '@/functions/src/groups/teams';
import { ownRequestsSource } from '@/lib/api/groups';
import { formTeam, foundGroup } from '../support/groups';
import { rowsOf, takePhoneOf } from '../support/lists';
import { whoMay } from '../support/rules';
import { refusalOf, server } from '../support/server';
import { publish } from '../support/village';

let village, people, group, groupId;

// Only the owner and the neighbour live in the region, and the neighbour is no member.
beforeAll(async () => {
  village = await server.foundVillage();
  const [owner, neighbour] = [await village.resident('Olga'), await village.resident('Nora')];
  group = await foundGroup(owner);
  groupId = group.id;
  await setOfficial(groupId, village.balsthal.id);
  const guest = await village.guest('Reto', owner, groupId);
  const clerk = await village.guest('Karin', owner, groupId);
  const waiting = await village.guest('Jonas', owner, groupId, 'request');
  await owner.call(changeMembership, {
    groupId,
    action: 'setRole',
    userId: clerk.id,
    role: 'editor',
  });
  people = { owner, neighbour, guest, clerk, waiting };
});

const RESIDENTS = ['owner', 'neighbour'];
const MEMBERS = ['owner', 'guest', 'clerk'];
const readersOf = (path) => whoMay(people, (db) => db.doc(path).get());
const listersOf = (collection, ...filters) =>
  whoMay(people, (db) =>
    filters.reduce((query, filter) => query.where(...filter), db.collection(collection)).get(),
  );

function writersIn(threadId, candidates = people) {
  return whoMay(candidates, (db, sender) => {
    const content = { id: randomUUID(), threadId, text: 'Hello', imageUrl: null };
    return db.doc(`messages/${content.id}`).set(newMessage(content, sender, serverTimestamp()));
  });
}

test('guests read what their group writes and the comments on it, and nothing else of the village', async () => {
  const own = await publish(people.clerk, { authorGroupId: groupId, visibility: 'municipality' });
  const everyoneIn = ['owner', 'neighbour', 'guest', 'clerk'];
  expect(await readersOf(`posts/${own.id}`)).toEqual(everyoneIn);
  expect(await listersOf('comments', ['postId', '==', own.id], ['hidden', '==', false])).toEqual(
    everyoneIn,
  );
  expect(await readersOf(`posts/${(await publish(people.owner)).id}`)).toEqual(RESIDENTS);
});

test('guests get no directory, and are in none', async () => {
  const listed = ['directoryOptOut', '==', false];
  expect(await listersOf('groups', ['regionId', '==', village.regionId])).toEqual(RESIDENTS);
  expect(
    await listersOf('profiles', ['municipalityId', '==', village.balsthal.id], listed),
  ).toEqual(RESIDENTS);
  expect(await listersOf('profiles', ['municipalityId', '==', null], listed)).toEqual([]);
  expect(await readersOf(`groups/${(await foundGroup(people.neighbour)).id}`)).toEqual(RESIDENTS);
});

test('guests open only their own profile and those of fellow members', async () => {
  expect(await readersOf(`profiles/${people.neighbour.id}`)).toEqual(RESIDENTS);
  expect(await readersOf(`profiles/${people.owner.id}`)).toEqual([...RESIDENTS, 'guest', 'clerk']);
  expect(await readersOf(`profiles/${people.waiting.id}`)).toEqual([...RESIDENTS, 'waiting']);
});

test('a guest who waits sees the group and their request, but not its members', async () => {
  expect(await readersOf(`groups/${groupId}`)).toContain('waiting');
  expect(
    await listersOf('memberships', ['groupId', '==', groupId], ['state', '==', 'active']),
  ).toEqual(MEMBERS);
  expect(await listersOf('memberships', ['userId', '==', people.waiting.id])).toEqual(['waiting']);
  takePhoneOf(people.waiting);
  expect(await rowsOf(ownRequestsSource(people.waiting.id))).toMatchObject([{ groupId }]);
});

test('of the guests, only a clerk reads waste zones, and only her municipality’s', async () => {
  const zonesOf = ({ id }) =>
    whoMay(people, (db) =>
      db
        .collection('wasteZones')
        .where('regionId', '==', village.regionId)
        .where('municipalityId', '==', id)
        .orderBy('name')
        .get(),
    );
  expect(await zonesOf(village.balsthal)).toEqual([...RESIDENTS, 'clerk']);
  expect(await zonesOf(village.matzendorf)).toEqual(RESIDENTS);
});

test('a guest changes their settings, but gives themselves no home, office or team', async () => {
  const { guest } = people;
  const mayChange = async (collection, changes) =>
    (await whoMay({ guest }, (db) => db.doc(`${collection}/${guest.id}`).update(changes))).length >
    0;
  const homeId = village.balsthal.id;
  expect(await mayChange('users', { language: 'fr' })).toBe(true);
  expect(await mayChange('profiles', { bio: 'Tuba' })).toBe(true);
  expect(await mayChange('profiles', { municipalityId: homeId })).toBe(false);
  for (const changes of [
    { homeMunicipalityId: homeId },
    { speaksFor: [homeId] },
    { teams: { any: {} } },
  ]) {
    expect(await mayChange('users', changes)).toBe(false);
  }
});

test('a guest chats with someone for as long as they share a group', async () => {
  const { owner, neighbour } = people;
  const guest = await village.guest('Mirjam', owner, groupId);
  expect(await refusalOf(chatBetween(guest, neighbour))).toBe('notInRegion');
  expect(await refusalOf(chatBetween(neighbour, guest))).toBe('notInRegion');
  const threadId = await chatBetween(guest, owner);
  expect(await writersIn(threadId, { owner, guest })).toEqual(['owner', 'guest']);
  await guest.call(changeMembership, { groupId, action: 'leave' });
  expect(await writersIn(threadId, { owner, guest })).toEqual([]);
});

test('residents reach a contact person who is a guest, while that guest is in the group', async () => {
  const { owner, neighbour } = people;
  const contact = await village.guest('Lea', owner, groupId);
  await owner.call(saveGroup, { ...group, contactUserId: contact.id });
  expect(await refusalOf(chatBetween(contact, neighbour))).toBe('notInRegion');
  const threadId = await chatBetween(neighbour, contact);
  expect(await writersIn(threadId, { neighbour, contact })).toEqual(['neighbour', 'contact']);
  await contact.call(changeMembership, { groupId, action: 'leave' });
  expect(await writersIn(threadId, { neighbour, contact })).toEqual([]);
});

test('a team’s posts are closed to the group’s other editors, and to an author who has left it', async () => {
  const { owner, guest } = people;
  const { id: teamId } = await formTeam(owner, groupId, [owner, guest]);
  const byGroup = await publish(owner, { authorGroupId: groupId, visibility: 'team', teamId });
  const byGuest = await publish(guest, { visibility: 'team', teamId });
  expect(await readersOf(`posts/${byGroup.id}`)).toEqual(['owner', 'guest']);
  expect(await listersOf('posts', ['audiences', 'array-contains-any', [`team:${teamId}`]])).toEqual(
    ['owner', 'guest'],
  );
  expect(await listersOf('posts', ['authorGroupId', '==', groupId])).toEqual([]);

  await owner.call(saveTeam, { id: teamId, groupId, drop: [guest.id] });
  expect(await readersOf(`posts/${byGuest.id}`)).toEqual(['owner']);
});
