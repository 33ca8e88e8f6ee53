import { groups, notifications, posts, threads, users } from '@/functions/src/core/collections';
import { membershipRef, membershipsOf, teamsOf } from '@/functions/src/core/memberships';
import { closeGroup } from '@/functions/src/groups/closeGroup';
import { saveGroup } from '@/functions/src/groups/saveGroup';
import { deleteTeam, saveTeam } from '@/functions/src/groups/teams';
import { deleteAccount } from '@/functions/src/privacy/deleteAccount';
import { answer, publishEvent, signUpsOf } from '../support/events';
import { admit, formTeam, foundGroup, groupIdsOn } from '../support/groups';
import { read, readAll, refusalOf, server } from '../support/server';
import { publish } from '../support/village';

let village, ruedi, anna, beat, group;

beforeEach(async () => {
  village = await server.foundVillage();
  [ruedi, anna, beat] = await Promise.all(
    ['Ruedi', 'Anna', 'Beat'].map((name) => village.resident(name)),
  );
  group = await foundGroup(ruedi, { name: 'Brass band' });
  await admit(ruedi, group.id, anna, 'admin');
});

const stored = () => read(groups().doc(group.id));
const edit = (changes, admin = ruedi) => admin.call(saveGroup, { ...group, ...changes });
const chatNames = async () =>
  (await readAll(threads().where('groupId', '==', group.id))).map(({ name }) => name);
const heldBy = async (person) =>
  (await read(users().doc(person.id))).audiences.filter((key) => /^(group|team):/.test(key));

describe('a portrait', () => {
  test('starts with its founder as owner and contact', async () => {
    expect(await stored()).toMatchObject({
      contactUserId: ruedi.id,
      municipalityName: 'Balsthal',
      ownerCount: 1,
    });
  });

  test('is refused where it is wrong', async () => {
    await foundGroup(beat, { name: 'Choir' });
    const cases = [
      [{ name: ' ' }, 'required'],
      [{ name: 'CHOIR' }, 'groupNameTaken'],
      [{ description: 'x'.repeat(3001) }, 'tooLong'],
      [{ websiteUrl: 'javascript:alert(1)' }, 'websiteInvalid'],
      [{ municipalityId: 'elsewhere' }, 'chooseMunicipality'],
      [{ contactUserId: beat.id }, 'notAMember'],
      [{ portraitImageUrl: server.uploadPicture(beat) }, 'foreignPicture'],
      [{ ownerCount: 0 }, 'invalidInput'],
    ];
    for (const [changes, code] of cases) expect(await refusalOf(edit(changes))).toBe(code);
  });

  test('gives its chat and every member its new name', async () => {
    await edit({ name: 'Music shop', kind: 'business' });
    await server.runJobs();
    expect(await chatNames()).toEqual(['Music shop']);
    expect((await read(users().doc(anna.id))).groups).toMatchObject({
      [group.id]: { name: 'Music shop', kind: 'business', role: 'admin' },
    });
  });

  test('keeps its picture through another admin’s edit, until it is replaced', async () => {
    const [first, second] = [ruedi, anna].map(server.uploadPicture);
    await edit({ portraitImageUrl: first });
    await edit({ portraitImageUrl: first, description: 'New' }, anna);
    await server.runJobs();
    expect(server.pictures).toContain(first);
    await edit({ portraitImageUrl: second }, anna);
    await server.runJobs();
    expect([first, second].filter((url) => server.pictures.has(url))).toEqual([second]);
  });
});

test.each([
  ['club', 'groupNameTaken', (person, name) => foundGroup(person, { name })],
  ['team', 'teamNameTaken', (person, name) => formTeam(person, group.id, [], name)],
])('of two who give a %s one name at once, one is refused', async (_, code, create) => {
  const outcomes = await Promise.all(
    [create(ruedi, 'Jodel'), create(anna, 'JODEL')].map(refusalOf),
  );
  expect(outcomes.sort()).toEqual([code, 'not refused'].sort());
});

describe('a team', () => {
  test('opens to those who are added, and shuts for those who are dropped', async () => {
    const team = await formTeam(ruedi, group.id, [ruedi], 'Committee');
    await anna.call(saveTeam, { id: team.id, groupId: group.id, add: [anna.id], drop: [ruedi.id] });
    expect(await readAll(teamsOf(group.id))).toMatchObject([{ ...team, memberIds: [anna.id] }]);
    expect(await heldBy(ruedi)).toEqual([`group:${group.id}`]);
    expect(await heldBy(anna)).toContain(`team:${team.id}`);
    expect(await chatNames()).toEqual(['Brass band', 'Committee']);

    await ruedi.call(deleteTeam, { teamId: team.id });
    expect(await chatNames()).toEqual(['Brass band']);
    expect(await heldBy(anna)).toEqual([`group:${group.id}`]);
    expect((await read(membershipRef(group.id, anna.id))).teamIds).toEqual([]);
  });

  test('keeps a member whose role changes', async () => {
    const team = await formTeam(ruedi, group.id, [anna]);
    await admit(ruedi, group.id, anna, 'editor');
    expect((await read(membershipRef(group.id, anna.id))).teamIds).toEqual([team.id]);
    expect(await heldBy(anna)).toContain(`team:${team.id}`);
  });

  test('takes only the group’s members', async () => {
    expect(await refusalOf(formTeam(ruedi, group.id, [anna, beat]))).toBe('notAMember');
  });

  test('cannot be taken over by another group, not even once it is deleted', async () => {
    const team = await formTeam(ruedi, group.id, [anna]);
    const { id: groupId } = await foundGroup(beat);
    const takeOver = () => refusalOf(beat.call(saveTeam, { ...team, groupId, add: [beat.id] }));
    expect(await takeOver()).toBe('notFound');
    await ruedi.call(deleteTeam, { teamId: team.id });
    expect(await takeOver()).toBe('notFound');
  });
});

test('closing a group removes what was its own, and its id is never used again', async () => {
  await formTeam(ruedi, group.id, [anna]);
  await publish(anna, { visibility: 'groupInternal', groupIds: [group.id] });
  await publish(anna, { authorGroupId: group.id });
  const addressed = await publish(anna, { visibility: 'groups', groupIds: [group.id] });
  await ruedi.call(closeGroup, { groupId: group.id });
  await server.runJobs();

  expect(await stored()).toBeUndefined();
  expect(await readAll(membershipsOf(group.id))).toEqual([]);
  expect(await readAll(teamsOf(group.id))).toEqual([]);
  expect(await chatNames()).toEqual([]);
  expect(await heldBy(anna)).toEqual([]);
  expect(await groupIdsOn(anna)).toEqual([]);
  const left = await readAll(posts().where('regionId', '==', village.regionId));
  expect(left.map(({ id }) => id)).toEqual([addressed.id]);
  expect(await refusalOf(beat.call(saveGroup, group))).toBe('notFound');
});

test('an event that was only addressed to a closed group loses its answers and notices', async () => {
  const event = await publishEvent(ruedi, {}, { visibility: 'groups', groupIds: [group.id] });
  const notices = () => readAll(notifications.of(anna.id).where('postId', '==', event.id));
  await answer(anna, event);
  await server.runJobs();
  expect(await notices()).toHaveLength(1);

  await ruedi.call(closeGroup, { groupId: group.id });
  await server.runJobs();
  expect((await signUpsOf(event)).acceptedIds).toEqual([]);
  expect(await notices()).toEqual([]);
});

test('the other members hear that their group was closed', async () => {
  const closed = 'One of your groups was closed';
  await ruedi.call(closeGroup, { groupId: group.id });
  expect(await server.pushesTo(anna)).toContain(closed);
  for (const person of [ruedi, beat]) expect(await server.pushesTo(person)).not.toContain(closed);
});

test('an admin hears that the group has passed to them', async () => {
  await ruedi.call(deleteAccount, {});
  expect(await server.pushesTo(anna)).toContain('A group has passed to you');
});

test('a deleted contact person is a former member until another is named', async () => {
  await ruedi.call(deleteAccount, {});
  await server.runJobs();
  expect(await stored()).toMatchObject({ contactUserId: null, contactHasLeft: true });
  await edit({ contactUserId: anna.id }, anna);
  expect(await stored()).toMatchObject({ contactUserId: anna.id, contactHasLeft: false });
});
