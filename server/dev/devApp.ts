import cors from 'cors';
import express, { type Express } from 'express';
import type { Knex } from 'knex';
import { z } from 'zod';
import { createApp, setCommonHeaders } from '../src/app.js';
import { sessionSchema } from '../src/auth/schemas.js';
import { createErrorHandler } from '../src/http/errorHandler.js';
import { ApiError } from '../src/http/errors.js';
import { emailSchema } from '../src/http/fieldSchemas.js';
import { createRouter, definePublicRoute, type Route } from '../src/http/route.js';
import type { Services } from '../src/services.js';
import type { ConsoleMailer } from './consoleMailer.js';
import { signInWithoutCode } from './signInWithoutCode.js';

const LOOPBACK_ORIGIN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;
const LOOPBACK_ADDRESS = /^(::1$|(::ffff:)?127\.)/;

function defineDevRoutes(mailer: ConsoleMailer, ownerDatabase: Knex): Route[] {
  return [
    definePublicRoute({
      operationId: 'getLatestCode',
      summary: 'Get the latest sign-in code of an address, or of any address',
      method: 'get',
      path: '/latest-code',
      query: z.object({ email: emailSchema.or(z.literal('')).optional() }),
      response: z.object({ email: z.string(), code: z.string() }),
      handle({ query }) {
        const sentCode = mailer.findLatestCode(query.email || undefined);
        if (!sentCode) {
          throw new ApiError('not_found', 'no sign-in code has been sent');
        }
        return Promise.resolve(sentCode);
      },
    }),
    definePublicRoute({
      operationId: 'signInWithoutCode',
      summary: 'Sign in without a code',
      method: 'post',
      path: '/sign-in',
      body: z.object({ email: emailSchema, canCreateProjects: z.boolean().default(false) }),
      response: sessionSchema,
      async handle({ services, body, ipAddress }) {
        if (!LOOPBACK_ADDRESS.test(ipAddress)) {
          throw new ApiError('forbidden', `the caller must be on loopback, is ${ipAddress}`);
        }
        if (body.canCreateProjects) {
          await ownerDatabase('project_creators')
            .insert({ email: body.email })
            .onConflict()
            .ignore();
        }
        return signInWithoutCode(ownerDatabase, services.authSecret, body.email);
      },
    }),
  ];
}

/** Wraps the production app with the routes under `/dev`, and CORS for the browser preview. */
export function createDevApp(
  services: Services & { mailer: ConsoleMailer },
  ownerDatabase: Knex,
): Express {
  const app = express();
  app.use(cors({ origin: LOOPBACK_ORIGIN, exposedHeaders: ['X-Server-Time'], maxAge: 600 }));
  app.use(
    '/dev',
    setCommonHeaders,
    express.json(),
    createRouter(defineDevRoutes(services.mailer, ownerDatabase), services),
    createErrorHandler(services.logger),
  );
  app.use(createApp(services));
  return app;
}
