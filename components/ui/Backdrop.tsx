import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

/** Dims what lies behind. It takes no focus, since whatever it frames has a button that closes. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  const { backdrop } = useTheme();
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={() => onPress()}
      style={[StyleSheet.absoluteFill, { backgroundColor: backdrop }]}
    />
  );
}
