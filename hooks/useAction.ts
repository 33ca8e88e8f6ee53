import { attempt } from '@/lib/failures';

import { useOneAtATime } from './useOneAtATime';

export interface Action<Args extends unknown[]> {
  /** Tells whether it worked. If not, the person has been told why. */
  run: (...args: Args) => Promise<boolean>;
  busy: boolean;
}

/** For a button that waits for the server. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const { busy, unlessBusy } = useOneAtATime();
  async function run(...args: Args): Promise<boolean> {
    return (await unlessBusy(() => attempt(() => action(...args)))) ?? false;
  }
  return { run, busy };
}
