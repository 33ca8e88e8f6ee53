// First, since `import()` works only once Expo has set it up.
import 'expo';

import type { Persistence } from 'firebase/auth';
import type { Backend } from '@/lib/api/backend';
import { backendWanted, importWithRetry } from '@/lib/loading';
import { countDrafts, OUTBOXES } from '@/lib/outboxes';
import type { AppServices } from '@/lib/services';
import { noteLink } from '@/lib/session/waitingLink';
import { browser } from './device/browser';
import { watchForFiles } from './device/droppedFiles';
import { openFiles } from './device/files';
import { supportKeyboard } from './device/keyboard';
import { followOfflineMode } from './device/network';
import { preparePage } from './device/page';
import { leadWhileInUse } from './device/tabs';
import { joinVisit } from './device/visit';
import { previewFeed } from './previewFeed';
import { fetchTexts } from './texts';

const STAYS_SIGNED_IN = 'tilia:staysSignedIn';

const NEEDS_NO_SIGN_IN = /^\/(welcome|name|home|rules|phone|code|taken|owner|legal|invitation)\b/;

export type Connect = (session: Persistence, databaseWanted: Promise<void>) => Promise<Backend>;

/**
 * Prepares the page, and returns the services of a browser. One that is not `maybeShared` stays
 * signed in without asking, as a phone does.
 */
export async function openBrowser(
  connect: Connect,
  { maybeShared = true } = {},
): Promise<Pick<AppServices, 'backend' | 'device' | 'textsIn'>> {
  const staysSignedIn = () => !maybeShared || localStorage.getItem(STAYS_SIGNED_IN) !== null;
  async function session(): Promise<Persistence> {
    const { browserLocalPersistence, browserSessionPersistence } = await import('firebase/auth');
    return staysSignedIn() ? browserLocalPersistence : browserSessionPersistence;
  }

  preparePage();
  supportKeyboard();
  watchForFiles();
  followOfflineMode();
  addEventListener('beforeunload', (event) => {
    OUTBOXES.forEach((outbox) => outbox.saveTyping());
    if (!staysSignedIn() && countDrafts() > 0) event.preventDefault();
  });

  const files = await openFiles(await joinVisit(staysSignedIn()), staysSignedIn);
  const feedShown = backendWanted.then(previewFeed);
  const backend = backendWanted.then(() =>
    importWithRetry(async () => connect(await session(), feedShown)),
  );
  leadWhileInUse();

  async function setStaysSignedIn(stays: boolean): Promise<void> {
    if (stays) localStorage.setItem(STAYS_SIGNED_IN, 'true');
    else localStorage.removeItem(STAYS_SIGNED_IN);
    await (await backend).auth.setPersistence(await session());
  }
  const device = { ...browser, files, ...(maybeShared && { setStaysSignedIn }) };
  return { backend, device, textsIn: fetchTexts };
}

/** Call it after `startApp`, so that a pasted address opens once its reader has signed in. */
export function noteAddress(): void {
  const { pathname, search } = location;
  if (!NEEDS_NO_SIGN_IN.test(pathname)) noteLink(pathname + search);
}
