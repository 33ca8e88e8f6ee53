import { publish } from '../support/village';
import { card, control, expect, fill, tap, test } from './support/test';

let anna, page;

test.beforeEach(async ({ village, phoneOf }) => {
  anna = await village.resident('Anna');
  page = await phoneOf(anna);
});

/** Both taps land before the screen is drawn again, as on a slow phone. */
const doubleTap = (name, role) =>
  control(page, name, role).evaluate((element) => {
    element.click();
    element.click();
  });

test('a double tap opens a screen once', async () => {
  await publish(anna, { title: 'Lost cat' });
  await doubleTap('Lost cat', 'link');
  await tap(page, 'Back');
  await doubleTap('New post');
  await fill(page, 'Title', 'Found again');
  await tap(page, 'Publish');
  await expect(card(page, 'Found again')).toBeVisible();
});
