/** What the app uses of Firestore. Other files get it from `database()`, and import only its types. */
import type { FirebaseApp } from 'firebase/app';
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
  getFirestore,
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
  updateDoc,
  writeBatch,
};

export type Database = typeof UNBOUND & {
  firestore: Firestore;
  documentAt(collectionPath: string, id: string): DocumentReference;
  queryOf(description: QueryDescription): Query;
};

export function openDatabase(app: FirebaseApp): Database {
  return databaseOn(getFirestore(app));
}

export function databaseOn(firestore: Firestore): Database {
  return {
    ...UNBOUND,
    firestore,
    documentAt: (collectionPath, id) => doc(firestore, collectionPath, id),
    queryOf: (description) => queryOf(firestore, description),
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
