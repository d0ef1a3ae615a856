import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Animated, Easing, Keyboard } from 'react-native';

const TRANSITION_MS = 180;

interface SheetTransition {
  isMounted: boolean;
  /** 0 when closed and 1 when open. */
  progress: Animated.Value;
}

/** Keeps a sheet mounted through its exit animation, and calls `onHidden` after it unmounts. */
export function useSheetTransition(isVisible: boolean, onHidden?: () => void): SheetTransition {
  const [progress] = useState(() => new Animated.Value(0));
  const [isMounted, setIsMounted] = useState(isVisible);
  const wasMounted = useRef(false);
  const notifyHidden = useEffectEvent(() => onHidden?.());

  if (isVisible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (!isMounted) return undefined;
    const animation = Animated.timing(progress, {
      toValue: isVisible ? 1 : 0,
      duration: TRANSITION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    animation.start(({ finished }) => {
      if (finished && !isVisible) setIsMounted(false);
    });
    if (!isVisible) Keyboard.dismiss();
    return () => animation.stop();
  }, [isMounted, isVisible, progress]);

  useEffect(() => {
    if (wasMounted.current && !isMounted) notifyHidden();
    wasMounted.current = isMounted;
  }, [isMounted]);

  return { isMounted, progress };
}
