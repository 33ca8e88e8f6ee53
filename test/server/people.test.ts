import { saveComment } from '@/functions/src/comments/saveComment';
import { comments, posts, profiles } from '@/functions/src/core/collections';
import { followPhotoChange } from '@/functions/src/people/profileChanged';

import { read, server } from '../support/server';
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
