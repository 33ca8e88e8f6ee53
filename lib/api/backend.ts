import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';

export interface Backend {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}
