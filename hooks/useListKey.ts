import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface ListKey {
  listKey: number;
  onFrameLayout: (event: LayoutChangeEvent) => void;
}

/**
 * Changes when a list loses its last row behind another screen. FlashList may have measured the
 * rows there as zero high, and with none left to correct its estimate it would draw no new one.
 */
export function useListKey(isEmpty: boolean): ListKey {
  // A screen has the focus again a moment before it has its size.
  const [hasSize, setHasSize] = useState(true);
  const isInView = useNavigation().isFocused() && hasSize;
  const [seen, setSeen] = useState({ isEmpty, key: 0 });
  if (seen.isEmpty !== isEmpty) setSeen({ isEmpty, key: seen.key + Number(isEmpty && !isInView) });
  return {
    listKey: seen.key,
    onFrameLayout: ({ nativeEvent }) => setHasSize(nativeEvent.layout.height > 0),
  };
}
