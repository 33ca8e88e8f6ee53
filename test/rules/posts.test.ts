import { DAY } from '@/domain/durations';
import { saveComment } from '@/functions/src/comments/saveComment';
import { comments, posts, regions, users } from '@/functions/src/core/collections';
import { castVote } from '@/functions/src/polls/castVote';
import { firstPosts } from '@/functions/src/posts/firstPosts';
import { sectionSource } from '@/lib/api/posts';

import { rowsOf, takePhoneOf } from '../support/lists';
import { castOfPeople, whoMay } from '../support/rules';
import { read, server } from '../support/server';
import { publish } from '../support/village';

let village, people;

beforeAll(async () => {
  village = await server.foundVillage();
  people = await castOfPeople(village);
});

const whoMayRead = (path) => whoMay(people, (db) => db.doc(path).get());

const whoMayListComments = (postId) =>
  whoMay(people, (db) =>
    db.collection('comments').where('postId', '==', postId).where('hidden', '==', false).get(),
  );

test.each([
  ['municipality', ['owner', 'neighbour']],
  ['region', ['owner', 'neighbour', 'nextDoor']],
])('a post for the %s, and its comments, are read by %j', async (visibility, readers) => {
  const { id } = await publish(people.owner, { visibility });
  expect(await whoMayRead(`posts/${id}`)).toEqual(readers);
  expect(await whoMayListComments(id)).toEqual(readers);
});

test('a hidden post is left to its author', async () => {
  const { id } = await publish(people.owner);
  await posts().doc(id).update({ status: 'hidden', audiences: [] });
  expect(await whoMayRead(`posts/${id}`)).toEqual(['owner']);
  expect(await whoMayListComments(id)).toEqual([]);
});

test('a list may ask only for audiences that the reader holds', async () => {
  const asking = (...audiences) =>
    whoMay(people, (db) =>
      db.collection('posts').where('audiences', 'array-contains-any', audiences).get(),
    );
  const home = `home:${village.balsthal.id}`;
  expect(await asking(home, `region:${village.regionId}`)).toEqual(['owner', 'neighbour']);
  expect(await asking(home, 'group:board')).toEqual([]);
  expect(await whoMay(people, (db) => db.collection('posts').get())).toEqual([]);
});

test('nobody writes a post, its counters or its audiences directly', async () => {
  const { id } = await publish(people.owner);
  for (const changes of [{ title: 'New' }, { commentCount: 99 }, { audiences: ['region:all'] }]) {
    expect(await whoMay(people, (db) => db.doc(`posts/${id}`).update(changes))).toEqual([]);
  }
  const forged = { authorUserId: people.owner.id, audiences: [] };
  expect(await whoMay(people, (db) => db.doc('posts/forged').set(forged))).toEqual([]);
  expect(await whoMay(people, (db) => db.doc(`posts/${id}`).delete())).toEqual([]);
});

test('a hidden comment is left to its author, and nobody writes one directly', async () => {
  const post = await publish(people.neighbour);
  await people.owner.call(saveComment, { id: 'rude', postId: post.id, body: 'Nonsense' });
  await comments().doc('rude').update({ hidden: true });
  expect(await whoMayRead('comments/rude')).toEqual(['owner']);
  const unhide = (db) => db.doc('comments/rude').update({ hidden: false });
  expect(await whoMay(people, unhide)).toEqual([]);
});

test('a vote is secret, even from the author of the poll', async () => {
  const poll = { options: ['Yes', 'No'], closesAt: server.time + DAY };
  const { id } = await publish(people.neighbour, { type: 'poll', poll });
  await people.owner.call(castVote, { postId: id, optionId: '0' });
  const path = `users/${people.owner.id}/votes/${id}`;
  expect(await whoMayRead(path)).toEqual(['owner']);
  expect(await whoMay(people, (db) => db.doc(path).update({ optionId: '1' }))).toEqual([]);
  expect(await whoMay(people, (db) => db.collectionGroup('votes').get())).toEqual([]);
});

test('firstPosts answers the top of the feed, also for more groups than one query can name', async () => {
  const reader = await (await server.foundVillage()).resident('Vreni');
  const ref = users().doc(reader.id);
  const groups = Array.from({ length: 40 }, (_, index) => `group:club${index}`);
  await ref.update({ audiences: [...(await read(ref)).audiences, ...groups] });
  for (const among of [[0], [39], [0, 39], [], [39], [], [0, 39], [0]]) {
    server.time += 1;
    const { id } = await publish(reader);
    const audiences = among.map((index) => groups[index]);
    if (among.length > 0) await posts().doc(id).update({ audiences });
  }

  const user = await read(ref);
  const account = { user, region: await read(regions().doc(user.regionId)) };
  takePhoneOf(reader);
  const feed = await rowsOf(sectionSource(account, 'feed', 'all'));
  expect(feed).toHaveLength(8);
  expect(await reader.call(firstPosts, {})).toEqual(feed.slice(0, 6));
});
