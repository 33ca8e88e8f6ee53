import { calendarFile } from '@/dev/demo/calendarFiles';
import { DAY } from '@/domain/durations';
import { importCalendar } from '@/functions/src/calendarImport/importCalendar';
import { cases, logOf } from '@/functions/src/cases/collections';
import { changeWordList } from '@/functions/src/cases/wordList';
import { saveComment } from '@/functions/src/comments/saveComment';
import { comments, posts, users } from '@/functions/src/core/collections';
import { setOfficial } from '@/functions/src/groups/setOfficial';
import { savePost } from '@/functions/src/posts/savePost';
import { search } from '@/functions/src/search/search';
import { runAdmin } from '../support/admin';
import { admit, formTeam, foundGroup } from '../support/groups';
import { hide, moderatorOf, release, targetOf } from '../support/moderation';
import { whoMay } from '../support/rules';
import { datesOf, publishSeries } from '../support/series';
import { read, readAll, server } from '../support/server';
import { postInput, publish } from '../support/village';

let village, anna, rita, marco;

beforeEach(async () => {
  village = await server.foundVillage();
  [anna, rita] = await Promise.all(['Anna', 'Rita'].map((name) => village.resident(name)));
  marco = await moderatorOf(village, 'Marco');
  await changeWordList(() => ['Löli']);
});

const stored = ({ id }) => read(posts().doc(id));
const readersOf = (path) => whoMay({ anna, rita, marco }, (db) => db.doc(path).get());

test('a post with a listed word waits, unread, unannounced and unfound, until it is released', async () => {
  await users().doc(rita.id).update({ wantsLocalPosts: true });
  const post = postInput({ body: 'Some LOELI left it on.', sendId: 'first' });
  const found = async () => (await rita.call(search, { query: 'fountain' })).posts;
  expect(await anna.call(savePost, post)).toMatchObject({ hidden: true });
  expect(await anna.call(savePost, post)).toMatchObject({ hidden: true });
  expect(await server.pushesTo(anna)).toEqual(['What you wrote is waiting for a moderator']);
  expect(await server.pushesTo(marco)).toEqual(['A text is held back until you review it']);
  expect(await readAll(logOf(`post_${post.id}`))).toMatchObject([{ step: 'held', text: 'Löli' }]);
  expect([await server.pushesTo(rita), await found()]).toEqual([[], []]);
  expect(await readersOf(`posts/${post.id}`)).toEqual(['anna']);

  await release(marco, targetOf('post', post));
  expect(await server.pushesTo(rita)).toEqual(['New in Balsthal']);
  expect(await found()).toHaveLength(1);
  expect(await readersOf(`posts/${post.id}`)).toEqual(['anna', 'rita', 'marco']);
  expect(await server.pushesTo(anna)).toContain('What you wrote is now published');
});

test('an edit waits if it changes the texts, and a part of a word holds nothing up', async () => {
  const post = await publish(anna, { title: 'Lölikon' });
  expect((await stored(post)).status).toBe('published');
  const edited = await publish(anna, { ...post, title: 'Löli' });
  expect(await stored(post)).toMatchObject({ status: 'hidden', audiences: [] });
  await release(marco, targetOf('post', post));
  await publish(anna, { ...edited, visibility: 'municipality' });
  expect((await stored(post)).status).toBe('published');
});

test('all dates of a series wait in one case, when it is new and when it is edited', async () => {
  const series = await publishSeries(anna, {}, { title: 'Löli evening' });
  const statuses = async () => [...new Set((await datesOf(series)).map(({ status }) => status))];
  expect(await statuses()).toEqual(['hidden']);
  await release(marco, targetOf('post', series));
  expect(await statuses()).toEqual(['published']);

  await publish(anna, { ...series, repeat: null, title: 'Löli night', andFollowing: true });
  expect(await statuses()).toEqual(['hidden']);
  await hide(marco, targetOf('post', series));
  await release(marco, targetOf('post', series));
  expect(await statuses()).toEqual(['published']);
  expect(await readAll(cases().where('authorUserId', '==', anna.id))).toHaveLength(1);
});

test('imported dates of one name wait in one case, and members hear of them only afterwards', async () => {
  const { id: groupId } = await foundGroup(anna);
  await admit(anna, groupId, rita);
  const heard = (await server.pushesTo(rita)).length;
  const dates = [7, 14].map((days) => ({
    uid: `u${days}`,
    title: 'Löli',
    day: server.time + days * DAY,
  }));
  await anna.call(importCalendar, { groupId, ics: calendarFile(...dates) });
  const statuses = async () =>
    (await readAll(posts().where('authorGroupId', '==', groupId))).map(({ status }) => status);
  expect(await statuses()).toEqual(['hidden', 'hidden']);
  expect(await server.pushesTo(rita)).toHaveLength(heard);

  const [held, ...others] = await readAll(cases().where('authorUserId', '==', anna.id));
  await release(marco, targetOf('post', { id: held.targetId }));
  expect([await statuses(), others]).toEqual([['published', 'published'], []]);
  expect((await server.pushesTo(rita)).slice(heard)).toEqual([expect.stringMatching(/new|added/i)]);
});

test('a comment waits uncounted, and so does its edit', async () => {
  const post = await publish(rita);
  const comment = { id: post.id, postId: post.id };
  const count = async () => (await stored(post)).commentCount;
  expect(await anna.call(saveComment, { ...comment, body: 'Löli!' })).toEqual({ hidden: true });
  expect([await count(), await server.pushesTo(rita)]).toEqual([0, []]);
  expect(await readersOf(`comments/${comment.id}`)).toEqual(['anna']);

  await release(marco, targetOf('comment', comment));
  expect(await count()).toBe(1);
  await anna.call(saveComment, { ...comment, body: 'Big Löli!' });
  expect([await count(), (await read(comments().doc(comment.id))).hidden]).toEqual([0, true]);
  await release(marco, targetOf('comment', comment));
  expect(await server.pushesTo(rita)).toEqual(['Anna Muster commented on your post']);
});

test('a club’s post waits, and an official one does not', async () => {
  const group = await foundGroup(anna, { kind: 'institution' });
  const status = async () =>
    (await stored(await publish(anna, { title: 'Löli', authorGroupId: group.id }))).status;
  expect(await status()).toBe('hidden');
  await setOfficial(group.id, village.balsthal.id);
  expect(await status()).toBe('published');
});

test('the operator keeps the list, within its limits', async () => {
  await runAdmin('words', 'add', 'dumme Kuh', 'LOLI');
  expect(await runAdmin('words', 'list')).toMatch(/^dumme Kuh\nLOLI$/);
  await runAdmin('words', 'remove', 'löli');
  expect(await runAdmin('words', 'list')).toBe('dumme Kuh');

  const many = Array.from({ length: 2000 }, (_, index) => `word${index}`);
  await expect(runAdmin('words', 'add', ...many)).rejects.toThrow('2000 entries at most');
  await expect(runAdmin('words', 'add', 'x'.repeat(51))).rejects.toThrow('longer than 50');
  await expect(runAdmin('words', 'add', 'idiot*')).rejects.toThrow('without wildcards');
  await expect(runAdmin('words', 'remove', 'Esel')).rejects.toThrow('not on the list');
});

test('no editor outside a team is quoted a held comment on its post', async () => {
  const { id: authorGroupId } = await foundGroup(anna);
  await admit(anna, authorGroupId, rita, 'editor');
  const { id: teamId } = await formTeam(anna, authorGroupId, [anna]);
  const { id } = await publish(anna, { authorGroupId, visibility: 'team', teamId });
  await anna.call(saveComment, { id, postId: id, authorGroupId, body: 'Löli' });
  expect(await readersOf(`decisions/comment_${id}`)).toEqual(['anna']);
});
