import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { GAP } from '../theme/tokens';
import { useBottomInset } from './useBottomInset';

/** The row of buttons at the bottom of a screen, with the main action last. */
export function ActionBar({ children }: PropsWithChildren): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <View
      className="flex-row gap-2.5 border-t border-border bg-card px-gutter pt-3"
      style={{ paddingBottom: bottomInset + GAP }}
    >
      {children}
    </View>
  );
}
