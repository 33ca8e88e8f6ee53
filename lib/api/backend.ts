import { initializeApp, type FirebaseOptions } from 'firebase/app';
import {
  getReactNativePersistence,
  initializeAuth,
  type Auth,
  type Persistence,
} from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

import { functionsOrigin, SERVER_LOCATION } from '@/domain/deployment';
import type { SecretStore } from '@/lib/device/types';

// The package's React Native build has this function, but its published types are the browser's.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: SecretStore): Persistence;
}

export interface Backend {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  /** A function's address is this, a slash and its name. */
  functionsOrigin: string;
}

export function sessionIn(secrets: SecretStore): Persistence {
  return getReactNativePersistence(secrets);
}

export function connectBackend(
  project: FirebaseOptions & { projectId: string },
  session: Persistence,
): Backend {
  const app = initializeApp(project);
  return {
    auth: initializeAuth(app, { persistence: session }),
    firestore: getFirestore(app),
    functions: getFunctions(app, SERVER_LOCATION),
    functionsOrigin: functionsOrigin(project.projectId),
  };
}
