import type { Account } from '@/domain/accounts/user';
import { DEV_OPERATOR } from '@/dev/operator';
import { signInWithToken } from '@/lib/api/accounts';
import { wantBackend } from '@/lib/loading';
import { provideServices } from '@/lib/services';
import { writeStored } from '@/lib/sync/storedJson';
import type { DevServices } from '../startDevApp';

declare global {
  interface Window {
    /** Set by a test before the app loads. */
    tiliaCredentials?: { token: string; account: Account };
  }
}

/** Leaves on the device what a sign-in would, so that the app starts signed in. */
export async function storeHandedInSession(services: DevServices): Promise<void> {
  if (!window.tiliaCredentials) return;
  const { token, account } = window.tiliaCredentials;
  provideServices({ ...services, operator: DEV_OPERATOR, reportFault: console.error });
  wantBackend();
  await signInWithToken(token);
  await writeStored('account.json', account);
}
