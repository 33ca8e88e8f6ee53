/** Firestore bills each row of a new listener, also one that the phone has. These ask for fewer. */
import type { DocumentSnapshot } from 'firebase/firestore';
import { SECOND } from '@/domain/durations';
import type { Identified, PageObserver } from '@/lib/sync/source';
import { database } from './connection';
import { listenToAll } from './listeners';
import type { QueryDescription } from './query';

interface FirstPage<Row> {
  cached: Row[];
  query: QueryDescription;
  cursorAt: (row: Row) => unknown[];
  compare: (one: Row, other: Row) => number;
  decode: (snapshot: DocumentSnapshot) => Row;
}

/**
 * Listens until the result is called, or until it calls `readWhole` because too much has changed.
 * Null if the cached rows are of no use to it.
 */
export type FromCache<Row> = (
  page: FirstPage<Row>,
  observer: PageObserver<Row>,
  readWhole: () => void,
) => (() => void) | null;

/**
 * Watches the first rows only. The others are read when they come on screen, and at each connection
 * a count makes sure that none of them has been hidden or deleted.
 */
export function topRows<Row extends Identified>(count: number): FromCache<Row> {
  return ({ cached, query, cursorAt, compare, decode }, observer, readWhole) => {
    let known = cached;
    let isCounted = false;
    let isStopped = false;

    async function areAllThere(after: Row, rest: Row[]): Promise<boolean> {
      const { getCountFromServer, queryOf } = await database();
      const between = { startAfter: cursorAt(after), endAt: cursorAt(rest.at(-1) ?? after) };
      const answer = await getCountFromServer(queryOf({ ...query, ...between, limit: undefined }));
      return answer.data().count === rest.length;
    }

    function onDisconnect(): void {
      isCounted = false;
      observer.onDisconnect();
    }

    const stop = listenToAll(
      [{ ...query, limit: count }],
      { ...observer, onDisconnect },
      (found) => {
        const top = found.map(decode);
        const last = top[count - 1];
        const reachesKnownRows = last && known.some(({ id }) => id === last.id);
        if (!reachesKnownRows) return readWhole();

        const rest = known.filter((row) => compare(row, last) > 0);
        known = [...top, ...rest];
        if (!isCounted) {
          isCounted = true;
          void areAllThere(last, rest)
            .catch(() => false)
            .then((allThere) => allThere || isStopped || readWhole());
        }
        observer.onPage(top, false);
      },
    );
    return () => {
      isStopped = true;
      stop();
    };
  };
}

/** A write takes its time from the server a moment before others can see it. */
const COMMIT_DELAY = 10 * SECOND;

/** For rows that never leave their list, and bear the server's time of their last change. */
export function changedRows<Row extends Identified & { changedAt?: number }>(): FromCache<Row> {
  return ({ cached, query, compare, decode }, observer, readWhole) => {
    const since = new Date(
      Math.max(...cached.map(({ changedAt = 0 }) => changedAt)) - COMMIT_DELAY,
    );
    // No row has such a time, or one was cached before the server had accepted it.
    if (!(since.getTime() > 0)) return null;

    const changes: QueryDescription = {
      ...query,
      filters: [...(query.filters ?? []), ['changedAt', '>', since]],
      order: [['changedAt', 'desc']],
    };
    return listenToAll([changes], observer, (found) => {
      if (found.length === query.limit) return readWhole();
      const byId = new Map([...cached, ...found.map(decode)].map((row) => [row.id, row]));
      observer.onPage([...byId.values()].sort(compare).slice(0, cached.length), false);
    });
  };
}
