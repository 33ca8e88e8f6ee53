import { useCallback } from 'react';
import { matchesSearch } from '@/domain/words';
import { useLiveList, type Live } from '@/hooks/lists/useLiveList';
import { ROWS_ON_A_SCREEN, useNarrowedList } from '@/hooks/lists/useNarrowedList';
import type { Identified, Source } from '@/lib/sync/source';
import { useDebouncedText } from './useDebouncedText';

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
  const matches = useCallback((row: Row) => matchesSearch(textOf(row), typed), [textOf, typed]);
  // While typing goes on, the list is still that of an earlier search.
  const enough = asked === typed ? ROWS_ON_A_SCREEN : 0;
  const list = useNarrowedList(useLiveList(sourceFor(asked)), matches, enough);

  // Only the server can say that there is no match: the cache holds the results of another search.
  const isFinal = asked === typed && !list.hasMore && ['live', 'denied'].includes(list.status);
  const isSearching = typed !== '' || asked !== '';
  return { ...list, known: isSearching ? list.rows.length > 0 || isFinal : list.known };
}
