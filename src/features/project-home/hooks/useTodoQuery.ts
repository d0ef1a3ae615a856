import type { UseQueryResult } from '@tanstack/react-query';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import { useNow } from '../../../shared/application/useNow';
import { useWorkspace } from '../../../shared/application/workspaceContext';
import type { TodoItem } from '../domain/todoItems';
import { listSetupSteps, type SetupStep } from '../infrastructure/setupQueries';
import { listTodoItems } from '../infrastructure/todoQueries';

export interface TodoData {
  items: TodoItem[];
  setupSteps: SetupStep[];
}

export function useTodoQuery(): UseQueryResult<TodoData> {
  const project = useCurrentProject();
  const { userId } = useWorkspace();
  const nowMs = useNow();
  return useLocalQuery(
    ['todo', project, nowMs],
    database => ({
      items: listTodoItems(database, project, userId, nowMs),
      setupSteps: listSetupSteps(database, project),
    }),
    { shouldKeepPreviousData: true },
  );
}
