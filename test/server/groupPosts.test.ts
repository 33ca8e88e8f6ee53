import { saveComment } from '@/functions/src/comments/saveComment';
import { posts, users } from '@/functions/src/core/collections';
import { changeMembership } from '@/functions/src/groups/changeMembership';
import { saveGroup } from '@/functions/src/groups/saveGroup';
import { deletePost } from '@/functions/src/posts/deletePost';
import { markPost } from '@/functions/src/posts/markPost';

import { admit, foundGroup } from '../support/groups';
import { read, refusalOf, server } from '../support/server';
import { publish } from '../support/village';

let people, group, asGroup, inForum;

beforeEach(async () => {
  const village = await server.foundVillage();
  const owner = await village.resident('Olga');
  group = await foundGroup(owner, { name: 'Farm shop', kind: 'business' });
  people = { owner, outsider: await village.resident('Otto') };
  for (const role of ['admin', 'editor', 'member']) {
    people[role] = await village.resident(role, village.matzendorf);
    await admit(owner, group.id, people[role], role);
  }
  asGroup = { authorGroupId: group.id };
  inForum = { visibility: 'groupInternal', groupIds: [group.id] };
  await server.runJobs();
  server.pushes = [];
});

const stored = ({ id }) => read(posts().doc(id));
const leave = (person) => person.call(changeMembership, { groupId: group.id, action: 'leave' });
const item = () =>
  publish(people.owner, {
    ...asGroup,
    type: 'marketOffer',
    market: { isFree: true, category: 'food' },
  });
const EDITORS = ['owner', 'admin', 'editor'];

test.each([
  ['posts as the group', EDITORS, (person) => publish(person, asGroup)],
  [
    'edits its post',
    EDITORS,
    async (person) => publish(person, { ...(await item()), body: 'New' }),
  ],
  [
    'marks its item',
    EDITORS,
    async (person) => person.call(markPost, { postId: (await item()).id, mark: 'sold' }),
  ],
  [
    'deletes its post',
    EDITORS,
    async (person) => person.call(deletePost, { postId: (await item()).id }),
  ],
  ['writes in its forum', [...EDITORS, 'member'], (person) => publish(person, inForum)],
])('who %s: %j', async (_, expected, action) => {
  const allowed = [];
  for (const [role, person] of Object.entries(people)) {
    await action(person).then(
      () => allowed.push(role),
      ({ code }) => expect(code).toBe('forbidden'),
    );
  }
  expect(allowed).toEqual(expected);
});

test('an editor from next door addresses the group’s municipality, and its members', async () => {
  const post = await stored(
    await publish(people.editor, { ...asGroup, visibility: 'municipality' }),
  );
  expect(post.audiences).toEqual([expect.stringMatching(/^home:.*Balsthal/), `group:${group.id}`]);
});

test('someone who has left no longer changes what they wrote as the group', async () => {
  const post = await publish(people.editor, asGroup);
  await leave(people.editor);
  expect(await refusalOf(publish(people.editor, { ...post, authorGroupId: null }))).toBe(
    'forbidden',
  );
});

test('a member who also follows local posts is told once', async () => {
  await users().doc(people.owner.id).update({ wantsLocalPosts: true });
  await publish(people.editor, asGroup);
  expect(await server.pushesTo(people.member)).toEqual(['New post by Farm shop']);
  expect(await server.pushesTo(people.owner)).toHaveLength(1);
});

test('someone who has left hears no more of their own forum post', async () => {
  const post = await publish(people.member, inForum);
  await leave(people.member);
  await people.owner.call(saveComment, { id: post.id, postId: post.id, body: 'Among ourselves' });
  expect(await server.pushesTo(people.member)).toEqual([]);
});

test('a forum post with comments cannot be made public', async () => {
  const post = await publish(people.member, inForum);
  await people.owner.call(saveComment, { id: post.id, postId: post.id, body: 'Among ourselves' });
  expect(await refusalOf(publish(people.member, { ...post, visibility: 'region' }))).toBe(
    'audienceLocked',
  );
});

test('a group’s posts follow its name', async () => {
  const post = await item();
  await people.owner.call(saveGroup, { ...group, name: 'Village shop' });
  await server.runJobs();
  expect((await stored(post)).authorGroup).toMatchObject({
    name: 'Village shop',
    kind: 'business',
  });
});
