import type { ReactElement } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useTheme } from '@/hooks/ui/useTheme';

interface Props {
  opacity: Animated.AnimatedInterpolation<number>;
  onPress: () => void;
}

/** Dims what lies behind. It takes no focus, since whatever it frames has a button that closes. */
export function Backdrop({ opacity, onPress }: Props): ReactElement {
  const { backdrop } = useTheme();
  return (
    <Animated.View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={() => onPress()}
      style={[StyleSheet.absoluteFill, { backgroundColor: backdrop, opacity }]}
    />
  );
}
