import { ApiError, TransportError } from '../api/errors';
import { isStorageFull } from '../isStorageFull';
import type { FailureCode, OutboxFailure, OutboxState } from './operations';

/** The server refuses these fields when it lacks the row that they refer to. */
const FAILURE_CODES_BY_FIELD: Record<string, FailureCode> = {
  workItemId: 'work_item_missing',
  'extra.briefingRecordId': 'linked_record_missing',
  'extra.sourceRecordId': 'linked_record_missing',
};

/** A submission links to a record that its author has not managed to submit. */
export class LinkedRecordError extends Error {
  constructor(linkedRecordId: string) {
    super(`linked record ${linkedRecordId} has not been submitted`);
    this.name = 'LinkedRecordError';
  }
}

/** A queued file cannot be sent. `cause` is the server's refusal, or absent when the file is gone. */
export class FileUploadError extends Error {
  readonly fileId: string;

  constructor(fileId: string, cause?: ApiError) {
    super(`file ${fileId} ${cause ? 'was refused' : 'is missing from the device'}`, { cause });
    this.name = 'FileUploadError';
    this.fileId = fileId;
  }
}

function getFailureCode({ code, body }: ApiError): FailureCode {
  const [fieldName = ''] = Object.keys(body.fields ?? {});
  return FAILURE_CODES_BY_FIELD[fieldName] ?? code;
}

export function classifyError(error: unknown): OutboxFailure {
  if (error instanceof ApiError) return { code: getFailureCode(error) };
  if (error instanceof LinkedRecordError) return { code: 'linked_record_missing' };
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
  if (error instanceof FileUploadError || error instanceof LinkedRecordError) return 'failed';
  if (!isRefusal(error)) return 'pending';
  return error.code === 'version_conflict' ? 'conflict' : 'failed';
}
