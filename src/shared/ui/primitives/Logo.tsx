import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { PALETTES } from '../theme/tokens';

const ROAD_PATH = 'M16 32l11 11 21-22';
const MARKING_PATH = 'M17 33l3 3M24.8 40.8l2.2 2.2 2.1-2.2M33.5 36.2l3.4-3.6M41.5 27.8l3.8-4';

export function Logo({ size }: { size: number }): ReactElement {
  const palette = PALETTES.light;
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={15} fill={palette.primary} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={ROAD_PATH} stroke={palette['on-primary']} strokeWidth={13} />
        <Path d={ROAD_PATH} stroke={palette.asphalt} strokeWidth={9.6} />
        <Path d={MARKING_PATH} stroke={palette['road-marking']} strokeWidth={1.7} />
      </G>
    </Svg>
  );
}
