import type { UseQueryResult } from '@tanstack/react-query';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import { useWorkspace } from '../../../shared/application/workspaceContext';
import { findRecordDetail } from '../infrastructure/detailQueries';

export function useRecordDetail(
  recordId: string,
): UseQueryResult<ReturnType<typeof findRecordDetail>> {
  const project = useCurrentProject();
  const { userId } = useWorkspace();
  return useLocalQuery(
    ['recordDetail', recordId, project.role, project.archived],
    database => findRecordDetail(database, project, userId, recordId),
    // A change of role must not unmount an open sheet.
    { shouldKeepPreviousData: true },
  );
}
