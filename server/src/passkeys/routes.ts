import { sessionSchema } from '../auth/schemas.js';
import { idParamsSchema } from '../http/fieldSchemas.js';
import { createPageSchema } from '../http/pageSchemas.js';
import { definePublicRoute, defineRoute } from '../http/route.js';
import { getAndroidAssociation, getAppleAssociation } from './associationFiles.js';
import { deletePasskey, listPasskeys } from './queries.js';
import { createRegistrationChallenge, registerPasskey } from './registration.js';
import { requireRelyingParty } from './relyingParty.js';
import {
  androidAssociationSchema,
  appleAssociationSchema,
  passkeyChallengeSchema,
  passkeyRegistrationInputSchema,
  passkeySchema,
  passkeySignInInputSchema,
  passkeySupportSchema,
} from './schemas.js';
import { createSignInChallenge, signInWithPasskey } from './signIn.js';

export const passkeyRoutes = [
  definePublicRoute({
    operationId: 'getPasskeySupport',
    summary: 'Tell whether the server is set up for passkeys',
    method: 'get',
    path: '/auth/passkey/support',
    response: passkeySupportSchema,
    handle: ({ services }) => Promise.resolve({ isEnabled: services.relyingParty !== undefined }),
  }),
  definePublicRoute({
    operationId: 'createPasskeySignInChallenge',
    summary: 'Start a sign-in with a passkey',
    method: 'post',
    path: '/auth/passkey/challenge',
    response: passkeyChallengeSchema,
    handle: ({ services, ipAddress }) => createSignInChallenge(services, ipAddress),
  }),
  definePublicRoute({
    operationId: 'signInWithPasskey',
    summary: 'Exchange a signed challenge for a token',
    method: 'post',
    path: '/auth/passkey/verify',
    body: passkeySignInInputSchema,
    response: sessionSchema,
    handle: ({ services, body }) => signInWithPasskey(services, body),
  }),
  defineRoute({
    operationId: 'createPasskeyRegistrationChallenge',
    summary: 'Start adding a passkey',
    method: 'post',
    path: '/auth/passkey/registration/challenge',
    response: passkeyChallengeSchema,
    handle: ({ transaction, services }) =>
      createRegistrationChallenge(transaction, requireRelyingParty(services)),
  }),
  defineRoute({
    operationId: 'registerPasskey',
    summary: 'Verify and store a new passkey',
    method: 'post',
    path: '/auth/passkey/registration/verify',
    body: passkeyRegistrationInputSchema,
    response: passkeySchema,
    handle: ({ transaction, services, body }) =>
      registerPasskey(transaction, requireRelyingParty(services), body),
  }),
  defineRoute({
    operationId: 'listPasskeys',
    summary: "List all of the signed-in user's passkeys, newest first",
    method: 'get',
    path: '/me/passkeys',
    response: createPageSchema(passkeySchema),
    handle: ({ transaction }) => listPasskeys(transaction),
  }),
  defineRoute({
    operationId: 'deletePasskey',
    summary: "Remove one of the signed-in user's passkeys",
    method: 'delete',
    path: '/me/passkeys/:id',
    params: idParamsSchema,
    handle: ({ transaction, params }) => deletePasskey(transaction, params.id),
  }),
  definePublicRoute({
    operationId: 'getAppleAssociation',
    summary: "Allow the iOS app to use this domain's passkeys",
    method: 'get',
    path: '/.well-known/apple-app-site-association',
    response: appleAssociationSchema,
    handle: ({ services }) => Promise.resolve(getAppleAssociation(services.relyingParty)),
  }),
  definePublicRoute({
    operationId: 'getAndroidAssociation',
    summary: "Allow the Android app to use this domain's passkeys",
    method: 'get',
    path: '/.well-known/assetlinks.json',
    response: androidAssociationSchema,
    handle: ({ services }) => Promise.resolve(getAndroidAssociation(services.relyingParty)),
  }),
];
