import { useState } from 'react';
import type { ScrollViewProps, ViewStyle } from 'react-native';

import { usePalette } from '../theme/themeContext';

const SCROLL_THROTTLE_MS = 50;

interface ScrollDividerProps extends Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'> {
  style: ViewStyle;
}

/** Returns scroll view props that draw a line under the header while the content is scrolled. */
export function useScrollDivider(onScroll?: ScrollViewProps['onScroll']): ScrollDividerProps {
  const palette = usePalette();
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    style: { borderTopWidth: 1, borderTopColor: isScrolled ? palette.border : 'transparent' },
    scrollEventThrottle: SCROLL_THROTTLE_MS,
    onScroll: event => {
      setIsScrolled(event.nativeEvent.contentOffset.y > 0);
      onScroll?.(event);
    },
  };
}
