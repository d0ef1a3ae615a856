import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { RoadProject } from '../../../shared/domain/models';
import { getMainLine } from '../domain/routeLines';
import { useLineSegments } from '../hooks/useLineSegments';
import { EndStakes } from './EndStakes';
import { Strip } from './Strip';

interface ProjectStripProps {
  project: RoadProject;
  /** True on Home's dark summary card. */
  isOnSummary?: boolean;
}

/** The whole main line as one small strip. */
export function ProjectStrip({ project, isOnSummary = false }: ProjectStripProps): ReactElement {
  const line = getMainLine(project);
  const segments = useLineSegments(line);
  return (
    <View className="gap-1">
      <Strip
        segments={segments}
        notStartedColor={isOnSummary ? 'summary-track' : undefined}
        className="h-3"
      />
      <EndStakes line={line} color={isOnSummary ? 'on-summary-muted' : undefined} />
    </View>
  );
}
