import type { AttachedFile, ErrorCode } from '../../domain/models';
import type { OutboxItem } from '../database/schema';
import { MIME_TYPES } from '../files/AttachmentStore';
import { FileUploadError, isRefusal } from '../outbox/failures';
import { getOperationFiles } from '../outbox/operations';
import { updateOutboxItem } from '../outbox/outboxStore';
import type { SyncContext } from './SyncContext';

/** Any other refusal concerns the record or the project, and replacing the file would not help. */
const FILE_ERROR_CODES: ErrorCode[] = [
  'attachment_limit',
  'file_invalid',
  'file_too_large',
  'request_too_large',
  'validation_failed',
];

async function uploadFile(
  context: SyncContext,
  item: OutboxItem,
  file: AttachedFile,
): Promise<void> {
  const { api, attachmentStore, fileStore, statusStore } = context;
  const files = getOperationFiles(item.payload);
  const fileIndex = files.indexOf(file);
  const reportProgress = (fileFraction: number): void => {
    const fraction = (fileIndex + fileFraction) / files.length;
    statusStore.setUpload(item.id, {
      fileNumber: fileIndex + 1,
      fileCount: files.length,
      fraction,
    });
  };

  // The server authorizes the upload from the text fields, so they precede the file.
  const body = new FormData();
  body.append('projectId', item.projectId);
  body.append(item.entity === 'drawing' ? 'drawingId' : 'recordId', item.entityId);
  for (const fieldName of ['id', 'kind', 'name', 'caption', 'takenAt', 'sha256'] as const) {
    body.append(fieldName, file[fieldName]);
  }
  await fileStore.appendFilePart(body, attachmentStore.getPath(file), MIME_TYPES[file.kind]);

  reportProgress(0);
  try {
    await api.sendRequest('POST', '/attachments', { body, onUploadProgress: reportProgress });
  } catch (error) {
    const isFileRefused = isRefusal(error) && FILE_ERROR_CODES.includes(error.code);
    throw isFileRefused ? new FileUploadError(file.id, error) : error;
  }
}

/** Uploads the item's files that only this phone has, and skips those of an earlier attempt. */
export async function uploadUnsentFiles(context: SyncContext, item: OutboxItem): Promise<void> {
  const { attachmentStore, database } = context;
  const uploadedFileIds = [...item.uploadedFileIds];
  for (const file of getOperationFiles(item.payload)) {
    if (uploadedFileIds.includes(file.id) || attachmentStore.isCached(file)) continue;
    // A file that is not here is either on the server already, or the server will name it as missing.
    if (!(await attachmentStore.hasFile(file))) continue;
    await uploadFile(context, item, file);
    uploadedFileIds.push(file.id);
    updateOutboxItem(database, item.id, { uploadedFileIds });
  }
}

/** Uploads the files that the server named as missing. */
export async function uploadMissingFiles(
  context: SyncContext,
  item: OutboxItem,
  missingIds: string[],
): Promise<void> {
  for (const file of getOperationFiles(item.payload)) {
    if (!missingIds.includes(file.id)) continue;
    if (!(await context.attachmentStore.hasFile(file))) throw new FileUploadError(file.id);
    await uploadFile(context, item, file);
  }
}
