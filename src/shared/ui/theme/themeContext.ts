import { createContext, useContext } from 'react';

import { type ColorScheme, type Palette, PALETTES } from './tokens';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useActiveColorScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

/** Returns the colors of the active scheme, for props that take no class name. */
export function usePalette(): Palette {
  return PALETTES[useActiveColorScheme()];
}
