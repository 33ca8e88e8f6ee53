import { Query } from 'firebase-admin/firestore';
import { decisions } from '@/functions/src/cases/collections';
import { deleteComment } from '@/functions/src/comments/deleteComment';
import { saveComment } from '@/functions/src/comments/saveComment';
import { comments } from '@/functions/src/core/collections';
import { closeGroup } from '@/functions/src/groups/closeGroup';
import { setOfficial } from '@/functions/src/groups/setOfficial';
import { deleteAccount } from '@/functions/src/privacy/deleteAccount';
import { admit, foundGroup } from '../support/groups';
import { hide, moderatorOf, report, targetOf } from '../support/moderation';
import { read, refusalOf, server } from '../support/server';
import { publish } from '../support/village';

let village, anna, clerk, colleague, council, comment;

beforeEach(async () => {
  village = await server.foundVillage();
  [anna, clerk, colleague] = await Promise.all(
    ['Anna', 'Sandra', 'Urs'].map((name) => village.resident(name)),
  );
  council = await foundGroup(colleague, { kind: 'institution' });
  await admit(colleague, council.id, clerk, 'editor');
  await admit(colleague, council.id, anna);
  await setOfficial(council.id, village.balsthal.id);
  await server.runJobs();
  const { id } = await publish(anna);
  comment = { id, postId: id, body: 'We will mend it.', authorGroupId: council.id };
  await clerk.call(saveComment, comment);
});

const stored = () => read(comments().doc(comment.id));

test('an editor comments as the official group, whose seal goes when it is withdrawn', async () => {
  expect((await stored()).authorGroup.officialFor).toEqual(expect.any(String));
  expect(await server.pushesTo(anna)).toContain(`${council.name} commented on your post`);
  expect(await refusalOf(anna.call(saveComment, { ...comment, id: 'forged' }))).toBe('forbidden');

  await setOfficial(council.id, null);
  await server.runJobs();
  expect((await stored()).authorGroup.officialFor).toBeNull();
  expect(await refusalOf(clerk.call(saveComment, { ...comment, id: 'later' }))).toBe('forbidden');
});

test('it outlasts its writer’s account, and another editor can delete it', async () => {
  await clerk.call(deleteAccount, { withPostsAndComments: true });
  await server.runJobs();
  expect(await stored()).toMatchObject({ authorName: null, authorGroupId: council.id });
  expect(await refusalOf(anna.call(deleteComment, { commentId: comment.id }))).toBe('forbidden');
  await colleague.call(deleteComment, { commentId: comment.id });
  expect(await stored()).toBeUndefined();
});

test('in another group’s forum, its hiding is not told to the other editors', async () => {
  const club = await foundGroup(anna);
  await admit(anna, club.id, clerk);
  const { id } = await publish(anna, { visibility: 'groupInternal', groupIds: [club.id] });
  await clerk.call(saveComment, { ...comment, id, postId: id });
  await report(anna, targetOf('comment', { id }));
  await hide(await moderatorOf(village, 'Marco'), targetOf('comment', { id }));
  expect(await read(decisions().doc(`comment_${id}`))).toMatchObject({
    userId: clerk.id,
    groupId: null,
  });
});

test('it goes with its group', async () => {
  await setOfficial(council.id, null);
  await colleague.call(closeGroup, { groupId: council.id });
  await server.runJobs();
  expect(await stored()).toBeUndefined();
});

test('an edit and a repeated send read no other comments', async () => {
  const queries = vi.spyOn(Query.prototype, 'get');
  const edit = { ...comment, sendId: 'edit', body: 'It is mended.' };
  await clerk.call(saveComment, edit);
  await clerk.call(saveComment, edit);
  expect(queries).not.toHaveBeenCalled();
  await clerk.call(saveComment, { ...edit, id: `next-${comment.id}` });
  expect(queries).toHaveBeenCalledTimes(1);
  queries.mockRestore();
});
