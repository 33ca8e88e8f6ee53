// One file, because each file loads the whole app anew.
import { randomInt, randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';
import { dequal } from 'dequal';
import {
  AndroidImportance,
  getLastNotificationResponse,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { router } from 'expo-router';
import { AppState } from 'react-native';

import { Gone } from '@/components/lists/Gone';
import { NoRows } from '@/components/lists/NoRows';
import { demoPhone } from '@/dev/demo/logins';
import { VISITOR_ANSWERS } from '@/dev/demo/routes';
import { threadIdOf, threadLink } from '@/domain/chat/thread';
import { useSignUp } from '@/lib/stores/signUp';
import { HOUR, SECOND } from '@/domain/durations';
import { call } from '@/lib/api/call';
import { showLanguage } from '@/lib/i18n';
import * as connection from '@/lib/api/connection';

import {
  currentPath,
  enter,
  field,
  fill,
  installApp,
  openApp,
  shown,
  smsCodeFor,
  tap,
  until,
} from './support/app';
import { disk } from './support/fileSystem';
import { keychain } from './support/keychain';

const { tours, postalCode, post } = JSON.parse(process.env.TILIA_PHONE_DATA);

const newcomer = () => ({
  firstName: 'Anna',
  lastName: 'Muster',
  postalCode,
  phone: `078${randomInt(1_000_000, 10_000_000)}`,
  language: 'en',
});

// The first render compiles every route.
jest.setTimeout(240_000);
installApp();

test('a newcomer follows a link, signs up and arrives, with the session in the keychain alone', async () => {
  const { phone } = newcomer();
  openApp(`/post/${post.id}`);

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

  expect(await field('Write a comment')).toBeOnTheScreen();
  await tap('Back');
  await field('Chats');
  expect(await shown(post.title)).toBeOnTheScreen();
  expect([...keychain.values()].join('')).toContain('refreshToken');
  expect(JSON.stringify([...disk])).not.toContain('refreshToken');
});

test('the channels exist from the start, without any question, and follow the language', () => {
  const channels = () => Object.fromEntries(setNotificationChannelAsync.mock.calls);
  expect(channels()).toMatchObject({
    alerts: { name: 'Your municipality’s alerts', importance: AndroidImportance.HIGH },
    default: { importance: AndroidImportance.DEFAULT },
  });
  showLanguage('de');
  expect(channels().alerts.name).toBe('Warnungen Ihrer Gemeinde');
});

test('a visitor whom a link has led nowhere goes back to the welcome screen', async () => {
  openApp('/nowhere');
  await tap('Back');
  expect(await field('Join your village')).toBeOnTheScreen();
});

// The chat library is older than this React Native, and has files of its own for each platform.
test('a push starts the app in its chat, where a message is sent and drawn', async () => {
  await enter(newcomer());
  const id = randomUUID();
  const choir = { name: `Choir ${id}`, kind: 'club', description: 'We sing.', joinMode: 'open' };
  await call('saveGroup', { id, ...choir });
  const request = { content: { data: { link: threadLink(threadIdOf.group(id)) } } };
  getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });
  openApp();

  await fill('Your message', 'Rehearsal at eight');
  await tap('Send');

  expect(await shown(/· Sent$/)).toBeOnTheScreen();
  expect(await shown('Rehearsal at eight')).toBeOnTheScreen();
});

test('the app connects anew after a long time in the background, but not after a glance away', async () => {
  await enter(newcomer());
  openApp();
  const reconnect = jest.spyOn(connection, 'reconnectNow');
  function become(state, at) {
    const clock = jest.spyOn(Date, 'now').mockReturnValue(at);
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));
    clock.mockRestore();
  }

  const reconnections = [SECOND, HOUR].map((absence) => {
    become('background', Date.now() - absence);
    become('active', Date.now());
    return reconnect.mock.calls.length;
  });
  expect(reconnections).toEqual([0, 1]);
  await reconnect.mock.results[0].value;
});

function stateOfScreen() {
  const signs = screen.UNSAFE_root.findAll(({ type }) => type === NoRows || type === Gone);
  return {
    path: currentPath(),
    isLoading: signs.some(({ type, props }) => type === NoRows && !props.of.known),
    isGone: signs.some(({ type }) => type === Gone),
  };
}

test.each(Object.entries(tours))('every route draws for %s', async (viewer, addresses) => {
  if (viewer === 'visitor') useSignUp.setState(VISITOR_ANSWERS);
  else await enter({ phone: demoPhone(viewer) });
  openApp();

  for (const address of addresses) {
    const drawn = { path: address.split('?')[0], isLoading: false, isGone: address === '/nowhere' };
    router.replace(address);
    let state;
    await until(() => dequal((state = stateOfScreen()), drawn));
    expect(state).toEqual(drawn);
  }
});
