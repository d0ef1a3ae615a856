import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../shared/ui';
import type { RouteLine } from '../domain/routeLines';
import { useLineSegments } from '../hooks/useLineSegments';
import type { DragHandlers } from './DragArea';
import { LaneStrip } from './LaneStrip';

/** Every unit in one strip, so that nothing urgent is hidden while only a few have a lane. */
export const OverviewLane = memo(function OverviewLane({
  line,
  ...dragHandlers
}: DragHandlers & { line: RouteLine }): ReactElement {
  const { t } = useTranslation();
  const segments = useLineSegments(line);
  const name = t('stakeMap.allUnits');
  return (
    <View className="mb-1.5 border-b border-border">
      <Text variant="labelStrong" className="self-start bg-card pr-1">
        {name}
      </Text>
      <LaneStrip line={line} name={name} segments={segments} {...dragHandlers} />
    </View>
  );
});
