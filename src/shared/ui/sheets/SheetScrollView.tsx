import { type PropsWithChildren, type ReactElement, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { InputFocusContext } from '../fields/inputFocusContext';
import { useScrollDivider } from '../layout/useScrollDivider';
import { GAP } from '../theme/tokens';

/** Fits its content, and keeps the focused input in view as the keyboard shrinks the sheet. */
export function SheetScrollView({ children }: PropsWithChildren): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffset = useRef(0);
  const [focusedBox, setFocusedBox] = useState<View | null>(null);
  const dividerProps = useScrollDivider(event => {
    scrollOffset.current = event.nativeEvent.contentOffset.y;
  });

  const scrollToFocusedBox = (viewportHeight: number): void => {
    if (!contentRef.current) return;
    focusedBox?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      // A box that is taller than the viewport shows its top.
      const minOffset = Math.min(top + height + GAP - viewportHeight, top);
      if (scrollOffset.current < minOffset) {
        scrollViewRef.current?.scrollTo({ y: minOffset, animated: false });
      }
    });
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      // A hardware keyboard can then scroll content that has no controls.
      tabIndex={0}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      className="grow-0"
      onLayout={event => scrollToFocusedBox(event.nativeEvent.layout.height)}
      {...dividerProps}
    >
      <View ref={contentRef} collapsable={false} className="pb-1">
        <InputFocusContext value={setFocusedBox}>{children}</InputFocusContext>
      </View>
    </ScrollView>
  );
}
