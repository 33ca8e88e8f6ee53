import { cutConnection, restoreConnection } from './support/connection';
import { card, expect, fill, shown, tap, test } from './support/test';

test('acceptance 11: a help post written offline waits, and publishes later', async ({
  village,
  phoneOf,
}) => {
  const anna = await phoneOf(await village.resident('Anna'));
  const beat = await phoneOf(await village.resident('Beat'));
  await tap(beat, 'Help', 'tab');

  await cutConnection(anna);
  await tap(anna, 'Help', 'tab');
  await tap(anna, 'New post');
  await fill(anna, 'Title', 'Who has a ladder?');
  await tap(anna, 'Publish');
  await expect(shown(anna, 'Waiting to send')).toBeVisible();
  await expect(card(beat, 'Who has a ladder?')).toBeHidden();

  await restoreConnection(anna);
  await expect(card(beat, 'Who has a ladder?')).toBeVisible();
  await expect(shown(anna, 'Waiting to send')).toBeHidden();

  await test.step('its author marks it as settled', async () => {
    await tap(anna, 'Who has a ladder?', 'link');
    await tap(anna, 'Mark as settled');
    await expect(shown(beat, 'Settled')).toBeVisible();
  });
});
