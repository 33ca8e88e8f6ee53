import { setTimeout } from 'node:timers/promises';
import { format } from 'node:util';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { store } from 'expo-router/build/global-state/router-store';
import 'expo-router/testing-library';
import { deleteApp } from 'firebase/app';
import { setLogLevel } from 'firebase/firestore';

import { functionUrl, originOf } from '@/dev/addresses';
import { DEV_OPERATOR } from '@/dev/operator';
import { machineServing } from '@/dev/app/machine';
import { phoneServices } from '@/dev/app/phone/services';
import { MINUTE } from '@/domain/durations';
import { requestCode } from '@/lib/api/accounts';
import { showLanguage } from '@/lib/i18n';
import { services } from '@/lib/services';
import { signIn, signOut } from '@/lib/session/session';
import { noteLink } from '@/lib/session/waitingLink';
import { useSession } from '@/lib/stores/session';
import { routes } from '@/routes';
import { startApp } from '@/startApp';

/** A search of the app's tree takes tens of milliseconds. */
const POLL_MS = 150;

const faults = [];
const reportFault = (...fault) => void faults.push(format(...fault));

/**
 * Runs the app for a file's tests: the real device layer, against the emulators. Each test starts
 * signed out and in English, and fails if the app reports a fault or logs an error.
 */
export function installApp() {
  beforeAll(() => {
    // React takes a stack for each element, and Jest would have it take a hundred frames.
    Error.stackTraceLimit = 10;
    // While Jest compiles the routes, Firestore would complain of a slow connection.
    setLogLevel('silent');
    jest.spyOn(console, 'error').mockImplementation(reportFault);
    // Node would make its arrays outside Jest's sandbox, where Firestore does not know them as such.
    jest.spyOn(Response.prototype, 'json').mockImplementation(async function parseHere() {
      return JSON.parse(await this.text());
    });
    startApp({
      ...phoneServices(machineServing(originOf('app'))),
      operator: DEV_OPERATOR,
      reportFault,
    });
  });
  afterEach(async () => {
    if (useSession.getState().userId) await signOut();
    noteLink('/');
    showLanguage('en');
    expect(faults.splice(0)).toEqual([]);
  });
  afterAll(async () => {
    await deleteApp((await services().backend).auth.app);
    jest.restoreAllMocks();
  });
}

/** Not through `renderRouter`, whose fake timers would swallow those of Firebase's connections. */
export function openApp(location = '/') {
  // With the same context, the router on Android would resume where the last test ended.
  const context = Object.assign((file) => routes(file), routes);
  render(<ExpoRoot context={context} location={location} />);
  // A real server answers when it will, outside any act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
}

export const currentPath = () => store.getRouteInfo().pathname;

export async function smsCodeFor(phone) {
  const inbox = await (await fetch(functionUrl('devInbox'))).json();
  const digits = phone.replaceAll(' ', '').slice(-9);
  return inbox.find(({ to }) => to.endsWith(digits)).message.match(/\d{6}/)[0];
}

/** Signs in or up, past the screens. */
export async function enter(request) {
  await requestCode(request);
  await signIn(request.phone, await smsCodeFor(request.phone));
}

/**
 * Use this instead of `waitFor` and `findBy…`. They print the whole app at each miss, which takes
 * longer than their pause between two tries and so leaves React no turn to draw.
 */
export async function until(isDone) {
  const deadline = Date.now() + MINUTE;
  while (faults.length === 0 && !isDone() && Date.now() < deadline) await setTimeout(POLL_MS);
  expect(faults).toEqual([]);
}

export async function shown(text) {
  await until(() => screen.queryByText(text));
  return screen.getByText(text);
}

export async function field(label) {
  await until(() => screen.queryByLabelText(label));
  return screen.getByLabelText(label);
}

export const fill = async (label, text) => fireEvent.changeText(await field(label), text);

export const tap = async (label) => fireEvent.press(await field(label));
