import type { ErrorRequestHandler, Request } from 'express';
import pg from 'pg';
import type { Logger } from 'pino';
import { translateDatabaseError } from '../database/errors.js';
import { ApiError } from './errors.js';
import { describeError } from './logging.js';
import { MAX_JSON_BYTES } from './sizeLimits.js';

/** Express and its body parser give their errors about a malformed request a 4xx `status`. */
function isClientError(error: unknown): error is Error & { status: number } {
  return error instanceof Error && 'status' in error && Number(error.status) < 500;
}

function translateError(error: unknown, request: Request): ApiError | null {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof pg.DatabaseError) {
    return translateDatabaseError(error, request.method === 'DELETE');
  }
  if (isClientError(error)) {
    return error.status === 413
      ? new ApiError('request_too_large', `a JSON body must have at most ${MAX_JSON_BYTES} bytes`)
      : new ApiError('validation_failed', 'the URL or the JSON body is malformed');
  }
  return null;
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // Express recognises an error handler by its four parameters.
  // eslint-disable-next-line @typescript-eslint/no-unused-vars
  return (error: unknown, request, response, _next) => {
    if (response.headersSent || response.destroyed) {
      logger.warn({ error: describeError(error), path: request.path }, 'transfer interrupted');
      response.destroy();
      return;
    }

    let apiError = translateError(error, request);
    if (!apiError) {
      logger.error({ error: describeError(error), path: request.path }, 'request failed');
      apiError = new ApiError('internal_error', 'the server failed to handle the request');
    }
    if (apiError.body.retryAfterSeconds !== undefined) {
      response.setHeader('Retry-After', apiError.body.retryAfterSeconds);
    }
    response.status(apiError.status).json(apiError.body);
  };
}
