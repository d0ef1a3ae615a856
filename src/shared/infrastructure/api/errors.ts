import type { ApiSchemas, ErrorCode } from '../../domain/models';

/** The server answered with a coded error, so the request changed nothing. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: ErrorCode;
  readonly body: ApiSchemas['ApiErrorBody'];

  constructor(status: number, body: ApiSchemas['ApiErrorBody']) {
    super(body.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = body.code;
    this.body = body;
  }
}

/** No answer came from our server, so the request may or may not have been applied. */
export class TransportError extends Error {
  constructor(message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'TransportError';
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
