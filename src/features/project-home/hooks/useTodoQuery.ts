import type { UseQueryResult } from '@tanstack/react-query';
import dayjs from 'dayjs';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import { useNow } from '../../../shared/application/useNow';
import { useWorkspace } from '../../../shared/application/workspaceContext';
import { getDownloadFraction } from '../../projects';
import type { TodoItem } from '../domain/todoItems';
import { hasWorkItems, listSetupSteps, type SetupStep } from '../infrastructure/setupQueries';
import { listTodoItems } from '../infrastructure/todoQueries';

export interface TodoData {
  items: TodoItem[];
  setupSteps: SetupStep[];
  /** True until the first sync ends, before which `items` may be incomplete. */
  isDownloading: boolean;
  hasWorkItems: boolean;
}

export function useTodoQuery(): UseQueryResult<TodoData> {
  const project = useCurrentProject();
  const { userId } = useWorkspace();
  // Rounded, so that Home, the To-do tab and its badge share one query.
  const nowMs = dayjs(useNow()).startOf('minute').valueOf();
  return useLocalQuery(
    ['todo', project, nowMs],
    database => {
      const isDownloading = getDownloadFraction(database, project) !== null;
      return {
        isDownloading,
        items: listTodoItems(database, project, userId, nowMs),
        // Part of a download would show finished steps as still to do.
        setupSteps: isDownloading ? [] : listSetupSteps(database, project),
        hasWorkItems: hasWorkItems(database, project.id),
      };
    },
    { shouldKeepPreviousData: true },
  );
}
