import { useLayoutEffect, type ComponentType, type ReactNode } from 'react';
import { create } from 'zustand';
import { importWithRetry } from '@/lib/loading';

/** Like React's `lazy`, which would hold its fallback for 300 ms even when the script is there. */
export function lazyComponent<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  fallback?: ReactNode,
): ComponentType<Props> {
  const useLoaded = create<{ Component?: ComponentType<Props>; error?: Error }>(() => ({}));

  function loadOnce(): void {
    if (useLoaded.getState().Component) return;
    importWithRetry(load).then(
      (Component) => useLoaded.setState({ Component }),
      (error: Error) => useLoaded.setState({ error }),
    );
  }

  function Lazy(props: Props): ReactNode {
    const { Component, error } = useLoaded();
    useLayoutEffect(loadOnce, []);
    if (error) throw error;
    return Component ? <Component {...props} /> : fallback;
  }

  return Lazy;
}
