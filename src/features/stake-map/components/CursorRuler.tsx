import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../shared/ui';
import { getSteppedFraction } from '../domain/routeCursor';
import { formatLineStake, type RouteLine } from '../domain/routeLines';
import { getFraction } from '../domain/stripSegments';
import { DragArea, type DragHandlers } from './DragArea';

/** Within this fraction of an end, the handle would cover that end's stake. */
const END_LABEL_CLEARANCE = 0.32;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface CursorRulerProps extends DragHandlers {
  line: RouteLine;
  meters: number;
}

/** The line's end stakes, with the cursor's handle between them. */
export function CursorRuler({ line, meters, ...dragHandlers }: CursorRulerProps): ReactElement {
  const { t } = useTranslation();
  const fraction = getFraction(meters, line);
  const stake = formatLineStake(line, meters);
  return (
    <DragArea {...dragHandlers}>
      <View
        accessible
        role="slider"
        aria-label={t('stakeMap.cursor')}
        aria-valuemin={line.fromMeters}
        aria-valuemax={line.toMeters}
        aria-valuenow={meters}
        aria-valuetext={stake}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          dragHandlers.onDrop(
            getSteppedFraction(meters, nativeEvent.actionName === 'increment' ? 1 : -1, line),
          )
        }
        className="min-h-touch justify-center"
      >
        <View className="absolute inset-0 flex-row items-center justify-between">
          <Text variant="mono">
            {fraction > END_LABEL_CLEARANCE && formatLineStake(line, line.fromMeters)}
          </Text>
          <Text variant="mono">
            {fraction < 1 - END_LABEL_CLEARANCE && formatLineStake(line, line.toMeters)}
          </Text>
        </View>
        <View className="-mx-3 flex-row">
          <View style={{ flexGrow: fraction }} />
          <View className="rounded-full bg-foreground px-3 py-1">
            <Text variant="mono" color="background">
              {stake}
            </Text>
          </View>
          <View style={{ flexGrow: 1 - fraction }} />
        </View>
      </View>
    </DragArea>
  );
}
