import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

/**
 * Changes when a list loses its last row behind another screen. FlashList may have measured the
 * rows there as zero high, and with none left to correct its estimate it would draw no new one.
 */
export function useListKey(isEmpty: boolean): number {
  const isFocused = useNavigation().isFocused();
  const [seen, setSeen] = useState({ isEmpty, key: 0 });
  if (seen.isEmpty !== isEmpty) setSeen({ isEmpty, key: seen.key + Number(isEmpty && !isFocused) });
  return seen.key;
}
