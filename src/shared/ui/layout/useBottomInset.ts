import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '../theme/tokens';

const FLOATING_BUTTON_CLEARANCE = 72;

/** Returns the height of the home indicator, or 0 above a tab bar, which already covers it. */
export function useBottomInset(): number {
  const isInsideTab = useContext(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  return isInsideTab ? 0 : insets.bottom;
}

export function useScrollBottomPadding(hasFloatingButton: boolean): number {
  return useBottomInset() + GUTTER + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : 0);
}
