import type { UseQueryResult } from '@tanstack/react-query';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import type { WorkTeam } from '../../../shared/domain/models';
import type { WithOutboxState } from '../../../shared/infrastructure/outbox/applyQueuedWrites';
import { listWorkTeams } from '../infrastructure/workTeamQueries';

export function useWorkTeams(): UseQueryResult<WithOutboxState<WorkTeam>[]> {
  const project = useCurrentProject();
  return useLocalQuery(['workTeamList', project.id], database =>
    listWorkTeams(database, project.id),
  );
}
