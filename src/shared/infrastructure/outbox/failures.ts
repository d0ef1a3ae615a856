import { ApiError, TransportError } from '../api/errors';
import type { OutboxFailure, OutboxState } from './operations';

const STORAGE_FULL_PATTERN = /ENOSPC|SQLITE_FULL|disk is full|no space left|out of space/i;

/** A queued file cannot be sent. `cause` is the server's refusal, or absent when the file is gone. */
export class FileUploadError extends Error {
  readonly fileId: string;

  constructor(fileId: string, cause?: ApiError) {
    super(`file ${fileId} ${cause ? 'was refused' : 'is missing from the device'}`, { cause });
    this.name = 'FileUploadError';
    this.fileId = fileId;
  }
}

function isStorageFull(error: unknown): boolean {
  return (
    error instanceof Error &&
    (STORAGE_FULL_PATTERN.test(error.message) || isStorageFull(error.cause))
  );
}

export function classifyError(error: unknown): OutboxFailure {
  if (error instanceof ApiError) return { code: error.code };
  if (error instanceof FileUploadError) {
    return {
      code: error.cause instanceof ApiError ? error.cause.code : 'file_missing',
      fileId: error.fileId,
    };
  }
  if (isStorageFull(error)) return { code: 'storage_full' };
  return { code: error instanceof TransportError ? 'network' : 'unexpected' };
}

/** Returns whether the server would refuse the same request again. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status < 500 && ![401, 429].includes(error.status);
}

export function getStateAfterError(error: unknown): OutboxState {
  if (error instanceof FileUploadError) return 'failed';
  if (!isRefusal(error)) return 'pending';
  return error.code === 'version_conflict' ? 'conflict' : 'failed';
}
