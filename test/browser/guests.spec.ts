import { invitation } from '@/functions/src/groups/invitations';
import { foundGroup } from '../support/groups';
import { publish } from '../support/village';
import { acceptAsGuest } from './support/guests';
import { card, control, expect, fill, shown, tap, test } from './support/test';

test('an outsider signs up with the president’s code, waits, is let in and leaves', async ({
  page,
  village,
  phoneOf,
}) => {
  const ruedi = await village.resident('Ruedi');
  const { id: groupId } = await foundGroup(ruedi, { name: 'Brass band' });
  await village.guest('Jonas', ruedi, groupId, 'request');
  await publish(ruedi, { title: 'For the village' });
  await publish(ruedi, { title: 'For the band', visibility: 'groupInternal', groupIds: [groupId] });

  const president = await phoneOf(ruedi, { at: `/group/${groupId}/admin` });
  await tap(president, 'Invite members');
  const code = await president.getByText(/^\w{5}-\w{5}$/).innerText();

  await page.goto('/');
  await tap(page, 'I have an invitation');
  await fill(page, 'Invitation code', code.toLowerCase());
  await tap(page, 'Continue');
  await acceptAsGuest(page, 'Reto', 'Studer');
  await expect(control(page, 'Withdraw request')).toBeVisible();
  await expect(control(page, 'Forum', 'tab')).toBeHidden();

  await president.goto(`/group/${groupId}/requests`);
  await tap(president, 'Approve all 2');
  await tap(president.getByRole('dialog'), 'Approve');
  await expect(control(page, 'Withdraw request')).toBeHidden();

  await tap(page, 'Back');
  await expect(card(page, 'For the band')).toBeVisible();
  await expect(card(page, 'For the village')).toBeHidden();
  await expect(page.getByRole('tab')).toHaveText([/Feed/, /Events/, /Groups/]);

  await tap(page, 'Groups', 'tab');
  await shown(page, 'Brass band').last().click();
  await tap(page, 'Portrait', 'tab');
  await tap(page, 'Leave group');
  await expect(shown(page, /To return, you need an invitation/)).toBeVisible();
  await tap(page.getByRole('dialog'), 'Leave group');
  await expect(control(page, 'I have an invitation')).toBeVisible();
});

test('a resident is told of a replaced link, and joins with the new one', async ({
  village,
  phoneOf,
}) => {
  const ruedi = await village.resident('Ruedi');
  const { id: groupId } = await foundGroup(ruedi);
  const old = await ruedi.call(invitation, { groupId, joinMode: 'open' });
  const { url } = await ruedi.call(invitation, { groupId, rotate: true });

  const page = await phoneOf(await village.resident('Anna'), { at: `/invitation/${old.code}` });
  await expect(shown(page, 'This invitation does not work')).toBeVisible();
  await tap(page, 'Enter another code');
  await fill(page, 'Invitation code', url);
  await tap(page, 'Continue');
  await tap(page, 'Accept invitation');
  await expect(shown(page, 'No public posts yet')).toBeVisible();
});
