import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { acquireLock } from '../database/locks.js';
import { createFieldError } from '../http/errors.js';
import type { Download, UploadContext } from '../http/fileRoute.js';
import type { FileStorage } from '../storage/fileStorage.js';
import { receiveFile } from './fileValidation.js';
import { createReducedPhotos } from './photos.js';
import { authorizeUpload, findAttachment, insertAttachment, type FileMetadata } from './queries.js';
import type { Attachment, AttachmentFields, PhotoSize } from './schemas.js';

/** Keys derive from the content, so no upload can overwrite a stored file with other bytes. */
function getStorageKey(sha256: string, size?: PhotoSize): string {
  return size ? `${sha256}.${size}` : sha256;
}

function assertSameUpload(stored: Attachment, fields: AttachmentFields, sha256: string): void {
  const isSameUpload =
    stored.sha256 === sha256 &&
    stored.projectId === fields.projectId &&
    stored.recordId === (fields.recordId ?? null) &&
    stored.drawingId === (fields.drawingId ?? null);
  if (!isSameUpload) {
    throw createFieldError('id', 'is already used for another file, record or drawing');
  }
}

/**
 * Authorises an upload, receives it with no database connection held, then records it. Repeating
 * an upload returns the stored attachment, even if its record is no longer editable.
 */
export async function storeAttachment(
  fileStorage: FileStorage,
  fields: AttachmentFields,
  { file, runTransaction }: UploadContext,
): Promise<Attachment> {
  await runTransaction(async ({ transaction }) => {
    if (!(await findAttachment(transaction, fields.id))) {
      await authorizeUpload(transaction, fields);
    }
  });

  return fileStorage.runWithTemporaryDirectory(async directory => {
    const originalPath = path.join(directory, 'original');
    const metadata = await receiveFile(file, originalPath, fields);
    const reducedPhotos = fields.kind === 'photo' ? await createReducedPhotos(originalPath) : [];
    for (const [size, bytes] of reducedPhotos) {
      await writeFile(path.join(directory, size), bytes);
    }

    return runTransaction(async ({ transaction }) => {
      await acquireLock(transaction, fields.id);
      const stored = await findAttachment(transaction, fields.id);
      if (stored) {
        assertSameUpload(stored, fields, metadata.sha256);
      }
      const attachment = stored ?? (await insertAttachment(transaction, fields, metadata));

      // After the insert and before commit: a refusal stores no file, and no row lacks its file.
      await fileStorage.storeFile(originalPath, getStorageKey(metadata.sha256));
      for (const [size] of reducedPhotos) {
        await fileStorage.storeFile(
          path.join(directory, size),
          getStorageKey(metadata.sha256, size),
        );
      }
      return attachment;
    });
  });
}

export async function getDownload(
  fileStorage: FileStorage,
  metadata: FileMetadata,
  size?: PhotoSize,
): Promise<Download> {
  if (size && metadata.kind !== 'photo') {
    throw createFieldError('size', `applies to photos only, the attachment is a ${metadata.kind}`);
  }
  const storedFile = await fileStorage.getFile(getStorageKey(metadata.sha256, size));
  return { ...storedFile, mediaType: size ? 'image/jpeg' : metadata.mediaType };
}
