import { publish } from '../support/village';
import { LATER_SCRIPTS } from './support/connection';
import { card, expect, shown, tap, test } from './support/test';

test('the saved feed needs only the first script, and the rest works once it has arrived', async ({
  village,
  phoneOf,
}) => {
  const [anna, nora] = [await village.resident('Anna'), await village.resident('Nora')];
  await publish(nora, { title: 'From before' });
  const page = await phoneOf(anna);
  await expect(card(page, 'From before')).toBeVisible();

  await page.route(LATER_SCRIPTS, (script) => script.abort());
  await page.reload();
  await publish(nora, { title: 'Missed meanwhile' });
  await expect(card(page, 'From before')).toBeVisible();
  await tap(page, 'New post');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();

  await page.unroute(LATER_SCRIPTS);
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeVisible();
  await tap(page, 'Back');
  await expect(card(page, 'Missed meanwhile')).toBeVisible();
});

test('with no posts saved, the first cards do not wait for Firestore’s script', async ({
  village,
  phoneOf,
}) => {
  const anna = await village.resident('Anna');
  await publish(anna, { title: 'From before' });
  const page = await phoneOf(anna);
  await expect(card(page, 'From before')).toBeVisible();
  await page.goto('/licenses.txt');
  await expect(page.getByText('Apache License')).toBeVisible();
  await page.evaluate(async (cache) => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = resolve));
    const disk = (await done(indexedDB.open('tilia'))).target.result;
    const files = disk.transaction('files', 'readwrite').objectStore('files');
    await done(files.delete(IDBKeyRange.bound(cache, `${cache}~`)));
  }, `accounts/${anna.id}/cache/`);

  await publish(anna, { title: 'By a call' });
  const firestore = /\/database-\w+\.js$/;
  await page.route(firestore, (script) => script.abort());
  await page.goto('/');
  await expect(card(page, 'By a call')).toBeVisible();
  await expect(page.getByRole('status').getByText('Updating')).toBeVisible();

  await page.unroute(firestore);
  await publish(anna, { title: 'By the listener' });
  await expect(card(page, 'By the listener')).toBeVisible();
});

test('the page shows a frame until the app has its texts', async ({ page }) => {
  const texts = /\/en-\w+\.js$/;
  await page.route(texts, (script) => script.abort());
  await Promise.all([page.waitForEvent('requestfailed'), page.goto('/')]);
  const frame = page.getByRole('progressbar', { name: 'Tilia' });
  await expect(frame).toBeVisible();

  await page.unroute(texts);
  await expect(shown(page, 'I already have an account')).toBeVisible();
  await expect(frame).toBeHidden();
});
