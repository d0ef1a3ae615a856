import { t } from 'i18next';

import { joinParts } from '../../../shared/domain/joinParts';
import type { RoadProject, WorkProcess } from '../../../shared/domain/models';

export const BRIEFING_TEXT_KEYS = ['method', 'qualityRequirements', 'safetyMeasures'] as const;

/** What a process hands to a new record. */
export type ProcessContent = Omit<WorkProcess, 'id' | 'projectId' | 'archived' | 'version'>;

export function canEditWorkProcesses({ role, archived }: RoadProject): boolean {
  return !archived && (role === 'admin' || role === 'supervisor');
}

/** `5 inspection points · 4 measured items` */
export function describeProcess({ checkpoints, measurements }: ProcessContent): string {
  return joinParts(
    t('workProcesses.checkpointCount', { count: checkpoints.length }),
    t('workProcesses.measurementCount', { count: measurements.length }),
  );
}
