import type { UseQueryResult } from '@tanstack/react-query';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import type { WorkTeam } from '../../../shared/domain/models';
import type { WithOutboxState } from '../../../shared/infrastructure/outbox/applyQueuedWrites';
import { isTeamNameInUse, listWorkTeams } from '../infrastructure/workTeamQueries';

interface WorkTeamDetails {
  /** Null for a team that is new or was deleted. */
  team: WithOutboxState<WorkTeam> | null;
  isInUse: boolean;
  otherNames: string[];
}

export function useWorkTeam(id: string): UseQueryResult<WorkTeamDetails> {
  const project = useCurrentProject();
  return useLocalQuery(['workTeamDetails', project.id, id], database => {
    const teams = listWorkTeams(database, project.id);
    const team = teams.find(candidate => candidate.id === id) ?? null;
    return {
      team,
      isInUse: team !== null && isTeamNameInUse(database, project.id, team.name),
      otherNames: teams.filter(other => other !== team).map(other => other.name),
    };
  });
}
