import type { UseQueryResult } from '@tanstack/react-query';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import type { WorkProcess } from '../../../shared/domain/models';
import type { WithOutboxState } from '../../../shared/infrastructure/outbox/applyQueuedWrites';
import { listWorkProcesses } from '../infrastructure/workProcessQueries';

export function useWorkProcesses(): UseQueryResult<WithOutboxState<WorkProcess>[]> {
  const project = useCurrentProject();
  return useLocalQuery(['workProcessList', project.id], database =>
    listWorkProcesses(database, project.id),
  );
}
