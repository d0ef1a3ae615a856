import type { ApiSchemas, ErrorCode } from '../../src/shared/domain/models';
import { ApiError } from '../../src/shared/infrastructure/api/errors';

/** Every other code is a 422. */
const STATUS_BY_CODE: Partial<Record<ErrorCode, number>> = {
  unauthenticated: 401,
  forbidden: 403,
  self_decision: 403,
  not_found: 404,
  version_conflict: 409,
  duplicate_project_code: 409,
  duplicate_member: 409,
  duplicate_name: 409,
  duplicate_log_entry: 409,
  duplicate_drawing_revision: 409,
  drawing_revision_outdated: 409,
  file_too_large: 413,
  request_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  database_unavailable: 503,
};

export function createApiError(
  code: ErrorCode,
  details: Partial<ApiSchemas['ApiErrorBody']> = {},
): ApiError {
  return new ApiError(STATUS_BY_CODE[code] ?? 422, { code, message: code, ...details });
}

export function createFieldError(path: string, message: string): ApiError {
  return createApiError('validation_failed', {
    message: `${path}: ${message}`,
    fields: { [path]: message },
  });
}
