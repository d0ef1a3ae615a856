import { Animated, Easing } from 'react-native';

export const TRANSITION_MS = 180;

/** Returns the kit's standard animation of `value`, which runs on the UI thread. */
export function createTransition(
  value: Animated.Value,
  toValue: number,
): Animated.CompositeAnimation {
  return Animated.timing(value, {
    toValue,
    duration: TRANSITION_MS,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: true,
  });
}
