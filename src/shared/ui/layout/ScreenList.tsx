import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useScrollBottomPadding } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';
import { useScreenScroll } from './useScreenScroll';

interface ScreenListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh' | 'style'> {
  onRefresh?: () => Promise<unknown>;
  hasFloatingButton?: boolean;
  /** False for rows that join into one card through CardSegment. */
  hasGaps?: boolean;
}

function Gap(): ReactElement {
  return <View className="h-3" />;
}

/** A virtualized list with the standard gutter, gap and pull-to-refresh. */
export function ScreenList<Item>({
  onRefresh,
  hasFloatingButton = false,
  hasGaps = true,
  onScroll,
  ...listProps
}: ScreenListProps<Item>): ReactElement {
  const paddingBottom = useScrollBottomPadding(hasFloatingButton);
  const refreshControl = useRefreshControl(onRefresh);
  const { frameStyle, paddingHorizontal, scrollProps } = useScreenScroll(onScroll);
  return (
    <View style={frameStyle}>
      <FlashList
        // A hardware keyboard can then scroll content that has no controls.
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // Otherwise a row inserted at the top is scrolled out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        ItemSeparatorComponent={hasGaps ? Gap : undefined}
        contentContainerStyle={{ paddingHorizontal, paddingTop: 4, paddingBottom }}
        {...scrollProps}
        {...listProps}
      />
    </View>
  );
}
