import { HOUR, MINUTE } from '@/domain/durations';
import { sendIdAfter } from '@/domain/sendIds';
import { deleteComment } from '@/functions/src/comments/deleteComment';
import { saveComment } from '@/functions/src/comments/saveComment';
import { comments, posts, users } from '@/functions/src/core/collections';
import { consumeRateLimit } from '@/functions/src/core/rateLimit';
import { deletePost } from '@/functions/src/posts/deletePost';
import { savePost } from '@/functions/src/posts/savePost';
import { read, readAll, refusalOf, server } from '../support/server';
import { postInput, publish } from '../support/village';

let village, anna, beat;

beforeEach(async () => {
  village = await server.foundVillage();
  anna = await village.resident('Anna Muster');
  beat = await village.resident('Beat Muster', village.matzendorf);
});

const stored = ({ id }) => read(posts().doc(id));

test('a post carries all that its card shows', async () => {
  const post = await publish(anna, { municipalityId: village.matzendorf.id });
  expect(await stored(post)).toMatchObject({
    authorName: 'Anna Muster',
    municipalityName: 'Matzendorf',
    audiences: [`region:${village.regionId}`, `from:${village.matzendorf.id}`],
    section: 'feed',
    status: 'published',
    commentCount: 0,
  });
});

test('a post goes only where its author may address', async () => {
  const nextDoor = { visibility: 'municipality', municipalityId: village.matzendorf.id };
  expect(await refusalOf(publish(anna, nextDoor))).toBe('notYourMunicipality');
  expect(await refusalOf(publish(anna, { municipalityId: 'far' }))).toBe('notYourMunicipality');
  expect(await refusalOf(publish(anna, { visibility: 'groups' }))).toBe('chooseGroup');
  const foreignGroup = { visibility: 'groups', groupIds: ['board'] };
  expect(await refusalOf(publish(anna, foreignGroup))).toBe('forbidden');
});

test('an emoji at the limit is kept or refused whole', async () => {
  const fitting = `${'a'.repeat(117)}👩‍🌾`;
  expect((await stored(await publish(anna, { title: fitting }))).title).toBe(fitting);
  expect(await refusalOf(publish(anna, { title: `${'a'.repeat(119)}👩‍🌾` }))).toBe('tooLong');
});

test('only a signed-in, verified resident who is not suspended posts', async () => {
  const nobody = { userId: null, address: '' };
  expect(await refusalOf(savePost.run(server.services, nobody, postInput()))).toBe('notSignedIn');
  await users().doc(anna.id).update({ phoneVerified: false });
  expect(await refusalOf(publish(anna))).toBe('notVerified');
  await users().doc(beat.id).update({ suspended: true });
  expect(await refusalOf(publish(beat))).toBe('suspended');
});

test('an allowance runs out and comes back', async () => {
  const allowance = [{ key: anna.id, limit: 1, period: HOUR }];
  await consumeRateLimit(allowance, server.time);
  expect(await refusalOf(consumeRateLimit(allowance, server.time + MINUTE))).toBe('tooOften');
  expect(await refusalOf(consumeRateLimit(allowance, server.time + HOUR))).toBe('not refused');
});

test('only its author edits or deletes a post', async () => {
  const post = await publish(anna);
  expect(await refusalOf(publish(beat, { id: post.id }))).toBe('forbidden');
  expect(await refusalOf(beat.call(deletePost, { postId: post.id }))).toBe('forbidden');
});

describe('a repeated send', () => {
  test('changes nothing', async () => {
    const post = await publish(anna);
    const first = await stored(post);
    server.time += MINUTE;
    await Promise.all([publish(anna, post), publish(anna, post)]);
    expect(await stored(post)).toEqual(first);
  });

  test('undoes no later edit', async () => {
    const post = await publish(anna, { sendId: 'first' });
    await publish(anna, { ...post, sendId: 'second', title: 'Corrected' });
    await publish(anna, post);
    expect((await stored(post)).title).toBe('Corrected');
  });

  test('that was overtaken by a correction changes nothing', async () => {
    const post = await publish(anna, { sendId: sendIdAfter('draft_9'), title: 'Corrected' });
    await publish(anna, { ...post, sendId: 'draft_9', title: 'Late' });
    expect((await stored(post)).title).toBe('Corrected');
  });

  test('revives no deleted post', async () => {
    const post = await publish(anna);
    await anna.call(deletePost, { postId: post.id });
    await publish(anna, post);
    expect(await stored(post)).toBeUndefined();
  });
});

describe('pictures', () => {
  test('must be the author’s own, in the media store', async () => {
    for (const url of [server.uploadPicture(beat), 'https://elsewhere.test/a.jpg']) {
      expect(await refusalOf(publish(anna, { imageUrls: [url] }))).toBe('foreignPicture');
    }
  });

  test('leave the store when no post shows them any more', async () => {
    const [dropped, shared] = [server.uploadPicture(anna), server.uploadPicture(anna)];
    const post = await publish(anna, { imageUrls: [dropped, shared] });
    await publish(anna, { imageUrls: [shared] });
    await publish(anna, { ...post, imageUrls: [] });
    await server.runJobs();
    expect([dropped, shared].filter((url) => server.pictures.has(url))).toEqual([shared]);
  });
});

describe('comments', () => {
  let post, comment;

  beforeEach(async () => {
    post = await publish(anna);
    comment = { id: `on-${post.id}`, sendId: 'first', postId: post.id, body: 'At last!' };
    await Promise.all([beat.call(saveComment, comment), beat.call(saveComment, comment)]);
  });

  test('are counted and announced once, however often they are sent', async () => {
    expect((await stored(post)).commentCount).toBe(1);
    expect(await server.pushesTo(anna)).toEqual(['Beat Muster commented on your post']);
  });

  test('are edited and deleted only by their author', async () => {
    const edit = { ...comment, sendId: 'second', body: 'Thanks!' };
    const deletion = { commentId: comment.id };
    expect(await refusalOf(anna.call(saveComment, edit))).toBe('forbidden');
    expect(await refusalOf(anna.call(deleteComment, deletion))).toBe('forbidden');

    await beat.call(saveComment, edit);
    expect((await read(comments().doc(comment.id))).body).toBe('Thanks!');
    await Promise.all([beat.call(deleteComment, deletion), beat.call(deleteComment, deletion)]);
    await beat.call(saveComment, comment);
    expect((await stored(post)).commentCount).toBe(0);
  });

  test('are refused on a post that the person cannot read', async () => {
    const local = await publish(anna, { visibility: 'municipality' });
    const attempt = beat.call(saveComment, { id: 'nosy', postId: local.id, body: 'Hello' });
    expect(await refusalOf(attempt)).toBe('notFound');
  });

  test('go with their post', async () => {
    await anna.call(deletePost, { postId: post.id });
    await server.runJobs();
    expect(await readAll(comments().where('postId', '==', post.id))).toEqual([]);
  });
});

test('a repeat of a send that changed nothing undoes no later edit', async () => {
  const post = await publish(anna, { body: 'Old' });
  const comment = { id: `on-${post.id}`, postId: post.id, body: 'Old' };
  await anna.call(saveComment, comment);
  for (const send of [{ sendId: 'same' }, { sendId: 'edit', body: 'New' }, { sendId: 'same' }]) {
    await publish(anna, { ...post, ...send });
    await anna.call(saveComment, { ...comment, ...send });
  }
  expect((await stored(post)).body).toBe('New');
  expect((await read(comments().doc(comment.id))).body).toBe('New');
});
