/** The permission to notify, and this phone's place among the signed-in person's devices. */
import { create } from 'zustand';

import { DAY, SECOND, withDeadline } from '@/domain/durations';
import { registerPushToken, removePushToken } from '@/lib/api/notifications';
import type { PermissionState } from '@/lib/device/types';
import { inBackground } from '@/lib/failures';
import { services } from '@/lib/services';
import { currentAccount, useSession } from '@/lib/stores/session';
import { createQueue } from '@/lib/sync/queue';
import { accountFolder, readStored, writeStored } from '@/lib/sync/storedJson';

const TOKEN_DEADLINE = 10 * SECOND;
/** The server keeps a token for 180 days, so this renews it once a month. */
const RENEWED_BEFORE_EXPIRY = 150 * DAY;
const ASKED_FILE = 'askedForNotifications.json';
const POSTPONED_FILE = 'postponedNotifications.json';

/** `postponed` is a "Not now" to the app's own question, after which the system can still ask. */
type PushPermission = PermissionState | 'postponed';

type Asking = 'never' | 'unlessPostponed' | 'now';

/** Null until the system has said, and for good where there is no push service. */
export const usePushPermission = create<{ state: PushPermission | null }>(() => ({ state: null }));

/** The user and session that the server knows this phone's token for. */
let registeredFor: string | null = null;
const inTurn = createQueue();

const tokenFile = (userId: string): string => `${accountFolder(userId)}/pushToken.json`;

function isRegistered(token: string): boolean {
  const { user, sessionId } = currentAccount();
  const known = user.pushDevices?.find((one) => one.token === token && one.sessionId === sessionId);
  return !!known && known.expiresAt - Date.now() > RENEWED_BEFORE_EXPIRY;
}

async function register(userId: string): Promise<void> {
  const { push } = services();
  const session = `${userId}/${currentAccount().sessionId}`;
  if (!push || session === registeredFor || userId !== useSession.getState().userId) return;
  registeredFor = null;
  const device = await withDeadline(push.register(), TOKEN_DEADLINE);
  const earlier = readStored<string>(tokenFile(userId));
  if (earlier === device.token && isRegistered(earlier)) return;
  if (earlier && earlier !== device.token) await removePushToken(earlier);
  // Noted first: the server may store the token although its answer is lost.
  await writeStored(tokenFile(userId), device.token);
  await registerPushToken(device);
  registeredFor = session;
}

/** Android would let the app ask a second time, but one no is enough. */
async function permissionState(ask: Asking): Promise<PushPermission> {
  const { notifications } = services().device;
  const state = await notifications.permission();
  if (state !== 'unasked') return state;
  if (readStored<boolean>(ASKED_FILE)) return 'refused';
  if (ask !== 'now' && readStored<boolean>(POSTPONED_FILE)) return 'postponed';
  if (ask === 'never') return state;
  const answer = await notifications.askPermission();
  inBackground(writeStored(ASKED_FILE, true));
  return answer;
}

async function applyPermission({ ask }: { ask: Asking }): Promise<void> {
  const { userId } = useSession.getState();
  if (!services().push || !userId) return;
  const state = await permissionState(ask);
  usePushPermission.setState({ state });
  if (state === 'granted') await inTurn(() => register(userId));
}

/** Call it when someone does what others may answer. The system asks only the first time. */
export function askForNotifications(): void {
  inBackground(applyPermission({ ask: 'unlessPostponed' }));
}

/** After a no to the system's question, only the phone's settings can turn them on. */
export function turnOnNotifications(): void {
  if (usePushPermission.getState().state === 'refused') services().device.openSettings();
  else inBackground(applyPermission({ ask: 'now' }));
}

export function postponeNotifications(): void {
  usePushPermission.setState({ state: 'postponed' });
  inBackground(writeStored(POSTPONED_FILE, true));
}

/** Registers this phone if that is allowed and still to do. It never asks. */
export function resumePush(): void {
  inBackground(applyPermission({ ask: 'never' }));
}
