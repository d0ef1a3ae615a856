import { idParamsSchema } from '../http/fieldSchemas.js';
import { createPageSchema, pageQuerySchema } from '../http/pageSchemas.js';
import { defineRoute } from '../http/route.js';
import { listLogEntries, saveLogEntry } from './queries.js';
import { logEntryInputSchema, logEntrySchema } from './schemas.js';

export const logEntryRoutes = [
  defineRoute({
    operationId: 'listLogEntries',
    summary: "List a project's supervision log, for supervisors and admins",
    method: 'get',
    path: '/projects/:id/log-entries',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(logEntrySchema),
    handle: ({ transaction, params, query }) => listLogEntries(transaction, params.id, query),
  }),
  defineRoute({
    operationId: 'saveLogEntry',
    summary: "Create or edit the caller's log entry for a date",
    method: 'put',
    path: '/log-entries/:id',
    params: idParamsSchema,
    body: logEntryInputSchema,
    response: logEntrySchema,
    handle: ({ transaction, params, body }) => saveLogEntry(transaction, params.id, body),
  }),
];
