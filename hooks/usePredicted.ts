import { useEffect } from 'react';

import { SECOND } from '@/domain/durations';
import { dropPrediction, predict, usePredictions } from '@/lib/sync/predictions';

/** How long the listeners may lag behind a call's answer. */
const LISTENER_LAG = 3 * SECOND;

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
  const isConfirmed = prediction !== undefined && agrees(actual, predicted);

  useEffect(() => {
    if (!prediction?.accepted) return undefined;
    const timer = setTimeout(() => dropPrediction(key), isConfirmed ? 0 : LISTENER_LAG);
    return () => clearTimeout(timer);
  }, [key, prediction, isConfirmed]);

  return [prediction ? predicted : actual, (value, request) => predict(key, value, request)];
}
