/** Firebase's Auth and Functions. Other files get them from `services().backend`. */
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import {
  getReactNativePersistence,
  initializeAuth,
  signInWithCustomToken,
  type Auth,
  type Persistence,
} from 'firebase/auth';
import {
  getFunctions,
  httpsCallable,
  type Functions,
  type HttpsCallable,
} from 'firebase/functions';

import { SERVER_LOCATION } from '@/domain/deployment';
import type { SecretStore } from '@/lib/device/types';
import { importWithRetry } from '@/lib/loading';

import type { Database } from './database';

// The package's React Native build has this function, but its published types are the browser's.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: SecretStore): Persistence;
}

export interface Backend {
  auth: Auth;
  functions: Functions;
  signIn(token: string): Promise<unknown>;
  callable(path: string): HttpsCallable;
  database: Promise<Database>;
}

export function sessionIn(secrets: SecretStore): Persistence {
  return getReactNativePersistence(secrets);
}

/** Firestore is a script of its own, which a browser loads only once it is `databaseWanted`. */
export function connectBackend(
  project: FirebaseOptions,
  session: Persistence,
  databaseWanted = Promise.resolve(),
): Backend {
  const app = initializeApp(project);
  const auth = initializeAuth(app, { persistence: session });
  const functions = getFunctions(app, SERVER_LOCATION);
  return {
    auth,
    functions,
    signIn: (token) => signInWithCustomToken(auth, token),
    callable: (path) => httpsCallable(functions, path),
    database: databaseWanted
      .then(() => importWithRetry(() => import('./database')))
      .then(({ openDatabase }) => openDatabase(app)),
  };
}
