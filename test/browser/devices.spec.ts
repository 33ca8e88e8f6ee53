import { getAuth } from 'firebase-admin/auth';
import { credentialsOf } from '@/dev/demo/credentials';
import { enterCode, startSignIn } from '@/dev/tools/browser/signIn';
import { deleteAccount } from '@/functions/src/privacy/deleteAccount';
import { storedText } from './support/files';
import { answer, openSettings } from './support/settings';
import { control, expect, fill, shown, tap, test } from './support/test';

async function leaveADraft(page) {
  await tap(page, 'New post');
  await fill(page, 'Title', 'Half a thought');
  await tap(page, 'Back');
  await expect.poll(() => storedText(page)).toContain('Half a thought');
}

async function signOthersOut(page) {
  await tap(page, 'Sign the others out');
  await answer(page, 'Sign them out');
  await expect(shown(page, 'You are not signed in anywhere else.')).toBeVisible();
}

async function expectWiped(page, reason) {
  await expect(shown(page, reason)).toBeVisible();
  await expect(control(page, 'Join your village')).toBeVisible();
  await expect.poll(() => storedText(page)).not.toMatch(/Half a thought|Anna/);
}

test('a lost phone is signed out from the new one, and keeps nothing', async ({
  village,
  phoneOf,
  newPhone,
}) => {
  const anna = await village.resident('Anna');
  const [lost, page] = [await phoneOf(anna), await newPhone()];
  await leaveADraft(lost);
  await enterCode(page, await startSignIn(page, anna.phone));
  await tap(lost, /^Notifications/);
  await expect(shown(lost, /^New sign-in to your account: /)).toBeVisible();

  await openSettings(page);
  await tap(page, /^Signed-in devices/);
  await Promise.all([signOthersOut(page), expectWiped(lost, 'This device has been signed out.')]);
});

test('a phone that signed in before 2.0 stays signed in when it signs the others out', async ({
  page,
  village,
}) => {
  const anna = await village.resident('Anna');
  const { user, region } = (await credentialsOf(anna.phone)).account;
  const old = { token: await getAuth().createCustomToken(anna.id), account: { user, region } };
  await page.addInitScript((tiliaCredentials) => Object.assign(window, { tiliaCredentials }), old);
  await page.goto('/settings/devices');
  await signOthersOut(page);
});

test('an account deleted elsewhere leaves no drafts here', async ({ village, phoneOf }) => {
  const anna = await village.resident('Anna');
  const page = await phoneOf(anna);
  await leaveADraft(page);
  await page.goto('about:blank');
  await anna.call(deleteAccount, {});
  await getAuth().deleteUsers([anna.id]);

  await page.goto('/');
  await expectWiped(page, /^Your account .* deleted/);
});
