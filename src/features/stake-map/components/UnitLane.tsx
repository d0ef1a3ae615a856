import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import { Icon, Text, Touchable } from '../../../shared/ui';
import type { RouteLine } from '../domain/routeLines';
import { useWorkItemOpening } from '../hooks/useWorkItemOpening';
import { getUnitStrip } from '../infrastructure/stripQueries';
import type { DragHandlers } from './DragArea';
import { LaneStrip } from './LaneStrip';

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

  return (
    <View>
      <Touchable
        aria-label={t('stakeMap.laneLabel', { name, approvedCount, itemCount })}
        hitSlop={{ top: 8 }}
        onPress={() => openWorkItem(unitId)}
        className="min-h-6 flex-row items-center gap-1"
      >
        <Text variant="label" numberOfLines={1} className="mr-auto shrink bg-card pr-1">
          {name}
        </Text>
        {itemCount > 0 && (
          <Text variant="secondary" className="shrink-0 bg-card">
            {t('stakeMap.approvedShare', { approvedCount, itemCount })}
          </Text>
        )}
        <Icon icon={ChevronRight} size={14} color="muted-foreground" />
      </Touchable>
      <LaneStrip line={line} name={name} segments={segments} {...dragHandlers} />
    </View>
  );
});
