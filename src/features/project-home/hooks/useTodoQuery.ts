import type { UseQueryResult } from '@tanstack/react-query';
import dayjs from 'dayjs';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import { useNow } from '../../../shared/application/useNow';
import { useWorkspace } from '../../../shared/application/workspaceContext';
import type { TodoItem } from '../domain/todoItems';
import { getDownloadFraction } from '../infrastructure/downloadProgress';
import { listSetupSteps, type SetupStep } from '../infrastructure/setupQueries';
import { listTodoItems } from '../infrastructure/todoQueries';

export interface TodoData {
  items: TodoItem[];
  setupSteps: SetupStep[];
  /** True until the first sync ends, before which `items` may be incomplete. */
  isDownloading: boolean;
}

export function useTodoQuery(): UseQueryResult<TodoData> {
  const project = useCurrentProject();
  const { userId } = useWorkspace();
  // Rounded, so that Home, the To-do tab and its badge share one query.
  const nowMs = dayjs(useNow()).startOf('minute').valueOf();
  return useLocalQuery(
    ['todo', project, nowMs],
    database => ({
      items: listTodoItems(database, project, userId, nowMs),
      setupSteps: listSetupSteps(database, project),
      isDownloading: getDownloadFraction(database, project) !== null,
    }),
    { shouldKeepPreviousData: true },
  );
}
