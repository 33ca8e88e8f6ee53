import { askForCode, enterCode, startSignIn } from '@/dev/tools/browser/signIn';
import { users } from '@/functions/src/core/collections';

import { newPhone } from '../support/village';
import { storedText } from './support/files';
import { control, expect, fill, shown, tap, test } from './support/test';

async function giveNameAndPostalCode(page, lastName, postalCode) {
  await page.goto('/');
  await tap(page, 'Join your village');
  await fillNameAndPostalCode(page, lastName, postalCode);
}

async function fillNameAndPostalCode(page, lastName, postalCode) {
  await fill(page, 'First name', 'Anna');
  await fill(page, 'Last name', lastName);
  await tap(page, 'Continue');
  await fill(page, 'Postal code', postalCode);
}

async function acceptRules(page) {
  await tap(page, 'Continue');
  await tap(page, 'I accept the rules');
}

const EMPTY_FEED = 'Nothing here yet — be the first to post';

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

  await expect(shown(page, EMPTY_FEED)).toBeVisible();
  await expect(shown(page, 'Matzendorf · Thal')).toBeVisible();
});

test('a sign-up outlasts the app, and says so if it opens the person’s own account', async ({
  page,
  village,
}) => {
  const { phone } = await village.resident('Anna');
  await giveNameAndPostalCode(page, 'MUSTER', village.balsthal.postalCodes[0]);
  await acceptRules(page);
  const code = await askForCode(page, phone);
  await expect.poll(() => storedText(page)).toContain('MUSTER');

  await page.goto('/');
  await enterCode(page, code);
  await expect(page.getByText('You are signed in as Anna Muster.')).toBeVisible();
  await expect.poll(() => storedText(page)).not.toContain('MUSTER');
});

test('a reassigned number gets a fresh account, and the former owner is asked for a number', async ({
  village,
  phoneOf,
  newPhone: newDevice,
}) => {
  const beat = await village.resident('Beat');
  const [former, page] = [await phoneOf(beat), await newDevice()];
  await giveNameAndPostalCode(page, 'Anders', village.matzendorf.postalCodes[0]);
  await acceptRules(page);
  await enterCode(page, await askForCode(page, beat.phone));
  await tap(page, /^I am new to Tilia/);
  await tap(page, 'Create account');
  await expect(shown(page, 'Matzendorf · Thal')).toBeVisible();

  await tap(former, /^Give my number/);
  await enterCode(former, await askForCode(former, newPhone()));
  await expect(shown(former, 'Your number is changed.')).toBeVisible();
  await expect(control(former, /^Give my number/)).toBeHidden();
});

test('an idle account asks for last name and postal code', async ({ page, village }) => {
  const { id, phone } = await village.resident('Anna');
  await users().doc(id).update({ activeAt: 0 });
  await enterCode(page, await startSignIn(page, phone));
  await fill(page, 'Last name', 'Meier');
  await fill(page, 'Postal code', village.balsthal.postalCodes[0]);
  await tap(page, 'Continue');
  await expect(shown(page, /Retries left: 4$/)).toBeVisible();
  await fill(page, 'Last name', 'muster');
  await tap(page, 'Continue');
  await expect(shown(page, EMPTY_FEED)).toBeVisible();
});

test('“I already have an account” by mistake costs no second SMS', async ({ page, village }) => {
  await enterCode(page, await startSignIn(page, newPhone()));
  await expect(shown(page, 'This number has no account yet.')).toBeVisible();
  await tap(page, 'Join your village');
  await fillNameAndPostalCode(page, 'Muster', village.balsthal.postalCodes[0]);
  await acceptRules(page);
  await expect(shown(page, EMPTY_FEED)).toBeVisible();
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
