import { posts } from '@/functions/src/core/collections';
import { deletePost } from '@/functions/src/posts/deletePost';
import { pinPost } from '@/functions/src/posts/pinPost';
import { pinnedPostsSource } from '@/lib/api/pins';
import { admit, foundGroup } from '../support/groups';
import { rowsUnlessDenied, takePhoneOf } from '../support/lists';
import { refusalOf, server } from '../support/server';
import { publish } from '../support/village';

let village, ruedi, anna, band, written;

beforeEach(async () => {
  village = await server.foundVillage();
  [ruedi, anna] = [await village.resident('Ruedi'), await village.resident('Anna')];
  band = await foundGroup(ruedi);
  await admit(ruedi, band.id, anna);
  written = {};
  for (const title of 'ABCD')
    written[title] = await publish(anna, {
      title,
      visibility: 'groupInternal',
      groupIds: [band.id],
    });
});

const pin = (title, pinned = true, admin = ruedi) =>
  admin.call(pinPost, { postId: written[title].id, pinned });

async function pinsSeenBy(reader) {
  takePhoneOf(reader);
  const rows = await rowsUnlessDenied(pinnedPostsSource(band.id));
  return rows
    .map(({ title }) => title)
    .sort()
    .join('');
}

test('only an admin pins, only what is for the members, and only they see it', async () => {
  const outsider = await village.resident('Otto');
  written.public = await publish(ruedi, { authorGroupId: band.id });
  expect(await refusalOf(pin('A', true, anna))).toBe('forbidden');
  expect(await refusalOf(pin('A', true, outsider))).toBe('notFound');
  expect(await refusalOf(pin('public'))).toBe('forbidden');
  for (const title of 'AAB') await pin(title);
  await pin('B', false);
  expect([await pinsSeenBy(anna), await pinsSeenBy(outsider)]).toEqual(['A', '']);
});

test('of four pins at once, one is refused', async () => {
  const outcomes = await Promise.all([...'ABCD'].map((title) => refusalOf(pin(title))));
  expect(outcomes.filter((outcome) => outcome === 'tooManyPins')).toHaveLength(1);
  expect(await pinsSeenBy(anna)).toHaveLength(3);
});

test.each([
  ['deleted', (post) => anna.call(deletePost, { postId: post.id })],
  ['moved out of the forum', (post) => publish(anna, { ...post, visibility: 'region' })],
  ['hidden', (post) => posts().doc(post.id).update({ status: 'hidden', audiences: [] })],
])('an edited post stays pinned, and one that is %s frees its place', async (_, remove) => {
  for (const title of 'ABC') await pin(title);
  await publish(anna, { ...written.A, body: 'Corrected' });
  await remove(written.B);
  await pin('D');
  expect(await pinsSeenBy(anna)).toBe('ACD');
});
