import openApiDocument from '../../server/openapi.json';
import type { operations } from '../../src/shared/infrastructure/api/schema.generated';
import type { JsonSchema } from './parseJson';
import type { ServerState } from './state';

export type OperationId = keyof operations;

export type RequestBody<Id extends OperationId> = operations[Id] extends {
  requestBody: { content: infer Content };
}
  ? Content extends { 'multipart/form-data': infer Fields }
    ? Omit<Fields, 'file'> & { file: Uint8Array }
    : Content[keyof Content]
  : undefined;

export type ResponseBody<Id extends OperationId> = operations[Id]['responses'] extends {
  200: { content: infer Content };
}
  ? Content extends { 'application/json': infer Json }
    ? Json
    : Uint8Array
  : void;

export interface OperationInput<Id extends OperationId> {
  /** The path's `id` parameter. */
  id?: string;
  query?: Record<string, string>;
  body?: RequestBody<Id>;
}

/** A validated body. An optional field that has no default may still be undefined. */
export type WithDefaults<Value> = Value extends Uint8Array
  ? Value
  : { [Key in keyof Value]-?: WithDefaults<Value[Key]> };

export interface Call<Body = unknown> {
  state: ServerState;
  /** Empty on a public route. */
  userId: string;
  token: string;
  timestamp: string;
  id: string;
  query: Record<string, string | undefined>;
  body: Body;
}

export type Handlers = {
  [Id in OperationId]?: (call: Call<WithDefaults<RequestBody<Id>>>) => ResponseBody<Id>;
};

interface OpenApiOperation {
  operationId: OperationId;
  security: unknown[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

interface Route {
  operationId: OperationId;
  method: string;
  pathTemplate: string;
  pathPattern: RegExp;
  isPublic: boolean;
  bodySchema?: JsonSchema;
}

const paths = openApiDocument.paths as unknown as Record<string, Record<string, OpenApiOperation>>;

export const ROUTES: Route[] = Object.entries(paths).flatMap(([pathTemplate, pathItem]) =>
  Object.entries(pathItem).map(([method, { operationId, security, requestBody }]) => ({
    operationId,
    method: method.toUpperCase(),
    pathTemplate,
    pathPattern: new RegExp(`^${pathTemplate.replace(/\{\w+\}/, '([^/]+)')}$`),
    isPublic: security.length === 0,
    bodySchema: Object.values(requestBody?.content ?? {})[0]?.schema,
  })),
);
