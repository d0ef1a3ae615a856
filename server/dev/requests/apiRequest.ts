import { request as createHttpRequest, type IncomingMessage } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import type { Operation } from '../../src/http/route.js';
import { routesByResource } from '../../src/routes.js';

export interface ApiRequest {
  token?: string;
  /** The path's `:id`. */
  id?: string;
  query?: Record<string, string>;
  headers?: Record<string, string>;
  /** JSON, or the text fields of a multipart body when `file` is set. */
  body?: object;
  file?: Uint8Array;
}

interface ApiResponse {
  status: number;
  headerSizeBytes: number;
  /** The body, after decompression. */
  bytes: Buffer;
}

export const OPERATIONS = Object.values(routesByResource).flatMap(routes =>
  routes.map(route => route.operation),
);

export function getOperation(operationId: string): Operation {
  const operation = OPERATIONS.find(candidate => candidate.operationId === operationId);
  if (!operation) {
    throw new Error(`no route has operationId ${operationId}`);
  }
  return operation;
}

async function encodeBody({ body, file }: ApiRequest): Promise<{ type: string; bytes: Buffer }> {
  if (!file) {
    return { type: 'application/json', bytes: Buffer.from(JSON.stringify(body) ?? '') };
  }
  const form = new FormData();
  for (const [name, value] of Object.entries(body ?? {})) {
    form.append(name, value);
  }
  form.append('file', new Blob([file]));
  const encodedForm = new Response(form);
  return {
    type: encodedForm.headers.get('content-type') ?? '',
    bytes: Buffer.from(await encodedForm.arrayBuffer()),
  };
}

async function readResponse(response: IncomingMessage): Promise<ApiResponse> {
  const { statusCode = 0, statusMessage, rawHeaders, headers } = response;
  const bytes = await buffer(response);
  return {
    status: statusCode,
    // Two bytes follow the status line, each name and each value, and end the header section.
    headerSizeBytes: [`HTTP/1.1 ${statusCode} ${statusMessage}`, ...rawHeaders, '\r\n'].join('\r\n')
      .length,
    bytes: headers['content-encoding'] === 'gzip' ? gunzipSync(bytes) : bytes,
  };
}

/** Uses node:http, because fetch costs a benchmark more CPU time than many routes do. */
export async function sendRequest(
  apiUrl: string,
  operationId: string,
  request: ApiRequest,
): Promise<ApiResponse> {
  const { method, path } = getOperation(operationId);
  const pathname = path.replace(':id', encodeURIComponent(request.id ?? ''));
  const body = await encodeBody(request);
  const options = {
    method,
    path: `${pathname}?${new URLSearchParams(request.query).toString()}`,
    headers: {
      ...(request.token && { Authorization: `Bearer ${request.token}` }),
      ...(body.bytes.length && { 'Content-Type': body.type, 'Content-Length': body.bytes.length }),
      ...request.headers,
    },
  };
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    createHttpRequest(apiUrl, options, resolve).on('error', reject).end(body.bytes);
  });
  return readResponse(response);
}

export function assertSuccess(operationId: string, { status, bytes }: ApiResponse): void {
  if (status >= 300) {
    throw new Error(`${operationId} returned ${status}: ${bytes.toString()}`);
  }
}

/** Returns the parsed response, or throws for an error status. */
export async function callOperation<Result>(
  apiUrl: string,
  operationId: string,
  request: ApiRequest,
): Promise<Result> {
  const response = await sendRequest(apiUrl, operationId, request);
  assertSuccess(operationId, response);
  return JSON.parse(response.bytes.toString() || 'null') as Result;
}
