import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import type { FileTaker } from '@/lib/device/types';
import { services } from '@/lib/services';

/**
 * Takes the files that are dropped or pasted while this screen is open, if their MIME type starts
 * with `type`. Without `onFiles` it takes none.
 */
export function useDroppedFiles(type: string, onFiles: FileTaker['take'] | undefined): void {
  const isTaking = useIsFocused() && onFiles !== undefined;
  const latest = useRef(onFiles);
  useEffect(() => {
    latest.current = onFiles;
  });
  useEffect(() => {
    if (!isTaking) return undefined;
    return services().device.takeDroppedFiles?.({ type, take: (files) => latest.current?.(files) });
  }, [isTaking, type]);
}
