import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useWindowLayout } from '../layout/useWindowLayout';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import type { Choice } from '../sheets/ChoiceRow';
import { usePalette } from '../theme/themeContext';

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  choices: Choice<Value>[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
}

/** Two to four exclusive choices in a row, which wraps with large text. */
export function SegmentedControl<Value extends string | number>({
  label,
  choices,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const palette = usePalette();
  const { hasLargeText } = useWindowLayout();
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {choices.map(({ value, icon, tone = 'blue', label: choiceLabel }) => {
        const isSelected = value === selectedValue;
        const color = isSelected ? tone : 'muted-foreground';
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            className={`min-h-touch flex-row items-center justify-center gap-1 rounded-input border-[1.5px] ${hasLargeText ? 'max-w-full grow px-1.5' : 'flex-1 px-1'}`}
            style={{
              backgroundColor: palette[isSelected ? (`${tone}-fill` as const) : 'muted'],
              borderColor: palette[isSelected ? tone : 'muted'],
            }}
          >
            {icon && <Icon icon={icon} size={15} color={color} />}
            <Text variant="labelStrong" color={color} className="shrink text-center">
              {choiceLabel}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
