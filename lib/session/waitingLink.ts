/** A link that opens the app while nobody is signed in leads to its screen after signing in. */
import { openLink } from '@/lib/navigation';
import { useSession } from '@/lib/stores/session';

const SCHEME = /^([\w.+-]+:)?\/*/;

let waitingPath = '';

export function noteLink(url: string): void {
  if (!useSession.getState().userId) waitingPath = url.replace(SCHEME, '');
}

export function openWaitingLink(): void {
  if (waitingPath) openLink(`/${waitingPath}`);
  waitingPath = '';
}
