import { DAY, HOUR } from '@/domain/durations';
import { UNLISTED_PHASES } from '@/domain/postBase/schedule';
import { saveComment } from '@/functions/src/comments/saveComment';
import { notifications } from '@/functions/src/core/collections';
import { jobs } from '@/functions/src/core/jobs';
import { cancelEvent } from '@/functions/src/events/cancelEvent';
import { clearUpAfterGroup, closeGroup } from '@/functions/src/groups/closeGroup';
import { deletePost } from '@/functions/src/posts/deletePost';
import { search } from '@/functions/src/search/search';
import { readNews } from '@/functions/src/website/content';
import { unlistedPostsSource } from '@/lib/api/schedule';
import { edit, startEdit, storedPost } from '../support/edits';
import { admit, foundGroup } from '../support/groups';
import { rowsOf, takePhoneOf } from '../support/lists';
import { hide, moderatorOf, release, report, targetOf } from '../support/moderation';
import { whoMay } from '../support/rules';
import { readAll, refusalOf, server } from '../support/server';
import { publish } from '../support/village';

let village, editor, member, anna, club;

beforeEach(async () => {
  village = await server.foundVillage();
  [editor, member, anna] = await Promise.all(
    ['Ruedi', 'Mia', 'Anna'].map((name) => village.resident(name)),
  );
  club = await foundGroup(editor, { name: 'Band' });
  await admit(editor, club.id, member);
  await server.runJobs();
  server.pushes = [];
});

const inDays = (days) => days && server.time + days * DAY;
const times = (start, end = null) => ({
  schedule: { publishAt: inDays(start), showUntil: inDays(end) },
});
const notice = (fields) =>
  publish(editor, { title: 'Assembly', authorGroupId: club.id, onWebsite: true, ...fields });
const event = (days) => ({
  type: 'event',
  event: { startsAt: inDays(days), endsAt: inDays(days) + HOUR, place: 'Hall' },
});

async function daysPass(days) {
  server.time += days * DAY;
  await server.runJobs();
}

async function reachOf(post) {
  await server.runJobs();
  return {
    readers: await whoMay({ editor, member, anna }, (db) => db.doc(`posts/${post.id}`).get()),
    found: (await anna.call(search, { query: 'assembly' })).posts.length,
    onWebsite: (await readNews(club.id, { withEvents: true, now: server.time })).length,
    notices: (await readAll(notifications.of(member.id).where('postId', '==', post.id))).length,
  };
}

const UNLISTED = { readers: ['editor'], found: 0, onWebsite: 0, notices: 0 };
const SHOWN = { readers: ['editor', 'member', 'anna'], found: 1, onWebsite: 1, notices: 1 };

test('a post is for its editors, then for all and on top, then for its editors again', async () => {
  const post = await notice(times(1, 3));
  expect(await reachOf(post)).toEqual(UNLISTED);
  await daysPass(1);
  expect(await reachOf(post)).toEqual(SHOWN);
  expect((await storedPost(post)).createdAt).toBe(server.time);
  await daysPass(2);
  expect(await reachOf(post)).toEqual(UNLISTED);
  expect(await refusalOf(report(anna, targetOf('post', post)))).toBe('notFound');

  await edit(editor, post, times(null, 1));
  expect(await reachOf(post)).toEqual({ ...SHOWN, notices: 0 });
  expect(await server.pushesTo(member)).toEqual(['New post by Band']);
});

test('only editors can list what is scheduled', async () => {
  const post = await notice(times(1));
  await notice();
  takePhoneOf(editor);
  expect(await rowsOf(unlistedPostsSource(club.id, UNLISTED_PHASES))).toMatchObject([
    { id: post.id },
  ]);
  const list = (db) =>
    db
      .collection('posts')
      .where('authorGroupId', '==', club.id)
      .where('phase', '==', 'scheduled')
      .where('visibility', '==', 'region')
      .orderBy('createdAt', 'desc')
      .get();
  expect(await whoMay({ editor, member, anna }, list)).toEqual(['editor']);
});

test('a post that is put off waits, and one that is published early is announced once', async () => {
  const post = await notice(times(1));
  await edit(editor, post, times(2));
  await daysPass(1);
  expect(await reachOf(post)).toEqual(UNLISTED);
  await edit(editor, post, times(null));
  expect(await reachOf(post)).toEqual(SHOWN);
  await daysPass(1);
  expect(await server.pushesTo(member)).toHaveLength(1);
});

test('an edit that was begun before the post appeared leaves it shown', async () => {
  const post = await notice(times(1));
  const save = await startEdit(editor, post);
  await daysPass(1);
  await save({ body: 'Corrected' });
  expect(await reachOf(post)).toEqual(SHOWN);
});

test('a post whose time passed in the outbox appears at once', async () => {
  expect(await reachOf(await notice(times(-1)))).toEqual(SHOWN);
});

test('a post that ended while it was hidden does not come back', async () => {
  const moderator = await moderatorOf(village, 'Marco');
  const post = await notice(times(null, 1));
  await hide(moderator, targetOf('post', post));
  await daysPass(1);
  await release(moderator, targetOf('post', post));
  expect(await reachOf(post)).toEqual(UNLISTED);
});

test('a closed group’s post does not appear while its deletion is held up', async () => {
  const post = await notice(times(1));
  await editor.call(closeGroup, { groupId: club.id });
  const { docs } = await jobs().where('kind', '==', clearUpAfterGroup.name).get();
  await docs[0].ref.update({ dueAt: inDays(2) });
  await daysPass(1);
  expect(await reachOf(post)).toEqual(UNLISTED);
});

test('a suspended writer’s post waits until another editor publishes it', async () => {
  const post = await notice(times(1));
  const colleague = await village.resident('Urs');
  await admit(editor, club.id, colleague, 'editor');
  await hide(await moderatorOf(village, 'Marco'), targetOf('user', editor));
  await daysPass(1);
  expect(await reachOf(post)).toEqual(UNLISTED);
  const requests = () =>
    readAll(notifications.of(colleague.id).where('kind', '==', 'postNotPublished'));
  expect(await requests()).toMatchObject([{ detail: 'Assembly' }]);

  await edit(colleague, post, {});
  expect(await reachOf(post)).toEqual(SHOWN);
  expect(await requests()).toEqual([]);
});

test('nobody hears that a scheduled event was moved or deleted', async () => {
  const post = await notice({ ...event(5), ...times(1) });
  await publish(editor, { ...post, ...event(6) });
  await server.runJobs();
  await editor.call(deletePost, { postId: post.id });
  await daysPass(1);
  expect(await server.pushesTo(member)).toEqual([]);
});

test('an event that is cancelled before it appears is not announced', async () => {
  const post = await notice({ ...event(5), ...times(1) });
  await editor.call(cancelEvent, { postId: post.id });
  await daysPass(1);
  expect(await server.pushesTo(member)).toEqual([]);
});

test('an event that is moved as it is published early is only announced as new', async () => {
  const post = await notice({ ...event(5), ...times(1) });
  await publish(editor, { ...post, ...event(6), ...times(null) });
  expect(await server.pushesTo(member)).toEqual(['New post by Band']);
});

test('impossible times are refused', async () => {
  const repeat = { rhythm: 'weekly', until: inDays(30) };
  const refusals = [
    times(2, 1),
    times(null, -1),
    { ...event(1), ...times(2) },
    { ...event(2), ...times(null, 1) },
    { ...event(2), ...times(1), repeat },
    { ...(await notice()), ...times(1) },
    { authorGroupId: null, ...times(1) },
    { authorGroupId: null, noComments: true },
  ].map((fields) => refusalOf(notice(fields)));
  expect(await Promise.all(refusals)).toEqual([
    'endBeforeStart',
    'timeNotInFuture',
    'appearsTooLate',
    'endsTooEarly',
    'cannotBeScheduled',
    'alreadyPublished',
    'forbidden',
    'forbidden',
  ]);
});

test('with comments turned off, an earlier one can still be corrected', async () => {
  const post = await notice();
  const comment = (id, body) =>
    anna.call(saveComment, { id: `${id}-${post.id}`, postId: post.id, body });
  await comment('first', 'When?');
  await edit(editor, post, { noComments: true });
  expect(await refusalOf(comment('second', 'Hello?'))).toBe('commentsOff');
  expect(await refusalOf(comment('first', 'Where?'))).toBe('not refused');
});
