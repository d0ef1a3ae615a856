import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette } from '../theme/themeContext';
import type { Tone } from '../theme/tokens';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconSource;
}

/** A status label. For something that can be pressed, use Pill. */
export function Chip({ label, tone = 'gray', icon }: ChipProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1"
      style={{ backgroundColor: palette[`${tone}-fill`] }}
    >
      {icon && <Icon icon={icon} size={13} color={tone} />}
      <Text variant="captionStrong" color={tone} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
}
