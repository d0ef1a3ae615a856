import type { ReactElement } from 'react';

import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import type { ColorName } from '../theme/tokens';
import type { ButtonAction } from './Button';

interface TextButtonProps extends ButtonAction {
  color?: ColorName;
  isDisabled?: boolean;
  className?: string;
}

export function TextButton({
  label,
  onPress,
  icon,
  color = 'blue',
  isDisabled = false,
  className = '',
}: TextButtonProps): ReactElement {
  const contentColor = isDisabled ? 'muted-foreground' : color;
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`min-h-touch min-w-touch flex-row items-center justify-center gap-1.5 ${className}`}
    >
      {icon && <Icon icon={icon} size={16} color={contentColor} />}
      <Text variant="labelStrong" color={contentColor} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
