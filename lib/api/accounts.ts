import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { getDocsFromServer, updateDoc } from 'firebase/firestore';

import {
  requestCodeCall,
  verifyCodeCall,
  type CodeRequest,
  type HomeInput,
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

export function requestCode(request: CodeRequest): Promise<void> {
  return call(requestCodeCall, request);
}

export async function signInWithCode(phone: string, code: string): Promise<Account> {
  const { token, account } = await call(verifyCodeCall, { phone, code });
  await answerTo(signInWithCustomToken(services().backend.auth, token));
  return account;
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
