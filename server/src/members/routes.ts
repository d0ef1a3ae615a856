import { idParamsSchema } from '../http/fieldSchemas.js';
import { createPageSchema, pageQuerySchema } from '../http/pageSchemas.js';
import { defineRoute } from '../http/route.js';
import { listMembers, removeMember, resendInvitation, saveMember } from './queries.js';
import { memberInputSchema, memberSchema } from './schemas.js';

export const memberRoutes = [
  defineRoute({
    operationId: 'listMembers',
    summary: "List a project's members, invited and removed ones included",
    method: 'get',
    path: '/projects/:id/members',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(memberSchema),
    handle: ({ transaction, params, query }) => listMembers(transaction, params.id, query),
  }),
  defineRoute({
    operationId: 'saveMember',
    summary: 'Invite an address, or change the role of a member',
    method: 'put',
    path: '/members/:id',
    params: idParamsSchema,
    body: memberInputSchema,
    response: memberSchema,
    handle: ({ transaction, params, body }) => saveMember(transaction, params.id, body),
  }),
  defineRoute({
    operationId: 'removeMember',
    summary: 'Remove a member or withdraw an invitation',
    method: 'delete',
    path: '/members/:id',
    params: idParamsSchema,
    handle: ({ transaction, params }) => removeMember(transaction, params.id),
  }),
  defineRoute({
    operationId: 'resendInvitation',
    summary: 'Queue the e-mail of an open invitation again',
    method: 'post',
    path: '/members/:id/resend-invitation',
    params: idParamsSchema,
    handle: ({ transaction, params }) => resendInvitation(transaction, params.id),
  }),
];
