import { useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';
import { usePreventRemove } from '@/lib/reactNavigation';
import { services } from '@/lib/services';
import { mayDiscardChanges } from '@/lib/stores/dialog';

/** Asks before a screen with unsaved changes is left. Call `lift` once they are saved. */
export function useLeaveGuard(hasChanges: boolean): { lift: () => void } {
  const navigation = useNavigation();
  const isLifted = useRef(false);

  useEffect(() => (hasChanges ? services().device.askBeforeClosing?.() : undefined), [hasChanges]);
  usePreventRemove(hasChanges, async ({ data }) => {
    if (isLifted.current || (await mayDiscardChanges())) navigation.dispatch(data.action);
  });

  return {
    lift() {
      isLifted.current = true;
    },
  };
}
