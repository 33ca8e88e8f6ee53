import type { Identified, Source } from '@/lib/sync/source';

/** A list that a call answers once, for what rules cannot filter. It is cached like any other. */
export function callSource<Row extends Identified>(
  name: string,
  ask: () => Promise<Row[]>,
  compare: (one: Row, other: Row) => number,
): Source<Row> {
  return {
    key: name,
    cacheName: name,
    collection: name,
    pageSize: Infinity,
    compare,
    keeps: () => true,
    listen(_, observer) {
      let isWanted = true;
      ask().then(
        (rows) => isWanted && observer.onPage(rows, true),
        () => isWanted && observer.onFailure('failed'),
      );
      return () => {
        isWanted = false;
      };
    },
  };
}
