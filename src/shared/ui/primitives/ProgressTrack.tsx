import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette } from '../theme/themeContext';
import type { Tone } from '../theme/tokens';

interface ProgressTrackProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  tone?: Tone;
}

export function ProgressTrack({
  fraction,
  label,
  tone = 'blue',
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
      className="h-1.5 overflow-hidden rounded-full bg-border"
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percentage}%`, backgroundColor: palette[`${tone}-solid`] }}
      />
    </View>
  );
}
