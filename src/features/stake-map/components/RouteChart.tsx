import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Text, TextButton, usePalette } from '../../../shared/ui';
import { getDraggedCursor, type RouteCursor } from '../domain/routeCursor';
import { type RouteLine, type RouteUnit, selectNearestUnits } from '../domain/routeLines';
import { getFraction, STRIP_STATES } from '../domain/stripSegments';
import { CursorRuler } from './CursorRuler';
import type { DragHandlers } from './DragArea';
import { OverviewLane } from './OverviewLane';
import { STATE_COLORS } from './Strip';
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

function Legend(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View className="flex-row flex-wrap justify-between gap-x-2 gap-y-1">
      {STRIP_STATES.filter(state => state !== 'notStarted').map(state => (
        <View key={state} className="flex-row items-center gap-1">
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
    <Card className="gap-1.5">
      <View className="-mt-2">
        {/* Drawn first, so that it covers no name and no point structure. */}
        <View
          className="pointer-events-none absolute bottom-1.5 top-8 -ml-px w-0.5 rounded-full bg-foreground"
          style={{ left: `${getFraction(meters, line) * 100}%` }}
        />
        <CursorRuler line={line} meters={meters} {...dragHandlers} />
        {canCollapse && <OverviewLane line={line} {...dragHandlers} />}
        {visibleUnits.map(({ id, name }) => (
          <UnitLane key={id} line={line} unitId={id} name={name} {...dragHandlers} />
        ))}
      </View>
      <Legend />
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
