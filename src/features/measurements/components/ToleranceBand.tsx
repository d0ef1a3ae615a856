import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Measurement } from '../../../shared/domain/models';
import { getBandLayout } from '../domain/toleranceBand';

/** Plots the readings against the allowed zone. The cells carry the same for a screen reader. */
export function ToleranceBand({ measurement }: { measurement: Measurement }): ReactElement | null {
  const layout = getBandLayout(measurement);
  if (!layout) return null;
  return (
    <View aria-hidden className="h-4 overflow-hidden rounded-full bg-muted">
      <View
        className="absolute h-full bg-green-solid opacity-20"
        style={{ left: `${layout.zoneStart}%`, width: `${layout.zoneEnd - layout.zoneStart}%` }}
      />
      {layout.markers.map(({ position, isWithinLimits }, index) => (
        <View
          key={index}
          className={`absolute top-1 -ml-1 h-2 w-2 rounded-full ${isWithinLimits ? 'bg-green-solid' : 'bg-red-solid'}`}
          style={{ left: `${position}%` }}
        />
      ))}
    </View>
  );
}
