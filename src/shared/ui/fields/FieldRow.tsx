import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { useWindowLayout } from '../layout/useWindowLayout';

/** Puts short fields side by side at equal widths. With large text on a phone it stacks them. */
export function FieldRow({ children }: PropsWithChildren): ReactElement {
  const { hasLargeText, isNarrow } = useWindowLayout();
  const isStacked = hasLargeText && isNarrow;
  return (
    <View className={isStacked ? 'gap-4' : 'flex-row gap-2.5'}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View key={child.key} className={isStacked ? '' : 'flex-1'}>
            {child}
          </View>
        ))}
    </View>
  );
}
