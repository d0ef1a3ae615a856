import type { Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { PALETTES, SANS_FONT_FAMILY, useActiveColorScheme } from '../../shared/ui';

const FONTS: Theme['fonts'] = {
  regular: { fontFamily: SANS_FONT_FAMILY, fontWeight: '400' },
  medium: { fontFamily: SANS_FONT_FAMILY, fontWeight: '500' },
  bold: { fontFamily: SANS_FONT_FAMILY, fontWeight: '600' },
  heavy: { fontFamily: SANS_FONT_FAMILY, fontWeight: '700' },
};

export function useNavigationTheme(): Theme {
  const colorScheme = useActiveColorScheme();
  return useMemo(() => {
    const { background, blue, border, card, foreground, primary } = PALETTES[colorScheme];
    return {
      dark: colorScheme === 'dark',
      colors: { background, border, card, primary: blue, text: foreground, notification: primary },
      fonts: FONTS,
    };
  }, [colorScheme]);
}
