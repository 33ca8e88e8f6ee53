import type { PropsWithChildren, ReactNode } from 'react';
import { useIsCramped } from '@/hooks/ui/useIsCramped';

/** An icon or an avatar beside words. It leaves where large text needs its room. */
export function Decoration({ children }: PropsWithChildren): ReactNode {
  return useIsCramped() ? null : children;
}
