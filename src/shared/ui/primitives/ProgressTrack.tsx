import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette } from '../theme/themeContext';
import type { ColorName, Tone } from '../theme/tokens';

interface ProgressTrackProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  tone?: Tone;
  trackColor?: ColorName;
}

export function ProgressTrack({
  fraction,
  label,
  tone = 'blue',
  trackColor = 'border',
}: ProgressTrackProps): ReactElement {
  const palette = usePalette();
  const percentage = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="h-1.5 overflow-hidden rounded-full"
      style={{ backgroundColor: palette[trackColor] }}
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percentage}%`, backgroundColor: palette[`${tone}-solid`] }}
      />
    </View>
  );
}
