import { newPhone, publish } from '../support/village';
import { cameraPhoto } from './support/photos';
import { openSettings } from './support/settings';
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

/** Keeps the calls of that name from the server, until the first is released. */
async function holdCalls(name) {
  const held = [];
  await page.route(`**/${name}`, (route) => held.push(route));
  async function release() {
    await expect.poll(() => held.length).toBeGreaterThan(0);
    await held[0].continue();
  }
  return { held, release };
}

test('a double tap opens a screen once', async () => {
  await publish(anna, { title: 'Lost cat' });
  await doubleTap('Lost cat', 'link');
  await tap(page, 'Back');
  await doubleTap('New post');
  await fill(page, 'Title', 'Found again');
  await tap(page, 'Publish');
  await expect(card(page, 'Found again')).toBeVisible();
});

test('the second half of a double tap does not reach a question’s answer', async () => {
  await openSettings(page);
  const topmost = await control(page, 'Sign out').evaluate(
    (button) =>
      new Promise((resolve) => {
        new MutationObserver(() => {
          const answer = document.querySelector('[aria-modal] [aria-label="Sign out"]');
          if (!answer) return;
          const { x, y, width, height } = answer.getBoundingClientRect();
          const layers = document.elementsFromPoint(x + width / 2, y + height / 2);
          if (layers.includes(answer)) resolve(answer.contains(layers[0]!) ? 'answer' : 'guard');
        }).observe(document.body, { subtree: true, childList: true, attributes: true });
        button.click();
      }),
  );
  expect(topmost).toBe('guard');
});

test('Enter pressed twice asks for one SMS code', async () => {
  await openSettings(page);
  await tap(page, 'Change my number');
  const calls = await holdCalls('requestCode');
  await fill(page, 'Mobile number', newPhone());
  await page.keyboard.press('Enter');
  await control(page, 'Mobile number', 'textbox').press('Enter');
  await calls.release();
  await expect(control(page, 'Mobile number', 'textbox')).toBeHidden();
  expect(calls.held).toHaveLength(1);
});

test('a post cannot be published while its photos are on their way', async () => {
  await tap(page, 'New post');
  await fill(page, 'Title', 'With a photo');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Add photos')]);
  await expect(control(page, 'Publish')).toBeDisabled();
  await chooser.setFiles({ name: 'a.jpg', mimeType: 'image/jpeg', buffer: await cameraPhoto() });
  await tap(page, 'Publish');
  await expect(card(page, 'With a photo').locator('img')).toBeVisible();
});

test('an answer that comes late does not close the screen opened meanwhile', async ({
  village,
}) => {
  await publish(await village.resident('Nora'), { title: 'Cheap watches' });
  const calls = await holdCalls('sendReport');
  await tap(page, 'Cheap watches', 'link');
  await tap(page, 'Post options');
  await tap(page, 'Report');
  await page.getByRole('radio', { name: /spam/i }).click();
  await tap(page, 'Send report');
  await tap(page, 'Back');
  await calls.release();
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(control(page, 'Post options')).toBeVisible();
});
