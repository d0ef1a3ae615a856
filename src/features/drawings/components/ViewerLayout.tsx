import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { ActionBar, Screen, useBottomInset, useColumnMargin } from '../../../shared/ui';

interface ViewerLayoutProps extends PropsWithChildren {
  header: ReactElement;
  actions: ReactElement;
}

/**
 * In landscape the header and actions move to a side panel, and the drawing gets the full height.
 * `children` keep their position in the tree, so rotating the phone keeps the open page.
 */
export function ViewerLayout({ header, actions, children }: ViewerLayoutProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const bottomInset = useBottomInset();
  const columnMargin = useColumnMargin();
  const isLandscape = width > height;
  return (
    <Screen isFullWidth={isLandscape}>
      <View
        className={`flex-1 ${isLandscape ? 'flex-row' : ''}`}
        style={{ paddingBottom: isLandscape ? bottomInset : 0 }}
      >
        {isLandscape ? (
          <View className="w-72">
            <ScrollView>
              {header}
              <View className="gap-2.5 px-gutter py-3">{actions}</View>
            </ScrollView>
          </View>
        ) : (
          header
        )}
        <View className="flex-1" style={{ marginHorizontal: isLandscape ? 0 : -columnMargin }}>
          {children}
        </View>
      </View>
      {!isLandscape && <ActionBar>{actions}</ActionBar>}
    </Screen>
  );
}
