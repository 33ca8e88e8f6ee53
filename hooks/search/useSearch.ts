import { useEffect, useMemo, useState } from 'react';
import type { Live } from '@/hooks/lists/useLiveList';
import { search, type Found } from '@/lib/api/search';
import { useNetwork } from '@/lib/device/network';
import { UNKNOWN, type ListState } from '@/lib/sync/liveList';

const nothing = (): void => undefined;

/** One answer of the server, in the shape of a list. It is never cached. */
export function useSearch(query: string): Live<Found> {
  const [tries, setTries] = useState(0);
  const online = useNetwork((network) => network.online);
  const question = useMemo(() => ({ query, tries, online }), [query, tries, online]);
  const [answer, setAnswer] = useState<{ question: object; state: Partial<ListState<Found>> }>();

  useEffect(() => {
    let isCurrent = true;
    const settle = (state: Partial<ListState<Found>>): void => {
      if (isCurrent) setAnswer({ question, state });
    };
    search(question.query).then(
      (rows) => settle({ rows, status: 'live', known: true }),
      () => settle({ status: 'reconnecting' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [question]);

  return {
    ...UNKNOWN,
    ...(answer?.question === question && answer.state),
    refresh: () => setTries(tries + 1),
    loadMore: nothing,
    setVisibleIds: nothing,
  };
}
