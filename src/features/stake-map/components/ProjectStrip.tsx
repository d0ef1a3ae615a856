import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { RoadProject } from '../../../shared/domain/models';
import { Text } from '../../../shared/ui';
import { getMainLine } from '../domain/routeLines';
import { useLineSegments } from '../hooks/useLineSegments';
import { Strip } from './Strip';

interface ProjectStripProps {
  project: RoadProject;
  /** True on Home's dark summary card. */
  isOnSummary?: boolean;
}

/** The whole main line as one small strip. */
export function ProjectStrip({ project, isOnSummary = false }: ProjectStripProps): ReactElement {
  const segments = useLineSegments(getMainLine(project));
  const color = isOnSummary ? 'on-summary-muted' : 'muted-foreground';
  return (
    <View className="gap-1">
      <Strip
        segments={segments}
        notStartedColor={isOnSummary ? 'summary-track' : undefined}
        className="h-3"
      />
      <View className="flex-row justify-between">
        <Text variant="mono" color={color}>
          {project.startStake}
        </Text>
        <Text variant="mono" color={color}>
          {project.endStake}
        </Text>
      </View>
    </View>
  );
}
