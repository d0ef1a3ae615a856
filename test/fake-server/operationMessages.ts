import type { ApiSchemas } from '../../src/shared/domain/models';
import { ApiError } from '../../src/shared/infrastructure/api/errors';
import type { HttpRequest, HttpResponse } from './http';
import { type OperationId, type OperationInput, ROUTES } from './operations';

export function createOperationRequest<Id extends OperationId>(
  token: string,
  operationId: Id,
  { id = '', query, body }: OperationInput<Id> = {},
): HttpRequest {
  const route = ROUTES.find(candidate => candidate.operationId === operationId);
  if (!route) throw new Error(`openapi.json has no operation ${operationId}`);
  const path = route.pathTemplate.replace(/\{\w+\}/, id);
  return {
    method: route.method,
    url: query ? `${path}?${new URLSearchParams(query)}` : path,
    headers: { authorization: `Bearer ${token}` },
    body: body as HttpRequest['body'],
  };
}

/** Returns the body of a success, and throws that of a refusal as an ApiError. */
export function readOperationResponse<Body>({ status, body }: HttpResponse): Body {
  const content: unknown = typeof body === 'string' ? JSON.parse(body || 'null') : body;
  if (status >= 400) throw new ApiError(status, content as ApiSchemas['ApiErrorBody']);
  return content as Body;
}
