import type { WorkTeam } from '../../../shared/domain/models';
import { NEW_VERSION } from '../../../shared/infrastructure/outbox/operations';
import type { OutboxRequest } from '../../../shared/infrastructure/outbox/outboxStore';

export function createBlankTeam(id: string, projectId: string): WorkTeam {
  return {
    id,
    projectId,
    name: '',
    leader: '',
    workProcesses: [],
    roster: [],
    archived: false,
    version: NEW_VERSION,
  };
}

export function createTeamRequest(team: WorkTeam): OutboxRequest {
  return {
    projectId: team.projectId,
    entityId: team.id,
    title: team.name,
    payload: { kind: 'put', entity: 'workTeam', data: team },
  };
}
