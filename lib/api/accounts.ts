import { type CodeRequest, type HomeInput, type SignInRequest } from '@/domain/accounts/signIn';
import type { Account, User, UserSettings } from '@/domain/accounts/user';
import { chooseHome, type Municipality, type Region } from '@/domain/regions';
import { services } from '@/lib/services';
import type { Source } from '@/lib/sync/source';

import { call, request, requestTo } from './call';
import type { Filter } from './query';
import { asStored, documentSource } from './sources';

export async function municipalitiesWith(postalCode: string): Promise<Municipality[]> {
  const filters: Filter[] = [['postalCodes', 'array-contains', postalCode]];
  const { docs } = await request(({ getDocsFromServer, queryOf }) =>
    getDocsFromServer(queryOf({ collection: 'municipalities', filters })),
  );
  return docs.map(asStored<Municipality>);
}

export async function findHome({ postalCode, municipalityId }: HomeInput): Promise<Municipality> {
  return chooseHome(await municipalitiesWith(postalCode), municipalityId);
}

/** Tells whether only a number with an account got the SMS. */
export async function requestCode(request: CodeRequest): Promise<{ isRationed: boolean }> {
  return (await call('requestCode', request)) ?? { isRationed: false };
}

export function signInWithToken(token: string): Promise<unknown> {
  return requestTo(services().backend, ({ signIn }) => signIn(token));
}

export async function signInWithCode(request: SignInRequest): Promise<Account> {
  const { token, account } = await call('verifyCode', request);
  await signInWithToken(token);
  return account;
}

/** Returns the id of this device's session. */
export async function renewSession(device: string): Promise<string> {
  const { sessionId, token } = await call('renewSession', { device });
  if (token) await signInWithToken(token);
  return sessionId;
}

export function endSession(): Promise<void> {
  return call('endSession', {});
}

export function endOtherSessions(): Promise<void> {
  return call('endOtherSessions', {});
}

export async function isAccountDeleted(userId: string): Promise<boolean> {
  return (await call('isAccountDeleted', { userId })).isDeleted;
}

export async function backendUserId(): Promise<string | undefined> {
  const { auth } = await services().backend;
  await auth.authStateReady();
  return auth.currentUser?.uid;
}

export async function signOutOfBackend(): Promise<void> {
  await (await services().backend).auth.signOut();
}

export async function onBackendUser(listener: (userId: string | null) => void): Promise<void> {
  (await services().backend).auth.onAuthStateChanged((user) => listener(user?.uid ?? null));
}

export function userSource(userId: string): Source<User> {
  return documentSource<User>('users', userId);
}

export function regionSource(regionId: string): Source<Region> {
  return documentSource<Region>('regions', regionId);
}

export function saveSettings(userId: string, settings: Partial<UserSettings>): Promise<void> {
  return request(({ updateDoc, documentAt }) => updateDoc(documentAt('users', userId), settings));
}
