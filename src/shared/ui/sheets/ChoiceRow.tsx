import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconSource } from '../primitives/Icon';
import { IconTile } from '../primitives/IconTile';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import type { Tone } from '../theme/tokens';

export interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconSource;
  tone?: Tone;
}

interface ChoiceRowProps {
  choice: Choice<unknown>;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function ChoiceRow({
  choice,
  isSelected,
  onPress,
  role = 'radio',
}: ChoiceRowProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="min-h-button flex-row items-center gap-3 px-3.5 py-2.5 active:bg-muted"
    >
      {choice.icon && <IconTile icon={choice.icon} tone={choice.tone} />}
      <View className="flex-1">
        <Text variant="bodyMedium">{choice.label}</Text>
        {choice.description ? <Text variant="secondary">{choice.description}</Text> : null}
      </View>
      <ChoiceMark role={role} isSelected={isSelected} />
    </Touchable>
  );
}

export function ChoiceMark({
  isSelected,
  role = 'radio',
}: Pick<ChoiceRowProps, 'isSelected' | 'role'>): ReactElement {
  return (
    <View
      className={`h-6 w-6 items-center justify-center ${role === 'radio' ? 'rounded-full' : 'rounded-md'} ${isSelected ? 'bg-primary' : 'border-[1.5px] border-control-border'}`}
    >
      {isSelected && <Icon icon={Check} size={15} color="on-primary" />}
    </View>
  );
}
