import { chatBetween, say } from '@/dev/demo/messages';
import { devServices } from '@/dev/functions/services';
import { moveHome } from '@/functions/src/accounts/moveHome';
import { foundGroup } from '../support/groups';
import { publish } from '../support/village';
import { card, control, expect, fill, shown, tap, test } from './support/test';

test('after a move, My posts leads to an old post, which can be edited', async ({
  village,
  phoneOf,
}) => {
  const anna = await village.resident('Anna');
  await publish(anna, { title: 'Street party', visibility: 'municipality' });
  await anna.call(moveHome, { postalCode: village.matzendorf.postalCodes[0] });
  const page = await phoneOf(anna);
  await tap(page, 'Village', 'tab');
  await tap(page, 'My posts');
  await tap(page, 'Street party');
  await expect(shown(page, 'You are no longer among its readers')).toBeVisible();
  await tap(page, 'Post options');
  await tap(page, /^Edit/);
  await fill(page, 'Title', 'Farewell party');
  await tap(page, /^Save/);
  await expect(control(page, 'Farewell party', 'heading')).toBeVisible();
});

test('a request marks the Help tab until it is seen, and can be saved', async ({
  village,
  phoneOf,
}) => {
  const page = await phoneOf(await village.resident('Anna'));
  await publish(await village.resident('Heidi'), { type: 'helpSeek', title: 'A ladder' });
  const helpTab = control(page, 'Help', 'tab');
  await expect(helpTab.getByLabel('Something new')).toBeVisible();
  await helpTab.click();
  await expect(helpTab.getByLabel('Something new')).toBeHidden();

  await tap(page, 'A ladder', 'link');
  await tap(page, 'Post options');
  await tap(page, 'Save for later');
  await expect(shown(page, /^Added to Saved/)).toBeVisible();
  await page.goto('/saved');
  await tap(page, 'Remove from Saved · A ladder');
  await expect(shown(page, 'Nothing saved yet')).toBeVisible();
});

test('an item with a price a day is lent to someone from a chat', async ({ village, phoneOf }) => {
  const [anna, beat] = [await village.resident('Anna'), await village.resident('Beat')];
  await say(devServices, beat, { threadId: await chatBetween(beat, anna), text: 'May I?' });
  // Their chat is not on the first page.
  for (let count = 0; count < 20; count += 1) await foundGroup(anna);
  const page = await phoneOf(anna);
  await tap(page, 'Market', 'tab');
  await tap(page, 'New post');
  await fill(page, 'Title', 'Trailer');
  await tap(page, 'For lending', 'switch');
  await fill(page, 'Price in CHF', '5/day');
  await tap(page, 'Publish');
  await tap(page, 'Trailer · Offer · For lending · CHF 5.– / day', 'link');
  await tap(page, 'Lent', 'radio');
  await tap(page, 'Beat Muster', 'radio');
  await tap(page, 'Mark as lent');
  await expect(card(page, 'Lent until').last()).toBeVisible();
});
