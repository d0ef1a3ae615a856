import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getInitials } from '../../domain/names';
import { usePalette } from '../theme/themeContext';
import type { Tone } from '../theme/tokens';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  tone?: Tone;
  isLarge?: boolean;
}

export function Avatar({ name, tone = 'blue', isLarge = false }: AvatarProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${isLarge ? 'h-14 w-14' : 'h-10 w-10'}`}
      style={{ backgroundColor: palette[`${tone}-fill`] }}
    >
      <Text variant={isLarge ? 'heading' : 'labelStrong'} color={tone} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
