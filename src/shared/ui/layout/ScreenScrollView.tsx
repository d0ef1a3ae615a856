import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';

import { GAP } from '../theme/tokens';
import { useScrollBottomPadding } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';
import { useScreenScroll } from './useScreenScroll';

interface ScreenScrollViewProps {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
  hasFloatingButton?: boolean;
  ref?: Ref<ScrollView>;
}

/** Scrolling content with the standard gutter and gap. For unbounded rows, use ScreenList. */
export function ScreenScrollView({
  children,
  onRefresh,
  hasFloatingButton = false,
  ref,
}: ScreenScrollViewProps): ReactElement {
  const paddingBottom = useScrollBottomPadding(hasFloatingButton);
  const refreshControl = useRefreshControl(onRefresh);
  const { frameStyle, paddingHorizontal, scrollProps } = useScreenScroll();
  return (
    <View style={frameStyle}>
      <ScrollView
        ref={ref}
        // A hardware keyboard can then scroll content that has no controls.
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={{
          flexGrow: 1,
          gap: GAP,
          paddingHorizontal,
          paddingTop: 4,
          paddingBottom,
        }}
        {...scrollProps}
      >
        {children}
      </ScrollView>
    </View>
  );
}
