import { originOf } from '@/dev/addresses';
import { DAY } from '@/domain/durations';
import { posts } from '@/functions/src/core/collections';

import { deletePost } from '@/functions/src/posts/deletePost';
import { publish } from '../support/village';
import { cutConnection, restoreConnection } from './support/connection';
import { cameraPhoto, pickPhoto } from './support/photos';
import { card, control, expect, fill, shown, tap, test } from './support/test';

let anna, page;

test.beforeEach(async ({ village, phoneOf }) => {
  anna = await village.resident('Anna');
  page = await phoneOf(anna);
});

const storedCount = async () => (await posts().where('authorUserId', '==', anna.id).get()).size;

async function write(title, { photo = false } = {}) {
  await tap(page, 'New post');
  await fill(page, 'Title', title);
  if (photo) {
    await pickPhoto(page);
    await control(page, 'Remove photo 1').waitFor();
  }
  await tap(page, 'Publish');
  await expect(control(page, 'Publish')).toBeHidden();
}

test('offline, the cached feed opens after a restart, and a post waits with its photo', async ({
  village,
}) => {
  const poll = { options: ['Yes', 'No'], closesAt: Date.now() + DAY };
  await publish(await village.resident('Nora'), { type: 'poll', title: 'Earlier poll', poll });
  await expect(card(page, 'Earlier poll')).toBeVisible();
  await expect(shown(page, 'You are offline')).toBeHidden();

  await cutConnection(page);
  await write('Written on the pass', { photo: true });
  await expect(shown(page, 'Waiting to send')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'Waiting to send')).toBeVisible();
  await tap(page, 'Yes', 'radio');
  await expect(shown(page, /^No connection/)).toBeVisible();

  await restoreConnection(page);
  await expect(card(page, 'Written on the pass').locator('img')).toBeVisible();
  await expect(shown(page, 'Waiting to send')).toBeHidden();
  expect(await storedCount()).toBe(1);
});

test('a reply that is lost, and a restart, leave one post and no draft', async () => {
  await page.route('**/savePost', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await write('Sent twice');
  await expect(shown(page, 'Waiting to send')).toBeVisible();

  await page.unrouteAll({ behavior: 'wait' });
  await page.reload();
  await expect(card(page, 'Sent twice')).toBeVisible();
  await expect(shown(page, 'Sent twice')).toHaveCount(1);
  expect(await storedCount()).toBe(1);
});

test('a server that never answers gives "Waiting to send", and one post later', async () => {
  await page.route('**/savePost', () => {}, { times: 1 });
  await write('Into the void');
  await expect(shown(page, 'Waiting to send')).toBeVisible({ timeout: 40_000 });
  await expect(card(page, 'Into the void')).toBeVisible();
  expect(await storedCount()).toBe(1);
});

test('a failed upload keeps the draft, until Retry publishes it', async () => {
  await page.route(`${originOf('media')}/**`, async (route) =>
    (await page.evaluate(() => window.storeIsUp)) ? route.continue() : route.abort(),
  );
  await write('With a photo', { photo: true });
  await expect(shown(page, 'A picture or PDF could not be uploaded.')).toBeVisible();
  expect(await storedCount()).toBe(0);
  // Not before the tap, or a try of the outbox's own could be quicker.
  await page.evaluate(() => addEventListener('pointerdown', () => (window.storeIsUp = true), true));
  await tap(page, 'Retry');
  await expect(card(page, 'With a photo').locator('img')).toBeVisible();
});

test('a post with a photo, sent on a dead Wi-Fi, goes out by itself', async () => {
  await cutConnection(page, { noticed: false });
  await write('From the cellar', { photo: true });
  await expect(shown(page, 'Waiting to send')).toBeVisible();
  await expect(control(page, 'Retry')).toBeVisible();
  await tap(page, 'Open');
  await tap(page, 'Back');
  await restoreConnection(page);
  await expect(card(page, 'From the cellar').locator('img')).toBeVisible();
});

test('a waiting comment stays queued when opened, and can be copied once its post is gone', async ({
  village,
}) => {
  const nora = await village.resident('Nora');
  const { id: postId } = await publish(nora, { title: 'Lost keys' });
  const text = 'I saw them by the fountain.\nOn the left.\nUnder the bench.\nGood luck!';
  await shown(page, 'Lost keys').click();
  await fill(page, 'Write a comment', text);
  await cutConnection(page);
  await tap(page, 'Send');
  await tap(page, 'Open');
  await expect(control(page, 'Write a comment', 'textbox')).toHaveValue(text);
  await tap(page, 'Back');

  await nora.call(deletePost, { postId });
  await restoreConnection(page);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await tap(page, 'Copy');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(text);
  await expect(control(page, 'Retry')).toBeHidden();

  await page.goto('/settings');
  await tap(page, 'Drafts');
  await tap(page, 'Discard');
  await tap(page.getByRole('dialog'), 'Discard');
  await expect(shown(page, 'No drafts')).toBeVisible();
});

test('of three photos, only the unreadable one is left out', async () => {
  await tap(page, 'New post');
  await pickPhoto(page, 'Add photos', [cameraPhoto(), Buffer.from('No JPEG'), cameraPhoto()]);
  await expect(shown(page, '1 photo could not be read and was left out.')).toBeVisible();
  await expect(control(page, /^Remove photo/)).toHaveCount(2);
});

test('an unfinished draft is never sent, and can be reopened or discarded', async () => {
  await tap(page, 'New post');
  await fill(page, 'Title', 'Half a thought');
  await tap(page, 'Back');
  await tap(page, 'Open');
  await expect(control(page, 'Title', 'textbox')).toHaveValue('Half a thought');
  await tap(page, 'Back');

  await tap(page, 'Discard');
  await tap(page.getByRole('dialog'), 'Discard');
  await expect(shown(page, 'Half a thought')).toBeHidden();
  expect(await storedCount()).toBe(0);
});
