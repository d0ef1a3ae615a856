import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useWindowLayout } from '../../../shared/ui';

export const STEP_COLUMN_CLASS_NAME = 'min-h-touch flex-1 items-center justify-center';

/** A label beside the three step columns, or above them where large text would split its words. */
export function MatrixColumns({
  label,
  children,
}: PropsWithChildren<{ label: ReactNode }>): ReactElement {
  const { hasLargeText, isNarrow } = useWindowLayout();
  if (hasLargeText) {
    return (
      <View className="pb-2">
        {label}
        <View className="flex-row">{children}</View>
      </View>
    );
  }
  return (
    <View className="min-h-button flex-row pr-1">
      <View className="flex-1 justify-center">{label}</View>
      <View className={`flex-row ${isNarrow ? 'w-36' : 'w-40'}`}>{children}</View>
    </View>
  );
}
