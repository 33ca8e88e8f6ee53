import {
  onSnapshot,
  type DocumentReference,
  type DocumentSnapshot,
  type FirestoreError,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';

import { services } from '@/lib/services';
import type { PageObserver } from '@/lib/sync/source';

type Connection = Omit<PageObserver<unknown>, 'onPage'>;

// Without it, Firestore does not say when the connection drops or the server confirms its cache.
const WITH_METADATA = { includeMetadataChanges: true };

/** Passes on only what the server confirmed: an offline snapshot may be empty or partial. */
function fromServer<Snapshot extends DocumentSnapshot | QuerySnapshot>(
  connection: Connection,
  onAnswer: (snapshot: Snapshot) => void,
): { next: (snapshot: Snapshot) => void; error: (error: FirestoreError) => void } {
  let wasConnected = false;
  return {
    next(snapshot) {
      if (!snapshot.metadata.fromCache) onAnswer(snapshot);
      else if (wasConnected) connection.onDisconnect();
      wasConnected = !snapshot.metadata.fromCache;
    },
    error(error) {
      const isDenied = error.code === 'permission-denied';
      if (!isDenied) services().reportFault(error);
      connection.onFailure(isDenied ? 'denied' : 'failed');
    },
  };
}

export function listenToDocument(
  ref: DocumentReference,
  connection: Connection,
  onAnswer: (snapshot: DocumentSnapshot) => void,
): () => void {
  return onSnapshot(ref, WITH_METADATA, fromServer(connection, onAnswer));
}

/** Reports the queries' documents together, each once, as soon as all have answered. */
export function listenToAll(
  queries: Query[],
  connection: Connection,
  onAnswer: (snapshots: DocumentSnapshot[]) => void,
): () => void {
  if (queries.length === 0) {
    // Like Firestore, never before the caller has the means to stop it.
    const answer = setTimeout(() => onAnswer([]));
    return () => clearTimeout(answer);
  }

  const answers = new Map<Query, DocumentSnapshot[]>();
  const stops = queries.map((query) => {
    const observer = fromServer<QuerySnapshot>(connection, ({ docs }) => {
      answers.set(query, docs);
      if (answers.size < queries.length) return;
      const byId = new Map([...answers.values()].flat().map((one) => [one.id, one]));
      onAnswer([...byId.values()]);
    });
    return onSnapshot(query, WITH_METADATA, observer);
  });
  return () => stops.forEach((stop) => stop());
}
