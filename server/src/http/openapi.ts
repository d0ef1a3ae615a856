import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiRequestBodyObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';
import { apiErrorBodySchema } from './errors.js';
import { idempotencyHeadersSchema } from './idempotency.js';
import type { Route } from './route.js';

const binarySchema = z.string().meta({ format: 'binary' });

function describeRequestBody({ kind, operation }: Route): ZodOpenApiRequestBodyObject | undefined {
  if (kind === 'upload') {
    const fields = operation.body instanceof z.ZodObject ? operation.body.shape : {};
    const schema = z.object({ ...fields, file: binarySchema });
    return { required: true, content: { 'multipart/form-data': { schema } } };
  }
  return (
    operation.body && {
      required: true,
      content: { 'application/json': { schema: operation.body } },
    }
  );
}

function describeSuccess({ kind, operation }: Route): ZodOpenApiResponsesObject {
  if (kind === 'download') {
    return { 200: { description: 'The file', content: { '*/*': { schema: binarySchema } } } };
  }
  if (operation.response) {
    const content = { 'application/json': { schema: operation.response } };
    return { 200: { description: 'Success', content } };
  }
  return { 204: { description: 'Success' } };
}

function describeOperation(route: Route, resourceName: string): ZodOpenApiOperationObject {
  const { operationId, summary, method, params, query } = route.operation;
  const hasIdempotencyKey = route.kind === 'authenticated' && method !== 'get';
  return {
    operationId,
    summary,
    tags: [resourceName],
    security: route.kind === 'public' ? [] : [{ bearerToken: [] }],
    requestParams: {
      ...(params && { path: params }),
      ...(query && { query }),
      ...(hasIdempotencyKey && { header: idempotencyHeadersSchema }),
    },
    requestBody: describeRequestBody(route),
    responses: {
      ...describeSuccess(route),
      default: { $ref: '#/components/responses/Error' },
    },
  };
}

export function createOpenApiDocument(
  routesByResource: Record<string, Route[]>,
): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {};
  for (const [resourceName, routes] of Object.entries(routesByResource)) {
    for (const route of routes) {
      const path = route.operation.path.replace(/:(\w+)/g, '{$1}');
      paths[path] = {
        ...paths[path],
        [route.operation.method]: describeOperation(route, resourceName),
      };
    }
  }

  return createDocument({
    openapi: '3.1.0',
    info: {
      title: 'Kilopost API',
      version: '1.1.0',
      description: "Every response carries the server's clock in the header `X-Server-Time`.",
    },
    paths,
    components: {
      securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
      responses: {
        Error: {
          description: 'A coded error',
          content: { 'application/json': { schema: apiErrorBodySchema } },
        },
      },
    },
  });
}
