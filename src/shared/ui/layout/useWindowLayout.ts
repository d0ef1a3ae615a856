import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH, MAX_FONT_SCALE } from '../theme/tokens';

const MIN_LARGE_FONT_SCALE = 1.3;
const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 500;

interface WindowLayout {
  /** The factor by which text is enlarged, up to MAX_FONT_SCALE. */
  fontScale: number;
  /** A Screen's width divided by `fontScale`, to compare with a width measured at normal size. */
  scaledWidth: number;
  hasLargeText: boolean;
  /** True on a small phone, and on any phone with large text. */
  isNarrow: boolean;
  /** True on a phone in landscape, and on a small phone with large text. */
  isShort: boolean;
}

export function useWindowLayout(): WindowLayout {
  const dimensions = useWindowDimensions();
  const fontScale = Math.min(dimensions.fontScale, MAX_FONT_SCALE);
  const scaledWidth = Math.min(dimensions.width, MAX_CONTENT_WIDTH) / fontScale;
  return {
    fontScale,
    scaledWidth,
    hasLargeText: fontScale >= MIN_LARGE_FONT_SCALE,
    isNarrow: scaledWidth < MIN_REGULAR_WIDTH,
    isShort: dimensions.height / fontScale < MIN_REGULAR_HEIGHT,
  };
}
