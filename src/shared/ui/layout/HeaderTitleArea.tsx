import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Toast } from '../feedback/Toast';
import { useToastHost } from '../feedback/toastHosts';
import { usePalette } from '../theme/themeContext';
import type { ColorName } from '../theme/tokens';
import { useIsScreenFocused } from './useIsScreenFocused';

interface HeaderTitleAreaProps extends PropsWithChildren {
  /** The header's color, which hides the title behind a toast. */
  backgroundColor?: ColorName;
}

/**
 * The space between a header's buttons. A toast replaces the title here, and a long one makes the
 * header taller, so that it never covers a control.
 */
export function HeaderTitleArea({
  backgroundColor = 'background',
  children,
}: HeaderTitleAreaProps): ReactElement {
  const palette = usePalette();
  const message = useToastHost('screen', useIsScreenFocused());
  return (
    <View className="flex-1 flex-row">
      <View className="w-full justify-center">{children}</View>
      {message && (
        <Toast
          message={message}
          // The negative margin stacks it on the title, and the taller of the two sets the height.
          style={{ width: '100%', marginLeft: '-100%', backgroundColor: palette[backgroundColor] }}
        />
      )}
    </View>
  );
}
