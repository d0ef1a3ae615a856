import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useBottomInset } from './useBottomInset';
import { useColumnMargin } from './useColumnMargin';
import { useWindowLayout } from './useWindowLayout';

/**
 * The row of buttons at the bottom of a screen, with the main action last. A `grow` button that
 * does not fit moves to a row of its own.
 */
export function ActionBar({ children }: PropsWithChildren): ReactElement {
  const { isShort } = useWindowLayout();
  const columnMargin = useColumnMargin();
  const paddingBottom = useBottomInset();
  return (
    <View
      className="border-t border-border bg-card"
      // The background extends past the Screen's column to the edges of the window.
      style={{ marginHorizontal: -columnMargin, paddingHorizontal: columnMargin, paddingBottom }}
    >
      <View className={`flex-row flex-wrap gap-2.5 px-gutter ${isShort ? 'py-1.5' : 'py-3'}`}>
        {children}
      </View>
    </View>
  );
}
