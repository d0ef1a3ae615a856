import { Dimensions } from 'react-native';

import { MAX_FONT_SCALE } from '../src/shared/ui';
import { readPreviewSettings } from './previewSettings';

const SCALED_PROPERTIES = ['font-size', 'line-height'];

function getFontScale(): number {
  return readPreviewSettings().hasLargeText ? MAX_FONT_SCALE : 1;
}

/** Multiplies the style sheets' text sizes by `--font-scale`. A second call changes nothing. */
function makeTextSizesScalable(): void {
  const styles = [...document.styleSheets]
    .flatMap(sheet => [...sheet.cssRules])
    .flatMap(rule => (rule instanceof CSSStyleRule ? [rule.style] : []));
  for (const style of styles) {
    for (const property of SCALED_PROPERTIES) {
      const size = style.getPropertyValue(property);
      if (size.endsWith('px')) style.setProperty(property, `calc(${size} * var(--font-scale))`);
    }
  }
}

function applyFontScale(): void {
  const fontScale = getFontScale();
  if (fontScale === Dimensions.get('window').fontScale) return;
  document.documentElement.style.setProperty('--font-scale', String(fontScale));
  makeTextSizesScalable();
  visualViewport?.dispatchEvent(new Event('resize'));
}

/** Stands in for the system's text size, which react-native-web fixes at 1. */
export function simulateFontScale(): void {
  // Registered before the app's listeners, which then read the changed value.
  Dimensions.addEventListener('change', dimensions => {
    dimensions.window.fontScale = getFontScale();
  });
  window.addEventListener('storage', applyFontScale);
  applyFontScale();
}
