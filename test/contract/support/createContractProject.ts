import { randomUUID } from 'node:crypto';

import {
  canCreateRecord,
  type RequestedAction,
} from '../../../src/features/records/domain/workflow';
import type {
  ApiSchemas,
  QualityRecord,
  RecordInput,
  RecordStatus,
  RecordType,
  Role,
} from '../../../src/shared/domain/models';
import { createOperationRequest, readOperationResponse } from '../../fake-server/operationMessages';
import type {
  OperationId,
  OperationInput,
  RequestBody,
  ResponseBody,
} from '../../fake-server/operations';
import {
  createRecordContent,
  getActionsByStatus,
  type RecordFields,
} from '../../support/recordSamples';
import { createJpegBytes } from '../../support/sampleFiles';
import type { ContractServer } from './servers';

type ProjectServer = Pick<ContractServer, 'handleRequest' | 'signIn'>;

export type ContractProject = Awaited<ReturnType<typeof createContractProject<ContractServer>>>;
export type ContractUser = Awaited<ReturnType<typeof createUser>>;

async function createUser(server: ProjectServer, canCreateProjects = false) {
  const user = await server.signIn(`${randomUUID()}@example.com`, { canCreateProjects });

  async function callOperation<Id extends OperationId>(
    operationId: Id,
    input?: OperationInput<Id>,
    idempotencyKey?: string,
  ): Promise<ResponseBody<Id>> {
    const request = createOperationRequest(user.token, operationId, input);
    if (idempotencyKey) request.headers['idempotency-key'] = idempotencyKey;
    return readOperationResponse(await server.handleRequest(request));
  }

  function applyAction(
    { id, version }: QualityRecord,
    action: RequestedAction,
    fields: Partial<ApiSchemas['ActionInput']> = {},
  ) {
    return callOperation(`${action}Record`, {
      id,
      body: { version, comment: ' Checked on site ', ...fields },
    });
  }

  function uploadPhoto(
    { id: recordId, projectId }: QualityRecord,
    fields: Partial<RequestBody<'uploadAttachment'>> = {},
  ) {
    return callOperation('uploadAttachment', {
      body: {
        id: randomUUID(),
        projectId,
        recordId,
        kind: 'photo',
        file: createJpegBytes(),
        ...fields,
      },
    });
  }

  return { ...user, callOperation, applyAction, uploadPhoto };
}

/** Builds a project through the API alone, so that it works on either server. */
export async function createContractProject<Server extends ProjectServer>(server: Server) {
  const projectId: string = randomUUID();
  const admin = await createUser(server, true);
  const project = await admin.callOperation('saveProject', {
    id: projectId,
    body: { name: ' East Ring Road ', code: projectId, startStake: 'K0+000', endStake: 'K20+000' },
  });

  async function addMember(role: Role) {
    const user = await createUser(server);
    const member = await admin.callOperation('saveMember', {
      id: randomUUID(),
      body: { projectId, role, inviteEmail: user.email },
    });
    await user.callOperation('listProjects');
    const changeRole = (nextRole: Role) =>
      admin.callOperation('saveMember', { id: member.id, body: { ...member, role: nextRole } });
    return { ...user, member, changeRole };
  }
  const contractor = await addMember('contractor');
  const supervisor = await addMember('supervisor');

  const unit = await admin.callOperation('saveWorkItem', {
    id: randomUUID(),
    body: {
      projectId,
      level: 'unit',
      name: 'River Bridge',
      stakeFrom: 'K1+000',
      stakeTo: 'K5+000',
    },
  });
  const workItem = await admin.callOperation('saveWorkItem', {
    id: randomUUID(),
    body: { ...unit, parentId: unit.id, level: 'item', name: 'Pier caps', alignment: 'Left' },
  });

  const getAuthor = (type: RecordType) =>
    canCreateRecord('contractor', type) ? contractor : supervisor;

  async function addRecord<Type extends RecordType>(
    type: Type,
    status: RecordStatus,
    { photoCount = 0, ...fields }: RecordFields<Type> & { photoCount?: number } = {},
  ) {
    const author = getAuthor(type);
    const body = createRecordContent(workItem, type, fields) as RecordInput;
    let record = await author.callOperation('saveRecord', { id: randomUUID(), body });
    for (let index = 0; index < photoCount; index += 1) await author.uploadPhoto(record);
    for (const action of getActionsByStatus(type)[status] ?? []) {
      const responder = action === 'reply' ? contractor : supervisor;
      record = await (action === 'submit' ? author : responder).applyAction(record, action);
    }
    return record;
  }

  return {
    server,
    project,
    projectId,
    admin,
    contractor,
    supervisor,
    unit,
    workItem,
    addMember,
    addRecord,
    getAuthor,
  };
}
