import { defineRoute } from '../http/route.js';
import { getCurrentUser, updateProfile } from './queries.js';
import { profileInputSchema, userSchema } from './schemas.js';

export const userRoutes = [
  defineRoute({
    operationId: 'getCurrentUser',
    summary: 'Get the signed-in user',
    method: 'get',
    path: '/me',
    response: userSchema,
    handle: ({ transaction }) => getCurrentUser(transaction),
  }),
  defineRoute({
    operationId: 'updateProfile',
    summary: "Change some of the signed-in user's fields",
    method: 'patch',
    path: '/me',
    body: profileInputSchema,
    response: userSchema,
    handle: ({ transaction, body }) => updateProfile(transaction, body),
  }),
];
