import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RouteLine } from '../domain/routeLines';
import { useLineSegments } from '../hooks/useLineSegments';
import type { DragHandlers } from './DragArea';
import { Lane } from './Lane';

/** Every unit in one strip, so that nothing urgent is hidden while only a few have a lane. */
export const OverviewLane = memo(function OverviewLane({
  line,
  ...dragHandlers
}: DragHandlers & { line: RouteLine }): ReactElement {
  const { t } = useTranslation();
  const segments = useLineSegments(line);
  return (
    <View className="mb-2 mr-touch border-b border-border pb-1.5">
      <Lane line={line} name={t('stakeMap.allUnits')} segments={segments} {...dragHandlers} />
    </View>
  );
});
