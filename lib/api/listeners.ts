import type { DocumentSnapshot, FirestoreError, QuerySnapshot } from 'firebase/firestore';

import { services } from '@/lib/services';
import type { PageObserver } from '@/lib/sync/source';

import { database } from './connection';
import type { Database } from './database';
import type { QueryDescription } from './query';

type Connection = Omit<PageObserver<unknown>, 'onPage'>;

// Without it, Firestore does not say when the connection drops or the server confirms its cache.
const WITH_METADATA = { includeMetadataChanges: true };

interface Observer<Snapshot> {
  next(snapshot: Snapshot): void;
  error(error: FirestoreError): void;
}

/** Passes on only what the server confirmed: an offline snapshot may be empty or partial. */
function listen<Snapshot extends DocumentSnapshot | QuerySnapshot>(
  subscribe: (sdk: Database, observer: Observer<Snapshot>) => () => void,
  connection: Connection,
  onAnswer: (snapshot: Snapshot) => void,
): () => void {
  let isWanted = true;
  let wasConnected = false;
  const observer: Observer<Snapshot> = {
    next(snapshot) {
      if (!isWanted) return;
      if (!snapshot.metadata.fromCache) onAnswer(snapshot);
      else if (wasConnected) connection.onDisconnect();
      wasConnected = !snapshot.metadata.fromCache;
    },
    error(error) {
      if (!isWanted) return;
      const isDenied = error.code === 'permission-denied';
      if (!isDenied) services().reportFault(error);
      connection.onFailure(isDenied ? 'denied' : 'failed');
    },
  };

  let unsubscribe: (() => void) | undefined;
  database()
    .then((sdk) => {
      if (isWanted) unsubscribe = subscribe(sdk, observer);
    })
    .catch(observer.error);
  return () => {
    isWanted = false;
    // It waits as a start does, so that starts and stops reach Firestore in their order.
    void database().then(() => unsubscribe?.());
  };
}

export function listenToDocument(
  collectionPath: string,
  id: string,
  connection: Connection,
  onAnswer: (snapshot: DocumentSnapshot) => void,
): () => void {
  return listen(
    ({ onSnapshot, documentAt }, observer) =>
      onSnapshot(documentAt(collectionPath, id), WITH_METADATA, observer),
    connection,
    onAnswer,
  );
}

/** Reports the queries' documents together, each once, as soon as all have answered. */
export function listenToAll(
  queries: QueryDescription[],
  connection: Connection,
  onAnswer: (snapshots: DocumentSnapshot[]) => void,
): () => void {
  if (queries.length === 0) {
    // Like Firestore, never before the caller has the means to stop it.
    const answer = setTimeout(() => onAnswer([]));
    return () => clearTimeout(answer);
  }

  const answers = new Map<QueryDescription, DocumentSnapshot[]>();
  const stops = queries.map((query) =>
    listen<QuerySnapshot>(
      ({ onSnapshot, queryOf }, observer) => onSnapshot(queryOf(query), WITH_METADATA, observer),
      connection,
      ({ docs }) => {
        answers.set(query, docs);
        if (answers.size < queries.length) return;
        const byId = new Map([...answers.values()].flat().map((one) => [one.id, one]));
        onAnswer([...byId.values()]);
      },
    ),
  );
  return () => stops.forEach((stop) => stop());
}
