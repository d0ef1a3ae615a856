import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, type ButtonAction, type ButtonVariant } from '../buttons/Button';
import { TextButton } from '../buttons/TextButton';
import type { IconSource } from '../primitives/Icon';
import { IconTile } from '../primitives/IconTile';
import { Text } from '../primitives/Text';
import { usePalette } from '../theme/themeContext';
import type { Tone } from '../theme/tokens';

const HALO_ALPHA_HEX = '73';

interface EmptyViewProps {
  icon: IconSource;
  tone?: Tone;
  title: string;
  hint: string;
  action?: ButtonAction & { variant?: ButtonVariant };
  secondaryAction?: ButtonAction;
}

/** Fills the space of absent content: an empty list, no match, no permission or an error. */
export function EmptyView({
  icon,
  tone = 'blue',
  title,
  hint,
  action,
  secondaryAction,
}: EmptyViewProps): ReactElement {
  const palette = usePalette();
  return (
    <View className="grow items-center justify-center px-8 pb-16 pt-8">
      <View
        className="mb-5 h-36 w-36 items-center justify-center rounded-full"
        style={{ backgroundColor: palette[`${tone}-fill`] + HALO_ALPHA_HEX }}
      >
        <IconTile icon={icon} tone={tone} shape="hero" />
      </View>
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      <Text color="muted-foreground" className="mt-1.5 max-w-80 text-center">
        {hint}
      </Text>
      {action && <Button {...action} className="mt-5 min-w-36" />}
      {secondaryAction && <TextButton {...secondaryAction} className="mt-2" />}
    </View>
  );
}
