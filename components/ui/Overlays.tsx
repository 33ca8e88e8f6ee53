import { useEffect, useId, type ReactElement } from 'react';
import { create } from 'zustand';

import { useDialogStore } from '@/lib/stores/dialog';
import { useToastStore } from '@/lib/stores/toast';

import { Dialog } from './Dialog';
import { Toast } from './Toast';

const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

function useIsTopmost(): boolean {
  const id = useId();
  useEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return useHosts(({ ids }) => ids.at(-1) === id);
}

/**
 * Draws the toast and the dialog. A sheet covers the app's root, so each holds its own `Overlays`,
 * and only the topmost draws.
 */
export function Overlays(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const question = useDialogStore((state) => state.open?.question);
  if (!useIsTopmost()) return null;
  return (
    <>
      {toast && <Toast toast={toast} />}
      {question && <Dialog {...question} />}
    </>
  );
}
