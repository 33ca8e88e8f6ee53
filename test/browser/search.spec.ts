import { copyPost, indexPosts } from '../support/copies';
import { foundGroup } from '../support/groups';
import { publish } from '../support/village';
import { control, expect, shown, tap, test } from './support/test';

test('part of a word finds an item and a group, and a tap opens it', async ({
  village,
  phoneOf,
}) => {
  const nora = await village.resident('Nora');
  const market = { priceRappen: 4500, isFree: false, category: 'children' };
  await publish(nora, { type: 'marketOffer', title: 'Kindervelo', market });
  await foundGroup(nora, { name: 'Kinderchor' });
  const page = await phoneOf(await village.resident('Anna'));

  await tap(page, 'Search');
  await page.getByLabel('Search Tilia').fill('kinder');
  await expect(shown(page, 'Kinderchor')).toBeVisible();
  await page.getByLabel('Search Tilia').fill('xylophon');
  await expect(shown(page, 'Nothing found')).toBeVisible();
  await tap(page, 'Tell me of new offers', 'checkbox');
  await expect(shown(page, /^We will tell you/)).toBeVisible();
  await page.getByLabel('Search Tilia').fill('velos');
  await shown(page, 'Kindervelo').click();
  await expect(control(page, 'Kindervelo', 'heading')).toBeVisible();
});

test('results page, and a post that is deleted leaves them', async ({ village, phoneOf }) => {
  const anna = await village.resident('Anna');
  await publish(anna.ago(9000), { title: 'The oldest lotto' });
  const lotto = await publish(anna, { title: 'Lotto 40' });
  await indexPosts(await copyPost(lotto, 39, (_, at) => ({ title: `Lotto ${39 - at}` })));
  await publish(anna, { title: 'Superlotto' });
  const page = await phoneOf(anna);
  await tap(page, 'Search');
  await page.getByLabel('Search Tilia').fill('lotto');
  await tap(page, 'Superlotto');
  await tap(page, 'Post options');
  await tap(page, /^Delete/);
  await tap(page.getByRole('dialog').filter({ hasText: 'cannot be undone' }), /^Delete/);
  await expect(control(page, 'Lotto 40')).toBeVisible();
  await expect(control(page, 'Superlotto')).toBeHidden();

  await control(page, 'Lotto 40').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await control(page, 'The oldest lotto').isVisible()).toBe(true);
  }).toPass();
});
