import type { Knex } from 'knex';
import { selectValue } from '../database/connection.js';
import { requireRow } from '../database/rows.js';
import { ApiError } from '../http/errors.js';
import type { Attachment, AttachmentFields, AttachmentKind } from './schemas.js';

export interface FileMetadata {
  kind: AttachmentKind;
  mediaType: string;
  sizeBytes: number;
  sha256: string;
}

/** A row of `attachments` as the API's Attachment. */
export const ATTACHMENT_JSON = `json_build_object(
  'id', id,
  'projectId', project_id,
  'recordId', record_id,
  'drawingId', drawing_id,
  'kind', kind,
  'remoteUrl', '/attachments/' || id,
  'name', name,
  'caption', caption,
  'sizeBytes', size_bytes,
  'sha256', sha256,
  'takenAt', app.format_timestamp(taken_at),
  'createdBy', created_by,
  'isRemoved', is_removed
)`;

export function findAttachment(
  transaction: Knex.Transaction,
  id: string,
): Promise<Attachment | null> {
  return selectValue(transaction, `(select ${ATTACHMENT_JSON} from attachments where id = ?)`, [
    id,
  ]);
}

export async function getFileMetadata(
  transaction: Knex.Transaction,
  id: string,
): Promise<FileMetadata> {
  const rows = await transaction('attachments')
    .where({ id })
    .select<FileMetadata[]>('kind', 'media_type as mediaType', 'size_bytes as sizeBytes', 'sha256');
  return requireRow(rows, 'attachment', id);
}

/** Throws unless the caller may add a file to the record or drawing that `fields` names. */
export async function authorizeUpload(
  transaction: Knex.Transaction,
  fields: AttachmentFields,
): Promise<void> {
  await selectValue(transaction, 'app.authorize_upload(?, ?)', [
    fields.projectId,
    fields.recordId ?? null,
  ]);
}

export async function insertAttachment(
  transaction: Knex.Transaction,
  fields: AttachmentFields,
  file: FileMetadata,
): Promise<Attachment> {
  // An id that is taken by an invisible attachment inserts nothing, and ends as 404 below.
  const rows = await transaction('attachments')
    .insert({
      id: fields.id,
      project_id: fields.projectId,
      record_id: fields.recordId,
      drawing_id: fields.drawingId,
      name: fields.name,
      caption: fields.caption,
      taken_at: fields.takenAt,
      kind: file.kind,
      media_type: file.mediaType,
      size_bytes: file.sizeBytes,
      sha256: file.sha256,
    })
    .onConflict('id')
    .ignore()
    .returning<{ attachment: Attachment }[]>(transaction.raw(`${ATTACHMENT_JSON} as attachment`));
  return requireRow(rows, 'attachment', fields.id).attachment;
}

export async function removeAttachment(transaction: Knex.Transaction, id: string): Promise<void> {
  const rows = await transaction('attachments')
    .where({ id })
    .select<Pick<Attachment, 'recordId'>[]>('record_id as recordId');
  const { recordId } = requireRow(rows, 'attachment', id);
  if (recordId === null) {
    throw new ApiError('forbidden', `attachment ${id} belongs to a drawing and cannot be removed`);
  }
  await selectValue(transaction, 'app.remove_attachment(?, ?)', [recordId, id]);
}
