import { selectionAsync } from 'expo-haptics';
import { useEffect } from 'react';
import {
  dropOptimisticUpdate,
  updateOptimistically,
  useOptimisticUpdates,
} from '@/lib/sync/optimistic';

export type OptimisticSetter<Value> = (
  value: Value,
  request: () => Promise<unknown>,
) => Promise<boolean>;

/**
 * What to show for something that a tap changes: the expected result at once, and the server's
 * own as soon as it `agrees`, or turns out otherwise. A failure takes the update back and
 * tells the person.
 */
export function useOptimisticValue<Value>(
  key: string,
  actual: Value,
  agrees: (actual: Value, expected: Value) => boolean,
): [Value, OptimisticSetter<Value>] {
  const update = useOptimisticUpdates((all) => all[key]);
  const expected = update?.value as Value;
  const isConfirmed = !!update?.acknowledged && agrees(actual, expected);

  useEffect(() => {
    if (isConfirmed) dropOptimisticUpdate(key);
  }, [key, isConfirmed]);

  const updateWithTick: OptimisticSetter<Value> = (value, request) => {
    void selectionAsync();
    return updateOptimistically(key, value, request);
  };
  return [update ? expected : actual, updateWithTick];
}
