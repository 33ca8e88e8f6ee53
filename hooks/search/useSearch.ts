import { useCallback } from 'react';
import { useAnswer } from '@/hooks/lists/useAnswer';
import type { Live } from '@/hooks/lists/useLiveList';
import { search, type Found } from '@/lib/api/search';
import { UNKNOWN } from '@/lib/sync/liveList';

const nothing = (): void => undefined;

/** The server's answer, in the shape of a list. */
export function useSearch(query: string): Live<Found> {
  const { data: rows = UNKNOWN.rows, ...loading } = useAnswer(
    useCallback(() => search(query), [query]),
  );
  return { ...loading, rows, hasMore: false, loadMore: nothing, setVisibleIds: nothing };
}
