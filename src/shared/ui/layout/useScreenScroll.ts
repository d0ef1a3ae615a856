import type { ScrollViewProps, ViewStyle } from 'react-native';

import { GUTTER } from '../theme/tokens';
import { useColumnMargin } from './useColumnMargin';
import { useScrollDivider } from './useScrollDivider';

interface ScreenScroll {
  /** For a view around the scroll view. It spans the window, so a tablet's margins scroll too. */
  frameStyle: ViewStyle;
  /** For the content, which stays in the Screen's column. */
  paddingHorizontal: number;
  scrollProps: Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'>;
}

/** Returns the layout that a Screen's scroll view, list and form share. */
export function useScreenScroll(onScroll?: ScrollViewProps['onScroll']): ScreenScroll {
  const columnMargin = useColumnMargin();
  const { style: dividerStyle, ...scrollProps } = useScrollDivider(onScroll);
  return {
    frameStyle: { ...dividerStyle, flex: 1, marginHorizontal: -columnMargin },
    paddingHorizontal: columnMargin + GUTTER,
    scrollProps,
  };
}
