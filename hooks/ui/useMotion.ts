import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Platform } from 'react-native';

const useNativeDriver = Platform.OS !== 'web';

/** Plays an animation, unless the system asks for less motion. Returns its stop. */
function play(animation: Animated.CompositeAnimation, onEnd?: () => void): () => void {
  let isStopped = false;
  void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
    if (isStopped) return;
    if (isReduced) onEnd?.();
    else animation.start(({ finished }) => finished && onEnd?.());
  });
  return () => {
    isStopped = true;
    animation.stop();
  };
}

export function springTo(value: Animated.Value, toValue: number): () => void {
  const spring = Animated.spring(value, { toValue, speed: 20, bounciness: 4, useNativeDriver });
  return play(spring, () => value.setValue(toValue));
}

export function slideTo(value: Animated.Value, toValue: number, onEnd: () => void): void {
  play(Animated.timing(value, { toValue, duration: 180, useNativeDriver }), onEnd);
}

/** A value that springs to its target whenever that changes. */
export function useSpring(target: number, from = target): Animated.Value {
  const [value] = useState(() => new Animated.Value(from));
  useEffect(() => springTo(value, target), [value, target]);
  return value;
}

/** An opacity that breathes. It rests before each breath, so a short wait costs no frame. */
export function usePulse(isOn: boolean): Animated.Value {
  const [value] = useState(() => new Animated.Value(1));
  useEffect(() => {
    if (!isOn) return;
    const fadeTo = (toValue: number, delay: number) =>
      Animated.timing(value, {
        toValue,
        delay,
        duration: 800,
        isInteraction: false,
        useNativeDriver,
      });
    return play(Animated.loop(Animated.sequence([fadeTo(0.5, 800), fadeTo(1, 0)])));
  }, [value, isOn]);
  return value;
}
