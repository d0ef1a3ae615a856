import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette } from '../theme/themeContext';
import type { ColorName } from '../theme/tokens';

export type IconSource = LucideIcon;

export interface IconProps {
  icon: IconSource;
  size?: number;
  color?: ColorName;
}

/** A decorative icon: the control or text beside it carries the meaning for a screen reader. */
export function Icon({ icon: Glyph, size = 20, color = 'foreground' }: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Glyph size={size} color={palette[color]} />
    </View>
  );
}
