import { originOf } from '@/dev/addresses';
import { DAY } from '@/domain/durations';
import { posts } from '@/functions/src/core/collections';

import { publish } from '../support/village';
import { cutConnection, restoreConnection } from './support/connection';
import { pickPhoto } from './support/photos';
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
  await page.route(`${originOf('media')}/**`, (route) => route.abort(), { times: 1 });
  await write('With a photo', { photo: true });
  await expect(shown(page, 'A picture could not be uploaded.')).toBeVisible();
  expect(await storedCount()).toBe(0);
  await tap(page, 'Retry');
  await expect(card(page, 'With a photo').locator('img')).toBeVisible();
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
