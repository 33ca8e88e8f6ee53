import { initializeApp, type FirebaseOptions } from 'firebase/app';
import {
  getReactNativePersistence,
  initializeAuth,
  type Auth,
  type Persistence,
} from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

import { SERVER_LOCATION } from '@/domain/deployment';
import type { SecretStore } from '@/lib/device/types';

// The package's React Native build has this function, but its published types are the browser's.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: SecretStore): Persistence;
}

export interface Backend {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function sessionIn(secrets: SecretStore): Persistence {
  return getReactNativePersistence(secrets);
}

export function connectBackend(project: FirebaseOptions, session: Persistence): Backend {
  const app = initializeApp(project);
  return {
    auth: initializeAuth(app, { persistence: session }),
    firestore: getFirestore(app),
    functions: getFunctions(app, SERVER_LOCATION),
  };
}
