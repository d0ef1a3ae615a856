import { pipeline } from 'node:stream/promises';
import type { ReadableFile } from '../storage/fileStorage.js';
import { runAsCaller, type CallerContext } from './authentication.js';
import { discardBody, readMultipartBody } from './multipart.js';
import {
  parseRouteInput,
  sendResult,
  type Handler,
  type Operation,
  type Route,
  type RouteInput,
} from './route.js';

export interface UploadContext {
  file: AsyncIterable<Buffer>;
  /** Runs a short transaction as the caller. Never read `file` inside it. */
  runTransaction: <Result>(callback: (caller: CallerContext) => Promise<Result>) => Promise<Result>;
}

export interface Download extends ReadableFile {
  mediaType: string;
}

/**
 * Defines a multipart route; `body` describes the text fields that precede the part `file`.
 * A transfer can take minutes, so the handler gets no transaction, and must be idempotent itself.
 */
export function defineUploadRoute<Params, Query, Body, Result = void>(
  definition: Operation<Params, Query, Body, Result> & {
    handle: Handler<RouteInput<Params, Query, Body> & UploadContext, Result>;
  },
): Route {
  return {
    kind: 'upload',
    operation: definition,
    async execute(request, response, services) {
      const runTransaction: UploadContext['runTransaction'] = callback =>
        runAsCaller(services, request, callback);
      let result: Result;
      try {
        // Authenticates before any of the body is parsed.
        await runTransaction(() => Promise.resolve());
        const { fields, file } = await readMultipartBody(request);
        const input = parseRouteInput(definition, request, fields);
        result = await definition.handle({ ...input, file, runTransaction, services });
      } finally {
        await discardBody(request);
      }
      sendResult(response, definition, result);
    },
  };
}

/** Defines a route that answers with a file, which is streamed after the transaction has ended. */
export function defineDownloadRoute<Params, Query>(
  definition: Operation<Params, Query> & {
    handle: Handler<RouteInput<Params, Query, unknown> & CallerContext, Download>;
  },
): Route {
  return {
    kind: 'download',
    operation: definition,
    async execute(request, response, services) {
      const download = await runAsCaller(services, request, caller =>
        definition.handle({ ...parseRouteInput(definition, request), ...caller, services }),
      );
      response.type(download.mediaType).setHeader('Content-Length', download.sizeBytes);
      await pipeline(download.createStream(), response);
    },
  };
}
