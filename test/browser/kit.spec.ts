import { publish } from '../support/village';
import { control, expect, fill, shown, tap, test } from './support/test';

test('a sheet is dragged away, and comes back to ask about what was typed', async ({
  village,
  phoneOf,
}) => {
  const page = await phoneOf(await village.resident('Anna'), { reducedMotion: 'no-preference' });
  const title = control(page, 'About me', 'heading');
  async function dragDown() {
    await title.hover();
    await page.mouse.down();
    await page.mouse.move(60, 840, { steps: 8 });
    await page.mouse.up();
  }
  await page.goto('/settings');
  await tap(page, 'About me');
  await dragDown();
  await expect(title).toBeHidden();

  await tap(page, 'About me');
  await page.getByRole('textbox').fill('Beekeeper');
  await dragDown();
  await tap(page, 'Cancel');
  await expect(page.getByRole('textbox')).toBeInViewport();
  await expect(page.getByRole('textbox')).toHaveValue('Beekeeper');
});

test('with large text on a small phone, errors and a dialog’s answers are in view', async ({
  village,
  phoneOf,
}) => {
  const anna = await village.resident('Anna');
  const post = await publish(anna);
  const page = await phoneOf(anna, { viewport: { width: 320, height: 568 } });
  await page.addInitScript("localStorage['tilia:textSize'] = 200");

  await page.goto(`/post/${post.id}`);
  await tap(page, 'Post options');
  await tap(page, 'Delete');
  await expect(control(page, 'Cancel')).toBeInViewport({ ratio: 1 });
  // Hovering waits until the dialog takes taps.
  await control(page, 'Cancel').hover();
  await page.mouse.click(4, 4);
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.goto('/settings/move');
  await fill(page, 'Postal code', '9999');
  await tap(page, 'Continue');
  await expect(shown(page, 'Postal code not served')).toBeInViewport({ ratio: 1 });
});
