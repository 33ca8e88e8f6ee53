import { isInParty, NOBODY } from '@/domain/events/answer';
import type { RollCallEntry } from '@/domain/events/rollCall';
import { useOptimisticValue } from '@/hooks/actions/useOptimisticValue';
import { useLiveDocument } from '@/hooks/lists/useLiveDocument';
import { useLiveList, type Live } from '@/hooks/lists/useLiveList';
import { markPresent, rollCallSource, signUpsSource } from '@/lib/api/attendance';
import { holdListAnew } from '@/lib/sync/lists';

interface RollCall {
  list: Live<RollCallEntry>;
  tick: (entries: RollCallEntry[], isPresent: boolean) => void;
}

/** By the id of an entry. */
type Ticks = Record<string, boolean>;

export function useRollCall(postId: string): RollCall {
  const list = useLiveList(rollCallSource(postId), holdListAnew);
  // Ticks are watched apart, since asking for the list again would read every member at each one.
  const present = useLiveDocument(signUpsSource(postId)).data?.present;
  const isTicked = ({ userId, dependantId, isPresent }: RollCallEntry): boolean =>
    present ? isInParty(present[userId] ?? NOBODY, dependantId) : isPresent;
  const [pending, update] = useOptimisticValue<Ticks>(`present/${postId}`, {}, (_, sent) =>
    list.rows.every((row) => !(row.id in sent) || sent[row.id] === isTicked(row)),
  );
  const rows = list.rows.map((row) => ({ ...row, isPresent: pending[row.id] ?? isTicked(row) }));

  function tick(entries: RollCallEntry[], isPresent: boolean): void {
    const ticks = Object.fromEntries(entries.map(({ id }) => [id, isPresent]));
    void update({ ...pending, ...ticks }, () => markPresent(postId, entries, isPresent));
  }

  return { list: { ...list, rows }, tick };
}
