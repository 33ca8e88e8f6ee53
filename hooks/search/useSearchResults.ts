import { useEffect, useMemo } from 'react';
import { matchesSearch } from '@/domain/words';
import { useLiveList, type Live } from '@/hooks/lists/useLiveList';
import type { Identified, Source } from '@/lib/sync/source';
import { useDebouncedText } from './useDebouncedText';

export const ROWS_ON_A_SCREEN = 10;

/**
 * The rows whose text has every typed word. `sourceFor` asks the server for one of the words, with
 * `prefixesToFind`. Pages load until the rows that also have the others fill a screen.
 */
export function useSearchResults<Row extends Identified>(
  typed: string,
  sourceFor: (search: string) => Source<Row>,
  textOf: (row: Row) => string,
): Live<Row> {
  const asked = useDebouncedText(typed);
  const list = useLiveList(sourceFor(asked));
  const { rows: candidates, loadMore } = list;
  const rows = useMemo(
    () => candidates.filter((row) => matchesSearch(textOf(row), typed)),
    [candidates, textOf, typed],
  );

  const needsMore = asked === typed && list.hasMore && rows.length < ROWS_ON_A_SCREEN;
  useEffect(() => {
    if (needsMore) loadMore();
  }, [needsMore, loadMore, candidates]);

  // Only the server can say that there is no match: the cache holds the results of another search.
  const isFinal = asked === typed && !list.hasMore && ['live', 'denied'].includes(list.status);
  const isSearching = typed !== '' || asked !== '';
  return { ...list, rows, known: isSearching ? rows.length > 0 || isFinal : list.known };
}
