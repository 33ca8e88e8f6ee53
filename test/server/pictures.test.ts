import { chatBetween, say } from '@/dev/demo/messages';
import { chunksOf } from '@/domain/chunks';
import { HOUR } from '@/domain/durations';
import { UPLOAD_LIMITS } from '@/domain/uploads';
import { posts, profiles } from '@/functions/src/core/collections';
import { pictures } from '@/functions/src/pictures/pictures';
import { reportUploads } from '@/functions/src/pictures/uploads';
import { deleteAccount } from '@/functions/src/privacy/deleteAccount';
import { foundGroup } from '../support/groups';
import { readAll, server } from '../support/server';
import { publish } from '../support/village';

let anna, beat;

beforeEach(async () => {
  const village = await server.foundVillage();
  [anna, beat] = await Promise.all([village.resident('Anna'), village.resident('Beat')]);
});

const stored = (urls) => urls.filter((url) => server.pictures.has(url));

async function upload(count) {
  const urls = Array.from({ length: count }, () => server.uploadPicture(anna));
  await anna.call(reportUploads, { urls });
  return urls;
}

async function after(duration) {
  server.time += duration;
  await server.runJobs();
}

test('an upload that nothing took is swept after a week, and no other', async () => {
  const urls = await upload(5);
  const [abandoned, onPost, inChat, portrait, photoUrl] = urls;
  await publish(anna, { imageUrls: [onPost] });
  const threadId = await chatBetween(anna, beat);
  await say(server.services, anna, { threadId, text: '', imageUrl: inChat });
  await foundGroup(anna, { portraitImageUrl: portrait });
  await profiles().doc(anna.id).update({ photoUrl });
  await anna.call(reportUploads, { urls });

  await after(UPLOAD_LIMITS.keptUnattached - HOUR);
  expect(stored(urls)).toEqual(urls);
  await after(HOUR);
  expect(stored(urls)).toEqual(urls.slice(1));
  expect(await readAll(pictures().where('url', '==', abandoned))).toEqual([]);
});

test('reporting someone else’s picture does nothing to it', async () => {
  const urls = [server.uploadPicture(beat)];
  await anna.call(reportUploads, { urls });
  await anna.call(deleteAccount, {});
  await after(UPLOAD_LIMITS.keptUnattached);
  expect(stored(urls)).toEqual(urls);
});

test('a deleted account’s pictures all come off, though the store keeps failing for one', async () => {
  const [abandoned, ...urls] = await upload(31);
  for (const imageUrls of chunksOf(urls, 6)) await publish(anna, { title: 'Album', imageUrls });
  const { remove } = server.services.media;
  server.services.media.remove = (url) =>
    url === urls[3] ? Promise.reject(new Error('Locked')) : remove(url);

  await anna.call(deleteAccount, {});
  await server.runJobs();
  const albums = await readAll(posts().where('title', '==', 'Album'));
  expect(albums.map(({ imageUrls }) => imageUrls)).toEqual([[], [], [], [], []]);
  expect(stored([abandoned, ...urls])).toEqual([urls[3]]);

  server.services.media.remove = remove;
  await after(HOUR);
  expect(stored(urls)).toEqual([]);
});
