import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

/** Keeps the enlarged image over the whole frame of `length`. */
function clampOffset(offset, scale, length) {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Pinch or double tap zooms, and a drag pans. Unzoomed, a swipe calls `onSwipe` with 1 or -1. */
export function ZoomableImage({ uri, label, onSwipe }) {
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  /** Returns the offsets at `newScale` with which the point (`x`, `y`) of the frame stays in place. */
  function getZoomOffsets(newScale, x, y) {
    'worklet';
    const ratio = newScale / scale.get();
    const getOffset = (offset, position, length) =>
      clampOffset(offset * ratio + (position - length / 2) * (1 - ratio), newScale, length);
    return [getOffset(offsetX.get(), x, width), getOffset(offsetY.get(), y, height)];
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const newScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
    const [newOffsetX, newOffsetY] = getZoomOffsets(newScale, focalX, focalY);
    offsetX.set(newOffsetX);
    offsetY.set(newOffsetY);
    scale.set(newScale);
  });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const newScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      const [newOffsetX, newOffsetY] = getZoomOffsets(newScale, x, y);
      offsetX.set(withTiming(newOffsetX));
      offsetY.set(withTiming(newOffsetY));
      scale.set(withTiming(newScale));
    });

  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, scale.get(), width));
      offsetY.set(clampOffset(offsetY.get() + changeY, scale.get(), height));
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && scale.get() === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        style={styles.frame}
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      >
        <Animated.Image
          source={{ uri }}
          aria-label={label}
          accessible
          resizeMode="contain"
          // Android would decode a local file at the frame's size, which blurs when zoomed.
          resizeMethod="resize"
          resizeMultiplier={2}
          style={[styles.image, zoomStyle]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  image: { width: '100%', height: '100%' },
});
