import { useMemo, useState } from 'react';
import type { Identified } from '@/lib/sync/source';

interface HeldBack<Row> {
  shown: Row[];
  heldCount: number;
  setHolding: (isHolding: boolean) => void;
}

/** Keeps rows that arrive at the top out of a list while someone is reading further down. */
export function useHeldBack<Row extends Identified>(rows: Row[]): HeldBack<Row> {
  const [seenIds, setSeenIds] = useState<Set<string> | null>(null);
  const heldCount = seenIds
    ? Math.max(
        rows.findIndex(({ id }) => seenIds.has(id)),
        0,
      )
    : 0;
  const shown = useMemo(() => rows.slice(heldCount), [rows, heldCount]);

  function setHolding(isHolding: boolean): void {
    if (isHolding === (seenIds !== null)) return;
    setSeenIds(isHolding ? new Set(rows.map(({ id }) => id)) : null);
  }
  return { shown, heldCount, setHolding };
}
