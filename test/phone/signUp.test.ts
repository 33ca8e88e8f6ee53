import {
  closeApp,
  field,
  fill,
  newcomerToVillageWith,
  openApp,
  shown,
  smsCodeFor,
  tap,
} from './support/app';
import { disk } from './support/fileSystem';
import { keychain } from './support/keychain';

// The first render compiles every route.
jest.setTimeout(240_000);
afterAll(closeApp);

test('a newcomer signs up and sees the feed, with their session in the keychain alone', async () => {
  const { postalCode, phone } = newcomerToVillageWith('The fountain runs again');
  const { faults } = openApp();

  await tap('Join your village');
  await fill('First name', 'Anna');
  await fill('Last name', 'Muster');
  await tap('Continue');
  await fill('Postal code', postalCode);
  await tap('Continue');
  await tap('I accept the rules');
  await fill('Mobile number', phone);
  await tap('Send code');
  await field('SMS code');
  await fill('SMS code', await smsCodeFor(phone));

  expect(await shown('The fountain runs again')).toBeOnTheScreen();
  expect([...keychain.values()].join('')).toContain('refreshToken');
  expect(JSON.stringify([...disk])).not.toContain('refreshToken');
  expect(faults).toEqual([]);
});
