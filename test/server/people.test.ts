import { MINUTE } from '@/domain/durations';
import { saveComment } from '@/functions/src/comments/saveComment';
import { comments, posts, profiles, users } from '@/functions/src/core/collections';
import { jobs } from '@/functions/src/core/jobs';
import { followPhotoChange } from '@/functions/src/people/profileChanged';

import { read, readAll, server } from '../support/server';
import { publish } from '../support/village';

let village, anna;

beforeEach(async () => {
  village = await server.foundVillage();
  anna = await village.resident('Anna');
});

/** Writes the profile as the app does, and returns a way to deliver the trigger. */
async function setPhoto(photoUrl) {
  const ref = profiles().doc(anna.id);
  const before = await read(ref);
  await ref.update({ photoUrl });
  return async () => {
    await followPhotoChange(before, { ...before, photoUrl }, server.services);
    await server.runJobs();
  };
}

test('a new photo reaches earlier posts and comments, and the old one leaves the store', async () => {
  const [first, second] = [server.uploadPicture(anna), server.uploadPicture(anna)];
  await setPhoto(first);
  const { id } = await publish(anna);
  await anna.call(saveComment, { id, postId: id, body: 'At last' });

  const trigger = await setPhoto(second);
  await trigger();
  await trigger();
  expect((await read(posts().doc(id))).authorPhotoUrl).toBe(second);
  expect((await read(comments().doc(id))).authorPhotoUrl).toBe(second);
  expect([first, second].filter((url) => server.pictures.has(url))).toEqual([second]);
});

test('ten photos in a row are all counted, and rewrite the posts twice', async () => {
  const { id } = await publish(anna);
  const urls = Array.from({ length: 10 }, () => server.uploadPicture(anna));
  const stamped = new Set();
  const look = async () => stamped.add((await read(posts().doc(id))).authorPhotoUrl);
  for (const url of urls) {
    const trigger = await setPhoto(url);
    await trigger().then(look);
  }
  const waiting = await readAll(jobs().where('kind', '==', 'restampBylines'));
  expect(waiting.filter(({ state }) => state.userId === anna.id)).toHaveLength(1);

  server.time += 5 * MINUTE;
  await server.runJobs().then(look);
  expect([...stamped]).toEqual([urls[0], urls[9]]);
  expect((await read(users().doc(anna.id))).photoChanges.count).toBe(10);
});

test('late triggers spare the photo that the person went back to', async () => {
  const [first, second] = [server.uploadPicture(anna), server.uploadPicture(anna)];
  const { id } = await publish(anna);
  const triggers = [await setPhoto(first), await setPhoto(second), await setPhoto(first)];
  for (const trigger of triggers.reverse()) await trigger();

  expect((await read(posts().doc(id))).authorPhotoUrl).toBe(first);
  expect([first, second].filter((url) => server.pictures.has(url))).toEqual([first]);
});

test('someone else’s picture is neither stamped nor removed', async () => {
  const foreign = server.uploadPicture(await village.resident('Beat'));
  const { id } = await publish(anna);

  const afterTaking = await setPhoto(foreign);
  await afterTaking();
  expect((await read(posts().doc(id))).authorPhotoUrl).toBeNull();

  const afterDropping = await setPhoto(null);
  await afterDropping();
  expect(server.pictures.has(foreign)).toBe(true);
});
