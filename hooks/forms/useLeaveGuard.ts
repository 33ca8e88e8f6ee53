import { useNavigation } from 'expo-router';
import { useRef } from 'react';
import { usePreventRemove } from '@/lib/reactNavigation';
import { mayDiscardChanges } from '@/lib/stores/dialog';

/** Asks before a screen with unsaved changes is left. Call `lift` once they are saved. */
export function useLeaveGuard(hasChanges: boolean): { lift: () => void } {
  const navigation = useNavigation();
  const isLifted = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isLifted.current || (await mayDiscardChanges())) navigation.dispatch(data.action);
  });

  return {
    lift() {
      isLifted.current = true;
    },
  };
}
