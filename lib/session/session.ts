import type { Account } from '@/domain/accounts/user';
import { isOlderVersion } from '@/domain/appVersion';
import { SECOND } from '@/domain/durations';
import { onBackendUser, signInWithCode, signOutOfBackend } from '@/lib/api/accounts';
import { reconnectNow } from '@/lib/api/connection';
import { reportUploads } from '@/lib/api/uploads';
import { onLeave, onReturn } from '@/lib/device/foreground';
import { useNetwork } from '@/lib/device/network';
import { inBackground } from '@/lib/failures';
import { showLanguage } from '@/lib/i18n';
import { OUTBOXES } from '@/lib/outboxes';
import { services } from '@/lib/services';
import { appVersion } from '@/lib/settings';
import { currentAccount, useSession } from '@/lib/stores/session';
import { closeAllLists } from '@/lib/sync/lists';
import { dropAllOptimisticUpdates } from '@/lib/sync/optimistic';
import { accountFolder, readStored, writeStored } from '@/lib/sync/storedJson';
import { watchAccount } from './watchAccount';

const ACCOUNT_FILE = 'account.json';

/** After this long in the background, the system may have cut connections without a word. */
const LONG_ABSENCE = 30 * SECOND;

let stopWatching: (() => void) | undefined;

/** Opens the account kept on the device. Firebase Auth is not waited for: offline, it takes long. */
export function resumeSession(): void {
  const account = readStored<Account>(ACCOUNT_FILE);
  if (account) enter(account);

  onBackendUser((backendUserId) => {
    const { userId } = useSession.getState();
    if (userId && userId !== backendUserId) leave();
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
}

function catchUp(): void {
  inBackground(reconnectNow());
  OUTBOXES.forEach((outbox) => outbox.send());
  inBackground(reportUploads());
}

export async function signIn(phone: string, code: string): Promise<void> {
  const account = await signInWithCode(phone, code);
  closeAllLists();
  inBackground(writeStored(ACCOUNT_FILE, account));
  enter(account);
}

/** Signs out for good: nothing of the account stays on the device. */
export async function signOut(): Promise<void> {
  const folder = accountFolder(currentAccount().user.id);
  leave();
  const { device } = services();
  await Promise.all([signOutOfBackend(), device.files.remove(folder), device.clearCaches()]);
}

function enter(account: Account): void {
  show(account);
  OUTBOXES.forEach((outbox) => outbox.open(account.user.id));
  inBackground(reportUploads());
  stopWatching = watchAccount({
    onChange(changed) {
      show(changed);
      inBackground(writeStored(ACCOUNT_FILE, changed));
    },
    onClosed: leave,
  });
}

function show(account: Account): void {
  showLanguage(account.user.language);
  const [version, minimum] = [appVersion(), account.region.minAppVersion];
  const needsUpdate = !!version && !!minimum && isOlderVersion(version, minimum);
  useSession.setState({ userId: account.user.id, account, needsUpdate });
}

/** The drafts stay: a passing fault of Firebase Auth can end a session too. */
function leave(): void {
  stopWatching?.();
  stopWatching = undefined;
  closeAllLists();
  dropAllOptimisticUpdates();
  OUTBOXES.forEach((outbox) => outbox.open(null));
  inBackground(services().device.files.remove(ACCOUNT_FILE));
  useSession.setState({ userId: null });
}
