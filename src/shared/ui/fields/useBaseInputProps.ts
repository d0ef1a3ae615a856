import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { useActiveColorScheme, usePalette } from '../theme/themeContext';
import { MAX_FONT_SCALE } from '../theme/tokens';

/** Returns the props that every TextInput shares, most of them for its keyboard. */
export function useBaseInputProps(returnKeyType: TextInputProps['returnKeyType']): TextInputProps {
  const { t } = useTranslation();
  const colorScheme = useActiveColorScheme();
  const palette = usePalette();
  return {
    returnKeyType,
    // In landscape, Android would replace the form with an editor that has no label and no InputKey.
    disableFullscreenUI: true,
    // Without it, the button above an iOS number pad is always in English.
    inputAccessoryViewButtonLabel: t(returnKeyType === 'next' ? 'common.next' : 'common.done'),
    keyboardAppearance: colorScheme,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    placeholderTextColor: palette['muted-foreground'],
  };
}
