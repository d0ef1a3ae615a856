import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, TextButton } from '../../../shared/ui';
import { getDraggedCursor, type RouteCursor } from '../domain/routeCursor';
import { type RouteLine, type RouteUnit, selectNearestUnits } from '../domain/routeLines';
import { getFraction } from '../domain/stripSegments';
import { CursorFractionContext } from './CursorMark';
import { CursorSlider } from './CursorSlider';
import type { DragHandlers } from './DragArea';
import { EndStakes } from './EndStakes';
import { OverviewLane } from './OverviewLane';
import { RouteLegend } from './RouteLegend';
import { UnitLane } from './UnitLane';

/** More units than this collapse to an overview and the few that are nearest to the cursor. */
const MAX_UNCOLLAPSED_UNIT_COUNT = 6;
const NEAREST_UNIT_COUNT = 4;

interface RouteChartProps {
  line: RouteLine;
  units: RouteUnit[];
  cursor: RouteCursor;
  onCursorChange: (cursor: RouteCursor) => void;
}

export function RouteChart({ line, units, cursor, onCursorChange }: RouteChartProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  // Only the cursor follows the finger. The lists below are read once, when it lifts.
  const [draggedMeters, setDraggedMeters] = useState<number | null>(null);
  const meters = draggedMeters ?? cursor.meters;
  const canCollapse = units.length > MAX_UNCOLLAPSED_UNIT_COUNT;
  const visibleUnits =
    canCollapse && !isExpanded
      ? selectNearestUnits(units, cursor.meters, NEAREST_UNIT_COUNT)
      : units;
  const dragHandlers = useMemo<DragHandlers>(
    () => ({
      onDrag: fraction => setDraggedMeters(getDraggedCursor(fraction, line).meters),
      onDrop: fraction => {
        setDraggedMeters(null);
        onCursorChange(getDraggedCursor(fraction, line));
      },
    }),
    [line, onCursorChange],
  );

  return (
    <Card className="gap-2">
      <CursorFractionContext value={getFraction(meters, line)}>
        <View className="-mr-4 -mt-2.5">
          <View className="mr-touch">
            <CursorSlider line={line} meters={meters} {...dragHandlers} />
          </View>
          {canCollapse && <OverviewLane line={line} {...dragHandlers} />}
          {visibleUnits.map(({ id, name }) => (
            <UnitLane key={id} line={line} unitId={id} name={name} {...dragHandlers} />
          ))}
          <View className="mr-touch">
            <EndStakes line={line} />
          </View>
        </View>
      </CursorFractionContext>
      <RouteLegend />
      {canCollapse && (
        <TextButton
          label={
            isExpanded
              ? t('stakeMap.showFewerUnits')
              : t('stakeMap.showAllUnits', { count: units.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
          className="-mb-3"
        />
      )}
    </Card>
  );
}
