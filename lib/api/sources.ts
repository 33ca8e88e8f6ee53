import type { DocumentSnapshot } from 'firebase/firestore';
import { sharesAudience } from '@/domain/accounts/audiences';
import type { Identified, PageObserver, Source } from '@/lib/sync/source';
import { audienceChunks } from './audienceChunks';
import type { FromCache } from './fromCache';
import { listenToAll, listenToDocument } from './listeners';
import { ID_FIELD, type Filter, type QueryDescription } from './query';

const PAGE_SIZE = 20;

/** The page size of a list that a badge counts. A badge says 99+ from here on. */
export const MAX_COUNTED = 100;

/** The filter behind a row of chips, or none while "All" is chosen. */
export function unlessAll(field: string, choice: unknown): Filter[] {
  return choice === 'all' ? [] : [[field, '==', choice]];
}

/** All that an area says about a list. Caching, paging and reconnecting follow from it. */
export interface ListDescription<Row> {
  collection: string;
  filters?: Filter[];
  /** Only rows for one of these. Any number works. */
  audiences?: string[];
  /** Rows that match these are listed too, whatever their audiences. */
  orMatching?: Filter[];
  order: {
    field: string;
    direction: 'asc' | 'desc';
    of: (row: Row) => string | number;
    /** The stored value, where decoding has changed it. */
    cursorOf?: (row: Row) => unknown;
  };
  pageSize?: number;
  decode?: (snapshot: DocumentSnapshot) => Row;
  /** For filters that move, such as "from today": a lasting name, and the filter for its rows. */
  cache?: { name: string; keeps: (row: Row) => boolean };
  /** How a full first page from the cache is brought up to date, without reading all of it. */
  fromCache?: FromCache<Row>;
}

export function orderedBy<Field extends string>(
  field: Field,
  direction: 'asc' | 'desc' = 'asc',
): ListDescription<Record<Field, string | number>>['order'] {
  return { field, direction, of: (row) => row[field] };
}

export function asStored<Row>(snapshot: DocumentSnapshot): Row {
  return { ...snapshot.data(), id: snapshot.id } as Row;
}

export function listSource<Row extends Identified>(list: ListDescription<Row>): Source<Row> {
  const { filters = [], audiences, order, pageSize = PAGE_SIZE, decode = asStored<Row> } = list;
  const { orMatching } = list;
  const question = JSON.stringify([list.collection, filters, order, pageSize]);
  const sign = order.direction === 'asc' ? 1 : -1;
  const compare = (one: Row, other: Row): number =>
    sign * (ascending(order.of(one), order.of(other)) || ascending(one.id, other.id));

  const cursorAt = (row: Row): unknown[] => [(order.cursorOf ?? order.of)(row), row.id];

  function pageQueries(after: Row | undefined): QueryDescription[] {
    const alternatives = audiences
      ? audienceChunks(audiences, filters).map((chunk): Filter[] => [
          ['audiences', 'array-contains-any', chunk],
        ])
      : [[]];
    return [...alternatives, ...(orMatching ? [orMatching] : [])].map((alternative) => ({
      collection: list.collection,
      filters: [...alternative, ...filters],
      order: [order.field, ID_FIELD].map((field) => [field, order.direction]),
      startAfter: after && cursorAt(after),
      limit: pageSize,
    }));
  }

  function listenToPage(after: Row | undefined, observer: PageObserver<Row>): () => void {
    return listenToAll(pageQueries(after), observer, (snapshots) => {
      const rows = snapshots.map(decode).sort(compare);
      observer.onPage(rows.slice(0, pageSize), rows.length < pageSize);
    });
  }

  return {
    key: `${question} ${audiences?.join()}`,
    cacheName: list.cache?.name ?? question,
    collection: list.collection,
    pageSize,
    compare,
    keeps: (row: Row & { audiences?: string[] }) =>
      (!audiences || !!orMatching || sharesAudience(audiences, row.audiences ?? [])) &&
      (list.cache?.keeps(row) ?? true),
    listen(after, observer, cached) {
      const [query, ...further] = pageQueries(after);
      if (!list.fromCache || cached?.length !== pageSize || !query || further.length > 0) {
        return listenToPage(after, observer);
      }
      const readWhole = (): void => {
        stop();
        stop = listenToPage(after, observer);
      };
      let stop: () => void =
        list.fromCache({ cached, query, cursorAt, compare, decode }, observer, readWhole) ??
        listenToPage(after, observer);
      return () => stop();
    },
  };
}

/** One document, as a list of at most one row. */
export function documentSource<Data>(
  path: string,
  id: string,
  decode = asStored<Data & Identified>,
): Source<Data & Identified> {
  return {
    key: `${path}/${id}`,
    cacheName: `${path}/${id}`,
    collection: path,
    pageSize: 1,
    compare: () => 0,
    keeps: (row) => row.id === id,
    // An id from a link may hold a slash, which Firestore would take for part of the path.
    listen: (_, observer) =>
      listenToDocument(path, id.replaceAll('/', '_'), observer, (snapshot) =>
        observer.onPage(snapshot.exists() ? [decode(snapshot)] : [], true),
      ),
  };
}

function ascending(one: string | number, other: string | number): number {
  return Number(one > other) - Number(one < other);
}
