import { BYTES_PER_MEGABYTE } from '../../../src/shared/domain/limits';
import type { StoredAttachment } from '../../../src/shared/domain/models';
import { computeSha256, detectFileKind } from '../../support/sampleFiles';
import { checkProjectWritable, requireRole } from '../access';
import { createApiError, createFieldError } from '../errors';
import type { Call, Handlers, RequestBody, WithDefaults } from '../operations';
import { saveRow } from '../rows';
import type { AttachmentRow } from '../state';
import { checkAttachmentLimit, listRecordAttachments, markRemoved } from './recordFiles';
import { checkEditable, requireRecord } from './records';

type UploadBody = WithDefaults<RequestBody<'uploadAttachment'>>;

const MAX_BYTES_BY_KIND = { photo: 2 * BYTES_PER_MEGABYTE, pdf: 50 * BYTES_PER_MEGABYTE };

function requireFile(call: Call): AttachmentRow {
  const file = call.state.file.get(call.id);
  if (!file) throw createApiError('not_found');
  const { projectId, recordId, createdBy, isRemoved } = file.attachment;
  requireRole(call, projectId);
  if (recordId) requireRecord(call, recordId);
  const isPrivate = !file.isSubmitted && (file.purpose === 'reply' || isRemoved);
  if (isPrivate && createdBy !== call.userId) throw createApiError('not_found');
  return file;
}

function authorizeUpload(call: Call<UploadBody>): AttachmentRow['purpose'] {
  const { projectId, recordId } = call.body;
  const role = requireRole(call, projectId, recordId ? undefined : ['admin']);
  if (!recordId) return 'drawing';

  const record = requireRecord(call, recordId);
  const isReply = record.type === 'instruction' && role === 'contractor';
  if (!isReply) checkEditable(call, record);
  else if (record.status !== 'issued') throw createApiError('invalid_transition');
  checkAttachmentLimit(call, recordId, 1);
  return isReply ? 'reply' : 'submission';
}

function checkFileContent({ file, kind, sha256 }: UploadBody): void {
  if (file.length > MAX_BYTES_BY_KIND[kind]) throw createApiError('file_too_large');
  if (detectFileKind(file) !== kind || (sha256 && sha256 !== computeSha256(file))) {
    throw createApiError('file_invalid');
  }
}

function publishRecordFiles(call: Call, recordId: string): void {
  saveRow(call, 'record', {
    ...requireRecord(call, recordId),
    attachments: listRecordAttachments(call, recordId),
  });
}

function uploadAttachment(call: Call<UploadBody>): StoredAttachment {
  const { file: bytes, ...fields } = call.body;
  const stored = call.state.file.get(fields.id);
  const purpose = stored?.purpose ?? authorizeUpload(call);
  checkFileContent(call.body);

  const attachment: StoredAttachment = {
    ...fields,
    recordId: fields.recordId ?? null,
    drawingId: fields.drawingId ?? null,
    takenAt: fields.takenAt ?? call.timestamp,
    sha256: computeSha256(bytes),
    sizeBytes: bytes.length,
    remoteUrl: `/attachments/${fields.id}`,
    createdBy: call.userId,
    isRemoved: false,
  };
  if (stored) {
    const keys = ['sha256', 'recordId', 'drawingId'] as const;
    if (keys.every(key => stored.attachment[key] === attachment[key])) return stored.attachment;
    throw createFieldError('id', 'is already used for another file, record or drawing');
  }
  checkProjectWritable(call, fields.projectId);
  call.state.file.set(fields.id, { attachment, bytes, purpose, isSubmitted: false });
  if (fields.recordId) publishRecordFiles(call, fields.recordId);
  return attachment;
}

export const attachmentHandlers: Handlers = {
  uploadAttachment,

  downloadAttachment(call) {
    const { attachment, bytes } = requireFile(call);
    if (call.query.size && attachment.kind !== 'photo')
      throw createFieldError('size', 'applies to photos only');
    return bytes;
  },

  removeAttachment(call) {
    const file = requireFile(call);
    const { recordId } = file.attachment;
    if (!recordId) throw createApiError('forbidden');
    checkEditable(call, requireRecord(call, recordId));
    markRemoved(call, file);
    publishRecordFiles(call, recordId);
  },
};
