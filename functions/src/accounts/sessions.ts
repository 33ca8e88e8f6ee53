import { getAuth } from 'firebase-admin/auth';
import {
  endOtherSessionsCall,
  endSessionCall,
  isAccountDeletedCall,
  renewSessionCall,
} from '@/domain/accounts/calls';
import {
  FIRST_SESSION,
  MAX_SESSIONS,
  sessionsOf,
  TEMPORARY_SESSION,
  type Credentials,
  type SessionEntry,
} from '@/domain/accounts/sessions';
import type { DeviceSession, User } from '@/domain/accounts/user';
import { HOUR } from '@/domain/durations';
import { feedKeyRef } from '../calendars/feedKeys';
import { publicCall, readCaller, residentCall } from '../core/callable';
import { users } from '../core/collections';
import { enqueue, type JobKind } from '../core/jobs';
import { consumeRateLimit, networkOf } from '../core/rateLimit';
import { transact, type Transaction } from '../core/transaction';
import { pushTokens } from '../notifications/pushTokens';
import { readRegion } from '../regions/lookUp';
import { announceEndedCalendarLink } from './notices';

export interface SignedIn {
  user: User;
  sessionId: string;
}

export function newSession(device: string | null | undefined, now: number): DeviceSession {
  return { device: device || null, signedInAt: now, activeAt: now };
}

/** Firebase copies the claim into each ID token that follows from this sign-in. */
function tokenFor({ user, sessionId }: SignedIn): Promise<string> {
  return getAuth().createCustomToken(user.id, { sessionId });
}

export async function credentialsFor(signedIn: SignedIn): Promise<Credentials> {
  const [token, region] = await Promise.all([
    tokenFor(signedIn),
    readRegion(signedIn.user.regionId),
  ]);
  return { token, account: { ...signedIn, region } };
}

/** Ends all sessions but these. Their push tokens go in the same commit. */
async function keepSessions(tx: Transaction, user: User, kept: SessionEntry[]): Promise<User> {
  const sessions = Object.fromEntries(kept);
  const activeAt = Math.max(user.activeAt, ...kept.map(([, session]) => session.activeAt));
  const pushDevices = user.pushDevices?.filter(({ sessionId }) => sessions[sessionId]);
  const changes = { sessions, activeAt, ...(pushDevices && { pushDevices }) };
  tx.update(users().doc(user.id), changes);

  if (Object.keys(user.sessions).some((id) => !sessions[id])) {
    const tokens = await tx.query(pushTokens().where('userId', '==', user.id));
    tokens.filter((doc) => !sessions[doc.data().sessionId]).forEach(({ ref }) => tx.delete(ref));
  }
  return { ...user, ...changes };
}

export async function openSession(
  tx: Transaction,
  user: User,
  session: DeviceSession,
): Promise<SignedIn> {
  const sessionId = users().doc().id;
  const others = sessionsOf(user).slice(0, MAX_SESSIONS - 1);
  const opened = {
    sessionId,
    user: await keepSessions(tx, user, [[sessionId, session], ...others]),
  };
  scheduleExpiry(tx, opened);
  return opened;
}

/** Without an id none stays: devices whose tokens name no session cannot be told apart. */
export async function endSessionsExcept(
  tx: Transaction,
  user: User,
  sessionId: string | undefined,
): Promise<void> {
  const own = sessionsOf(user).filter(([id]) => id === sessionId);
  await keepSessions(tx, user, own);
  await endCalendarLink(tx, user.id);
}

/** A lost phone's calendar app would go on showing where its owner will be. */
async function endCalendarLink(tx: Transaction, userId: string): Promise<void> {
  const ref = feedKeyRef({ kind: 'user', ownerId: userId });
  if (!(await tx.get(ref))) return;
  tx.delete(ref);
  announceEndedCalendarLink(tx, userId);
}

async function closeSession(tx: Transaction, user: User, sessionId: string): Promise<void> {
  const others = sessionsOf(user).filter(([id]) => id !== sessionId);
  await keepSessions(tx, user, others);
}

/** Ends a temporary session, or looks again later if it has been renewed. */
export const expireSession: JobKind<{ userId: string; sessionId: string }> = {
  name: 'expireSession',
  async step({ userId, sessionId }, { tx, now }) {
    const user = await tx.get(users().doc(userId));
    const session = user?.phoneVerified && user.sessions[sessionId];
    if (!session) return null;
    if (now < expiryOf(session)) scheduleExpiry(tx, { user, sessionId });
    else await closeSession(tx, user, sessionId);
    return null;
  },
};

const expiryOf = ({ activeAt }: DeviceSession): number => activeAt + TEMPORARY_SESSION.endsAfter;

export function scheduleExpiry(tx: Transaction, { user, sessionId }: SignedIn): void {
  const session = user.sessions[sessionId];
  if (!session?.isTemporary) return;
  enqueue(tx, expireSession, { userId: user.id, sessionId }, expiryOf(session));
}

/** For the operator's command. */
export function endAllSessions(userId: string): Promise<void> {
  return transact(async (tx) => {
    const user = await tx.get(users().doc(userId));
    if (user?.phoneVerified) await endSessionsExcept(tx, user, undefined);
  });
}

export const renewSession = residentCall(
  renewSessionCall,
  async ({ device }, context) => {
    const { sessionId, now } = context;
    if (!sessionId) {
      const opened = await transact(async (tx) =>
        openSession(tx, await readCaller(tx, context), newSession(device, now)),
      );
      return { sessionId: opened.sessionId, token: await tokenFor(opened) };
    }
    await transact(async (tx) => {
      const user = await readCaller(tx, context);
      const renewed = sessionsOf(user).map(([id, session]): SessionEntry => [
        id,
        id === sessionId ? { ...session, activeAt: now } : session,
      ]);
      await keepSessions(tx, user, renewed);
    });
    return { sessionId };
  },
  { hourlyLimit: 60, whileSuspended: true },
);

export const endSession = residentCall(
  endSessionCall,
  (_, context) =>
    transact(async (tx) => {
      const { sessionId = FIRST_SESSION } = context;
      await closeSession(tx, await readCaller(tx, context), sessionId);
    }),
  { whileSuspended: true },
);

export const endOtherSessions = residentCall(
  endOtherSessionsCall,
  (_, context) =>
    transact(async (tx) => endSessionsExcept(tx, await readCaller(tx, context), context.sessionId)),
  { whileSuspended: true },
);

/**
 * For a phone that holds drafts of an account and can no longer sign in to ask. It tells no more
 * than "Former member" on a post does.
 */
export const isAccountDeleted = publicCall(
  isAccountDeletedCall,
  async ({ userId }, { address, now }) => {
    const key = `${isAccountDeletedCall.name}/${networkOf(address)}`;
    await consumeRateLimit([{ key, limit: 600, period: HOUR }], now);
    return { isDeleted: !(await users().doc(userId).get()).data()?.phoneVerified };
  },
);
