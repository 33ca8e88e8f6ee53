import { dequal } from 'dequal';
import { useEffect, useState } from 'react';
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

/** What `select` makes of the source's rows. The component is redrawn only when that changes. */
export function useLiveSelector<Row extends Identified, Part>(
  source: Source<Row>,
  select: (rows: Row[]) => Part,
  hold = holdList,
): Part {
  const list = listFor(source);
  useEffect(() => hold(list), [hold, list]);
  const keepIfEqual = useKeepIfEqual<Part>();
  return useStore(list.store, ({ rows }) => keepIfEqual(select(rows)));
}

/** A function that returns its last value in place of an equal one. */
export function useKeepIfEqual<Value>(): (value: Value) => Value {
  const [keepIfEqual] = useState(() => {
    let last: Value;
    return (value: Value) => (dequal(last, value) ? last : (last = value));
  });
  return keepIfEqual;
}
