import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, usePalette } from '../../../shared/ui';
import { CELL_COUNT, type StripSegment, type StripState } from '../domain/stripSegments';

export const STATE_COLORS: Record<StripState, ColorName> = {
  notStarted: 'gray-solid',
  approved: 'green-solid',
  inReview: 'blue-solid',
  returned: 'amber-solid',
  instruction: 'red-solid',
};

interface StripProps {
  segments: StripSegment[];
  notStartedColor?: ColorName;
  className: string;
}

export function Strip({
  segments,
  notStartedColor = STATE_COLORS.notStarted,
  className,
}: StripProps): ReactElement {
  const palette = usePalette();
  const colors = { ...STATE_COLORS, notStarted: notStartedColor };
  return (
    <View className={`flex-row ${className}`}>
      <View
        className="absolute inset-x-0 top-1/2 h-px"
        style={{ backgroundColor: palette[notStartedColor] }}
      />
      {segments.map(({ firstCellIndex, cellCount, state }) => (
        <View
          key={firstCellIndex}
          className="pr-px"
          style={{ width: `${(cellCount * 100) / CELL_COUNT}%` }}
        >
          {state && (
            <View className="flex-1 rounded" style={{ backgroundColor: palette[colors[state]] }} />
          )}
        </View>
      ))}
    </View>
  );
}
