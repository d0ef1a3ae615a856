import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { PALETTES } from '../theme/tokens';
import { LOGO_MARKING_PATH, LOGO_ROAD_PATH } from './logoPaths';

export function Logo({ size }: { size: number }): ReactElement {
  const palette = PALETTES.light;
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={15} fill={palette.primary} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={LOGO_ROAD_PATH} stroke={palette['on-primary']} strokeWidth={13} />
        <Path d={LOGO_ROAD_PATH} stroke={palette.asphalt} strokeWidth={9.6} />
        <Path d={LOGO_MARKING_PATH} stroke={palette['road-marking']} strokeWidth={1.7} />
      </G>
    </Svg>
  );
}
