import { useCallback, useEffect, useMemo, useState } from 'react';
import { useOneAtATime } from '@/hooks/actions/useOneAtATime';
import type { Live } from '@/hooks/lists/useLiveList';
import { ROWS_ON_A_SCREEN } from '@/hooks/lists/useNarrowedList';
import { useRequest } from '@/hooks/lists/useRequest';
import { search, type Found, type FoundPage } from '@/lib/api/search';
import { useGonePost } from '@/lib/stores/gonePosts';

const nothing = (): void => undefined;

/** What has been learnt since a first page. A new first page starts afresh. */
interface Since {
  first?: FoundPage;
  pages: FoundPage[];
  hasFailed: boolean;
}

const NOTHING_YET: Since = { pages: [], hasFailed: false };

function useGoneIds(): string[] {
  const [ids, setIds] = useState<string[]>([]);
  useEffect(
    () => useGonePost.subscribe(({ postId }) => setIds((known) => known.concat(postId ?? []))),
    [],
  );
  return ids;
}

/** The server's answers, in the shape of a list. */
export function useSearch(query: string): Live<Found> {
  const { data: first, ...loading } = useRequest(useCallback(() => search(query), [query]));
  const [since, setSince] = useState(NOTHING_YET);
  const { pages, hasFailed } = since.first === first ? since : NOTHING_YET;
  const next = (pages.at(-1) ?? first)?.next;
  const goneIds = useGoneIds();
  const rows = useMemo(() => {
    const all = [first, ...pages].flatMap((page) => page?.rows ?? []);
    const distinct = [...new Map(all.map((row) => [row.id, row])).values()];
    return distinct.filter((row) => !('post' in row && goneIds.includes(row.post.id)));
  }, [first, pages, goneIds]);

  const { unlessBusy } = useOneAtATime();
  function loadMore(): void {
    if (!next || hasFailed) return;
    void unlessBusy(() =>
      search(query, next).then(
        (page) => setSince({ first, pages: [...pages, page], hasFailed: false }),
        () => setSince({ first, pages, hasFailed: true }),
      ),
    );
  }
  // A page may hold few matches or none, and then no scrolling would ask for the next.
  useEffect(() => {
    if (((pages.at(-1) ?? first)?.rows.length ?? 0) < ROWS_ON_A_SCREEN) loadMore();
  });

  return {
    ...loading,
    ...(hasFailed && { status: 'reconnecting' }),
    known: loading.known && (rows.length > 0 || !next),
    rows,
    hasMore: next !== undefined,
    loadMore,
    setVisibleIds: nothing,
  };
}
