import { useState } from 'react';

import { attempt } from '@/lib/failures';

export interface Action<Args extends unknown[]> {
  /** Tells whether it worked. If not, the person has been told why. */
  run: (...args: Args) => Promise<boolean>;
  busy: boolean;
}

/** For a button that waits for the server. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const [busy, setBusy] = useState(false);
  function run(...args: Args): Promise<boolean> {
    setBusy(true);
    return attempt(() => action(...args)).finally(() => setBusy(false));
  }
  return { run, busy };
}
