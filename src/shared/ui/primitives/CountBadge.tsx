import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

export function formatBadgeCount(count: number): string {
  return count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);
}

export function CountBadge({ count }: { count: number }): ReactElement {
  const isZero = count === 0;
  return (
    <View
      className={`min-w-[22px] items-center rounded-full border-2 border-card px-1 py-px ${isZero ? 'bg-muted' : 'bg-primary'}`}
    >
      <Text variant="captionStrong" color={isZero ? 'gray' : 'on-primary'}>
        {formatBadgeCount(count)}
      </Text>
    </View>
  );
}
