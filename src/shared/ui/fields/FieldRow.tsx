import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { useWindowLayout } from '../layout/useWindowLayout';

interface FieldRowProps extends PropsWithChildren {
  /** Makes the first field 1.5 times as wide as each other one. */
  isFirstWider?: boolean;
}

/** Puts short fields side by side. With large text on a phone it stacks them. */
export function FieldRow({ isFirstWider = false, children }: FieldRowProps): ReactElement {
  const { hasLargeText, isNarrow } = useWindowLayout();
  const isStacked = hasLargeText && isNarrow;
  const getWidthClassName = (index: number): string =>
    isFirstWider && index === 0 ? 'flex-[1.5]' : 'flex-1';
  return (
    <View className={isStacked ? 'gap-4' : 'flex-row gap-2.5'}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} className={isStacked ? '' : getWidthClassName(index)}>
            {child}
          </View>
        ))}
    </View>
  );
}
