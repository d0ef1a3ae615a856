import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { Logo, Text, usePalette } from '../../../shared/ui';

const ROAD_PATH = 'M60 440C130 330 290 352 336 288C376 232 330 130 392 84C420 62 450 56 480 56';
const HEIGHT_FRACTION = 0.44;

function RoadIllustration(): ReactElement {
  const palette = usePalette();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 390 400" preserveAspectRatio="xMaxYMax meet">
      <G fill="none">
        <Path d={ROAD_PATH} stroke={palette['asphalt-light']} strokeWidth={84} />
        <Path
          d={ROAD_PATH}
          stroke={palette['road-marking']}
          strokeWidth={3}
          strokeDasharray="16 14"
        />
      </G>
    </Svg>
  );
}

export function SignInHero(): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <View className="justify-center" style={{ minHeight: height * HEIGHT_FRACTION }}>
      <View aria-hidden className="absolute inset-0">
        <RoadIllustration />
      </View>
      <View className="w-full max-w-md self-center px-6 pb-16 pt-6">
        <Logo size={60} />
        <Text variant="display" color="on-primary" className="mb-2 mt-5">
          Kilopost
        </Text>
        <Text variant="input" color="on-summary-muted" className="max-w-56">
          {t('auth.signIn.tagline')}
        </Text>
      </View>
    </View>
  );
}
