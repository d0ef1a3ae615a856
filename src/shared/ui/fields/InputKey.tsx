import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconSource } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';

interface InputKeyProps {
  icon: IconSource;
  label: string;
  onPress: () => void;
}

/** A key at the trailing edge of a TextBox, for a character that the number pad lacks. */
export function InputKey({ icon, label, onPress }: InputKeyProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      className="-ml-2.5 -mr-3 h-touch w-touch items-center justify-center"
    >
      <View className="h-8 w-8 items-center justify-center rounded-lg bg-muted">
        <Icon icon={icon} size={16} color="gray" />
      </View>
    </Touchable>
  );
}
