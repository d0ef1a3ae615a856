import type { ApiSchemas, Drawing } from '../../../src/shared/domain/models';
import { isSameName } from '../../../src/shared/domain/names';
import { getCallerName, requireRole } from '../access';
import { createApiError, createFieldError } from '../errors';
import type { Call, Handlers, WithDefaults } from '../operations';
import { listProjectRows, listRows, saveRow } from '../rows';

const IMMUTABLE_FIELDS = ['projectId', 'number', 'revision', 'fileAttachmentId'] as const;

function addRevision(call: Call<WithDefaults<ApiSchemas['DrawingInput']>>): Drawing {
  const { state, id, body } = call;
  const revisions = listRows(call, 'drawing', body.projectId).filter(({ number }) =>
    isSameName(number, body.number),
  );
  if (revisions.some(({ revision }) => isSameName(revision, body.revision))) {
    throw createApiError('duplicate_drawing_revision');
  }
  const current = revisions.find(({ status }) => status === 'current');
  const supersedesDrawingId = current?.id ?? null;
  if (body.supersedesDrawingId !== undefined && body.supersedesDrawingId !== supersedesDrawingId) {
    throw createApiError('drawing_revision_outdated');
  }
  const attachment = state.file.get(body.fileAttachmentId)?.attachment;
  if (attachment?.drawingId !== id) {
    throw createApiError('attachment_missing', { attachmentIds: [body.fileAttachmentId] });
  }

  if (current) saveRow(call, 'drawing', { ...current, status: 'superseded' });
  return saveRow(call, 'drawing', {
    ...body,
    id,
    supersedesDrawingId,
    status: 'current',
    fileSizeBytes: attachment.sizeBytes,
    createdBy: call.userId,
    createdByName: getCallerName(call),
    createdAt: call.timestamp,
  });
}

export const drawingHandlers: Handlers = {
  listDrawings: call => listProjectRows(call, 'drawing'),

  saveDrawing(call) {
    const { state, id, body } = call;
    requireRole(call, body.projectId, ['admin']);
    const stored = state.drawing.get(id);
    if (!stored) return addRevision(call);

    const changedField = IMMUTABLE_FIELDS.find(field => stored[field] !== body[field]);
    if (changedField) throw createFieldError(changedField, 'cannot be changed');
    return saveRow(call, 'drawing', { ...stored, folder: body.folder, title: body.title });
  },
};
