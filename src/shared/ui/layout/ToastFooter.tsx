import type { ReactElement } from 'react';

import { Toast } from '../feedback/Toast';
import { useToastHost } from '../feedback/toastHosts';
import { usePalette } from '../theme/themeContext';
import { GAP, GUTTER } from '../theme/tokens';
import { useIsScreenFocused } from './useIsScreenFocused';

/** Shows toasts below the content of a tab whose title is a button, which they must not cover. */
export function ToastFooter(): ReactElement | null {
  const palette = usePalette();
  const message = useToastHost('screen', useIsScreenFocused());
  if (!message) return null;
  return (
    <Toast
      message={message}
      style={{
        paddingHorizontal: GUTTER,
        paddingVertical: GAP,
        borderTopWidth: 1,
        borderTopColor: palette.border,
      }}
    />
  );
}
