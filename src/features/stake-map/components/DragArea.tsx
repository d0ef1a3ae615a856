import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** A drag starts after this horizontal distance, so that a vertical one scrolls the screen. */
const DRAG_THRESHOLD = 6;

export interface DragHandlers {
  /** Both take the finger's position across the area, from 0 to 1. */
  onDrag: (fraction: number) => void;
  onDrop: (fraction: number) => void;
}

export function DragArea({
  onDrag,
  onDrop,
  children,
}: PropsWithChildren<DragHandlers>): ReactElement {
  const [width, setWidth] = useState(1);
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => onDrag(x / width))
    .onEnd(({ x }) => onDrop(x / width));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onEnd(({ x }) => onDrop(x / width));
  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View collapsable={false} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        {children}
      </View>
    </GestureDetector>
  );
}
