import type { UseQueryResult } from '@tanstack/react-query';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import type { WorkProcess } from '../../../shared/domain/models';
import type { WithOutboxState } from '../../../shared/infrastructure/outbox/applyQueuedWrites';
import { isProcessNameInUse, listWorkProcesses } from '../infrastructure/workProcessQueries';

interface WorkProcessDetails {
  /** Null for a process that is new or was deleted. */
  process: WithOutboxState<WorkProcess> | null;
  isInUse: boolean;
  otherNames: string[];
}

export function useWorkProcess(id: string): UseQueryResult<WorkProcessDetails> {
  const project = useCurrentProject();
  return useLocalQuery(['workProcessDetails', project.id, id], database => {
    const processes = listWorkProcesses(database, project.id);
    const process = processes.find(candidate => candidate.id === id) ?? null;
    return {
      process,
      isInUse: process !== null && isProcessNameInUse(database, project.id, process.name),
      otherNames: processes.filter(other => other !== process).map(other => other.name),
    };
  });
}
