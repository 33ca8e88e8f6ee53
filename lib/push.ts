/** The permission to notify, and this phone's place among the signed-in person's devices. */
import { create } from 'zustand';

import { SECOND, withDeadline } from '@/domain/durations';
import { registerPushToken, removePushToken } from '@/lib/api/notifications';
import type { PermissionState } from '@/lib/device/types';
import { inBackground } from '@/lib/failures';
import { services } from '@/lib/services';
import { useSession } from '@/lib/stores/session';
import { accountFolder, readStored, writeStored } from '@/lib/sync/storedJson';

const TOKEN_DEADLINE = 10 * SECOND;
const ASKED_FILE = 'askedForNotifications.json';

/** Null until the system has said, and for good where there is no push service. */
export const usePushPermission = create<{ state: PermissionState | null }>(() => ({ state: null }));

let registeredUserId: string | null = null;
let lastChange: Promise<void> = Promise.resolve();

/** One change at a time, so that a slow registration cannot outlast signing out. */
function inTurn(change: () => Promise<void>): Promise<void> {
  lastChange = lastChange.then(change, change);
  return lastChange;
}

const tokenFile = (userId: string): string => `${accountFolder(userId)}/pushToken.json`;

async function register(userId: string): Promise<void> {
  const { push } = services();
  if (!push || userId === registeredUserId || userId !== useSession.getState().userId) return;
  registeredUserId = null;
  const device = await withDeadline(push.register(), TOKEN_DEADLINE);
  const earlier = readStored<string>(tokenFile(userId));
  if (earlier && earlier !== device.token) await removePushToken(earlier);
  // Noted first: the server may store the token although its answer is lost.
  await writeStored(tokenFile(userId), device.token);
  await registerPushToken(device);
  registeredUserId = userId;
}

/** Android would let the app ask a second time, but one no is enough. */
async function permissionState(mayAsk: boolean): Promise<PermissionState> {
  const { notifications } = services().device;
  const state = await notifications.permission();
  if (state !== 'unasked') return state;
  if (readStored<boolean>(ASKED_FILE)) return 'refused';
  if (!mayAsk) return state;
  const answer = await notifications.askPermission();
  inBackground(writeStored(ASKED_FILE, true));
  return answer;
}

async function applyPermission({ mayAsk }: { mayAsk: boolean }): Promise<void> {
  const { userId } = useSession.getState();
  if (!services().push || !userId) return;
  const state = await permissionState(mayAsk);
  usePushPermission.setState({ state });
  if (state === 'granted') await inTurn(() => register(userId));
}

/** Call it when someone does what others may answer. The system asks only the first time. */
export function askForNotifications(): void {
  inBackground(applyPermission({ mayAsk: true }));
}

/** Registers this phone if that is allowed and still to do. It never asks. */
export function resumePush(): void {
  inBackground(applyPermission({ mayAsk: false }));
}

/** Takes this phone off the person's devices. They must still be signed in. */
export function stopPush(userId: string): Promise<void> {
  return inTurn(async () => {
    registeredUserId = null;
    const token = readStored<string>(tokenFile(userId));
    if (token) await removePushToken(token);
  });
}
