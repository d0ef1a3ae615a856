import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, usePalette, useWindowLayout } from '../../../shared/ui';
import { STRIP_STATES } from '../domain/stripSegments';
import { STATE_COLORS } from './Strip';

/** In a narrow window it forms two columns, which leave the trailing corner to the floating button. */
export function RouteLegend(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { isNarrow } = useWindowLayout();
  return (
    <View className={`flex-row flex-wrap gap-1 ${isNarrow ? '' : 'justify-between'}`}>
      {STRIP_STATES.filter(state => state !== 'notStarted').map(state => (
        <View
          key={state}
          className={`flex-row items-center gap-1 ${isNarrow ? 'min-w-[42%]' : ''}`}
        >
          <View
            className="h-2 w-2 rounded-sm"
            style={{ backgroundColor: palette[STATE_COLORS[state]] }}
          />
          <Text variant="caption" color="muted-foreground">
            {t(`stakeMap.states.${state}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
