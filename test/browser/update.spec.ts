import { originOf } from '@/dev/addresses';
import { posts, regions } from '@/functions/src/core/collections';
import { card, expect, fill, shown, tap, test } from './support/test';

test('an app below the minimum version asks to be updated, and keeps its drafts', async ({
  village,
  phoneOf,
}) => {
  const anna = await village.resident('Anna');
  const page = await phoneOf(anna);
  const demand = (minAppVersion) => regions().doc(village.regionId).update({ minAppVersion });
  await page.route('**/savePost', (route) => route.abort());
  await tap(page, 'New post');
  await fill(page, 'Title', 'Written before the update');
  await tap(page, 'Publish');
  await expect(shown(page, 'Waiting to send')).toBeVisible();

  await demand('99.0.0');
  await expect(shown(page, 'Please update Tilia')).toBeVisible();
  await page.unroute('**/savePost');
  await page.goto(originOf('app'));
  await expect(shown(page, 'Please update Tilia')).toBeVisible();
  expect((await posts().where('authorUserId', '==', anna.id).get()).size).toBe(0);

  await demand('1.0.0');
  await expect(card(page, 'Written before the update')).toBeVisible();
  await expect(shown(page, 'Waiting to send')).toBeHidden();
  await expect
    .poll(async () => (await posts().where('authorUserId', '==', anna.id).get()).size)
    .toBe(1);
});
