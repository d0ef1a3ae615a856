import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import { useNow } from '../../../shared/application/useNow';
import { useWorkspace } from '../../../shared/application/workspaceContext';
import type { RoadProject } from '../../../shared/domain/models';
import type { WithOutboxState } from '../../../shared/infrastructure/outbox/applyQueuedWrites';
import { getDownloadFraction, listProjects } from '../../projects';
import { listTodoItems } from '../infrastructure/todoQueries';

export interface ProjectEntry {
  project: WithOutboxState<RoadProject>;
  todoCount: number;
  isDownloading: boolean;
}

/** The project with the most waiting for the user comes first. */
export function useProjectEntries(): UseQueryResult<ProjectEntry[]> {
  const { userId } = useWorkspace();
  const nowMs = useNow();
  return useLocalQuery(
    ['projectEntries', nowMs],
    database =>
      listProjects(database)
        .map(project => ({
          project,
          todoCount: listTodoItems(database, project, userId, nowMs).length,
          isDownloading: getDownloadFraction(database, project) !== null,
        }))
        .sort((first, second) => second.todoCount - first.todoCount),
    { shouldKeepPreviousData: true },
  );
}
