import { askForCode, enterCode } from '@/dev/tools/browser/signIn';
import { newPhone, NOT_SERVED } from '../../support/village';
import { fill, tap } from './test';

/** From an invitation's screen through the whole sign-up. */
export async function acceptAsGuest(page, firstName, lastName) {
  await tap(page, 'Accept invitation');
  await fill(page, 'First name', firstName);
  await fill(page, 'Last name', lastName);
  await tap(page, 'Continue');
  await fill(page, 'Postal code', NOT_SERVED);
  await tap(page, 'Continue');
  await tap(page, 'Join as a guest');
  await tap(page, 'I accept the rules');
  await enterCode(page, await askForCode(page, newPhone()));
}
