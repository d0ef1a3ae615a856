import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../../shared/ui';
import type { RouteLine } from '../domain/routeLines';
import { useQueuedQuery } from '../hooks/useQueuedQuery';
import { useWorkItemOpening } from '../hooks/useWorkItemOpening';
import { getUnitStrip } from '../infrastructure/stripQueries';
import type { DragHandlers } from './DragArea';
import { Lane } from './Lane';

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
  const { data: strip } = useQueuedQuery(['unitStrip', line, unitId], database =>
    getUnitStrip(database, line, unitId),
  );
  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <Lane
          line={line}
          name={name}
          segments={strip?.segments ?? []}
          counts={strip}
          {...dragHandlers}
        />
      </View>
      <IconButton
        icon={ChevronRight}
        iconSize={18}
        color="muted-foreground"
        label={t('stakeMap.openUnit', { name })}
        onPress={() => openWorkItem(unitId)}
      />
    </View>
  );
});
