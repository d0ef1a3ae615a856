import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { useBottomInset } from '../layout/useBottomInset';
import { useColumnMargin } from '../layout/useColumnMargin';
import { useWindowLayout } from '../layout/useWindowLayout';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { usePalette } from '../theme/themeContext';
import { GUTTER } from '../theme/tokens';
import type { ButtonAction } from './Button';

/**
 * The last child of a Screen. Set `hasFloatingButton` on the content so that it scrolls clear.
 * In a narrow or short window it shows only its icon.
 */
export function FloatingButton({ label, onPress, icon = Plus }: ButtonAction): ReactElement {
  const palette = usePalette();
  const { isNarrow, isShort } = useWindowLayout();
  const isExtended = !isNarrow && !isShort;
  const bottom = useBottomInset() + GUTTER;
  const right = useColumnMargin() + GUTTER;
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      className={`absolute h-14 min-w-14 flex-row items-center justify-center gap-2 rounded-full bg-primary ${isExtended ? 'pl-5 pr-6' : ''}`}
      style={{ bottom, right, boxShadow: `0 8px 20px ${palette.primary}59` }}
    >
      <Icon icon={icon} size={isExtended ? 20 : 24} color="on-primary" />
      {isExtended && (
        <Text variant="cardTitle" color="on-primary">
          {label}
        </Text>
      )}
    </Touchable>
  );
}
