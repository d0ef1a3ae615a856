import { randomUUID } from 'node:crypto';
import type { Attachment } from '../../src/attachments/schemas.js';
import { selectValue } from '../../src/database/connection.js';
import { callOperation, type ApiRequest } from './apiRequest.js';
import { buildPdfBytes } from './sampleFiles.js';
import type { RequestBuilder, SampleProject } from './sampleProject.js';

function buildListRequest({ users, projectId }: SampleProject): ApiRequest {
  return { token: users.supervisor.token, id: projectId };
}

function buildCreateRequest({ users, projectId }: SampleProject, input: object): ApiRequest {
  return { token: users.admin.token, id: randomUUID(), body: { projectId, ...input } };
}

function buildMemberRequest(project: SampleProject): ApiRequest {
  const inviteEmail = `${randomUUID()}@example.com`;
  return buildCreateRequest(project, { inviteEmail, role: 'contractor' });
}

function buildWorkItemRequest(project: SampleProject): ApiRequest {
  return buildCreateRequest(project, {
    parentId: project.workItemId,
    level: 'item',
    name: 'Fill layer',
    stakeFrom: 'K1+000',
    stakeTo: 'K1+200',
  });
}

function buildWorkTeamRequest(project: SampleProject): ApiRequest {
  return buildCreateRequest(project, {
    name: randomUUID(),
    workProcesses: ['Paving'],
    roster: [{ name: 'Li Wei' }],
  });
}

function buildWorkProcessRequest(project: SampleProject): ApiRequest {
  return buildCreateRequest(project, {
    name: randomUUID(),
    checkpoints: ['Base cleared'],
    measurements: [{ name: 'Compaction' }],
    parameterNames: ['Loose lift'],
  });
}

/** Returns a builder of the admin's request about a resource that `saveOperationId` has created. */
function createDependentBuilder(
  saveOperationId: string,
  buildRequest: RequestBuilder,
): RequestBuilder {
  return async project => {
    const request = await buildRequest(project);
    await callOperation(project.apiUrl, saveOperationId, request);
    return { token: request.token, id: request.id };
  };
}

export function buildDrawingUploadRequest(
  { users, projectId }: SampleProject,
  drawingId: string,
  file = buildPdfBytes(),
): ApiRequest {
  const body = { id: randomUUID(), projectId, drawingId, kind: 'pdf' };
  return { token: users.admin.token, body, file };
}

export const PROJECT_REQUEST_BUILDERS: Record<string, RequestBuilder> = {
  listMembers: buildListRequest,
  listWorkItems: buildListRequest,
  listWorkTeams: buildListRequest,
  listWorkProcesses: buildListRequest,
  listRecords: buildListRequest,
  listLogEntries: buildListRequest,
  listDrawings: buildListRequest,
  listChanges: buildListRequest,
  saveProject: project =>
    buildCreateRequest(project, {
      name: 'Test Road',
      code: randomUUID(),
      startStake: 'K0+000',
      endStake: 'K5+000',
    }),
  saveMember: buildMemberRequest,
  removeMember: createDependentBuilder('saveMember', buildMemberRequest),
  resendInvitation: createDependentBuilder('saveMember', buildMemberRequest),
  saveWorkItem: buildWorkItemRequest,
  deleteWorkItem: createDependentBuilder('saveWorkItem', buildWorkItemRequest),
  importWorkItems: ({ users, projectId }) => ({
    token: users.admin.token,
    id: projectId,
    file: Buffer.from(`Unit,Sub-unit,Item,From,To\n${randomUUID()},Fill,Layer 1,K1+000,K1+200\n`),
  }),
  saveWorkTeam: buildWorkTeamRequest,
  deleteWorkTeam: createDependentBuilder('saveWorkTeam', buildWorkTeamRequest),
  saveWorkProcess: buildWorkProcessRequest,
  deleteWorkProcess: createDependentBuilder('saveWorkProcess', buildWorkProcessRequest),
  async saveLogEntry({ ownerDatabase, users, projectId }) {
    const unusedDate = await selectValue<string>(
      ownerDatabase,
      `(select max(current_date - age_days) from generate_series(1, 10000) as age_days
        where current_date - age_days not in (select date from log_entries where project_id = ?))`,
      [projectId],
    );
    return {
      token: users.supervisor.token,
      id: randomUUID(),
      body: { projectId, date: unusedDate },
    };
  },
  async saveDrawing(project) {
    const id = randomUUID();
    const upload = buildDrawingUploadRequest(project, id);
    const file = await callOperation<Attachment>(project.apiUrl, 'uploadAttachment', upload);
    const input = { number: id, title: 'Cross-section', revision: 'A', fileAttachmentId: file.id };
    return { ...buildCreateRequest(project, input), id };
  },
};
