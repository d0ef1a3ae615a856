import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import type { RequestListener, Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Knex } from 'knex';
import { pino } from 'pino';
import { z } from 'zod';
import { createHttpServer } from '../src/app.js';
import { listenerConfigSchema, parseConfig } from '../src/config.js';
import {
  assertRowSecurityActive,
  createApiDatabase,
  createOwnerDatabase,
} from '../src/database/connection.js';
import { migrateDatabase } from '../src/database/migrations.js';
import { startBackgroundJobs } from '../src/maintenance/backgroundJobs.js';
import { createDiskStorage } from '../src/storage/fileStorage.js';
import { createConsoleMailer } from './consoleMailer.js';
import { DEV_DATABASE_URL, dropDatabase, getDatabaseUrl } from './databaseServer.js';
import { createDevApp } from './devApp.js';
import { prepareDevDatabase, setSeedState } from './devDatabase.js';
import { seedDevDatabase } from './seed/index.js';
import { StartupError } from './startupError.js';
import { PROJECT_CREATOR_EMAILS, TEST_LOGINS } from './testLogins.js';

// Constant, so that tokens survive a restart.
const AUTH_SECRET = 'kilopost-development-only-auth-secret';

const devConfigSchema = listenerConfigSchema.extend({
  /** The browser preview's port, which is part of the origin of its passkeys. */
  PREVIEW_PORT: z.coerce.number().int().default(8082),
});

const FLAG_OPTIONS = {
  /** Drops the dev database and seeds it again. */
  reset: { type: 'boolean', default: false },
  /** Runs on a new database beside the dev one, and drops it on SIGINT or SIGTERM. */
  temporary: { type: 'boolean', default: false },
  /** Leaves a temporary database without the demo data. */
  empty: { type: 'boolean', default: false },
} as const;

async function startServer(app: RequestListener, host: string, port: number): Promise<Server> {
  const server = createHttpServer(app).listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the process that holds it, or set PORT.`
        : `Cannot listen on ${host}:${port} (${code}). Check HOST and PORT.`,
    );
  }
  return server;
}

function getServerUrl(server: Server): string {
  const { address, family, port } = server.address() as AddressInfo;
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
}

/** Seeds through a private port, so that no client sees half of the demo data. */
async function runSeed(
  app: RequestListener,
  ownerDatabase: Knex,
  databaseName: string,
): Promise<void> {
  console.log(`Seeding database ${databaseName}…`);
  await setSeedState(ownerDatabase, databaseName, 'started');
  const server = await startServer(app, '127.0.0.1', 0);
  await seedDevDatabase({ apiUrl: getServerUrl(server), authSecret: AUTH_SECRET, ownerDatabase });
  server.close();
  // The demo data is history, so none of it is e-mailed.
  await ownerDatabase.raw('truncate invitation_mails, notifications');
  await setSeedState(ownerDatabase, databaseName, 'complete');
}

function getDevDatabaseName(): string {
  const databaseName = URL.parse(DEV_DATABASE_URL)?.pathname.slice(1) ?? '';
  if (!/^[\w-]+$/.test(databaseName)) {
    throw new StartupError('DATABASE_URL must end in a database name of letters, digits, _ or -.');
  }
  return databaseName;
}

/** Repeated signals are ignored: a terminal and npm each deliver the same Ctrl-C. */
function registerSignalCleanup(runCleanup: () => Promise<void>): void {
  void new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve))
    .then(runCleanup)
    .finally(() => process.exit());
}

async function startDevServer(): Promise<void> {
  const { values: flags } = parseArgs({ options: FLAG_OPTIONS });
  if (flags.empty && !flags.temporary) {
    throw new StartupError('--empty requires --temporary.');
  }
  const { HOST, PORT, PREVIEW_PORT } = parseConfig(devConfigSchema, process.env);
  // Fails on a busy port before any database is created or seeded.
  (await startServer((_request, response) => response.destroy(), HOST, PORT)).close();

  const databaseName = flags.temporary
    ? `kilopost_temporary_${randomBytes(4).toString('hex')}`
    : getDevDatabaseName();
  const { isSeeded } = await prepareDevDatabase(databaseName, flags.reset);
  const storageDirectory = path.join(import.meta.dirname, '..', '.dev-storage', databaseName);
  const deleteStorage = (): Promise<void> => rm(storageDirectory, { recursive: true, force: true });
  if (!isSeeded) {
    await deleteStorage();
  }
  if (flags.temporary) {
    registerSignalCleanup(() => dropDatabase(databaseName).then(deleteStorage));
  }

  const ownerDatabase = createOwnerDatabase(getDatabaseUrl(databaseName));
  await migrateDatabase(ownerDatabase, PROJECT_CREATOR_EMAILS);
  const database = createApiDatabase(getDatabaseUrl(databaseName));
  await assertRowSecurityActive(database);

  const services = {
    database,
    mailer: createConsoleMailer(),
    fileStorage: await createDiskStorage(storageDirectory),
    logger: pino({ level: 'warn' }),
    authSecret: AUTH_SECRET,
    relyingParty: { domain: 'localhost', origins: [`http://localhost:${PREVIEW_PORT}`] },
  };
  const app = createDevApp(services, ownerDatabase);
  if (!isSeeded && !flags.empty) {
    await runSeed(app, ownerDatabase, databaseName);
  }

  const server = await startServer(app, HOST, PORT);
  startBackgroundJobs(services);
  const emails = Object.values(TEST_LOGINS).map(login => login.email);
  console.log(`Kilopost API: ${getServerUrl(server)}`);
  console.log(`Test logins (sign-in codes are printed here): ${emails.join(', ')}`);
}

try {
  await startDevServer();
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
