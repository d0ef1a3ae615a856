import { idParamsSchema } from '../http/fieldSchemas.js';
import { createPageSchema } from '../http/pageSchemas.js';
import { defineRoute } from '../http/route.js';
import { listProjects, saveProject } from './queries.js';
import { projectInputSchema, projectSchema } from './schemas.js';

export const projectRoutes = [
  defineRoute({
    operationId: 'listProjects',
    summary: "Activate the caller's invitations and list all their projects in one page",
    method: 'get',
    path: '/projects',
    response: createPageSchema(projectSchema),
    handle: ({ transaction }) => listProjects(transaction),
  }),
  defineRoute({
    operationId: 'saveProject',
    summary: 'Create, edit or archive a project',
    method: 'put',
    path: '/projects/:id',
    params: idParamsSchema,
    body: projectInputSchema,
    response: projectSchema,
    handle: ({ transaction, params, body }) => saveProject(transaction, params.id, body),
  }),
];
