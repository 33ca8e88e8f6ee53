import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Platform } from 'react-native';

const useNativeDriver = Platform.OS !== 'web';

/** Plays an animation, or calls `skip` where the system asks for less motion. Returns its stop. */
function play(animation: Animated.CompositeAnimation, skip?: () => void): () => void {
  let isStopped = false;
  void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
    if (isStopped) return;
    if (isReduced) skip?.();
    else animation.start();
  });
  return () => {
    isStopped = true;
    animation.stop();
  };
}

/** A value that springs to its target whenever that changes. */
export function useSpring(target: number, from = target): Animated.Value {
  const [value] = useState(() => new Animated.Value(from));
  useEffect(() => {
    const spring = Animated.spring(value, {
      toValue: target,
      speed: 20,
      bounciness: 4,
      useNativeDriver,
    });
    return play(spring, () => value.setValue(target));
  }, [value, target]);
  return value;
}

/** An opacity that breathes for as long as the component is shown. */
export function usePulse(): Animated.Value {
  const [value] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fadeTo = (toValue: number) =>
      Animated.timing(value, { toValue, duration: 800, isInteraction: false, useNativeDriver });
    return play(Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)])));
  }, [value]);
  return value;
}
