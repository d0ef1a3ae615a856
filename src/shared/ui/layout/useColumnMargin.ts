import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH } from '../theme/tokens';

/** Returns the distance from either side of the window to a Screen's column of content. */
export function useColumnMargin(): number {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return Math.max((width - MAX_CONTENT_WIDTH) / 2, insets.left, insets.right);
}
