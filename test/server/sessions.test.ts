import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithCustomToken } from 'firebase/auth';
import { acting } from '@/dev/demo/resident';
import { MAX_SESSIONS } from '@/domain/accounts/sessions';
import { DAY, HOUR } from '@/domain/durations';
import {
  endOtherSessions,
  endSession,
  isAccountDeleted,
  renewSession,
} from '@/functions/src/accounts/sessions';
import { verifyCode } from '@/functions/src/accounts/signIn';
import { calendarFeed, calendarLink } from '@/functions/src/calendars/subscription';
import { users } from '@/functions/src/core/collections';
import { pushTokens, registerPushToken } from '@/functions/src/notifications/pushTokens';
import { deleteAccount } from '@/functions/src/privacy/deleteAccount';
import { exportData } from '@/functions/src/privacy/exportData';
import { changeNumberTo, onAnotherDevice, proofOf, visitor } from '../support/accounts';
import { runAdmin } from '../support/admin';
import { whoMay } from '../support/rules';
import { read, readAll, refusalOf, server } from '../support/server';
import { newPhone } from '../support/village';

let village, phone, tablet;

const register = (device, token) => device.call(registerPushToken, { token, platform: 'ios' });
const tokens = async () =>
  (await readAll(pushTokens().where('userId', '==', phone.id))).map(({ token }) => token).sort();
const withSession = (sessionId) => acting({ ...phone, sessionId }, server.services);

/** The names of the devices that are let in. Reads, writes and calls must agree on them. */
async function whoIsIn(devices) {
  const ownDocument = (db, { id }) => db.doc(`users/${id}`);
  const readers = await whoMay(devices, (...who) => ownDocument(...who).get());
  const writers = await whoMay(devices, (...who) => ownDocument(...who).update({ language: 'en' }));
  expect(writers).toEqual(readers);
  for (const [name, device] of Object.entries(devices)) {
    const outcome = await refusalOf(device.call(exportData, {}));
    expect(outcome).toBe(readers.includes(name) ? 'not refused' : 'sessionEnded');
  }
  return readers;
}

beforeAll(async () => void (village = await server.foundVillage()));
beforeEach(async () => {
  phone = await village.resident('Anna');
  await register(phone, 'phone');
  tablet = await onAnotherDevice(phone);
  await server.runJobs();
  await register(tablet, 'tablet');
});

test.each([
  ['nothing', () => {}, ['phone', 'tablet']],
  ['signing out', () => tablet.call(endSession, {}), ['phone']],
  ['signing the first device out', () => tablet.call(endOtherSessions, {}), ['tablet']],
  ['signing a later device out', () => phone.call(endOtherSessions, {}), ['phone']],
  ['a change of number', () => changeNumberTo(tablet, newPhone()), ['tablet']],
  ['the operator’s command', () => runAdmin('account', 'sign-out', phone.phone), []],
])('after %s, rules, calls and pushes agree on who is signed in', async (_, act, left) => {
  await act();
  expect(await whoIsIn({ phone, tablet, unknown: withSession('unknown') })).toEqual(left);
  expect(await tokens()).toEqual(left);
});

test.each([
  ['outlasts one device’s sign-out', () => tablet.call(endSession, {}), 200],
  ['ends with the other sessions', () => tablet.call(endOtherSessions, {}), 404],
  ['ends with the operator’s command', () => runAdmin('account', 'sign-out', phone.phone), 404],
])('the calendar link %s', async (_, act, status) => {
  const { url } = await phone.call(calendarLink, {});
  await act();
  expect(await calendarFeed.answer(server.services, url)).toMatchObject({ status });
  const isTold = (await server.pushesTo(phone)).includes('Your calendar subscription has ended');
  expect(isTold).toBe(status === 404);
});

test('a temporary session ends three hours after it was last renewed', async () => {
  const { account } = await visitor.call(verifyCode, {
    ...(await proofOf(phone.phone)),
    isTemporary: true,
  });
  const browser = withSession(account.sessionId);
  async function whoIsInAfter(hours) {
    server.time += hours * HOUR;
    await server.runJobs();
    return whoIsIn({ phone, browser });
  }

  expect(await whoIsInAfter(2)).toEqual(['phone', 'browser']);
  await browser.call(renewSession, {});
  expect(await whoIsInAfter(2)).toEqual(['phone', 'browser']);
  expect(await whoIsInAfter(1)).toEqual(['phone']);
});

test('a temporary session also ends if it began with the sign-up', async () => {
  const { firstName, lastName, postalCode } = await read(users().doc(phone.id));
  const proof = await proofOf(newPhone(), { firstName, lastName, postalCode });
  const { account } = await visitor.call(verifyCode, { ...proof, isTemporary: true });
  server.time += 3 * HOUR;
  await server.runJobs();
  expect((await read(users().doc(account.user.id))).sessions).toEqual({});
});

test('each ID token of a sign-in names its session, also after another sign-in', async () => {
  const app = initializeApp({ apiKey: 'demo' }, 'script');
  const auth = getAuth(app);
  const emulator = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`;
  connectAuthEmulator(auth, emulator, { disableWarnings: true });
  const { token, account } = await visitor.call(verifyCode, await proofOf(phone.phone));
  const { user } = await signInWithCustomToken(auth, token);
  const later = await visitor.call(verifyCode, await proofOf(phone.phone));
  await signInWithCustomToken(auth, later.token);
  expect((await user.getIdTokenResult(true)).claims.sessionId).toBe(account.sessionId);
  await deleteApp(app);
});

test('a sign-in is announced if other devices are signed in', async () => {
  const announced = ['New sign-in to your account: Tablet'];
  expect(await server.pushesTo(phone)).toEqual(announced);
  await runAdmin('account', 'sign-out', phone.id);
  await onAnotherDevice(phone);
  expect(await server.pushesTo(phone)).toEqual(announced);
});

test('of two devices that sign each other out at once, one stays', async () => {
  await Promise.allSettled([phone, tablet].map((device) => device.call(endOtherSessions, {})));
  expect(await whoIsIn({ phone, tablet })).toHaveLength(1);
});

test('a push token that arrives while its session ends is not kept', async () => {
  const late = ['a', 'b', 'c'].map((token) => register(tablet, token));
  await Promise.allSettled([...late, phone.call(endOtherSessions, {})]);
  expect(await tokens()).toEqual(['phone']);
});

test('a push token that no app has renewed for 180 days gets nothing', async () => {
  server.time += 179 * DAY;
  await register(phone, 'phone');
  await phone.call(renewSession, {});
  server.time += DAY;
  await onAnotherDevice(phone);
  await server.runJobs();
  const { devices } = server.pushes.findLast(({ to }) => to === phone.id);
  expect(devices).toEqual([{ token: 'phone', platform: 'ios' }]);
});

test('devices from before 2.0 stay signed in, and one of them can sign the others out', async () => {
  const lost = withSession(undefined);
  const { sessionId, token } = await withSession(undefined).call(renewSession, { device: 'Own' });
  const updated = withSession(sessionId);
  expect(token).toEqual(expect.any(String));
  expect(await whoIsIn({ lost, updated })).toEqual(['lost', 'updated']);

  await updated.call(endOtherSessions, {});
  expect(await whoIsIn({ lost, updated })).toEqual(['updated']);
  expect(await refusalOf(lost.call(renewSession, {}))).toBe('sessionEnded');
});

test('one session too many ends the one that has gone unused longest', async () => {
  server.time += DAY;
  await phone.call(renewSession, {});
  for (let count = 2; count <= MAX_SESSIONS; count += 1) {
    await withSession(undefined).call(renewSession, {});
  }
  expect(Object.keys((await read(users().doc(phone.id))).sessions)).toHaveLength(MAX_SESSIONS);
  expect(await whoIsIn({ phone, tablet })).toEqual(['phone']);
});

test.each([{ 'sessions.own': {} }, { sessions: {} }, { activeAt: 1 }, { phone: null }])(
  'no device writes %j itself',
  async (change) => {
    const write = (db) => db.doc(`users/${phone.id}`).update(change);
    expect(await whoMay({ phone, tablet }, write)).toEqual([]);
  },
);

test('a device that can no longer sign in learns whether the account is deleted', async () => {
  const ask = () => visitor.call(isAccountDeleted, { userId: phone.id });
  expect(await ask()).toEqual({ isDeleted: false });
  await tablet.call(deleteAccount, {});
  expect(await ask()).toEqual({ isDeleted: true });
});

test('the operator finds a person by name, and is asked for the id among namesakes', async () => {
  const zora = await village.resident('Zora Zürcher');
  await runAdmin('account', 'sign-out', 'zora zurcher');
  expect(await whoIsIn({ zora, phone })).toEqual(['phone']);
  await village.resident('Zora Zürcher');
  await expect(runAdmin('account', 'sign-out', 'Zora Zürcher')).rejects.toThrow(zora.id);
});
