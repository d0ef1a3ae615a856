import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon, type IconSource } from '../primitives/Icon';
import { usePalette } from '../theme/themeContext';
import type { Tone } from '../theme/tokens';

const SIZE = 144;
const CENTER = SIZE / 2;
const ISLAND_RADIUS = 44;
const MARKING_RADIUS = (CENTER + ISLAND_RADIUS) / 2;
const DASH_COUNT = 16;
const DASH_LENGTH = (Math.PI * MARKING_RADIUS) / DASH_COUNT;

/** An icon on the central island of a roundabout. */
export function EmptyIllustration({ icon, tone }: { icon: IconSource; tone: Tone }): ReactElement {
  const palette = usePalette();
  // In the light scheme, the gray fill is nearly the color of the background.
  const roadColor = tone === 'gray' ? palette.border : palette[`${tone}-fill`];
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: SIZE, height: SIZE }}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle cx={CENTER} cy={CENTER} r={CENTER} fill={roadColor} />
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={MARKING_RADIUS}
          fill="none"
          stroke={palette[tone]}
          strokeOpacity={0.35}
          strokeWidth={2}
          strokeLinecap="round"
          strokeDasharray={[DASH_LENGTH, DASH_LENGTH]}
        />
        <Circle cx={CENTER} cy={CENTER} r={ISLAND_RADIUS} fill={palette.card} />
      </Svg>
      <Icon icon={icon} size={40} color={tone} />
    </View>
  );
}
