import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColumnMargin } from './useColumnMargin';

interface ScreenProps extends PropsWithChildren {
  /** For a viewer. An ActionBar and the kit's scroll views need the limited width. */
  isFullWidth?: boolean;
}

/** The root of every screen: background, safe areas and a readable width on tablets. */
export function Screen({ isFullWidth = false, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const columnMargin = useColumnMargin();
  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top,
        paddingLeft: isFullWidth ? insets.left : columnMargin,
        paddingRight: isFullWidth ? insets.right : columnMargin,
      }}
    >
      {children}
    </View>
  );
}
