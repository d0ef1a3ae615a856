import { idParamsSchema } from '../http/fieldSchemas.js';
import { createPageSchema, pageQuerySchema } from '../http/pageSchemas.js';
import { defineRoute } from '../http/route.js';
import { deleteWorkProcess, listWorkProcesses, saveWorkProcess } from './queries.js';
import { workProcessInputSchema, workProcessSchema } from './schemas.js';

export const workProcessRoutes = [
  defineRoute({
    operationId: 'listWorkProcesses',
    summary: "List a project's work processes",
    method: 'get',
    path: '/projects/:id/work-processes',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(workProcessSchema),
    handle: ({ transaction, params, query }) => listWorkProcesses(transaction, params.id, query),
  }),
  defineRoute({
    operationId: 'saveWorkProcess',
    summary: 'Create, edit or archive a work process',
    method: 'put',
    path: '/work-processes/:id',
    params: idParamsSchema,
    body: workProcessInputSchema,
    response: workProcessSchema,
    handle: ({ transaction, params, body }) => saveWorkProcess(transaction, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteWorkProcess',
    summary: 'Delete a work process that no submitted record names',
    method: 'delete',
    path: '/work-processes/:id',
    params: idParamsSchema,
    handle: ({ transaction, params }) => deleteWorkProcess(transaction, params.id),
  }),
];
