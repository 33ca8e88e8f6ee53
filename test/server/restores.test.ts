import { DAY } from '@/domain/durations';
import { caseIdOf } from '@/domain/moderation/case';
import { cases, decisions, logOf } from '@/functions/src/cases/collections';
import { saveComment } from '@/functions/src/comments/saveComment';
import { posts } from '@/functions/src/core/collections';
import { decideCase } from '@/functions/src/moderation/decideCase';
import { deletePost } from '@/functions/src/posts/deletePost';
import { admit, foundGroup } from '../support/groups';
import {
  dismiss,
  hide,
  moderatorOf,
  preview,
  release,
  report,
  targetOf,
} from '../support/moderation';
import { datesOf, publishSeries } from '../support/series';
import { read, readAll, refusalOf, server } from '../support/server';
import { publish } from '../support/village';

let village, anna, rita, marco;

beforeEach(async () => {
  village = await server.foundVillage();
  [anna, rita] = await Promise.all(['Anna', 'Rita'].map((name) => village.resident(name)));
  marco = await moderatorOf(village, 'Marco');
});

const stored = ({ id }) => read(posts().doc(id));

test('a moderator hides without a report, and the history keeps what was hidden', async () => {
  const post = await publish(anna);
  const target = targetOf('post', post);
  const nextDoor = await moderatorOf(village, 'Max', village.matzendorf);
  expect((await preview(nextDoor, target)).mayDecide).toBe(false);
  for (const other of [rita, nextDoor])
    expect(await refusalOf(hide(other, target))).toBe('forbidden');

  await hide(marco, target);
  expect((await stored(post)).status).toBe('hidden');
  expect(await readAll(logOf(caseIdOf(target)))).toMatchObject([{ evidence: { body: post.body } }]);
  expect(await server.pushesTo(anna)).toEqual(['A moderator has hidden your post']);
});

test('a hidden post that was edited comes back only in the version that the moderator saw', async () => {
  const post = await publish(anna);
  const target = targetOf('post', post);
  await hide(marco, target);
  const { version: seen } = await preview(marco, target);
  await publish(anna, { ...post, body: 'Something worse' });

  expect(await refusalOf(dismiss(marco, target))).toBe('editedSinceReview');
  const stale = marco.call(decideCase, { ...target, verdict: 'dismissed', seen });
  expect(await refusalOf(stale)).toBe('editedSinceReview');
  expect((await preview(marco, target)).evidence.body).toBe('Something worse');
  expect(await refusalOf(preview(rita, target))).toBe('notFound');
  await release(marco, target);
  expect((await stored(post)).status).toBe('published');
});

test('the same holds for a comment', async () => {
  const { id } = await publish(rita);
  await anna.call(saveComment, { id, postId: id, body: 'Rude' });
  await hide(marco, targetOf('comment', { id }));
  expect(await anna.call(saveComment, { id, postId: id, body: 'Ruder' })).toEqual({ hidden: true });
  expect(await refusalOf(dismiss(marco, targetOf('comment', { id })))).toBe('editedSinceReview');
});

test('a date that was edited while its series was hidden gets a case of its own', async () => {
  const series = await publishSeries(anna);
  await hide(marco, targetOf('post', series));
  const [, second] = await datesOf(series);
  await posts().doc(second.id).update({ body: 'Something worse' });
  await release(marco, targetOf('post', series));

  const statuses = async () => (await datesOf(series)).map(({ status }) => status);
  expect(await statuses()).toEqual(['published', 'hidden', 'published', 'published']);
  expect(await read(cases().doc(`post_${second.id}`))).toMatchObject({ state: 'open' });
  await release(marco, targetOf('post', second));
  expect(await statuses()).not.toContain('hidden');
});

test('a moderator outside a forum sees its post only while the case lasts', async () => {
  const club = await foundGroup(anna);
  await admit(anna, club.id, rita);
  const post = await publish(anna, { visibility: 'groupInternal', groupIds: [club.id] });
  const target = targetOf('post', post);
  expect(await refusalOf(preview(marco, target))).toBe('notFound');
  expect(await refusalOf(hide(marco, target))).toBe('forbidden');
  await report(rita, target);
  expect(await preview(marco, target)).toMatchObject({
    evidence: { body: post.body },
    postId: null,
  });
  await dismiss(marco, target);
  expect(await refusalOf(preview(marco, target))).toBe('notFound');
});

test('nobody is told that a deleted post is visible again', async () => {
  const post = await publish(anna);
  await hide(marco, targetOf('post', post));
  await anna.call(deletePost, { postId: post.id });
  await server.runJobs();
  server.time += DAY;
  await release(marco, targetOf('post', post));
  expect((await server.pushesTo(anna)).at(-1)).toBe('What you deleted broke no rule');
  expect((await read(decisions().doc(`post_${post.id}`))).outcome).toBe('cleared');
});
