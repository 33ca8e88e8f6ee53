import { posts } from '@/functions/src/core/collections';

import { publish } from '../support/village';
import { cutConnection, restoreConnection } from './support/connection';
import { card, expect, fill, shown, tap, test } from './support/test';

/** Firestore and the outbox each wait longer with every try that fails. */
const AFTER_BACK_OFF = { timeout: 45_000 };

test('the backend goes and comes back under an open app, which catches up by itself', async ({
  village,
  phoneOf,
}) => {
  const [anna, nora] = [await village.resident('Anna'), await village.resident('Nora')];
  await publish(nora, { title: 'From before' });
  const page = await phoneOf(anna);
  await expect(card(page, 'From before')).toBeVisible();

  await cutConnection(page, { noticed: false });
  await publish(nora, { title: 'Missed meanwhile' });
  await tap(page, 'New post');
  await fill(page, 'Title', 'Written meanwhile');
  await tap(page, 'Publish');
  await expect(shown(page, 'Waiting to send')).toBeVisible();
  await expect(shown(page, 'Reconnecting')).toBeVisible(AFTER_BACK_OFF);
  await expect(card(page, 'From before')).toBeVisible();

  await restoreConnection(page);
  await expect(shown(page, 'Reconnecting')).toBeHidden(AFTER_BACK_OFF);
  await expect(shown(page, 'Waiting to send')).toBeHidden(AFTER_BACK_OFF);
  await expect(card(page, 'Missed meanwhile')).toBeVisible();
  await expect(card(page, 'Written meanwhile')).toBeVisible();
  expect((await posts().where('authorUserId', '==', anna.id).get()).size).toBe(1);
});
