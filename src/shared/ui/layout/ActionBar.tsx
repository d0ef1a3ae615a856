import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH } from '../theme/tokens';
import { useBottomInset } from './useBottomInset';

/**
 * The row of buttons at the bottom of a screen, with the main action last. A `grow` button that
 * does not fit moves to a row of its own.
 */
export function ActionBar({ children }: PropsWithChildren): ReactElement {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();

  // The background extends past the Screen's column to the edges of the window.
  const columnMargin = Math.max(width - insets.left - insets.right - MAX_CONTENT_WIDTH, 0) / 2;
  const left = insets.left + columnMargin;
  const right = insets.right + columnMargin;
  return (
    <View
      className="border-t border-border bg-card"
      style={{
        marginLeft: -left,
        marginRight: -right,
        paddingLeft: left,
        paddingRight: right,
        paddingBottom: bottomInset,
      }}
    >
      <View className="flex-row flex-wrap gap-2.5 px-gutter py-3">{children}</View>
    </View>
  );
}
