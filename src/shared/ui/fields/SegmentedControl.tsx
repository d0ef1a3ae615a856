import type { ReactElement } from 'react';
import { View } from 'react-native';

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

/** Two to four exclusive choices in a row. */
export function SegmentedControl<Value extends string | number>({
  label,
  choices,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={label} className="flex-row gap-2">
      {choices.map(({ value, icon, tone = 'blue', label: choiceLabel }) => {
        const isSelected = value === selectedValue;
        const color = isSelected ? tone : 'muted-foreground';
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            className="min-h-touch flex-1 flex-row items-center justify-center gap-1 rounded-input border-[1.5px] px-1"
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
