import type { WorkProcess } from '../../../shared/domain/models';
import { NEW_VERSION } from '../../../shared/infrastructure/outbox/operations';
import type { OutboxRequest } from '../../../shared/infrastructure/outbox/outboxStore';

export function createBlankProcess(id: string, projectId: string): WorkProcess {
  return {
    id,
    projectId,
    name: '',
    method: '',
    qualityRequirements: '',
    safetyMeasures: '',
    checkpoints: [],
    measurements: [],
    parameterNames: [],
    archived: false,
    version: NEW_VERSION,
  };
}

export function createProcessRequest(process: WorkProcess): OutboxRequest {
  return {
    projectId: process.projectId,
    entityId: process.id,
    title: process.name,
    payload: { kind: 'put', entity: 'workProcess', data: process },
  };
}
