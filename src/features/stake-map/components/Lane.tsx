import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../shared/ui';
import { formatLineStake, type RouteLine } from '../domain/routeLines';
import { getSegmentRange, type StripSegment } from '../domain/stripSegments';
import { CursorMark } from './CursorMark';
import { DragArea, type DragHandlers } from './DragArea';
import { Strip } from './Strip';

interface LaneProps extends DragHandlers {
  line: RouteLine;
  name: string;
  segments: StripSegment[];
  counts?: { approvedCount: number; itemCount: number };
}

/** A named strip that moves the cursor. A screen reader hears each segment's state and stakes. */
export function Lane({ line, name, segments, counts, ...dragHandlers }: LaneProps): ReactElement {
  const { t } = useTranslation();
  const segmentLabels = segments.flatMap(segment => {
    if (!segment.state) return [];
    const { fromMeters, toMeters } = getSegmentRange(segment, line);
    return t('stakeMap.segmentLabel', {
      state: t(`stakeMap.states.${segment.state}`),
      stakeFrom: formatLineStake(line, fromMeters),
      stakeTo: formatLineStake(line, toMeters),
    });
  });
  const laneLabel = counts ? t('stakeMap.laneLabel', { name, ...counts }) : name;

  return (
    <DragArea {...dragHandlers}>
      <View
        accessible
        role="img"
        aria-label={[laneLabel, ...segmentLabels].join(', ')}
        className="gap-1.5 pb-2 pt-0.5"
      >
        <View className="flex-row items-center gap-2">
          <Text variant="label" numberOfLines={1} className="flex-1">
            {name}
          </Text>
          {counts && <Text variant="secondary">{t('stakeMap.approvedShare', counts)}</Text>}
        </View>
        <View>
          <Strip segments={segments} className="h-4" />
          <CursorMark className="-bottom-1 -top-1" />
        </View>
      </View>
    </DragArea>
  );
}
