import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../shared/ui';
import { getSteppedFraction } from '../domain/routeCursor';
import { formatLineStake, type RouteLine } from '../domain/routeLines';
import { getFraction } from '../domain/stripSegments';
import { CursorMark } from './CursorMark';
import { DragArea, type DragHandlers } from './DragArea';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface CursorSliderProps extends DragHandlers {
  line: RouteLine;
  meters: number;
}

/** The cursor's handle, which shows its stake, on a track. */
export function CursorSlider({ line, meters, ...dragHandlers }: CursorSliderProps): ReactElement {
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
        <View className="absolute inset-x-0 top-1/2 -mt-0.5 h-1 rounded-full bg-border" />
        <CursorMark className="bottom-1 top-1/2" />
        <View className="-mx-2.5 flex-row">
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
