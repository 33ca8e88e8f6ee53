/** What is still to do for accounts that this device has left, once the server can be asked. */
import { isRefusal } from '@/domain/refusal';
import { endSession, isAccountDeleted, signOutOfBackend } from '@/lib/api/accounts';
import { refusalText } from '@/lib/failures';
import { i18n } from '@/lib/i18n';
import { services } from '@/lib/services';
import { showToast } from '@/lib/stores/toast';
import { accountFolder, readStored, writeStored } from '@/lib/sync/storedJson';

/** The ids of the accounts whose drafts wait here for their owner to sign in again. */
const WAITING_FILE = 'waitingAccounts.json';

const waitingIds = (): string[] => readStored<string[]>(WAITING_FILE) ?? [];

export function keepDraftsOf(userId: string): Promise<void> {
  return writeStored(WAITING_FILE, [...new Set([...waitingIds(), userId])]);
}

export async function stopWaitingFor(userId: string): Promise<void> {
  const others = waitingIds().filter((id) => id !== userId);
  if (others.length > 0) await writeStored(WAITING_FILE, others);
  else await services().device.files.remove(WAITING_FILE);
}

export async function removeFilesOf(userId: string): Promise<void> {
  const { device } = services();
  await Promise.all([device.files.remove(accountFolder(userId)), device.clearCaches()]);
  await stopWaitingFor(userId);
}

/** Someone who signed out here needs no reason. */
function removeBecause(userId: string, reason: string): Promise<void> {
  if (waitingIds().includes(userId)) showToast(reason);
  return removeFilesOf(userId);
}

/** Firebase Auth stays signed in until the server has ended the session, and with it the pushes. */
export async function finishSignOut(userId: string): Promise<void> {
  await endSession().catch((error: unknown) => {
    if (isRefusal(error, 'sessionEnded')) return removeBecause(userId, refusalText('sessionEnded'));
    if (!isRefusal(error, 'notVerified')) throw error;
  });
  await signOutOfBackend();
}

export async function removeDeletedAccounts(): Promise<void> {
  for (const userId of waitingIds()) {
    if (await isAccountDeleted(userId))
      await removeBecause(userId, i18n.t('account.deletion.done'));
  }
}
