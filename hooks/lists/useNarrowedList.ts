import { useEffect, useMemo } from 'react';
import type { Live } from './useLiveList';

export const ROWS_ON_A_SCREEN = 10;

/**
 * For a condition that no query can state: the rows that meet it, with further pages loading until
 * there are `enough`. `isWanted` must keep its identity from one draw to the next.
 */
export function useNarrowedList<Row>(
  list: Live<Row>,
  isWanted: (row: Row) => boolean,
  enough = ROWS_ON_A_SCREEN,
): Live<Row> {
  const { rows: loaded, hasMore, loadMore } = list;
  const rows = useMemo(() => loaded.filter(isWanted), [loaded, isWanted]);
  const needsMore = hasMore && rows.length < enough;
  useEffect(() => {
    if (needsMore) loadMore();
  }, [needsMore, loadMore, loaded]);
  return { ...list, rows };
}
