import { selectValue } from '../database/connection.js';
import { definePublicRoute, defineRoute } from '../http/route.js';
import { codeRequestInputSchema, codeVerificationInputSchema, sessionSchema } from './schemas.js';
import { sendSignInCode, verifySignInCode } from './signIn.js';

export const authRoutes = [
  definePublicRoute({
    operationId: 'requestSignInCode',
    summary: 'E-mail a sign-in code',
    method: 'post',
    path: '/auth/code',
    body: codeRequestInputSchema,
    handle: ({ services, body, ipAddress }) => sendSignInCode(services, body, ipAddress),
  }),
  definePublicRoute({
    operationId: 'verifySignInCode',
    summary: 'Exchange a sign-in code for a token',
    method: 'post',
    path: '/auth/verify',
    body: codeVerificationInputSchema,
    response: sessionSchema,
    handle: ({ services, body }) => verifySignInCode(services, body),
  }),
  defineRoute({
    operationId: 'signOut',
    summary: "Revoke the request's token",
    method: 'post',
    path: '/auth/sign-out',
    handle: ({ transaction, tokenHash }) =>
      selectValue<void>(transaction, 'app.delete_session(?)', [tokenHash]),
  }),
  defineRoute({
    operationId: 'signOutOtherDevices',
    summary: "Revoke the user's other tokens, and remove all of the user's passkeys",
    method: 'post',
    path: '/auth/sign-out-others',
    handle: ({ transaction, tokenHash }) =>
      selectValue<void>(transaction, 'app.revoke_other_credentials(?)', [tokenHash]),
  }),
];
