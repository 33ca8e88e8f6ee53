import { create } from 'zustand';
import { SECOND } from '@/domain/durations';
import { refuseUnless } from '@/domain/refusal';
import { attempt } from '@/lib/failures';
import { useSession } from '@/lib/stores/session';

/** How long the listeners may lag behind a call's answer. */
const LISTENER_LAG = 3 * SECOND;

interface OptimisticUpdate {
  value: unknown;
  /** The server has said yes, though its documents may not have arrived yet. */
  acknowledged: boolean;
}

/** Kept by key rather than in a component, since lists recycle rows and two screens may show one. */
export const useOptimisticUpdates = create<Record<string, OptimisticUpdate | undefined>>(
  () => ({}),
);

const lastRequests = new Map<string, Promise<unknown>>();

export function dropOptimisticUpdate(key: string): void {
  useOptimisticUpdates.setState({ [key]: undefined });
}

export function dropAllOptimisticUpdates(): void {
  useOptimisticUpdates.setState({}, true);
  lastRequests.clear();
}

/** Shows `value` at once, and until the request has failed or the listeners have caught up. */
export function updateOptimistically(
  key: string,
  value: unknown,
  request: () => Promise<unknown>,
): Promise<boolean> {
  return attempt(async () => {
    const expected = { value, acknowledged: false };
    const acknowledged = { value, acknowledged: true };
    useOptimisticUpdates.setState({ [key]: expected });
    try {
      await sendInTurn(key, request);
      replaceIfLatest(key, expected, acknowledged);
      setTimeout(() => replaceIfLatest(key, acknowledged, undefined), LISTENER_LAG);
    } catch (error) {
      replaceIfLatest(key, expected, undefined);
      throw error;
    }
  });
}

function replaceIfLatest(
  key: string,
  old: OptimisticUpdate,
  next: OptimisticUpdate | undefined,
): void {
  if (useOptimisticUpdates.getState()[key] === old) useOptimisticUpdates.setState({ [key]: next });
}

/** One request of a key at a time, so that the last tap counts, and none in someone else's name. */
function sendInTurn(key: string, request: () => Promise<unknown>): Promise<unknown> {
  const { userId } = useSession.getState();
  const send = (): Promise<unknown> => {
    refuseUnless(useSession.getState().userId === userId, 'notSignedIn');
    return request();
  };
  const sent = (lastRequests.get(key) ?? Promise.resolve()).then(send, send);
  lastRequests.set(key, sent);
  return sent;
}
