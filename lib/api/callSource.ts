import { SECOND } from '@/domain/durations';
import type { Identified, Source } from '@/lib/sync/source';

/** The least time between two calls for one list, which keeps it within a call's hourly limit. */
const PAUSE = 6 * SECOND;

/**
 * A list that a call answers, for what rules cannot filter. It is cached like any other, and asked
 * for again when one of the sources in `changesWith` changes.
 */
export function callSource<Row extends Identified>(
  name: string,
  ask: () => Promise<Row[]>,
  compare: (one: Row, other: Row) => number,
  changesWith: Source<Identified>[] = [],
): Source<Row> {
  return {
    key: name,
    cacheName: name,
    collection: name,
    pageSize: Infinity,
    compare,
    keeps: () => true,
    listen(_, observer) {
      let wanted: Promise<Row[]> | undefined;
      let askedAt = 0;
      let timer: ReturnType<typeof setTimeout> | undefined;

      function askNow(): void {
        const answer = ask();
        wanted = answer;
        askedAt = Date.now();
        answer.then(
          (rows) => answer === wanted && observer.onPage(rows, true),
          () => answer === wanted && observer.onFailure('failed'),
        );
      }

      function askSoon(): void {
        clearTimeout(timer);
        timer = setTimeout(askNow, askedAt + PAUSE - Date.now());
      }

      const stops = changesWith.map((source) => {
        let pages = 0;
        return source.listen(undefined, { ...observer, onPage: () => ++pages > 1 && askSoon() });
      });
      askNow();
      return () => {
        wanted = undefined;
        clearTimeout(timer);
        stops.forEach((stop) => stop());
      };
    },
  };
}
