import type { Page } from '@playwright/test';
import { credentialsOf } from '@/dev/demo/credentials';
import { latestSmsCode } from '@/dev/functions/outbox';
import { internationalNumber } from '@/functions/src/people/phoneNumbers';

/** On the screen that asks for the number: asks for a code, and returns it. */
export async function askForCode(page: Page, phone: string): Promise<string> {
  await page.getByRole('textbox', { name: 'Mobile number' }).fill(phone);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('textbox', { name: 'SMS code' }).waitFor();
  return latestSmsCode(internationalNumber(phone).number);
}

export function enterCode(page: Page, code: string): Promise<void> {
  return page.getByRole('textbox', { name: 'SMS code' }).fill(code);
}

/** Takes a returning resident with an English phone as far as the code, and returns it. */
export async function startSignIn(page: Page, phone: string): Promise<string> {
  await page.goto('/');
  await page.getByRole('button', { name: 'I already have an account' }).click();
  return askForCode(page, phone);
}

/** Starts the app as a registered resident, without the SMS screens. */
export async function signIn(page: Page, phone: string, address = '/'): Promise<void> {
  const handOver = await page.addInitScript(
    (tiliaCredentials) => Object.assign(window, { tiliaCredentials }),
    await credentialsOf(phone),
  );
  await page.goto(address);
  await handOver.dispose();
  const signOfStart = address === '/' ? 'tablist' : 'heading';
  await page.getByRole(signOfStart).first().waitFor();
}
