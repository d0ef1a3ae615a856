import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette } from '../theme/themeContext';
import type { Tone } from '../theme/tokens';
import { Icon, type IconSource } from './Icon';

const SHAPES = {
  square: { className: 'h-10 w-10 rounded-input', iconSize: 20 },
  circle: { className: 'h-8 w-8 rounded-full', iconSize: 16 },
};

interface IconTileProps {
  icon: IconSource;
  tone?: Tone;
  shape?: keyof typeof SHAPES;
}

export function IconTile({ icon, tone = 'blue', shape = 'square' }: IconTileProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      className={`items-center justify-center ${SHAPES[shape].className}`}
      style={{ backgroundColor: palette[`${tone}-fill`] }}
    >
      <Icon icon={icon} size={SHAPES[shape].iconSize} color={tone} />
    </View>
  );
}
