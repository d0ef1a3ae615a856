import type { ReactElement } from 'react';

import { useWindowLayout } from '../layout/useWindowLayout';
import { Icon, type IconSource } from '../primitives/Icon';
import { Spinner } from '../primitives/Spinner';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import type { ColorName } from '../theme/tokens';

/** With large text on a phone, the label needs the icon's space. */
const MIN_SCALED_WIDTH_FOR_ICON = 300;

export type ButtonVariant = 'primary' | 'secondary' | 'destructive';

const VARIANTS: Record<ButtonVariant, { className: string; color: ColorName }> = {
  primary: { className: 'bg-primary', color: 'on-primary' },
  secondary: { className: 'border border-gray-solid bg-card', color: 'foreground' },
  destructive: { className: 'bg-red-fill', color: 'red' },
};

export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: IconSource;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isLoading = false,
  isDisabled = false,
  className = '',
}: ButtonProps): ReactElement {
  const { color, className: variantClassName } = VARIANTS[variant];
  const hasIcon = useWindowLayout().scaledWidth >= MIN_SCALED_WIDTH_FOR_ICON && icon !== undefined;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`min-h-button flex-row items-center justify-center gap-2 rounded-button px-4 py-2 ${variantClassName} ${isDisabled ? 'opacity-50' : ''} ${className}`}
    >
      {isLoading ? <Spinner color={color} /> : hasIcon && <Icon icon={icon} color={color} />}
      <Text variant="cardTitle" color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
