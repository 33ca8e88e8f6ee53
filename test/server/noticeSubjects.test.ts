import { HOUR } from '@/domain/durations';
import { deleteComment } from '@/functions/src/comments/deleteComment';
import { saveComment } from '@/functions/src/comments/saveComment';
import { notifications } from '@/functions/src/core/collections';
import { changeMembership } from '@/functions/src/groups/changeMembership';
import { closeGroup } from '@/functions/src/groups/closeGroup';
import { admit, foundGroup } from '../support/groups';
import { duringOutage } from '../support/pushes';
import { readAll, server } from '../support/server';
import { publish } from '../support/village';

let village, anna, beat;

beforeEach(async () => {
  village = await server.foundVillage();
  [anna, beat] = await Promise.all(['Anna', 'Beat'].map((name) => village.resident(name)));
});

async function kindsListedFor(person) {
  await server.runJobs();
  server.time += HOUR;
  await server.runJobs();
  return (await readAll(notifications.of(person.id))).map(({ kind }) => kind).sort();
}

test.each([
  ['the group is closed', (groupId) => anna.call(closeGroup, { groupId })],
  ['it is taken back', (groupId) => beat.call(changeMembership, { groupId, action: 'leave' })],
  [
    'it is answered',
    (groupId) => anna.call(changeMembership, { groupId, action: 'approve', userId: beat.id }),
  ],
])('a request to join leaves the list, and is not pushed, once %s', async (_, end) => {
  const { id: groupId } = await foundGroup(anna);
  await duringOutage(() => beat.call(changeMembership, { groupId, action: 'join' }));
  expect(await readAll(notifications.of(anna.id))).toMatchObject([{ kind: 'joinRequested' }]);
  await end(groupId);
  expect(await kindsListedFor(anna)).toEqual([]);
  expect(await server.pushesTo(anna)).toEqual([]);
});

test('the notice of a comment goes with it, and that of another stays', async () => {
  const { id: postId } = await publish(anna);
  const comment = (id) => beat.call(saveComment, { id: postId + id, postId, body: 'Hello' });
  await duringOutage(() => Promise.all(['a', 'b'].map(comment)));
  await beat.call(deleteComment, { commentId: `${postId}a` });
  expect(await kindsListedFor(anna)).toEqual(['commentOnOwnPost']);
  expect(await server.pushesTo(anna)).toHaveLength(1);
});

test('of two roles given one after the other, only the last is told', async () => {
  const { id: groupId } = await foundGroup(anna);
  await duringOutage(() => admit(anna, groupId, beat, 'admin'));
  await anna.call(changeMembership, {
    groupId,
    action: 'setRole',
    userId: beat.id,
    role: 'editor',
  });
  expect(await kindsListedFor(beat)).toEqual(['joinApproved', 'madeEditor']);
  expect(await server.pushesTo(beat)).not.toContain('You are now an admin of a group');
});
