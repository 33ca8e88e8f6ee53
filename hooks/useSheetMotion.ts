import { useWindowDimensions, type Animated } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import { slideTo, springTo, useSpring } from './useMotion';

const CLOSING_DISTANCE = 80;
const CLOSING_SPEED = 800;

interface SheetMotion {
  translateY: Animated.AnimatedInterpolation<number>;
  backdropOpacity: Animated.AnimatedInterpolation<number>;
  drag: PanGesture;
  close: () => void;
}

/** A sheet rises, follows the finger down, and has slid away by the time it closes. */
export function useSheetMotion(onClose: () => void): SheetMotion {
  const { height } = useWindowDimensions();
  const depth = useSpring(0, height);
  const between = (...outputRange: [atRest: number, away: number]) =>
    depth.interpolate<number>({ inputRange: [0, height], outputRange, extrapolate: 'clamp' });

  function close(): void {
    slideTo(depth, height, () => {
      onClose();
      // It may stay open, to ask about what was typed.
      springTo(depth, 0);
    });
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ translationY }) => depth.setValue(translationY))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSING_DISTANCE || velocityY > CLOSING_SPEED) close();
      else springTo(depth, 0);
    });

  return { translateY: between(0, height), backdropOpacity: between(1, 0), drag, close };
}
