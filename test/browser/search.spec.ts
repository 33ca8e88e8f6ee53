import { foundGroup } from '../support/groups';
import { publish } from '../support/village';
import { control, expect, shown, tap, test } from './support/test';

test('the start of a word finds an item and a group, and a tap opens it', async ({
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
  await page.getByLabel('Search Tilia').fill('kinderv');
  await shown(page, 'Kindervelo').click();
  await expect(control(page, 'Kindervelo', 'heading')).toBeVisible();
});
