import type { RoadProject } from '../../../shared/domain/models';
import { NEW_VERSION } from '../../../shared/infrastructure/outbox/operations';
import type { OutboxRequest } from '../../../shared/infrastructure/outbox/outboxStore';

export function createBlankProject(id: string, userId: string): RoadProject {
  return {
    id,
    name: '',
    code: '',
    startStake: '',
    endStake: '',
    contractorOrg: '',
    supervisorOrg: '',
    createdBy: userId,
    archived: false,
    role: 'admin',
    version: NEW_VERSION,
  };
}

export function createProjectRequest(project: RoadProject): OutboxRequest {
  return {
    projectId: project.id,
    entityId: project.id,
    title: project.name,
    payload: { kind: 'put', entity: 'project', data: project },
  };
}
