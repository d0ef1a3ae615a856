import type { IncomingMessage, ServerResponse } from 'node:http';
import pg from 'pg';
import type { Logger } from 'pino';
import { pinoHttp, type HttpLogger } from 'pino-http';

/** Returns what may be logged of an error. PostgreSQL's message and detail can quote a row. */
export function describeError(error: unknown): Record<string, string | undefined> {
  if (error instanceof pg.DatabaseError) {
    const { code, table, column, constraint, routine } = error;
    return { name: 'DatabaseError', code, table, column, constraint, routine };
  }
  return error instanceof Error ? { name: error.name, stack: error.stack } : { name: typeof error };
}

/** Logs one line per request, with no headers, query string or body. */
export function createRequestLogger(logger: Logger): HttpLogger {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({ method, url }: IncomingMessage) => ({ method, path: url?.split('?')[0] }),
      res: ({ statusCode }: ServerResponse) => ({ statusCode }),
      // The error handler logs the cause.
      err: () => undefined,
    },
  });
}
