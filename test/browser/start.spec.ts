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
