import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useWindowLayout } from '../layout/useWindowLayout';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;
const LINE_HEIGHT = 16;

export function formatBadgeCount(count: number): string {
  return count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);
}

export function CountBadge({ count }: { count: number }): ReactElement {
  const { fontScale } = useWindowLayout();
  const isZero = count === 0;
  return (
    <View
      className={`rounded-full border-2 border-card p-px ${isZero ? 'bg-muted' : 'bg-primary'}`}
    >
      <Text
        variant="captionStrong"
        color={isZero ? 'gray' : 'on-primary'}
        className="px-[3px] text-center"
        // One digit makes a circle at any text size.
        style={{ minWidth: LINE_HEIGHT * fontScale }}
      >
        {formatBadgeCount(count)}
      </Text>
    </View>
  );
}
