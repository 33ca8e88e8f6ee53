/** What the app uses of Firebase. Other files get it from `firebase()`, and import only its types. */
import { signInWithCustomToken } from 'firebase/auth';
import {
  and,
  arrayRemove,
  arrayUnion,
  collection,
  deleteDoc,
  disableNetwork,
  doc,
  enableNetwork,
  endAt,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  or,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  updateDoc,
  where,
  writeBatch,
  type DocumentReference,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import { httpsCallable, type HttpsCallable } from 'firebase/functions';

import type { Backend } from './backend';
import type { Filter, QueryDescription } from './query';

const UNBOUND = {
  arrayRemove,
  arrayUnion,
  deleteDoc,
  disableNetwork,
  enableNetwork,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  serverTimestamp,
  setDoc,
  signInWithCustomToken,
  updateDoc,
  writeBatch,
};

export type Sdk = Backend &
  typeof UNBOUND & {
    callable(path: string): HttpsCallable;
    documentAt(collectionPath: string, id: string): DocumentReference;
    queryOf(description: QueryDescription): Query;
  };

export function sdkFor(backend: Backend): Sdk {
  return {
    ...backend,
    ...UNBOUND,
    callable: (path) => httpsCallable(backend.functions, path),
    documentAt: (collectionPath, id) => doc(backend.firestore, collectionPath, id),
    queryOf: (description) => queryOf(backend.firestore, description),
  };
}

function queryOf(firestore: Firestore, described: QueryDescription): Query {
  const { filters = [], anyOf, order = [] } = described;
  const conditions = (all: Filter[]) => all.map((filter) => where(...filter));
  const everything = collection(firestore, described.collection);
  return query(
    anyOf ? query(everything, or(...anyOf.map((all) => and(...conditions(all))))) : everything,
    ...conditions(filters),
    ...order.map((by) => orderBy(...by)),
    ...(described.startAfter ? [startAfter(...described.startAfter)] : []),
    ...(described.endAt ? [endAt(...described.endAt)] : []),
    ...(described.limit ? [limit(described.limit)] : []),
  );
}
