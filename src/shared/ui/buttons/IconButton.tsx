import type { ReactElement } from 'react';

import { Icon, type IconSource } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';
import type { ColorName } from '../theme/tokens';

interface IconButtonProps {
  icon: IconSource;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  iconSize?: number;
  /** Gives it the height and border of a secondary Button, for use beside one. */
  isOutlined?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  iconSize = 22,
  isOutlined = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const shapeClassName = isOutlined
    ? 'h-button w-button rounded-button border border-gray-solid bg-card'
    : 'h-touch w-touch';
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`items-center justify-center ${shapeClassName} ${isDisabled ? 'opacity-40' : ''}`}
    >
      <Icon icon={icon} size={iconSize} color={color} />
    </Touchable>
  );
}
