import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { getDocsFromServer, updateDoc } from 'firebase/firestore';

import {
  endOtherSessionsCall,
  endSessionCall,
  isAccountDeletedCall,
  renewSessionCall,
} from '@/domain/accounts/sessions';
import {
  requestCodeCall,
  verifyCodeCall,
  type CodeRequest,
  type HomeInput,
  type SignInRequest,
} from '@/domain/accounts/signIn';
import type { Account, User, UserSettings } from '@/domain/accounts/user';
import { chooseHome, type Municipality, type Region } from '@/domain/regions';
import { services } from '@/lib/services';
import type { Source } from '@/lib/sync/source';

import { answerTo, call } from './call';
import { asStored, documentAt, documentSource, filtered } from './sources';

export async function municipalitiesWith(postalCode: string): Promise<Municipality[]> {
  const served = filtered('municipalities', [['postalCodes', 'array-contains', postalCode]]);
  const { docs } = await answerTo(getDocsFromServer(served));
  return docs.map(asStored<Municipality>);
}

export async function findHome({ postalCode, municipalityId }: HomeInput): Promise<Municipality> {
  return chooseHome(await municipalitiesWith(postalCode), municipalityId);
}

/** Tells whether only a number with an account got the SMS. */
export async function requestCode(request: CodeRequest): Promise<{ isRationed: boolean }> {
  return (await call(requestCodeCall, request)) ?? { isRationed: false };
}

function signInWithToken(token: string): Promise<unknown> {
  return answerTo(signInWithCustomToken(services().backend.auth, token));
}

export async function signInWithCode(request: SignInRequest): Promise<Account> {
  const { token, account } = await call(verifyCodeCall, request);
  await signInWithToken(token);
  return account;
}

/** Returns the id of this device's session. */
export async function renewSession(device: string): Promise<string> {
  const { sessionId, token } = await call(renewSessionCall, { device });
  if (token) await signInWithToken(token);
  return sessionId;
}

export function endSession(): Promise<void> {
  return call(endSessionCall, {});
}

export function endOtherSessions(): Promise<void> {
  return call(endOtherSessionsCall, {});
}

export async function isAccountDeleted(userId: string): Promise<boolean> {
  return (await call(isAccountDeletedCall, { userId })).isDeleted;
}

export async function backendUserId(): Promise<string | undefined> {
  const { auth } = services().backend;
  await auth.authStateReady();
  return auth.currentUser?.uid;
}

export function signOutOfBackend(): Promise<void> {
  return signOut(services().backend.auth);
}

export function onBackendUser(listener: (userId: string | null) => void): () => void {
  return onAuthStateChanged(services().backend.auth, (user) => listener(user?.uid ?? null));
}

export function userSource(userId: string): Source<User> {
  return documentSource<User>('users', userId);
}

export function regionSource(regionId: string): Source<Region> {
  return documentSource<Region>('regions', regionId);
}

export function saveSettings(userId: string, settings: Partial<UserSettings>): Promise<void> {
  return answerTo(updateDoc(documentAt('users', userId), settings));
}
