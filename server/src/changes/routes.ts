import { idParamsSchema } from '../http/fieldSchemas.js';
import { defineRoute } from '../http/route.js';
import { listChanges } from './queries.js';
import { changePageSchema, changeQuerySchema } from './schemas.js';

export const changeRoutes = [
  defineRoute({
    operationId: 'listChanges',
    summary: 'List everything in a project that was changed or deleted since the cursor',
    method: 'get',
    path: '/projects/:id/changes',
    params: idParamsSchema,
    query: changeQuerySchema,
    response: changePageSchema,
    handle: ({ transaction, params, query }) => listChanges(transaction, params.id, query),
  }),
];
