import { useMemo, useState } from 'react';
import type { RollCallEntry } from '@/domain/events/rollCall';
import { useLiveList, type Live } from '@/hooks/lists/useLiveList';
import { markPresent, rollCallSource } from '@/lib/api/attendance';
import { holdListAnew } from '@/lib/sync/lists';
import { updateOptimistically } from '@/lib/sync/optimistic';

interface RollCall {
  list: Live<RollCallEntry>;
  tick: (entries: RollCallEntry[], present: boolean) => Promise<void>;
}

export function useRollCall(postId: string): RollCall {
  const list = useLiveList(rollCallSource(postId), holdListAnew);
  // Kept here, since asking for the list again would read every member at each tick.
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const rows = useMemo(
    () => list.rows.map((row) => ({ ...row, isPresent: ticks[row.id] ?? row.isPresent })),
    [list.rows, ticks],
  );

  async function tick(entries: RollCallEntry[], present: boolean): Promise<void> {
    const show = (valueOf: (entry: RollCallEntry) => boolean): void =>
      setTicks((all) => ({
        ...all,
        ...Object.fromEntries(entries.map((one) => [one.id, valueOf(one)])),
      }));
    show(() => present);
    const send = (): Promise<void> => markPresent(postId, entries, present);
    if (!(await updateOptimistically(`present/${postId}`, present, send)))
      show(({ isPresent }) => isPresent);
  }

  return { list: { ...list, rows }, tick };
}
