import { DAY, HOUR, MINUTE } from '../durations';
import type { Account, DeviceSession, User } from './user';

/** An ID token that names no session, as none did before 2.0, belongs to the account's first. */
export const FIRST_SESSION = 'first';

/** A further sign-in ends the session that has gone unused longest. */
export const MAX_SESSIONS = 20;

/** A closed browser cannot sign out. The lifetime lets a computer sleep through a lunch break. */
export const TEMPORARY_SESSION = { renewedAfter: 15 * MINUTE, endsAfter: 3 * HOUR };

export const MAX_DEVICE_NAME_LENGTH = 60;

export type SessionEntry = [id: string, session: DeviceSession];

/** The sessions with their ids, the one used last first. */
export function sessionsOf({ sessions }: User): SessionEntry[] {
  return Object.entries(sessions).sort(([, one], [, other]) => other.activeAt - one.activeAt);
}

export function ownSession({ user, sessionId }: Account): DeviceSession | undefined {
  return sessionId ? user.sessions[sessionId] : undefined;
}

/** Reading makes no call, so the app tells the server now and then that it is still in use. */
export function isRenewalDue(account: Account, now: number): boolean {
  const session = ownSession(account);
  if (!session) return true;
  const age = now - session.activeAt;
  if (session.isTemporary) return age >= TEMPORARY_SESSION.renewedAfter;
  // Only a person's other devices show the day on which this one was last used.
  return age >= (sessionsOf(account.user).length > 1 ? DAY : 7 * DAY);
}

/** What a device signs in with. */
export interface Credentials {
  /** For `signInWithCustomToken`. */
  token: string;
  account: Account;
}
