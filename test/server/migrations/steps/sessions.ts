import { acting } from '@/dev/demo/resident';
import { isRenewalDue } from '@/domain/accounts/sessions';
import { endOtherSessions, renewSession } from '@/functions/src/accounts/sessions';
import { pushTokens } from '@/functions/src/notifications/pushTokens';
import { provideServices } from '@/lib/services';
import { readStored } from '@/lib/sync/storedJson';
import { RELEASE_1_0, RELEASE_1_1 } from '../../../support/fixtures';
import { readAll, refusalOf, server } from '../../../support/server';

const { stored, migrated } = RELEASE_1_1;
const storedIn = (name) =>
  Object.entries(stored).filter(([path]) => path.split('/').at(-2) === name);

test('each account gets its number, and a deleted one nothing', () => {
  for (const [, { userId, phone }] of storedIn('phoneNumbers')) {
    expect(migrated[`users/${userId}`].phone).toBe(phone);
  }
  const [path] = storedIn('users').find(([, user]) => user.deletedAt);
  expect(migrated[path]).not.toHaveProperty('sessions');
});

test('a phone stays signed in and gets pushes, until another signs it out', async () => {
  await RELEASE_1_0.restore();
  const device = (sessionId) => acting({ id: 'beat', sessionId }, server.services);
  const liveTokens = async () =>
    (await readAll(pushTokens())).filter(({ expiresAt }) => expiresAt.toMillis() > server.time);
  const { sessionId } = await device(undefined).call(renewSession, {});
  expect(await liveTokens()).toMatchObject([{ token: 'phone-of-beat' }]);

  await device(sessionId).call(endOtherSessions, {});
  expect(await refusalOf(device(undefined).call(renewSession, {}))).toBe('sessionEnded');
  expect(await liveTokens()).toEqual([]);
});

test('the account on a phone opens whole, has lost no number, and asks for a session', () => {
  const file = RELEASE_1_1.phoneFiles['account.json'];
  provideServices({ device: { files: { read: () => JSON.stringify(file) } } });
  const account = readStored('account.json');
  expect(account).toMatchObject(file.data);
  expect(account.user).toMatchObject({ phone: '', sessions: {} });
  expect(isRenewalDue(account, server.time)).toBe(true);
});
