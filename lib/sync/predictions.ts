import { create } from 'zustand';

import { attempt } from '@/lib/failures';

export interface Prediction {
  value: unknown;
  /** The server has said yes, though its documents may not have arrived yet. */
  accepted: boolean;
}

/** Kept by key rather than in a component, since lists recycle rows and two screens may show one. */
export const usePredictions = create<Record<string, Prediction | undefined>>(() => ({}));

const lastRequests = new Map<string, Promise<unknown>>();

export function dropPrediction(key: string): void {
  usePredictions.setState({ [key]: undefined });
}

/** Shows `value` at once. Requests of one key go in turn, so that the last tap is what counts. */
export function predict(
  key: string,
  value: unknown,
  request: () => Promise<unknown>,
): Promise<boolean> {
  return attempt(async () => {
    const prediction = { value, accepted: false };
    const isLatest = (): boolean => usePredictions.getState()[key] === prediction;
    usePredictions.setState({ [key]: prediction });

    const sent = (lastRequests.get(key) ?? Promise.resolve()).then(request, request);
    lastRequests.set(key, sent);
    try {
      await sent;
      if (isLatest()) usePredictions.setState({ [key]: { value, accepted: true } });
    } catch (error) {
      if (isLatest()) dropPrediction(key);
      throw error;
    }
  });
}
