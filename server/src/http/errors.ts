import { z } from 'zod';

/** The error catalogue: every code that the API returns, with its HTTP status. */
const STATUS_BY_ERROR_CODE = {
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
  validation_failed: 422,
  idempotency_key_reused: 422,
  code_invalid: 422,
  code_expired: 422,
  passkey_invalid: 422,
  passkey_unknown: 422,
  passkeys_disabled: 422,
  last_admin: 422,
  member_removed: 422,
  project_archived: 422,
  work_item_in_use: 422,
  name_in_use: 422,
  record_in_use: 422,
  invalid_transition: 422,
  comment_required: 422,
  photo_required: 422,
  override_comment_required: 422,
  attachment_missing: 422,
  attachment_limit: 422,
  file_invalid: 422,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  database_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

const errorCodeSchema = z
  .enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[])
  .meta({ id: 'ErrorCode' });

export const apiErrorBodySchema = z
  .object({
    code: errorCodeSchema,
    message: z.string(),
    fields: z
      .record(z.string(), z.string())
      .optional()
      .meta({ description: 'Messages by dotted field path, such as `extra.testItems.0.name`.' }),
    attachmentIds: z.array(z.guid()).optional(),
    retryAfterSeconds: z.int().optional(),
  })
  .meta({ id: 'ApiErrorBody' });

type ApiErrorBody = z.output<typeof apiErrorBodySchema>;

export class ApiError extends Error {
  readonly status: number;
  readonly body: ApiErrorBody;

  constructor(code: ErrorCode, message: string, details?: Omit<ApiErrorBody, 'code' | 'message'>) {
    super(message);
    this.name = 'ApiError';
    this.status = STATUS_BY_ERROR_CODE[code];
    this.body = { code, message, ...details };
  }
}

/** A row that the caller may not read gets the same error as one that does not exist. */
export function createNotFoundError(resourceName: string, id: string): ApiError {
  return new ApiError('not_found', `${resourceName} ${id} does not exist or is not visible`);
}

export function createFieldError(path: string, message: string): ApiError {
  return new ApiError('validation_failed', `${path}: ${message}`, { fields: { [path]: message } });
}
