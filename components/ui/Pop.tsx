import type { ReactElement } from 'react';
import { Animated, type ViewProps } from 'react-native';
import { useSpring } from '@/hooks/ui/useMotion';

/** Springs to its full size when it appears. */
export function Pop({
  fromScale,
  style,
  ...view
}: ViewProps & { fromScale: number }): ReactElement {
  const scale = useSpring(1, fromScale);
  return <Animated.View {...view} style={[style, { transform: [{ scale }] }]} />;
}
