import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, type Animated } from 'react-native';

/** Returns an offset from `distance` to 0 along `progress`. With reduced motion it is always 0. */
export function useSlideOffset(
  progress: Animated.Value,
  distance: number,
): Animated.AnimatedInterpolation<number> {
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(isEnabled => {
      if (isEnabled) setIsMotionReduced(true);
    });
  }, []);

  const startOffset = isMotionReduced ? 0 : distance;
  return useMemo(
    () => progress.interpolate({ inputRange: [0, 1], outputRange: [startOffset, 0] }),
    [progress, startOffset],
  );
}
