import { askForCode, enterCode } from '@/dev/tools/browser/signIn';
import { users } from '@/functions/src/core/collections';

import { newPhone } from '../support/village';
import { control, expect, fill, shown, tap, test } from './support/test';

async function giveNameAndPostalCode(page, lastName, postalCode) {
  await page.goto('/');
  await tap(page, 'Join your village');
  await fill(page, 'First name', 'Anna');
  await fill(page, 'Last name', lastName);
  await tap(page, 'Continue');
  await fill(page, 'Postal code', postalCode);
}

test('acceptance 1: a new number signs up and lands on the empty feed', async ({
  page,
  village,
}) => {
  await giveNameAndPostalCode(page, 'Muster', village.shared);
  await tap(page, 'Matzendorf', 'radio');
  await tap(page, 'Continue');
  await tap(page, 'I accept the rules');
  const code = await askForCode(page, newPhone());

  await enterCode(page, code === '000000' ? '000001' : '000000');
  await expect(shown(page, 'Wrong code. Retries left: 4')).toBeVisible();
  await enterCode(page, code);

  await expect(shown(page, 'Nothing here yet — be the first to post')).toBeVisible();
  await expect(shown(page, 'Matzendorf · Thal')).toBeVisible();
});

test('signing up with a known number says whose account it opened', async ({ page, village }) => {
  const { phone } = await village.resident('Beat');
  await giveNameAndPostalCode(page, 'Anders', village.shared);
  await tap(page, 'Matzendorf', 'radio');
  await tap(page, 'Continue');
  await tap(page, 'I accept the rules');
  await enterCode(page, await askForCode(page, phone));
  await expect(page.getByText('You are signed in as Beat Muster.')).toBeVisible();
});

test('the first resident of a village can invite others', async ({ village, phoneOf }) => {
  const page = await phoneOf(await village.resident('Anna'));
  const shared = [];
  page.on('dialog', (sheet) => shared.push(sheet.defaultValue()) && sheet.dismiss());
  await tap(page, 'Village', 'tab');
  await tap(page, 'Neighbours');
  await tap(page, 'Invite someone');
  await expect.poll(() => shared.join()).toContain('Tilia, the app for neighbours in Balsthal');
});

test('a link into the middle of the sign-up leads to its beginning', async ({ page }) => {
  await page.goto('/code');
  await tap(page, 'Join your village');
  await expect(shown(page, 'Step 1 of 5')).toBeVisible();
});

test('acceptance 2: an unknown postal code is not served, and creates no account', async ({
  page,
}) => {
  await giveNameAndPostalCode(page, 'Auswärtig', '9999');
  await tap(page, 'Continue');
  await expect(shown(page, 'Postal code not served')).toBeVisible();
  expect((await users().where('lastName', '==', 'Auswärtig').get()).size).toBe(0);
});

test('someone who chooses French is told of a mistake in French, beside its field', async ({
  page,
}) => {
  await page.goto('/');
  await tap(page, 'Français', 'radio');
  await tap(page, 'J’ai déjà un compte');
  await fill(page, 'Numéro de portable', '062 000 00 00');
  await tap(page, 'Envoyer le code');
  await expect(shown(page, /pas un numéro de portable/)).toBeVisible();
  await expect(control(page, 'Numéro de portable', 'textbox')).toHaveValue('062 000 00 00');
});
