import { idParamsSchema } from '../http/fieldSchemas.js';
import { createPageSchema, pageQuerySchema } from '../http/pageSchemas.js';
import { defineRoute } from '../http/route.js';
import { listDrawings, saveDrawing } from './queries.js';
import { drawingInputSchema, drawingSchema } from './schemas.js';

export const drawingRoutes = [
  defineRoute({
    operationId: 'listDrawings',
    summary: "List a project's drawings, superseded revisions included",
    method: 'get',
    path: '/projects/:id/drawings',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(drawingSchema),
    handle: ({ transaction, params, query }) => listDrawings(transaction, params.id, query),
  }),
  defineRoute({
    operationId: 'saveDrawing',
    summary: 'Add a revision whose file is uploaded, or change the folder and title of one',
    method: 'put',
    path: '/drawings/:id',
    params: idParamsSchema,
    body: drawingInputSchema,
    response: drawingSchema,
    handle: ({ transaction, params, body }) => saveDrawing(transaction, params.id, body),
  }),
];
