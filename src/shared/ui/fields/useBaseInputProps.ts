import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { useActiveColorScheme, usePalette } from '../theme/themeContext';
import { MAX_FONT_SCALE } from '../theme/tokens';

/** Returns the props that make a TextInput and its keyboard follow the app's scheme and language. */
export function useBaseInputProps(returnKeyType: TextInputProps['returnKeyType']): TextInputProps {
  const { t } = useTranslation();
  const colorScheme = useActiveColorScheme();
  const palette = usePalette();
  return {
    returnKeyType,
    // Without it, the button above an iOS number pad is always in English.
    inputAccessoryViewButtonLabel: t(returnKeyType === 'next' ? 'common.next' : 'common.done'),
    keyboardAppearance: colorScheme,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    placeholderTextColor: palette['muted-foreground'],
  };
}
