import { admit } from '@/dev/demo/members';
import { saveComment } from '@/functions/src/comments/saveComment';
import { posts } from '@/functions/src/core/collections';
import { cancelEvent } from '@/functions/src/events/cancelEvent';
import { changeMembership } from '@/functions/src/groups/changeMembership';
import { deletePost } from '@/functions/src/posts/deletePost';
import { exportData } from '@/functions/src/privacy/exportData';
import { publishEvent } from '../support/events';
import { foundGroup } from '../support/groups';
import { whoMay } from '../support/rules';
import { refusalOf, server } from '../support/server';
import { publish } from '../support/village';

let owner, editor, member, groupId, inForum;

beforeEach(async () => {
  const village = await server.foundVillage();
  [owner, editor, member] = await Promise.all(
    ['Olga', 'Edi', 'Mia'].map((name) => village.resident(name)),
  );
  ({ id: groupId } = await foundGroup(owner));
  await admit(owner, groupId, editor, 'editor');
  await admit(owner, groupId, member);
  inForum = { visibility: 'groupInternal', groupIds: [groupId] };
});

const remove = ({ id: userId }) =>
  owner.call(changeMembership, { groupId, userId, action: 'remove' });
const whoMayOpen = ({ id }) =>
  whoMay({ owner, editor, member }, (db) => db.doc(`posts/${id}`).get());

test('a removed editor loses what they wrote as the group, also from their export, and is told', async () => {
  const post = await publish(editor, { authorGroupId: groupId, visibility: 'groups' });
  await remove(editor);
  await publish(owner, { ...post, body: 'New door code 4711' });

  expect(await whoMayOpen(post)).toEqual(['owner', 'member']);
  expect((await editor.call(exportData, {})).posts).toEqual([
    { id: post.id, authorGroupId: groupId, createdAt: server.time },
  ]);
  expect(await server.pushesTo(editor)).toContain('You were removed from a group');
});

test('a removed member’s forum event is out of their hands, and an admin can delete it', async () => {
  const post = await publishEvent(member, {}, inForum);
  const about = { postId: post.id };
  expect(await refusalOf(owner.call(deletePost, about))).toBe('forbidden');
  await remove(member);

  expect(await whoMayOpen(post)).toEqual(['owner', 'editor']);
  expect(await refusalOf(member.call(cancelEvent, about))).toBe('notFound');
  expect(await refusalOf(member.call(deletePost, about))).toBe('notFound');
  expect(await refusalOf(publish(member, { ...post, visibility: 'region' }))).toBe('forbidden');
  expect(await refusalOf(editor.call(deletePost, about))).toBe('forbidden');
  expect(await refusalOf(owner.call(deletePost, about))).toBe('not refused');
});

test('a hidden post of a group is left to all its editors', async () => {
  const post = await publish(editor, { authorGroupId: groupId });
  await posts().doc(post.id).update({ status: 'hidden', audiences: [] });
  expect(await whoMayOpen(post)).toEqual(['owner', 'editor']);
});

test('a post for the municipality can go to the region only until someone comments', async () => {
  const [quiet, discussed] = [
    await publish(member, { visibility: 'municipality' }),
    await publish(member, { visibility: 'municipality' }),
  ];
  await owner.call(saveComment, {
    id: `on-${discussed.id}`,
    postId: discussed.id,
    body: 'Just between us',
  });

  expect(await refusalOf(publish(member, { ...quiet, visibility: 'region' }))).toBe('not refused');
  for (const readers of [{ visibility: 'region' }, inForum]) {
    expect(await refusalOf(publish(member, { ...discussed, ...readers }))).toBe('audienceLocked');
  }
});
