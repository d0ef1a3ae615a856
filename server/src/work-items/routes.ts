import { idParamsSchema } from '../http/fieldSchemas.js';
import { createPageSchema, pageQuerySchema } from '../http/pageSchemas.js';
import { defineRoute } from '../http/route.js';
import { deleteWorkItem, listWorkItems, saveWorkItem } from './queries.js';
import { workItemInputSchema, workItemSchema } from './schemas.js';

export const workItemRoutes = [
  defineRoute({
    operationId: 'listWorkItems',
    summary: "List a project's work items",
    method: 'get',
    path: '/projects/:id/work-items',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(workItemSchema),
    handle: ({ transaction, params, query }) => listWorkItems(transaction, params.id, query),
  }),
  defineRoute({
    operationId: 'saveWorkItem',
    summary: 'Create, edit or archive a work item',
    method: 'put',
    path: '/work-items/:id',
    params: idParamsSchema,
    body: workItemInputSchema,
    response: workItemSchema,
    handle: ({ transaction, params, body }) => saveWorkItem(transaction, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteWorkItem',
    summary: 'Delete a work item that has no children and no records',
    method: 'delete',
    path: '/work-items/:id',
    params: idParamsSchema,
    handle: ({ transaction, params }) => deleteWorkItem(transaction, params.id),
  }),
];
