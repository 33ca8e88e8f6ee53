import { execFileSync } from 'node:child_process';
import { setImmediate } from 'node:timers/promises';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { deleteApp } from 'firebase/app';

import { functionUrl, originOf } from '@/dev/addresses';
import { machineServing } from '@/dev/app/emulators';
import { phoneServices } from '@/dev/app/phone/services';
import { services } from '@/lib/services';
import { signOut } from '@/lib/session/session';
import { useSession } from '@/lib/stores/session';
import { startApp } from '@/startApp';

/** Starts the real routes on the real device layer, against the emulators. */
export function openApp() {
  const faults = [];
  startApp({
    ...phoneServices(machineServing(originOf('app'))),
    reportFault: (fault) => void faults.push(fault),
  });
  renderRouter('./app');
  // renderRouter fakes the timers, which would stop Firebase's connections.
  jest.useRealTimers();
  // A real server answers when it will, outside any act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  return { faults };
}

export async function closeApp() {
  if (useSession.getState().userId) await signOut();
  await deleteApp(services().backend.auth.app);
}

/**
 * Founds a village with one post, and returns a postal code and a number for a newcomer to it.
 * The server's code runs in a process of its own, since this one resolves packages as a phone does.
 */
export function newcomerToVillageWith(title) {
  const script = ['--import', 'tsx', require.resolve('./printNewVillage'), title];
  const printed = execFileSync(process.execPath, script, { encoding: 'utf8' });
  return JSON.parse(printed.trim().split('\n').at(-1));
}

export async function smsCodeFor(phone) {
  const inbox = await (await fetch(functionUrl('devInbox'))).json();
  return inbox.find(({ to }) => to === phone).message.match(/\d{6}/)[0];
}

/**
 * Use this instead of `findBy…`. A search of the whole app takes longer than the pause between two,
 * so without yielding first the searches would leave React no turn to draw.
 */
const eventually = (query) => waitFor(() => setImmediate().then(query), { timeout: 60_000 });

export const shown = (text) => eventually(() => screen.getByText(text));

export const field = (label) => eventually(() => screen.getByLabelText(label));

export const fill = async (label, text) => fireEvent.changeText(await field(label), text);

export const tap = async (name) =>
  fireEvent.press(await eventually(() => screen.getByRole('button', { name })));
