import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { useServices } from '../../../shared/application/servicesContext';
import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import type { MainStackParams } from '../../../shared/navigation/routes';
import { listWithAncestors, type WorkItemWithAncestors } from '../infrastructure/workItemQueries';
import { createBlankWorkItem } from '../infrastructure/workItemWrites';

/** Returns the node that the editor's route names, or a blank one below the route's parent. */
export function useEditedWorkItem(
  params: MainStackParams['WorkItemEditor'],
): UseQueryResult<WorkItemWithAncestors | null> {
  const { operatingSystem } = useServices();
  const project = useCurrentProject();
  const [newId] = useState(() => operatingSystem.createUuid());

  const readNode = (database: LocalDatabase): WorkItemWithAncestors | null => {
    if ('workItemId' in params) return listWithAncestors(database, [params.workItemId])[0] ?? null;
    const [parent] = listWithAncestors(database, params.parentId ? [params.parentId] : []);
    if (params.parentId && !parent) return null;
    return {
      workItem: createBlankWorkItem({
        id: newId,
        level: params.level,
        project,
        parent: parent?.workItem,
      }),
      ancestors: parent ? [...parent.ancestors, parent.workItem] : [],
    };
  };
  return useLocalQuery(['editedWorkItem', params, newId], readNode);
}
