import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const MAX_ZOOM = 5;
const DOUBLE_TAP_ZOOM = 2.5;
const SWIPE_DISTANCE = 60;
const AT_REST = { scale: 1, x: 0, y: 0 };

const clamp = (value: number, min: number, max: number) => Math.min(Math.max(value, min), max);

/** Keeps a zoomed picture from being dragged off the screen. */
function withinEdges(offset: number, length: number, scale: number): number {
  const overhang = (length * (scale - 1)) / 2;
  return clamp(offset, -overhang, overhang);
}

interface Props {
  uri: string | undefined;
  label: string;
  onSwipe: (step: 1 | -1) => void;
}

/** A pinch or a double tap zooms. A drag moves a zoomed picture and swipes any other away. */
export function ZoomablePicture({ uri, label, onSwipe }: Props): ReactElement {
  const { width, height } = useWindowDimensions();
  const [view, setView] = useState(AT_REST);
  const isZoomed = view.scale > 1;

  const placed = (scale: number, x: number, y: number) => ({
    scale,
    x: withinEdges(x, width, scale),
    y: withinEdges(y, height, scale),
  });

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) =>
      setView(({ scale, x, y }) => placed(clamp(scale * scaleChange, 1, MAX_ZOOM), x, y)),
    );

  const drag = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onChange(({ changeX, changeY }) =>
      setView(({ scale, x, y }) =>
        scale > 1 ? placed(scale, x + changeX, y + changeY) : { ...AT_REST, x: x + changeX },
      ),
    )
    .onEnd(({ translationX }, isFinished) => {
      if (isZoomed) return;
      setView(AT_REST);
      if (isFinished && Math.abs(translationX) > SWIPE_DISTANCE) onSwipe(translationX < 0 ? 1 : -1);
    });

  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .onStart(() => setView(isZoomed ? AT_REST : placed(DOUBLE_TAP_ZOOM, 0, 0)));

  const transform = [{ translateX: view.x }, { translateY: view.y }, { scale: view.scale }];
  return (
    <GestureDetector gesture={Gesture.Race(pinch, drag, doubleTap)}>
      <View collapsable={false} style={styles.frame}>
        <View style={[styles.frame, { transform }]}>
          <Image
            source={uri}
            accessible
            accessibilityLabel={label}
            contentFit="contain"
            draggable={false}
            style={styles.frame}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
