import { useRef, useState } from 'react';

interface OneAtATime {
  busy: boolean;
  unlessBusy: <Result>(work: () => Promise<Result>) => Promise<Result | undefined>;
}

/** A disabled button is not enough: a second tap may come before the next draw, or from a key. */
export function useOneAtATime(): OneAtATime {
  const [busy, setBusy] = useState(false);
  const isWorking = useRef(false);

  async function unlessBusy<Result>(work: () => Promise<Result>): Promise<Result | undefined> {
    if (isWorking.current) return undefined;
    isWorking.current = true;
    setBusy(true);
    try {
      return await work();
    } finally {
      isWorking.current = false;
      setBusy(false);
    }
  }

  return { busy, unlessBusy };
}
