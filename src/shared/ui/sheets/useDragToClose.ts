import { useEffect, useRef, useState } from 'react';
import { Animated, type GestureResponderEvent, type GestureResponderHandlers } from 'react-native';

import { createTransition } from '../motion/createTransition';

const MIN_CLOSING_DISTANCE = 64;

interface DragToClose {
  /** How far the sheet is dragged down. */
  dragOffset: Animated.Value;
  dragHandlers: GestureResponderHandlers;
}

export function useDragToClose(isVisible: boolean, onClose: () => void): DragToClose {
  const [dragOffset] = useState(() => new Animated.Value(0));
  const [isDragging, setIsDragging] = useState(false);
  const startY = useRef(0);
  const getDistance = ({ nativeEvent }: GestureResponderEvent): number =>
    Math.max(nativeEvent.pageY - startY.current, 0);

  // A sheet that is still visible after the release slides back, also when `onClose` declined.
  useEffect(() => {
    if (isVisible && !isDragging) createTransition(dragOffset, 0).start();
  }, [dragOffset, isDragging, isVisible]);

  return {
    dragOffset,
    dragHandlers: {
      onStartShouldSetResponder: () => true,
      onResponderTerminationRequest: () => false,
      onResponderGrant: ({ nativeEvent }) => {
        startY.current = nativeEvent.pageY;
        setIsDragging(true);
      },
      onResponderMove: event => dragOffset.setValue(getDistance(event)),
      onResponderRelease: event => {
        setIsDragging(false);
        if (getDistance(event) >= MIN_CLOSING_DISTANCE) onClose();
      },
      onResponderTerminate: () => setIsDragging(false),
    },
  };
}
