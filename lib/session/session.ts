import Constants from 'expo-constants';
import { isRenewalDue, MAX_DEVICE_NAME_LENGTH, ownSession } from '@/domain/accounts/sessions';
import type { SignInRequest } from '@/domain/accounts/signIn';
import type { Account } from '@/domain/accounts/user';
import { isOlderVersion } from '@/domain/appVersion';
import { MINUTE, SECOND } from '@/domain/durations';
import { shortened } from '@/domain/text';
import {
  backendUserId,
  endOtherSessions,
  onBackendUser,
  renewSession,
  signInWithCode,
} from '@/lib/api/accounts';
import { reconnectNow } from '@/lib/api/connection';
import { reportUploads } from '@/lib/api/uploads';
import { onLeave, onReturn } from '@/lib/device/foreground';
import { useNetwork } from '@/lib/device/network';
import type { BrowserTabs } from '@/lib/device/types';
import { asRefusal, inBackground } from '@/lib/failures';
import { showLanguage } from '@/lib/i18n';
import { OUTBOXES } from '@/lib/outboxes';
import { services } from '@/lib/services';
import { appVersion } from '@/lib/settings';
import { currentAccount, useSession } from '@/lib/stores/session';
import { followCacheOf } from '@/lib/sync/cache';
import { closeAllLists } from '@/lib/sync/lists';
import { dropAllOptimisticUpdates } from '@/lib/sync/optimistic';
import { createQueue } from '@/lib/sync/queue';
import { readStored, writeStored } from '@/lib/sync/storedJson';
import {
  finishSignOut,
  keepDraftsOf,
  removeDeletedAccounts,
  removeFilesOf,
  stopWaitingFor,
} from './leftAccounts';
import { restoreSignUp } from './savedSignUp';
import { watchAccount } from './watchAccount';

const ACCOUNT_FILE = 'account.json';

/** After this long in the background, the system may have cut connections without a word. */
const LONG_ABSENCE = 30 * SECOND;

const RETRY_AFTER = 30 * SECOND;

let stopWatching: (() => void) | undefined;
let renewal: ReturnType<typeof setInterval> | undefined;
let retry: ReturnType<typeof setTimeout> | undefined;
let hasOtherTabSignedIn = false;

/** Whatever changes Firebase Auth's user takes turns, so that a late sign-out ends no new session. */
const inTurn = createQueue();

const deviceName = (): string => shortened(Constants.deviceName ?? '', MAX_DEVICE_NAME_LENGTH);

/** Opens the account kept on the device. Firebase Auth is not waited for: offline, it takes long. */
export function resumeSession(): void {
  restoreSignUp();
  const account = readStored<Account>(ACCOUNT_FILE);
  if (account) enter(account);
  void updateServer();

  void onBackendUser((backendId) => {
    const { userId } = useSession.getState();
    if (userId && userId !== backendId) loseAccess();
  });
  useNetwork.subscribe(({ online }, before) => {
    if (online && !before.online) catchUp();
  });
  useSession.subscribe(({ needsUpdate }, before) => {
    if (before.needsUpdate && !needsUpdate) catchUp();
  });
  onReturn((absence) => {
    if (absence > LONG_ABSENCE) catchUp();
  });
  onLeave(() => OUTBOXES.forEach((outbox) => outbox.saveTyping()));

  const { tabs } = services().device;
  if (tabs) followOtherTabs(tabs);
}

function followOtherTabs(tabs: BrowserTabs): void {
  followCacheOf(tabs);
  OUTBOXES.forEach((outbox) => outbox.follow(tabs));
  tabs.onLead(() => OUTBOXES.forEach((outbox) => outbox.send()));
  tabs.listen('signingIn', () => (hasOtherTabSignedIn = true));
  tabs.listen('signedIn', tabs.reload);
  tabs.listen('signedOut', () => useSession.getState().userId && inBackground(signOutHere()));
}

function catchUp(): void {
  inBackground(reconnectNow());
  void updateServer();
  OUTBOXES.forEach((outbox) => outbox.send());
  inBackground(reportUploads());
}

/** Tells the server that this device is still in use, or that it has signed out. */
async function updateServer(): Promise<void> {
  if (!useNetwork.getState().online) return;
  await inTurn(async () => {
    clearTimeout(retry);
    const userId = await backendUserId();
    // This tab would take the new session for one that was left, and end it.
    if (hasOtherTabSignedIn) return;
    if (userId) await (useSession.getState().userId ? renewIfDue() : finishSignOut(userId));
    if (!useSession.getState().userId) await services().device.setStaysSignedIn?.(false);
    await removeDeletedAccounts();
  }).catch((error: unknown) => {
    asRefusal(error);
    retry = setTimeout(updateServer, RETRY_AFTER);
  });
}

async function renewIfDue(): Promise<void> {
  if (!isRenewalDue(currentAccount(), Date.now())) return;
  const sessionId = await renewSession(deviceName());
  if (useSession.getState().userId) keep({ ...currentAccount(), sessionId });
}

export function signIn(
  phone: string,
  code: string,
  replies?: Partial<SignInRequest>,
): Promise<void> {
  // An earlier sign-out can be finished only until Firebase Auth has a new user.
  void updateServer();
  return inTurn(async () => {
    const account = await signInWithCode({ ...replies, phone, code, device: deviceName() });
    const { device } = services();
    device.tabs?.tell('signingIn');
    await device.setStaysSignedIn?.(!replies?.isTemporary);
    closeAllLists();
    inBackground(writeStored(ACCOUNT_FILE, account).then(() => device.tabs?.tell('signedIn')));
    inBackground(stopWaitingFor(account.user.id));
    enter(account);
  });
}

/** Removes the account's files at once. The server is told now, or when it can be reached. */
export function signOut(): Promise<void> {
  services().device.tabs?.tell('signedOut');
  return signOutHere();
}

async function signOutHere(): Promise<void> {
  const { id } = currentAccount().user;
  leave();
  await Promise.all([removeFilesOf(id), updateServer()]);
}

/** A device that signed in before 2.0 must have a session of its own before it ends the others. */
export function ensureOwnSession(): Promise<void> {
  return inTurn(renewIfDue);
}

export function signOthersOut(): Promise<void> {
  return ensureOwnSession().then(endOtherSessions);
}

function enter(account: Account): void {
  show(account);
  OUTBOXES.forEach((outbox) => outbox.open(account.user.id));
  inBackground(reportUploads());
  stopWatching = watchAccount({
    onChange: keep,
    onClosed: loseAccess,
  });
  if (ownSession(account)?.isTemporary) renewal = setInterval(updateServer, 5 * MINUTE);
}

function keep(account: Account): void {
  show(account);
  inBackground(writeStored(ACCOUNT_FILE, account));
}

function show(account: Account): void {
  showLanguage(account.user.language);
  const [version, minimum] = [appVersion(), account.region.minAppVersion];
  const needsUpdate = !!version && !!minimum && isOlderVersion(version, minimum);
  useSession.setState({ userId: account.user.id, account, needsUpdate });
}

/** The drafts stay until the server has said why: it may be a passing fault of Firebase Auth. */
function loseAccess(): void {
  const { id } = currentAccount().user;
  leave();
  inBackground(keepDraftsOf(id).finally(updateServer));
}

function leave(): void {
  clearInterval(renewal);
  stopWatching?.();
  stopWatching = undefined;
  closeAllLists();
  dropAllOptimisticUpdates();
  OUTBOXES.forEach((outbox) => outbox.open(null));
  inBackground(services().device.files.remove(ACCOUNT_FILE));
  useSession.setState({ userId: null });
}
