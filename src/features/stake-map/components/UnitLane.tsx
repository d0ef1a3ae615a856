import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import { formatStake } from '../../../shared/domain/stakes';
import { Icon, Text, Touchable } from '../../../shared/ui';
import type { RouteLine } from '../domain/routeLines';
import { getSegmentRange, type StripSegment } from '../domain/stripSegments';
import { useWorkItemOpening } from '../hooks/useWorkItemOpening';
import { getUnitStrip } from '../infrastructure/stripQueries';
import { DragArea, type DragHandlers } from './DragArea';
import { Strip } from './Strip';

interface UnitLaneProps extends DragHandlers {
  line: RouteLine;
  unitId: string;
  name: string;
}

export const UnitLane = memo(function UnitLane({
  line,
  unitId,
  name,
  ...dragHandlers
}: UnitLaneProps): ReactElement {
  const { t } = useTranslation();
  const openWorkItem = useWorkItemOpening();
  const { data } = useLocalQuery(['unitStrip', line, unitId], database =>
    getUnitStrip(database, line, unitId),
  );
  const { segments = [], approvedCount = 0, itemCount = 0 } = data ?? {};

  const describeSegment = (segment: StripSegment): string[] => {
    const { fromMeters, toMeters } = getSegmentRange(segment, line);
    return segment.state
      ? [
          `${t(`stakeMap.states.${segment.state}`)} ${formatStake(fromMeters)} – ${formatStake(toMeters)}`,
        ]
      : [];
  };

  return (
    <View>
      <Touchable
        aria-label={t('stakeMap.laneLabel', { name, approvedCount, itemCount })}
        hitSlop={{ top: 8 }}
        onPress={() => openWorkItem(unitId)}
        className="min-h-6 flex-row items-center gap-1"
      >
        <Text variant="label" numberOfLines={1} className="flex-1">
          {name}
        </Text>
        {itemCount > 0 && (
          <Text variant="secondary">
            {t('stakeMap.approvedShare', { approvedCount, itemCount })}
          </Text>
        )}
        <Icon icon={ChevronRight} size={14} color="muted-foreground" />
      </Touchable>
      <DragArea {...dragHandlers}>
        <View
          accessible
          role="img"
          aria-label={[name, ...segments.flatMap(describeSegment)].join(', ')}
          className="pb-2.5 pt-1"
        >
          <Strip segments={segments} className="h-4" />
        </View>
      </DragArea>
    </View>
  );
});
