import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { RoadProject } from '../../../shared/domain/models';
import { Text } from '../../../shared/ui';

interface ProjectStripProps {
  project: RoadProject;
  /** True on Home's dark summary card. */
  isOnSummary?: boolean;
}

export function ProjectStrip({ project, isOnSummary = false }: ProjectStripProps): ReactElement {
  const color = isOnSummary ? 'on-summary-muted' : 'muted-foreground';
  return (
    <View className="gap-1">
      <View className={`h-2.5 rounded ${isOnSummary ? 'bg-summary-track' : 'bg-border'}`} />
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
