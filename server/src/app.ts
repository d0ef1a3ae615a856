import { createServer, type RequestListener, type Server } from 'node:http';
import compression from 'compression';
import express, { type Express, type NextFunction, type Request, type Response } from 'express';
import helmet, { type HelmetOptions } from 'helmet';
import onHeaders from 'on-headers';
import { createErrorHandler } from './http/errorHandler.js';
import { ApiError } from './http/errors.js';
import { retainRawBody } from './http/idempotency.js';
import { createRequestLogger } from './http/logging.js';
import { createRouter } from './http/route.js';
import { MAX_JSON_BYTES } from './http/sizeLimits.js';
import { routesByResource } from './routes.js';
import type { Services } from './services.js';

// A 50 MB drawing takes 17 minutes at 50 kB/s; Node's default would abort it after 5.
const REQUEST_TIMEOUT_MS = 3_600_000;
const INACTIVITY_TIMEOUT_MS = 120_000;
// Longer than the 60 s for which load balancers commonly reuse an idle connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

// The API serves no pages. Helmet's defaults for them would take an empty pull past 1 KB.
const HELMET_OPTIONS: HelmetOptions = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
  },
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
};

export function setCommonHeaders(_request: Request, response: Response, next: NextFunction): void {
  response.setHeader('Cache-Control', 'no-store');
  // Read when the response starts, so that a slow upload does not look like clock skew.
  onHeaders(response, () => response.setHeader('X-Server-Time', new Date().toISOString()));
  next();
}

function rejectUnknownRoute(request: Request): never {
  throw new ApiError('not_found', `no route matches ${request.method} ${request.path}`);
}

export function createApp(services: Services): Express {
  const app = express();
  app.disable('etag');
  app.use(
    createRequestLogger(services.logger),
    setCommonHeaders,
    helmet(HELMET_OPTIONS),
    compression(),
  );
  app.use(
    express.json({
      limit: MAX_JSON_BYTES,
      verify: (request, _response, rawBody) => retainRawBody(request, rawBody),
    }),
  );
  app.use(createRouter(Object.values(routesByResource).flat(), services));
  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(services.logger));
  return app;
}

/** Returns a server whose timeouts let a slow transfer finish and end a stalled one. */
export function createHttpServer(app: RequestListener): Server {
  const server = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    app,
  );
  return server.setTimeout(INACTIVITY_TIMEOUT_MS);
}
