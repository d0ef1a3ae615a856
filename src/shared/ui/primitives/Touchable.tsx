import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role and a pressed state. */
export function Touchable({ className = '', ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable role="button" className={`active:opacity-60 ${className}`} {...pressableProps} />
  );
}
