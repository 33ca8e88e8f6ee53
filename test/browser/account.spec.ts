import { readFile } from 'node:fs/promises';

import { askForCode, enterCode } from '@/dev/tools/browser/signIn';

import { admit, foundGroup } from '../support/groups';
import { newPhone, publish } from '../support/village';
import { card, control, expect, fill, shown, tap, test } from './support/test';

test('acceptance 12: a deleted account is a former member, and no neighbour', async ({
  village,
  phoneOf,
}) => {
  const leaver = await village.resident('Zora Zumstein');
  await publish(leaver, { title: 'Farewell' });
  const beat = await phoneOf(await village.resident('Beat'));
  await beat.goto('/neighbours');
  await expect(shown(beat, 'Zora Zumstein')).toBeVisible();

  const zora = await phoneOf(leaver, { at: '/settings' });
  await tap(zora, 'Delete account');
  await tap(zora, 'Delete my account');
  await tap(zora.getByRole('dialog'), 'Delete');
  await expect(control(zora, 'Join your village')).toBeVisible();

  await expect(shown(beat, 'Zora Zumstein')).toBeHidden();
  await beat.goto('/');
  await expect(shown(card(beat, 'Farewell'), 'Former member')).toBeVisible();
});

test('a resident moves, changes their number, and finds both in their export', async ({
  village,
  phoneOf,
}) => {
  const anna = await village.resident('Anna');
  const page = await phoneOf(anna, { at: '/settings' });
  const phone = newPhone();

  await tap(page, /^I have moved/);
  await fill(page, 'Postal code', village.matzendorf.postalCodes[0]);
  await tap(page, 'Continue');
  await tap(page, 'Yes, I live there');
  await expect(shown(page, 'Welcome to Matzendorf')).toBeVisible();
  await tap(page, /^I have moved/);
  await expect(shown(page, /^You can move to another municipality from/)).toBeVisible();
  await tap(page, 'Back');

  await tap(page, /^Change my number/);
  await fill(page, 'Mobile number', anna.phone.replace('+41', '0'));
  await tap(page, 'Send code');
  await expect(shown(page, 'That is already your number.')).toBeVisible();
  await enterCode(page, await askForCode(page, phone));
  await expect(shown(page, 'Your number is changed.')).toBeVisible();

  const [file] = await Promise.all([page.waitForEvent('download'), tap(page, 'Export my data')]);
  expect(JSON.parse(await readFile(await file.path(), 'utf8'))).toMatchObject({
    account: [{ homeMunicipalityId: village.matzendorf.id }],
    phoneNumbers: [{ phone }],
  });
});

test('before a deletion, a group’s only owner is led to hand it over', async ({
  village,
  phoneOf,
}) => {
  const [ruedi, beat] = [await village.resident('Ruedi'), await village.resident('Beat')];
  const band = await foundGroup(ruedi, { name: 'Brass band' });
  const choir = await foundGroup(ruedi, { name: 'Choir' });
  await admit(ruedi, band.id, beat);
  await admit(ruedi, choir.id, beat, 'owner');
  const page = await phoneOf(ruedi, { at: '/settings/delete' });

  await expect(shown(page, 'Hand your group over first')).toBeVisible();
  await expect(shown(page, 'Choir')).toBeHidden();
  await tap(page, 'Brass band');
  await expect(shown(page, beat.name)).toBeVisible();
});
