import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenProps extends PropsWithChildren {
  /** For a viewer. An ActionBar needs the limited width. */
  isFullWidth?: boolean;
}

/** The root of every screen: background, safe areas and a readable width on tablets. */
export function Screen({ isFullWidth = false, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View className={`w-full flex-1 self-center ${isFullWidth ? '' : 'max-w-content'}`}>
        {children}
      </View>
    </View>
  );
}
