import { changeMembership } from '@/functions/src/groups/changeMembership';
import { setOfficial } from '@/functions/src/groups/setOfficial';
import { foundGroup } from '../support/groups';
import { publish } from '../support/village';
import { cutConnection, restoreConnection } from './support/connection';
import { pushesTo } from './support/outbox';
import { pickPhoto } from './support/photos';
import { card, control, expect, fill, shown, tap, test } from './support/test';

const DESK = { viewport: { width: 1280, height: 800 } };

const headlinesFor = async ({ id }) => (await pushesTo(id)).map(({ title }) => title);

test('a damage report, written offline, is taken to "done" at a desk', async ({
  village,
  phoneOf,
}) => {
  const [sandra, heidi] = await Promise.all([
    village.resident('Sandra'),
    village.resident('Heidi'),
  ]);
  const portrait = { name: 'Town hall', kind: 'institution', phone: '062 000 00 00' };
  const { id: groupId } = await foundGroup(sandra, portrait);
  await setOfficial(groupId, village.balsthal.id);
  const karin = await village.guest('Karin', sandra, groupId);
  const promotion = { groupId, action: 'setRole', userId: karin.id, role: 'editor' };
  await sandra.call(changeMembership, promotion);
  const [phone, desk] = await Promise.all([phoneOf(heidi), phoneOf(karin, DESK)]);
  const report = 'Station Road 12: The lamp is out';

  await tap(phone, 'Village', 'tab');
  await control(phone, 'Report damage').waitFor();
  await cutConnection(phone);
  await phone.reload();
  await expect(control(phone, '144 Ambulance', 'link')).toBeVisible();
  await expect(control(phone, 'Phone, 062 000 00 00', 'link')).toBeVisible();
  await tap(phone, 'Report damage');
  await fill(phone, 'What is damaged?', 'The lamp is out');
  await pickPhoto(phone, 'Add a photo');
  await control(phone, 'Remove photo 1').waitFor();
  await phone.goto('/village');
  await tap(phone, 'Report damage');
  await fill(phone, 'Where is it?', 'Station Road 12');
  await tap(phone, 'Send report');
  await expect(shown(phone, report)).toBeVisible();
  await restoreConnection(phone);
  await expect(card(phone, report)).toContainText('Sent');

  await desk.goto(`/group/${groupId}`);
  await desk.getByRole('button', { name: /^Inbox/ }).click();
  await shown(desk, report).click();
  await expect(card(desk, report).locator('img')).toBeVisible();
  await fill(desk, 'Your message', 'We come tomorrow.');
  await tap(desk, 'Send');
  await expect(control(desk, 'In hand', 'radio')).toBeChecked();
  await expect(shown(phone, 'Karin Muster is looking after it.')).toBeVisible();
  await tap(desk, 'Done', 'radio');
  await expect(shown(phone, 'Karin Muster has seen to it.')).toBeVisible();
  await expect.poll(() => headlinesFor(heidi)).toContain('Town hall: it is done');

  await desk.goto(`/group/${groupId}/figures`);
  await expect(desk.getByRole('row', { name: 'Damage reports done 1' })).toBeVisible();
});

test('a shop adds its details, and a customer follows it and asks about an item', async ({
  village,
  phoneOf,
}) => {
  const [vreni, anna] = await Promise.all([village.resident('Vreni'), village.resident('Anna')]);
  const { id: groupId } = await foundGroup(vreni, { name: 'Farm shop', kind: 'business' });

  const shop = await phoneOf(vreni, { at: `/group/${groupId}/edit` });
  await fill(shop, 'Opening hours', 'Saturday 8–12');
  await fill(shop, 'E-mail', 'shop@example.ch');
  await tap(shop, 'Save');

  const customer = await phoneOf(anna, { at: `/group/${groupId}?tab=portrait` });
  await expect(shown(customer, 'Saturday 8–12')).toBeVisible();
  const tabs = control(customer, 'Farm shop', 'tablist').getByRole('tab');
  await expect(tabs).toHaveText(['Offers', 'Portrait', 'Agenda']);
  await tap(customer, 'Follow');
  await control(customer, 'Unfollow').waitFor();
  const market = { isFree: true, category: 'food' };
  const item = { type: 'marketOffer', title: 'Honey', authorGroupId: groupId, market };
  const { id: postId } = await publish(vreni, item);
  await expect.poll(() => headlinesFor(anna)).toEqual(['New post by Farm shop']);

  await customer.goto(`/post/${postId}`);
  await tap(customer, 'Contact');
  await fill(customer, 'Your message', 'Two jars, please.');
  await tap(customer, 'Send');
  await shop.goto('/chat');
  await expect(shop.getByRole('link', { name: /^Anna Muster/ })).toContainText(/Honey.*Open/);
});
