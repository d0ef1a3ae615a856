import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 3;
/** A swipe changes the photo when it would pass half the width this long after its release. */
const SWIPE_PROJECTION_SECONDS = 0.25;

interface PhotoGestureOptions {
  index: number;
  photoCount: number;
  width: number;
  height: number;
  onIndexChange: (index: number) => void;
}

interface PhotoGestures {
  gesture: ComposedGesture;
  /** For a view of the viewport's size in which photo `n` is `n` widths from the left edge. */
  animatedStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
}

/** Limits a translation so that the scaled content still covers the viewport. */
function clampOffset(offset: number, viewportLength: number, scale: number): number {
  'worklet';
  const maxOffset = (viewportLength * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Pinch and double tap zoom. A drag moves a zoomed photo, and otherwise changes the photo. */
export function usePhotoGestures({
  index,
  photoCount,
  width,
  height,
  onIndexChange,
}: PhotoGestureOptions): PhotoGestures {
  const fractionalIndex = useSharedValue(index);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    fractionalIndex.set(withTiming(index));
    scale.set(withTiming(1));
    offsetX.set(withTiming(0));
    offsetY.set(withTiming(0));
  }, [fractionalIndex, index, offsetX, offsetY, scale]);

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
    const ratio = nextScale / scale.get();
    // The point between the fingers stays where it is.
    const nextX = offsetX.get() * ratio + (focalX - width / 2) * (1 - ratio);
    const nextY = offsetY.get() * ratio + (focalY - height / 2) * (1 - ratio);
    scale.set(nextScale);
    offsetX.set(clampOffset(nextX, width, nextScale));
    offsetY.set(clampOffset(nextY, height, nextScale));
    fractionalIndex.set(index);
  });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      if (scale.get() > 1) {
        offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
        offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
      } else {
        fractionalIndex.set(clamp(fractionalIndex.get() - changeX / width, 0, photoCount - 1));
      }
    })
    .onEnd(({ velocityX }) => {
      if (scale.get() > 1) return;
      const projectedIndex = fractionalIndex.get() - (velocityX * SWIPE_PROJECTION_SECONDS) / width;
      const step = Math.sign(Math.round(projectedIndex) - index);
      const nextIndex = clamp(index + step, 0, photoCount - 1);
      fractionalIndex.set(withTiming(nextIndex));
      scheduleOnRN(onIndexChange, nextIndex);
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      scale.set(withTiming(nextScale));
      offsetX.set(withTiming((x - width / 2) * (1 - nextScale)));
      offsetY.set(withTiming((y - height / 2) * (1 - nextScale)));
    });

  const animatedStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [
      { translateX: offsetX.get() - fractionalIndex.get() * width * scale.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return { gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)), animatedStyle };
}
