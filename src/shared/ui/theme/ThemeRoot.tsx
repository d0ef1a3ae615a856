import { vars } from 'nativewind';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useActiveColorScheme } from './themeContext';
import { PALETTES } from './tokens';

const COLOR_VARIABLES = { light: vars(PALETTES.light), dark: vars(PALETTES.dark) };

/** Defines the color variables of the class names. The app and each Modal have one at their root. */
export function ThemeRoot({ children }: PropsWithChildren): ReactElement {
  const colorScheme = useActiveColorScheme();
  return (
    <View className="flex-1" style={COLOR_VARIABLES[colorScheme]}>
      {children}
    </View>
  );
}
