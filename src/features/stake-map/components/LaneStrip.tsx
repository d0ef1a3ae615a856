import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatLineStake, type RouteLine } from '../domain/routeLines';
import { getSegmentRange, type StripSegment } from '../domain/stripSegments';
import { DragArea, type DragHandlers } from './DragArea';
import { Strip } from './Strip';

interface LaneStripProps extends DragHandlers {
  line: RouteLine;
  name: string;
  segments: StripSegment[];
}

/** A strip that moves the cursor. A screen reader hears each segment's state and stakes. */
export function LaneStrip({ line, name, segments, ...dragHandlers }: LaneStripProps): ReactElement {
  const { t } = useTranslation();
  const descriptions = segments.flatMap(segment => {
    if (!segment.state) return [];
    const { fromMeters, toMeters } = getSegmentRange(segment, line);
    return t('stakeMap.segmentLabel', {
      state: t(`stakeMap.states.${segment.state}`),
      stakeFrom: formatLineStake(line, fromMeters),
      stakeTo: formatLineStake(line, toMeters),
    });
  });
  return (
    <DragArea {...dragHandlers}>
      <View
        accessible
        role="img"
        aria-label={[name, ...descriptions].join(', ')}
        className="pb-2.5 pt-1"
      >
        <Strip segments={segments} className="h-4" />
      </View>
    </DragArea>
  );
}
