import { randomUUID } from 'node:crypto';
import type { Attachment } from '../../src/attachments/schemas.js';
import type { Role } from '../../src/members/schemas.js';
import type { QualityRecord, RecordType } from '../../src/records/schemas.js';
import { callOperation, type ApiRequest } from './apiRequest.js';
import { PHOTO_BYTES } from './sampleFiles.js';
import type { RequestBuilder, SampleProject } from './sampleProject.js';

const TIMESTAMP = '2026-03-01T08:00:00.000Z';

/** The required keys of every type, and one entry in every list. A type ignores the others' keys. */
const RECORD_EXTRA = {
  workProcess: 'Embankment fill',
  teamName: 'Earthworks Team 1',
  requirement: 'Recompact the shoulder',
  startAt: TIMESTAMP,
  endAt: '2026-03-01T10:00:00.000Z',
  attendees: ['Li Wei'],
  signatures: [{ attendee: 'Li Wei', path: 'M0 0L9 9', signedAt: TIMESTAMP }],
  parameters: [{ name: 'Loose lift', value: '30 cm' }],
  problems: [{ problem: 'Soft spot', treatment: 'Replaced' }],
  measurements: [{ name: 'Compaction', lowerLimit: 94, readings: [96.2] }],
  testItems: [{ name: 'Thickness', designValue: 200, measured: 201, tolerance: 2 }],
};

function getAuthorRole(type: RecordType): Role {
  return ['standby', 'instruction', 'patrol'].includes(type) ? 'supervisor' : 'contractor';
}

export function buildRecordRequest(project: SampleProject, type: RecordType): ApiRequest {
  return {
    token: project.users[getAuthorRole(type)].token,
    id: randomUUID(),
    body: {
      projectId: project.projectId,
      workItemId: project.workItemId,
      type,
      title: 'Trial section',
      stakeFrom: 'K1+000',
      stakeTo: 'K1+200',
      checkpoints: [{ label: 'Base cleared', result: 'pass' }],
      extra: RECORD_EXTRA,
    },
  };
}

function createDraft(
  project: SampleProject,
  type: RecordType = 'firstPiece',
): Promise<QualityRecord> {
  return callOperation(project.apiUrl, 'saveRecord', buildRecordRequest(project, type));
}

function buildUploadRequest(project: SampleProject, role: Role, record: QualityRecord): ApiRequest {
  return {
    token: project.users[role].token,
    body: { id: randomUUID(), projectId: project.projectId, recordId: record.id, kind: 'photo' },
    file: PHOTO_BYTES,
  };
}

function uploadPhoto(
  project: SampleProject,
  role: Role,
  record: QualityRecord,
): Promise<Attachment> {
  return callOperation(
    project.apiUrl,
    'uploadAttachment',
    buildUploadRequest(project, role, record),
  );
}

/** Returns a submission or a reply with one photo. */
async function buildEvidenceRequest(
  project: SampleProject,
  role: Role,
  record: QualityRecord,
): Promise<ApiRequest> {
  const photo = await uploadPhoto(project, role, record);
  return {
    token: project.users[role].token,
    id: record.id,
    body: {
      version: record.version,
      comment: 'Ready for inspection',
      attachmentIds: [photo.id],
      attachmentCaptions: { [photo.id]: 'Left shoulder' },
    },
  };
}

function buildDecisionRequest(project: SampleProject, { id, version }: QualityRecord): ApiRequest {
  return { token: project.users.supervisor.token, id, body: { version, comment: 'Inspected' } };
}

async function createSubmittedRecord(
  project: SampleProject,
  type: RecordType = 'firstPiece',
): Promise<QualityRecord> {
  const draft = await createDraft(project, type);
  const request = await buildEvidenceRequest(project, getAuthorRole(type), draft);
  return callOperation(project.apiUrl, 'submitRecord', request);
}

async function buildReviewRequest(project: SampleProject): Promise<ApiRequest> {
  return buildDecisionRequest(project, await createSubmittedRecord(project));
}

async function buildReplyRequest(project: SampleProject): Promise<ApiRequest> {
  const instruction = await createSubmittedRecord(project, 'instruction');
  return buildEvidenceRequest(project, 'contractor', instruction);
}

export const RECORD_REQUEST_BUILDERS: Record<string, RequestBuilder> = {
  saveRecord: project => buildRecordRequest(project, 'firstPiece'),
  async getRecord(project) {
    const { id } = await createSubmittedRecord(project);
    return { token: project.users.supervisor.token, id };
  },
  async deleteRecord(project) {
    const { id } = await createDraft(project);
    return { token: project.users.contractor.token, id };
  },
  async submitRecord(project) {
    return buildEvidenceRequest(project, 'contractor', await createDraft(project));
  },
  approveRecord: buildReviewRequest,
  returnRecord: buildReviewRequest,
  rejectRecord: buildReviewRequest,
  replyRecord: buildReplyRequest,
  async closeRecord(project) {
    const reply = await buildReplyRequest(project);
    return buildDecisionRequest(project, await callOperation(project.apiUrl, 'replyRecord', reply));
  },
  async uploadAttachment(project) {
    return buildUploadRequest(project, 'contractor', await createDraft(project));
  },
  async downloadAttachment(project) {
    const { attachments } = await createSubmittedRecord(project);
    return { token: project.users.supervisor.token, id: attachments[0]?.id };
  },
  async removeAttachment(project) {
    const { id } = await uploadPhoto(project, 'contractor', await createDraft(project));
    return { token: project.users.contractor.token, id };
  },
};
