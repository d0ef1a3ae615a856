import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Animated } from 'react-native';

import { createTransition } from './createTransition';

interface Presence {
  isMounted: boolean;
  /** 0 when hidden and 1 when shown. */
  progress: Animated.Value;
}

/** Keeps a view mounted through its exit animation, and calls `onHidden` after it unmounts. */
export function usePresence(isVisible: boolean, onHidden?: () => void): Presence {
  const [progress] = useState(() => new Animated.Value(0));
  const [isMounted, setIsMounted] = useState(isVisible);
  const wasMounted = useRef(false);
  const notifyHidden = useEffectEvent(() => onHidden?.());

  if (isVisible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (!isMounted) return undefined;
    const transition = createTransition(progress, isVisible ? 1 : 0);
    // An exit also ends unfinished, when its animated views unmount first.
    transition.start(() => {
      if (!isVisible) setIsMounted(false);
    });
    return () => transition.stop();
  }, [isMounted, isVisible, progress]);

  useEffect(() => {
    if (wasMounted.current && !isMounted) notifyHidden();
    wasMounted.current = isMounted;
  }, [isMounted]);

  return { isMounted, progress };
}
