import { randomUUID } from 'node:crypto';

import { COMMENT_LIMITS } from '@/domain/comments/comment';
import { SECOND } from '@/domain/durations';
import { saveComment } from '@/functions/src/comments/saveComment';

import { answer } from '../support/events';
import { server } from '../support/server';
import { GRILL, publishFestival, take } from '../support/shifts';

let ruedi, anna, beat, heidi, post;

beforeEach(async () => {
  const village = await server.foundVillage();
  [ruedi, anna, beat, heidi] = await Promise.all(
    ['Ruedi', 'Anna', 'Beat', 'Heidi'].map((name) => village.resident(name)),
  );
  post = await publishFestival(ruedi, [GRILL]);
});

function comment(writer) {
  server.time += SECOND;
  return writer.call(saveComment, { id: randomUUID(), postId: post.id, body: 'At ten' });
}

/** What each person hears of the writer's next comment. */
async function heardOfCommentBy(writer) {
  await server.runJobs();
  server.pushes = [];
  await comment(writer);
  const heard = {};
  for (const [name, person] of Object.entries({ ruedi, anna, beat, heidi })) {
    const titles = await server.pushesTo(person);
    if (titles.length > 0) heard[name] = titles;
  }
  return heard;
}

test('an answer reaches each earlier commenter once, and the author once', async () => {
  for (const writer of [anna, anna]) await comment(writer);
  expect(await heardOfCommentBy(ruedi)).toEqual({ anna: ['Ruedi Muster also commented'] });
  expect(await heardOfCommentBy(beat)).toEqual({
    ruedi: ['Beat Muster commented on your post'],
    anna: ['Beat Muster also commented'],
  });
});

test('those who attend or help hear of the organiser’s comment, and of no other', async () => {
  await answer(anna, post);
  await take(beat, post, GRILL);
  expect(await heardOfCommentBy(heidi)).toEqual({ ruedi: ['Heidi Muster commented on your post'] });

  await comment(anna);
  const fromOrganiser = ['Ruedi Muster wrote about an event you signed up for'];
  expect(await heardOfCommentBy(ruedi)).toEqual({
    anna: fromOrganiser,
    beat: fromOrganiser,
    heidi: ['Ruedi Muster also commented'],
  });
});

test('a discussion that has long moved on leaves its first commenter in peace', async () => {
  await comment(anna);
  for (let count = 0; count < COMMENT_LIMITS.followed; count += 1) await comment(ruedi);
  expect(await heardOfCommentBy(ruedi)).toEqual({});
});
