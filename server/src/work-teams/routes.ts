import { idParamsSchema } from '../http/fieldSchemas.js';
import { createPageSchema, pageQuerySchema } from '../http/pageSchemas.js';
import { defineRoute } from '../http/route.js';
import { deleteWorkTeam, listWorkTeams, saveWorkTeam } from './queries.js';
import { workTeamInputSchema, workTeamSchema } from './schemas.js';

export const workTeamRoutes = [
  defineRoute({
    operationId: 'listWorkTeams',
    summary: "List a project's work teams",
    method: 'get',
    path: '/projects/:id/work-teams',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(workTeamSchema),
    handle: ({ transaction, params, query }) => listWorkTeams(transaction, params.id, query),
  }),
  defineRoute({
    operationId: 'saveWorkTeam',
    summary: 'Create, edit or archive a work team',
    method: 'put',
    path: '/work-teams/:id',
    params: idParamsSchema,
    body: workTeamInputSchema,
    response: workTeamSchema,
    handle: ({ transaction, params, body }) => saveWorkTeam(transaction, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteWorkTeam',
    summary: 'Delete a work team that no submitted record names',
    method: 'delete',
    path: '/work-teams/:id',
    params: idParamsSchema,
    handle: ({ transaction, params }) => deleteWorkTeam(transaction, params.id),
  }),
];
