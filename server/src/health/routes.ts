import { z } from 'zod';
import { ApiError } from '../http/errors.js';
import { describeError } from '../http/logging.js';
import { definePublicRoute } from '../http/route.js';

export const healthRoutes = [
  definePublicRoute({
    operationId: 'getHealth',
    summary: 'Check that the database answers',
    method: 'get',
    path: '/health',
    response: z.object({ status: z.literal('ok') }),
    async handle({ services }) {
      try {
        await services.database.raw('select 1');
      } catch (error) {
        services.logger.error({ error: describeError(error) }, 'health check failed');
        throw new ApiError('database_unavailable', 'the database does not answer');
      }
      return { status: 'ok' as const };
    },
  }),
];
