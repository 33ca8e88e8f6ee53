import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { holdList, listFor } from '@/lib/sync/lists';
import type { ListState } from '@/lib/sync/liveList';
import type { Identified, Source } from '@/lib/sync/source';

export interface Live<Row> extends ListState<Row> {
  loadMore: () => void;
  refresh: () => void;
  setVisibleIds: (ids: string[]) => void;
}

/** How far a list or a document has come. */
export type Loading = Pick<Live<unknown>, 'status' | 'known' | 'refresh'>;

/** The source's rows, from the cache at once and then live. The source needs no memo. */
export function useLiveList<Row extends Identified>(
  source: Source<Row>,
  hold = holdList,
): Live<Row> {
  const list = listFor(source);
  useEffect(() => hold(list), [hold, list]);
  const state = useStore(
    list.store,
    useShallow((all) => all),
  );
  const { loadMore, restart, setVisibleIds } = list;
  return { ...state, loadMore, refresh: restart, setVisibleIds };
}
