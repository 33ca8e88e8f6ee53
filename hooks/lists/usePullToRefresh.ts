import { useState } from 'react';
import type { Loading } from './useLiveList';

interface Pull {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Holds the spinner from a pull until the answer. Other loading shows none. */
export function usePullToRefresh({ status, refresh }: Loading): Pull {
  const [wasPulled, setPulled] = useState(false);
  if (wasPulled && status !== 'loading') setPulled(false);
  return {
    refreshing: wasPulled,
    onRefresh() {
      refresh();
      setPulled(true);
    },
  };
}
