import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import { useWorkspace } from '../../../shared/application/workspaceContext';
import { getOwnEntryState, type OwnEntryState } from '../infrastructure/ownEntry';

export function useOwnEntry(projectId: string, date: string): UseQueryResult<OwnEntryState> {
  const workspace = useWorkspace();
  return useLocalQuery(['ownLogEntry', projectId, date], () =>
    getOwnEntryState(workspace, projectId, date),
  );
}
