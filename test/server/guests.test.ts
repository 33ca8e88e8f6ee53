import { randomUUID } from 'node:crypto';
import { chatBetween, say } from '@/dev/demo/messages';
import { DAY } from '@/domain/durations';
import { moveHome } from '@/functions/src/accounts/moveHome';
import { saveComment } from '@/functions/src/comments/saveComment';
import { posts, profiles, threads, users } from '@/functions/src/core/collections';
import { membershipRef } from '@/functions/src/core/memberships';
import { changeMembership } from '@/functions/src/groups/changeMembership';
import { setOfficial } from '@/functions/src/groups/setOfficial';
import { castVote } from '@/functions/src/polls/castVote';
import { deleteAccount } from '@/functions/src/privacy/deleteAccount';
import { exportData } from '@/functions/src/privacy/exportData';
import { search } from '@/functions/src/search/search';
import { saveWasteZone } from '@/functions/src/waste/manageZones';
import { foundGroup } from '../support/groups';
import { hide, moderatorOf, report, targetOf } from '../support/moderation';
import { read, refusalOf, server } from '../support/server';
import { NOT_SERVED, publish } from '../support/village';

let village, ruedi, nora, reto, groupId, forum;

beforeEach(async () => {
  village = await server.foundVillage();
  [ruedi, nora] = await Promise.all([village.resident('Ruedi'), village.resident('Nora')]);
  groupId = (await foundGroup(ruedi, { name: 'Brass band' })).id;
  reto = await village.guest('Reto', ruedi, groupId);
  forum = { visibility: 'groupInternal', groupIds: [groupId] };
});

test('a guest writes and votes within their groups, and not in the village', async () => {
  const poll = { options: ['Yes', 'No'], closesAt: server.time + DAY };
  async function voteOn(readers) {
    const { id } = await publish(ruedi, { type: 'poll', poll, authorGroupId: groupId, ...readers });
    return refusalOf(reto.call(castVote, { postId: id, optionId: '0' }));
  }
  expect(await voteOn(forum)).toBe('not refused');
  expect(await refusalOf(publish(reto, forum))).toBe('not refused');
  for (const visibility of ['municipality', 'region']) {
    expect(await voteOn({ visibility })).toBe('residentsOnly');
    expect(await refusalOf(publish(reto, { visibility }))).toBe('residentsOnly');
  }
});

test('a guest neither finds, joins nor founds other groups', async () => {
  const other = await foundGroup(nora, { name: 'Brass quartet', joinMode: 'open' });
  await publish(nora, { title: 'Brass lamp' });
  const { id } = await publish(ruedi, { ...forum, title: 'Brass polish' });
  expect(await reto.call(search, { query: 'brass' })).toMatchObject({
    groups: [{ id: groupId }],
    posts: [{ id }],
  });
  expect(await refusalOf(reto.call(changeMembership, { groupId: other.id, action: 'join' }))).toBe(
    'notFound',
  );
  expect(await refusalOf(foundGroup(reto))).toBe('residentsOnly');
});

test('a clerk who is a guest alerts the municipality, hears its comments and keeps its zones', async () => {
  await ruedi.call(changeMembership, {
    groupId,
    action: 'setRole',
    userId: reto.id,
    role: 'editor',
  });
  await setOfficial(groupId, village.balsthal.id);
  const official = { authorGroupId: groupId, visibility: 'municipality', title: 'Boil the water' };
  const { id: postId } = await publish(reto, { ...official, alert: { endsAt: server.time + DAY } });
  expect(await server.pushesTo(nora)).toHaveLength(1);

  await nora.call(saveComment, { id: randomUUID(), postId, body: 'For how long?' });
  expect(await server.pushesTo(reto)).toContainEqual(
    expect.stringContaining('Nora Muster commented'),
  );
  const zone = { groupId, zoneId: randomUUID(), name: 'Old town' };
  expect(await refusalOf(reto.call(saveWasteZone, zone))).toBe('not refused');
});

test('a guest reports fellow members, and answers to the moderators where they were invited', async () => {
  const mona = await moderatorOf(village, 'Mona');
  expect(await refusalOf(report(reto, targetOf('user', nora)))).toBe('notFound');
  expect(await refusalOf(report(reto, targetOf('user', ruedi)))).toBe('not refused');

  await report(ruedi, targetOf('user', reto));
  await hide(mona, targetOf('user', reto));
  expect(await refusalOf(publish(reto, forum))).toBe('suspended');
});

test('a guest who moves into the region becomes a resident, and loses the label everywhere', async () => {
  const { id } = await publish(reto, forum);
  const threadId = await chatBetween(reto, ruedi);
  await say(server.services, reto, { threadId, text: 'Hello' });
  async function labels() {
    const { people, lastMessage } = await read(threads().doc(threadId));
    const others = await Promise.all([posts().doc(id), membershipRef(groupId, reto.id)].map(read));
    return [people[0], lastMessage, ...others].filter(({ authorIsGuest }) => authorIsGuest);
  }
  expect(await labels()).toHaveLength(4);

  await reto.call(moveHome, { postalCode: village.matzendorf.postalCodes[0] });
  await server.runJobs();
  expect(await labels()).toEqual([]);
  expect(await read(profiles().doc(reto.id))).toMatchObject({
    municipalityId: village.matzendorf.id,
    directoryOptOut: true,
  });
  expect((await read(users().doc(reto.id))).groups).toHaveProperty([groupId]);
  expect(await refusalOf(publish(reto, { visibility: 'municipality' }))).toBe('not refused');
});

test('a guest exports their data and deletes their account', async () => {
  const { id } = await publish(reto, forum);
  expect(await reto.call(exportData, {})).toMatchObject({
    account: [{ postalCode: NOT_SERVED }],
    posts: [{ id }],
  });

  await reto.call(deleteAccount, {});
  await server.runJobs();
  expect(await read(membershipRef(groupId, reto.id))).toBeUndefined();
  const post = await read(posts().doc(id));
  expect([post.authorName, post.authorIsGuest]).toEqual([null, undefined]);
});
