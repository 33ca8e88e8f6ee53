import { selectionAsync } from 'expo-haptics';
import { useEffect } from 'react';

import { dropPrediction, predict, usePredictions } from '@/lib/sync/predictions';

export type Predict<Value> = (value: Value, request: () => Promise<unknown>) => Promise<boolean>;

/**
 * What to show for something that a tap changes: the expected result at once, and the server's
 * own as soon as it `agrees`, or turns out otherwise. A failure takes the prediction back and
 * tells the person.
 */
export function usePredicted<Value>(
  key: string,
  actual: Value,
  agrees: (actual: Value, predicted: Value) => boolean,
): [Value, Predict<Value>] {
  const prediction = usePredictions((all) => all[key]);
  const predicted = prediction?.value as Value;
  const isConfirmed = !!prediction?.acknowledged && agrees(actual, predicted);

  useEffect(() => {
    if (isConfirmed) dropPrediction(key);
  }, [key, isConfirmed]);

  const predictWithTick: Predict<Value> = (value, request) => {
    void selectionAsync();
    return predict(key, value, request);
  };
  return [prediction ? predicted : actual, predictWithTick];
}
