import { Router, type Request, type Response } from 'express';
import type { z } from 'zod';
import type { Services } from '../services.js';
import { runAsCaller, type CallerContext } from './authentication.js';
import { runIdempotently } from './idempotency.js';
import { JsonText } from './jsonText.js';
import { parseInput } from './validation.js';

/** The one declaration that gives a route its validation, its handler's types and its OpenAPI. */
export interface Operation<Params = unknown, Query = unknown, Body = unknown, Result = unknown> {
  operationId: string;
  summary: string;
  method: 'get' | 'put' | 'post' | 'patch' | 'delete';
  /** In Express syntax: `/records/:id`. */
  path: string;
  params?: z.ZodType<Params> & z.ZodObject;
  query?: z.ZodType<Query> & z.ZodObject;
  body?: z.ZodType<Body>;
  /** Without it the route answers 204. */
  response?: z.ZodType<Result>;
}

export interface Route {
  kind: 'authenticated' | 'public' | 'upload' | 'download';
  operation: Operation;
  execute(request: Request, response: Response, services: Services): Promise<void>;
}

export interface RouteInput<Params, Query, Body> {
  params: Params;
  query: Query;
  body: Body;
}

export type Handler<Context, Result> = (
  context: NoInfer<Context> & { services: Services },
) => Promise<NoInfer<Result>>;

export function parseRouteInput<Params, Query, Body>(
  operation: Operation<Params, Query, Body>,
  request: Request,
  body: unknown = request.body,
): RouteInput<Params, Query, Body> {
  return {
    params: parseInput<Params>(operation.params, request.params),
    query: parseInput<Query>(operation.query, request.query),
    body: parseInput(operation.body, body),
  };
}

export function sendResult(response: Response, operation: Operation, result: unknown): void {
  if (result instanceof JsonText) {
    response.type('json').send(result.text);
  } else if (operation.response) {
    response.json(result);
  } else {
    response.status(204).end();
  }
}

/**
 * Defines a JSON route for a signed-in user. The handler runs in one transaction, the response is
 * sent after commit, and a write honours `Idempotency-Key`.
 */
export function defineRoute<Params, Query, Body, Result = void>(
  definition: Operation<Params, Query, Body, Result> & {
    handle: Handler<RouteInput<Params, Query, Body> & CallerContext, Result | JsonText>;
  },
): Route {
  return {
    kind: 'authenticated',
    operation: definition,
    async execute(request, response, services) {
      const result = await runAsCaller(services, request, caller => {
        const runHandler = (): Promise<unknown> =>
          definition.handle({ ...parseRouteInput(definition, request), ...caller, services });
        return definition.method === 'get'
          ? runHandler()
          : runIdempotently(caller.transaction, request, runHandler);
      });
      sendResult(response, definition, result);
    },
  };
}

/** Defines a JSON route that needs no session. Its handler opens any transaction itself. */
export function definePublicRoute<Params, Query, Body, Result = void>(
  definition: Operation<Params, Query, Body, Result> & {
    handle: Handler<RouteInput<Params, Query, Body> & { ipAddress: string }, Result>;
  },
): Route {
  return {
    kind: 'public',
    operation: definition,
    async execute(request, response, services) {
      const input = parseRouteInput(definition, request);
      const result = await definition.handle({ ...input, ipAddress: request.ip ?? '', services });
      sendResult(response, definition, result);
    },
  };
}

export function createRouter(routes: Route[], services: Services): Router {
  const router = Router();
  for (const route of routes) {
    const { method, path } = route.operation;
    router[method](path, (request, response) => route.execute(request, response, services));
  }
  return router;
}
