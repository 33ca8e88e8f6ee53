import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIME = 400;

/** Briefly covers what a tap has just opened, so that a second tap neither closes nor answers it. */
export function DoubleTapGuard(): ReactElement | null {
  const [isOver, setOver] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setOver(true), DOUBLE_TAP_TIME);
    return () => clearTimeout(timer);
  }, []);
  if (isOver) return null;
  return (
    <View aria-hidden onStartShouldSetResponder={() => true} style={StyleSheet.absoluteFill} />
  );
}
