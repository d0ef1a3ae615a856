import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import type { RequestListener, Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Knex } from 'knex';
import { pino } from 'pino';
import { createHttpServer } from '../src/app.js';
import { parseConfig, serverConfigSchema } from '../src/config.js';
import {
  assertRowSecurityActive,
  createApiDatabase,
  createOwnerDatabase,
} from '../src/database/connection.js';
import { migrateDatabase } from '../src/database/migrations.js';
import { createDiskStorage } from '../src/storage/fileStorage.js';
import { createConsoleMailer } from './consoleMailer.js';
import { DEV_DATABASE_URL } from './databaseServer.js';
import { createDevApp } from './devApp.js';
import { prepareDevDatabase, setSeedState } from './devDatabase.js';
import { seedDevDatabase } from './seed/index.js';
import { StartupError } from './startupError.js';
import { PROJECT_CREATOR_EMAILS, TEST_LOGINS } from './testLogins.js';

// Constant, so that tokens survive a restart.
const AUTH_SECRET = 'kilopost-development-only-auth-secret';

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
  await seedDevDatabase({ apiUrl: getServerUrl(server), ownerDatabase });
  server.close();
  await setSeedState(ownerDatabase, databaseName, 'complete');
}

async function startDevServer(): Promise<void> {
  const { values: flags } = parseArgs({ options: { reset: { type: 'boolean', default: false } } });
  const { HOST, PORT } = parseConfig(
    serverConfigSchema.pick({ HOST: true, PORT: true }),
    process.env,
  );
  const databaseName = new URL(DEV_DATABASE_URL).pathname.slice(1);
  if (!/^[\w-]+$/.test(databaseName)) {
    throw new StartupError('DATABASE_URL must end in a database name of letters, digits, _ or -.');
  }

  const { isSeeded } = await prepareDevDatabase(databaseName, flags.reset);
  const storageDirectory = path.join(import.meta.dirname, '..', '.dev-storage', databaseName);
  if (!isSeeded) {
    await rm(storageDirectory, { recursive: true, force: true });
  }

  const ownerDatabase = createOwnerDatabase(DEV_DATABASE_URL);
  await migrateDatabase(ownerDatabase, PROJECT_CREATOR_EMAILS);
  const database = createApiDatabase(DEV_DATABASE_URL);
  await assertRowSecurityActive(database);

  const services = {
    database,
    mailer: createConsoleMailer(),
    fileStorage: await createDiskStorage(storageDirectory),
    logger: pino({ level: 'warn' }),
    authSecret: AUTH_SECRET,
  };
  const app = createDevApp(services, ownerDatabase);
  if (!isSeeded) {
    await runSeed(app, ownerDatabase, databaseName);
  }

  const server = await startServer(app, HOST, PORT);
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
