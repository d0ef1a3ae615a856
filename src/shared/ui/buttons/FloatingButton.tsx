import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { useBottomInset } from '../layout/useBottomInset';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { usePalette } from '../theme/themeContext';
import { GUTTER } from '../theme/tokens';
import type { ButtonAction } from './Button';

/** The last child of a Screen. Set `hasFloatingButton` on the content so that it scrolls clear. */
export function FloatingButton({ label, onPress, icon = Plus }: ButtonAction): ReactElement {
  const palette = usePalette();
  const bottomInset = useBottomInset();
  return (
    <Touchable
      onPress={() => onPress()}
      className="absolute right-gutter min-h-14 flex-row items-center gap-2 rounded-full bg-primary pl-5 pr-6"
      style={{ bottom: bottomInset + GUTTER, boxShadow: `0 8px 20px ${palette.primary}59` }}
    >
      <Icon icon={icon} color="on-primary" />
      <Text variant="cardTitle" color="on-primary">
        {label}
      </Text>
    </Touchable>
  );
}
