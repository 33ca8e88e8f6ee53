/**
 * A visit lasts from the first tab that opens Tilia until the last one is closed. The key to its
 * files and Firebase's sign-in lie in sessionStorage, which a new tab copies from an open one.
 */
import { SECOND, withDeadline } from '@/domain/durations';
import { keyFrom, newSecret } from './encryption';
import { isOnlyTab, tabs } from './tabs';

const SECRET = 'tilia:secret';
const LEFT_AT = 'tilia:leftAt';

/** Long enough to undo one Back too many, and too short for the next person to sit down. */
const LONGEST_ABSENCE = 15 * SECOND;
const ANSWER_DEADLINE = 5 * SECOND;

export interface Visit {
  key: CryptoKey;
  isOnlyTab: boolean;
}

type Entries = [name: string, value: string][];

async function copyFromOpenTab(): Promise<void> {
  const answer = new Promise<Entries>((resolve) => tabs.listen('visit', resolve));
  tabs.tell('visitWanted');
  // A tab that the browser has frozen does not answer.
  const entries = await withDeadline(answer, ANSWER_DEADLINE).catch(() => null);
  if (!entries) return;
  sessionStorage.clear();
  for (const [name, value] of entries) sessionStorage.setItem(name, value);
}

/**
 * Reopening a closed tab restores its sessionStorage. Without the key the app finds no account,
 * and ends the session that Firebase still holds.
 */
function dropKeyAfterAbsence(): void {
  const leftAt = Number(sessionStorage.getItem(LEFT_AT) ?? Infinity);
  const returnedAt = Date.now() - performance.now();
  if (returnedAt - leftAt > LONGEST_ABSENCE) sessionStorage.removeItem(SECRET);
  sessionStorage.removeItem(LEFT_AT);
  addEventListener('pagehide', () => sessionStorage.setItem(LEFT_AT, String(Date.now())));
  addEventListener('pageshow', ({ persisted }) => persisted && tabs.reload());
}

/** Someone who stays signed in needs nothing from another tab. */
export async function joinVisit(staysSignedIn: boolean): Promise<Visit> {
  dropKeyAfterAbsence();
  const isAlone = await isOnlyTab();
  if (!isAlone && !staysSignedIn) await copyFromOpenTab();

  const secret = sessionStorage.getItem(SECRET) ?? newSecret();
  sessionStorage.setItem(SECRET, secret);
  tabs.listen('visitWanted', () => tabs.tell('visit', Object.entries(sessionStorage)));
  return { key: await keyFrom(secret), isOnlyTab: isAlone };
}
