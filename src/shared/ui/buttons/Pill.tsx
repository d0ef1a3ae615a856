import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { PropsWithChildren, ReactElement, Ref } from 'react';
import { ScrollView, View } from 'react-native';

import { useWindowLayout } from '../layout/useWindowLayout';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import type { ButtonAction } from './Button';

interface PillProps extends ButtonAction {
  isSelected?: boolean;
  /** Adds a chevron: the pill opens a sheet of options. */
  hasMenu?: boolean;
}

/** A filter or a section shortcut. */
export function Pill({
  label,
  onPress,
  icon,
  isSelected = false,
  hasMenu = false,
}: PillProps): ReactElement {
  const widthClassName = useWindowLayout().hasLargeText ? 'max-w-80' : 'max-w-56';
  const color = isSelected ? 'on-primary' : 'foreground';
  return (
    <Touchable
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress()}
      className="min-h-touch min-w-touch justify-center"
    >
      <View
        className={`min-h-9 flex-row items-center gap-1.5 rounded-full border px-3.5 py-1 ${widthClassName} ${isSelected ? 'border-primary bg-primary' : 'border-border bg-card'}`}
      >
        {icon && <Icon icon={icon} size={16} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {hasMenu && <Icon icon={ChevronDown} size={15} color={color} />}
      </View>
    </Touchable>
  );
}

/** Scrolls pills from edge to edge, so its parent has no horizontal padding. */
export function PillRow({
  children,
  ref,
}: PropsWithChildren<{ ref?: Ref<ScrollView> }>): ReactElement {
  return (
    <View>
      <ScrollView
        ref={ref}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-gutter pb-1"
      >
        {children}
      </ScrollView>
    </View>
  );
}
