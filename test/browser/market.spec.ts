import { threadIdOf, threadLink } from '@/domain/chat/thread';
import { markPost } from '@/functions/src/posts/markPost';

import { foundGroup } from '../support/groups';
import { publish } from '../support/village';
import { card, control, expect, fill, shown, tap, test } from './support/test';

test('acceptance 7: the owner marks an item sold, and nobody else can', async ({
  village,
  phoneOf,
}) => {
  const anna = await phoneOf(await village.resident('Anna'));
  const beat = await phoneOf(await village.resident('Beat'));
  await tap(anna, 'Market', 'tab');
  await tap(anna, 'New post');
  await fill(anna, 'Title', 'Sledge');
  await fill(anna, 'Price in CHF', '1,250');
  await tap(anna, 'Publish');
  await expect(shown(anna, /can be read in two ways/)).toBeVisible();
  await fill(anna, 'Price in CHF', '12.50');
  await tap(anna, 'Publish');
  await tap(anna, 'Sledge · Offer · CHF 12.50', 'link');
  await tap(anna, 'Sold', 'radio');

  await tap(beat, 'Market', 'tab');
  await expect(shown(card(beat, 'Sledge'), 'Sold')).toBeVisible();
  await tap(beat, /^Sledge/, 'link');
  await expect(control(beat, 'Write a comment', 'textbox')).toBeVisible();
  await expect(control(beat, 'Available', 'radio')).toBeHidden();
});

test('the market is filtered by offer or search, category and free', async ({
  village,
  phoneOf,
}) => {
  const nora = await village.resident('Nora');
  const items = [
    ['Free sofa', 'marketOffer', 'furniture', true],
    ['Oak table', 'marketOffer', 'furniture', false],
    ['Free books', 'marketOffer', 'media', true],
    ['Any chair', 'marketSeek', 'furniture', true],
  ];
  for (const [title, type, category, isFree] of items)
    await publish(nora, { title, type, market: { category, isFree } });
  const page = await phoneOf(nora);
  await tap(page, 'Market', 'tab');
  const tiles = page.getByRole('article');
  await expect(tiles).toHaveCount(4);
  await tap(page, 'Offer', 'radio');
  await expect(tiles).toHaveCount(3);
  await tap(page, 'Free', 'checkbox');
  await expect(tiles).toHaveCount(2);
  await tap(page, 'All categories');
  await tap(page, 'Furniture', 'radio');
  await expect(tiles).toHaveText([/Free sofa/]);
});

test('a shop’s own page shows the price and state of its items', async ({ village, phoneOf }) => {
  const farmer = await village.resident('Vreni');
  const shop = await foundGroup(farmer, { name: 'Farm shop', kind: 'business' });
  const market = { priceRappen: 1250, isFree: false, category: 'food' };
  const honey = await publish(farmer, {
    type: 'marketOffer',
    title: 'Honey',
    authorGroupId: shop.id,
    market,
  });
  await farmer.call(markPost, { postId: honey.id, mark: 'sold' });

  const page = await phoneOf(farmer, { at: `/group/${shop.id}` });
  await expect(card(page, 'Honey')).toContainText(/12\.50.*Sold/);
});

test('a customer sees whose item it is, and lands on that shop’s offers', async ({
  village,
  phoneOf,
}) => {
  const farmer = await village.resident('Vreni');
  const shop = await foundGroup(farmer, { name: 'Farm shop', kind: 'business' });
  const offer = { type: 'marketOffer', title: 'Windfalls', authorGroupId: shop.id };
  const { id } = await publish(farmer, { ...offer, market: { isFree: true, category: 'food' } });
  await farmer.call(markPost, { postId: id, mark: 'sold' });

  const page = await phoneOf(await village.resident('Anna'));
  await tap(page, 'Market', 'tab');
  await expect(card(page, 'Windfalls')).toContainText(/Given away.*Farm shop/);
  await tap(page, /^Windfalls/, 'link');
  await tap(page, 'Farm shop', 'link');
  await expect(control(page, 'Offers', 'tab')).toHaveAttribute('aria-selected', 'true');
  await expect(control(page, 'Message')).toBeVisible();
  await expect(control(page, 'Ask to join')).toBeHidden();
  await tap(page, 'Portrait', 'tab');
  await expect(control(page, 'Ask to join')).toBeVisible();
});

test('each order keeps its item, and names its sender, for both sides', async ({
  village,
  phoneOf,
}) => {
  const [anna, beat] = [await village.resident('Anna'), await village.resident('Beat')];
  const page = await phoneOf(anna);
  async function send(phone, text) {
    await fill(phone, 'Your message', text);
    await tap(phone, 'Send');
  }

  const market = { isFree: false, category: 'food' };
  const orders = Object.entries({ Eggs: '2 of those please', Cheese: 'Is it mild?' });
  for (const [title, text] of orders) {
    const { id } = await publish(beat, { type: 'marketOffer', title, market });
    await page.goto(`/post/${id}`);
    await tap(page, 'Contact');
    await expect(control(page, title)).toContainText('About this post');
    await send(page, text);
    await expect(control(page, `You: ${text} · About: ${title}`, 'group')).toBeVisible();
  }

  const seller = await phoneOf(beat, { at: threadLink(threadIdOf.direct(anna.id, beat.id)) });
  await send(seller, 'Both are ready');
  await expect(control(page, 'Beat Muster: Both are ready', 'group')).toBeVisible();
  for (const [title, text] of orders) {
    await expect(card(seller, text)).toContainText(`About: ${title}`);
  }
  await card(seller, '2 of those please').click();
  await tap(seller, 'Show post');
  await expect(control(seller, 'Eggs', 'heading')).toBeVisible();
});
