import { DAY, HOUR } from '@/domain/durations';
import { GROUP_LIMITS } from '@/domain/groups/group';
import { calendarFeed, calendarLink } from '@/functions/src/calendars/subscription';
import { saveComment } from '@/functions/src/comments/saveComment';
import {
  groups,
  memberships,
  notifications,
  profiles,
  teams,
  users,
} from '@/functions/src/core/collections';
import { enqueue } from '@/functions/src/core/jobs';
import { membershipRef } from '@/functions/src/core/memberships';
import { transact } from '@/functions/src/core/transaction';
import { answerEvent } from '@/functions/src/events/answerEvent';
import { changeMembership } from '@/functions/src/groups/changeMembership';
import { leaveAllGroups, nameOwner } from '@/functions/src/groups/succession';
import { restampBylines } from '@/functions/src/people/restampBylines';
import { signUpsOf } from '../support/events';
import { admit, formTeam, foundGroup, groupIdsOn } from '../support/groups';
import { read, readAll, refusalOf, server } from '../support/server';
import { publish } from '../support/village';

let village, ruedi, anna, beat, group;

beforeEach(async () => {
  village = await server.foundVillage();
  [ruedi, anna, beat] = await Promise.all(
    ['Ruedi', 'Anna', 'Beat'].map((name) => village.resident(name)),
  );
  group = await foundGroup(ruedi);
});

const change = (actor, action, more = {}) =>
  actor.call(changeMembership, { groupId: group.id, action, ...more });
const stored = () => read(groups().doc(group.id));
const membershipOf = (person) => read(membershipRef(group.id, person.id));
const roleOf = async (person) => (await read(users().doc(person.id))).groups[group.id]?.role;

async function runJob(kind, state) {
  await transact(async (tx) => enqueue(tx, kind, state));
  await server.runJobs();
}

describe('joining', () => {
  test('admins hear of a request once, and each applicant of the answer', async () => {
    for (const person of [anna, anna, beat]) await change(person, 'join');
    expect((await server.pushesTo(ruedi)).sort()).toEqual([
      'Anna Muster would like to join',
      'Beat Muster would like to join',
    ]);
    await change(ruedi, 'approve', { userId: anna.id });
    await change(ruedi, 'approve', { userId: anna.id });
    await change(ruedi, 'refuse', { userId: beat.id });
    expect(await server.pushesTo(anna)).toEqual(['Your request to join was approved']);
    expect(await server.pushesTo(beat)).toEqual(['Your request to join was declined']);
    expect([await roleOf(anna), await roleOf(beat)]).toEqual(['member', undefined]);
    expect(await groupIdsOn(anna)).toEqual([group.id]);
  });

  test('a withdrawn request makes nobody a member', async () => {
    await change(anna, 'join');
    await change(anna, 'leave');
    const about = { userId: anna.id };
    expect(await refusalOf(change(ruedi, 'approve', about))).toBe('requestGone');
    expect(await refusalOf(change(ruedi, 'setRole', { ...about, role: 'admin' }))).toBe(
      'notAMember',
    );
  });

  test('people who join an open group at once, each twice, are counted exactly', async () => {
    group = await foundGroup(ruedi, { joinMode: 'open' });
    await Promise.all([anna, beat, anna, beat, ruedi].map((person) => change(person, 'join')));
    expect(await stored()).toMatchObject({ memberCount: 3, ownerCount: 1 });
  });

  test('nobody can pester the admins by asking again and again', async () => {
    for (let count = 0; count < GROUP_LIMITS.joinsDaily; count += 1) await change(anna, 'join');
    expect(await refusalOf(change(anna, 'join'))).toBe('tooOften');
  });

  test('a removed member stays out until an admin lets them back, and then has no role', async () => {
    await admit(ruedi, group.id, anna, 'admin');
    await change(ruedi, 'remove', { userId: anna.id });
    await change(anna, 'leave');
    expect(await refusalOf(change(anna, 'join'))).toBe('removedFromGroup');
    await change(ruedi, 'pardon', { userId: anna.id });
    await admit(ruedi, group.id, anna);
    expect(await roleOf(anna)).toBe('member');
  });

  test('someone who is suspended can leave, but not join', async () => {
    await admit(ruedi, group.id, anna);
    await users().doc(anna.id).update({ suspended: true });
    await change(anna, 'leave');
    expect(await refusalOf(change(anna, 'join'))).toBe('suspended');
  });
});

describe('an owner always remains', () => {
  test('the only one cannot leave, step down or remove themselves', async () => {
    const self = { userId: ruedi.id };
    expect(await refusalOf(change(ruedi, 'leave'))).toBe('lastOwner');
    expect(await refusalOf(change(ruedi, 'setRole', { ...self, role: 'admin' }))).toBe('lastOwner');
    expect(await refusalOf(change(ruedi, 'remove', self))).toBe('lastOwner');
  });

  test.each([
    ['leave', 'lastOwner', () => ({})],
    ['remove', 'forbidden', (other) => ({ userId: other.id })],
  ])('when two %s at once, one is refused as %s', async (action, code, about) => {
    await admit(ruedi, group.id, anna, 'owner');
    const calls = [change(ruedi, action, about(anna)), change(anna, action, about(ruedi))];
    expect((await Promise.all(calls.map(refusalOf))).sort()).toEqual([code, 'not refused']);
    expect([await roleOf(ruedi), await roleOf(anna)].sort()).toEqual(['owner', undefined]);
    expect(await stored()).toMatchObject({ memberCount: 1, ownerCount: 1 });
  });
});

test.each(['editor', 'admin', 'owner'])('someone who is made %s is told', async (role) => {
  await admit(ruedi, group.id, anna, role);
  expect(await server.pushesTo(anna)).toContain(`You are now an ${role} of a group`);
});

test.each([
  ['leaves', () => change(ruedi, 'leave')],
  ['is removed', () => change(anna, 'remove', { userId: ruedi.id })],
])('when the contact person %s, an owner takes over and is told', async (_, goAway) => {
  server.time += DAY;
  await admit(ruedi, group.id, anna, 'owner');
  await goAway();
  expect(await stored()).toMatchObject({ contactUserId: anna.id, contactHasLeft: false });
  expect(await server.pushesTo(anna)).toContain('You are now a group’s contact person');
});

describe('leaving', () => {
  beforeEach(() => admit(ruedi, group.id, anna));
  const inForum = (author, fields) =>
    publish(author, { visibility: 'groupInternal', groupIds: [group.id], ...fields });

  test('takes the group and its teams at once, and leaves other groups', async () => {
    const other = await foundGroup(anna);
    const team = await formTeam(ruedi, group.id, [ruedi, anna]);
    await formTeam(ruedi, group.id, [anna]);
    await change(anna, 'leave');
    const user = await read(users().doc(anna.id));
    expect(user.audiences.filter((key) => /^(group|team):/.test(key))).toEqual([
      `group:${other.id}`,
    ]);
    expect(Object.keys(user.groups)).toEqual([other.id]);
    expect(await groupIdsOn(anna)).toEqual([other.id]);
    expect((await read(teams().doc(team.id))).memberIds).toEqual([ruedi.id]);
  });

  test('ends the notifications from a forum post that one commented on', async () => {
    const { id: postId } = await inForum(ruedi);
    const comment = (author, id) => author.call(saveComment, { id, postId, body: 'Agreed' });
    await comment(anna, 'before');
    await server.runJobs();
    const aboutPost = () => readAll(notifications.of(anna.id).where('postId', '==', postId));
    expect(await aboutPost()).toHaveLength(1);
    await change(anna, 'leave');
    const heard = await server.pushesTo(anna);
    await comment(ruedi, 'after');
    await inForum(ruedi);
    expect(await server.pushesTo(anna)).toEqual(heard);
    expect(await aboutPost()).toEqual([]);
    expect(await refusalOf(comment(anna, 'late'))).toBe('notFound');
  });

  test('takes an internal event out of one’s calendar, and frees the place', async () => {
    const startsAt = server.time + DAY;
    const event = { startsAt, endsAt: startsAt + HOUR, place: 'Hall', maxParticipants: 1 };
    const { id: postId } = await inForum(ruedi, { type: 'event', event });
    for (const person of [anna, ruedi]) await person.call(answerEvent, { postId, going: true });
    const { url } = await anna.call(calendarLink, {});
    const calendar = async () => (await calendarFeed.answer(server.services, url)).body;
    expect(await calendar()).toContain(postId);
    await change(anna, 'leave');
    expect(await calendar()).not.toContain(postId);
    await server.runJobs();
    expect((await signUpsOf({ id: postId })).acceptedIds).toEqual([ruedi.id]);
  });
});

test('a member’s new name and photo reach the member list', async () => {
  const photoUrl = server.uploadPicture(ruedi);
  await profiles().doc(ruedi.id).update({ firstName: 'Rudolf', photoUrl });
  await runJob(restampBylines, { userId: ruedi.id });
  const membership = await membershipOf(ruedi);
  expect(membership).toMatchObject({ authorName: 'Rudolf Muster', authorPhotoUrl: photoUrl });
  expect(JSON.stringify(membership)).not.toMatch(/ruedi/i);
});

describe('when an account goes', () => {
  test('nothing of it stays in any group', async () => {
    const other = await foundGroup(anna);
    await change(ruedi, 'join', { groupId: other.id });
    await formTeam(ruedi, group.id, [ruedi]);
    await Promise.all([users, profiles].map((all) => all().doc(ruedi.id).delete()));
    await runJob(leaveAllGroups, { userId: ruedi.id });
    const rest = await Promise.all([groups(), memberships(), teams()].map(readAll));
    expect(JSON.stringify(rest)).not.toContain(ruedi.id);
  });

  test('its group passes to the longest-standing admin', async () => {
    await admit(ruedi, group.id, beat);
    server.time += DAY;
    await admit(ruedi, group.id, anna, 'admin');
    await change(ruedi, 'setRole', { userId: beat.id, role: 'admin' });
    await runJob(leaveAllGroups, { userId: ruedi.id });
    expect([await roleOf(beat), await roleOf(anna)]).toEqual(['owner', 'admin']);
    expect(await stored()).toMatchObject({ memberCount: 2, ownerCount: 1, contactUserId: null });
  });

  test('a group without an admin is frozen until the operator names an owner', async () => {
    await admit(ruedi, group.id, anna, 'editor');
    await runJob(leaveAllGroups, { userId: ruedi.id });
    expect(await refusalOf(change(beat, 'join'))).toBe('groupFrozen');
    expect(await refusalOf(publish(anna, { authorGroupId: group.id }))).toBe('groupFrozen');
    await nameOwner(group.id, anna.id, server.time);
    await admit(anna, group.id, beat);
    expect(await stored()).toMatchObject({ memberCount: 2, ownerCount: 1 });
  });
});
