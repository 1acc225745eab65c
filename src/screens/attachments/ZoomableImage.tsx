import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

interface ZoomableImageProps {
  uri: string;
  label: string;
  /** Called for a sideways swipe at the original size: 1 for forward, -1 for back. */
  onSwipe: (direction: 1 | -1) => void;
}

/** Pinch or double-tap to zoom, and drag to move the zoomed image. */
export function ZoomableImage({ uri, label, onSwipe }: ZoomableImageProps): ReactElement {
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function moveBy(changeX: number, changeY: number): void {
    'worklet';
    const overflow = (scale.get() - 1) / 2;
    const { width, height } = size.get();
    offsetX.set(clamp(offsetX.get() + changeX, -width * overflow, width * overflow));
    offsetY.set(clamp(offsetY.get() + changeY, -height * overflow, height * overflow));
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const newScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
    const growth = newScale / scale.get() - 1;
    const { width, height } = size.get();
    scale.set(newScale);
    // Keeps the point between the fingers in place.
    moveBy((offsetX.get() + width / 2 - focalX) * growth, (offsetY.get() + height / 2 - focalY) * growth);
  });

  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => moveBy(changeX, changeY))
    .onEnd(({ translationX }, isSuccess) => {
      if (!isSuccess || scale.get() > 1 || Math.abs(translationX) < SWIPE_DISTANCE) return;
      scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const newScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      const { width, height } = size.get();
      scale.set(withTiming(newScale));
      offsetX.set(withTiming((width / 2 - x) * (newScale - 1)));
      offsetY.set(withTiming((height / 2 - y) * (newScale - 1)));
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
      <View collapsable={false} onLayout={({ nativeEvent }) => size.set(nativeEvent.layout)} style={styles.viewport}>
        <Animated.Image
          accessible
          role="img"
          aria-label={label}
          accessibilityIgnoresInvertColors
          source={{ uri }}
          resizeMode="contain"
          style={[styles.image, zoomStyle]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  image: { flex: 1 },
});
