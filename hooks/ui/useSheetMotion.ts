import { useEffect, useReducer, useState } from 'react';
import { Animated, useWindowDimensions } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { slideTo, springTo } from './useMotion';

const CLOSING_DISTANCE = 80;
const CLOSING_SPEED = 800;

interface SheetMotion {
  translateY: Animated.AnimatedInterpolation<number>;
  backdropOpacity: Animated.AnimatedInterpolation<number>;
  drag: PanGesture;
  close: () => void;
}

/** A sheet rises, follows the finger down, and has slid away by the time it closes. */
export function useSheetMotion(isOpen: boolean, onClose: () => void): SheetMotion {
  const { height } = useWindowDimensions();
  const [depth] = useState(() => new Animated.Value(height));
  const [closings, countClosing] = useReducer((count: number) => count + 1, 0);
  // It rises again if it was kept open, to ask about what was typed.
  useEffect(() => (isOpen ? springTo(depth, 0) : undefined), [depth, isOpen, closings]);

  const between = (...outputRange: [atRest: number, away: number]) =>
    depth.interpolate<number>({ inputRange: [0, height], outputRange, extrapolate: 'clamp' });

  function close(): void {
    slideTo(depth, height, () => {
      onClose();
      countClosing();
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
