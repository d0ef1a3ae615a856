// Runs the production server on a database and storage directory of its own, for the app's
// simulation and first-sync benchmark. The parent process sends commands over IPC, and everything
// is deleted when it disconnects.
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { loadProject } from '../bench/loadProject.js';
import type { Session } from '../src/auth/schemas.js';
import { createOwnerDatabase, selectValue } from '../src/database/connection.js';
import { migrateDatabase } from '../src/database/migrations.js';
import { createDatabase, dropDatabase, getDatabaseUrl } from './databaseServer.js';
import { startMailSink } from './mailSink.js';
import { startServerProcess, type ServerProcess } from './serverProcess.js';
import { signInWithoutCode } from './signInWithoutCode.js';

const AUTH_SECRET = randomBytes(32).toString('hex');
const APPLICATION_NAME = 'kilopost-api';

const databaseName = `kilopost_temporary_${randomBytes(4).toString('hex')}`;
const storageDirectory = await mkdtemp(path.join(tmpdir(), 'kilopost-storage-'));
const ownerDatabase = createOwnerDatabase(getDatabaseUrl(databaseName));
const mailSink = await startMailSink();
let apiStart: Promise<ServerProcess> | undefined;

async function prepareDatabase(): Promise<void> {
  await createDatabase(databaseName);
  await migrateDatabase(ownerDatabase, []);
}

/** Sends SIGKILL, so the API gets no chance to shut down. A start in progress finishes first. */
async function killApi(): Promise<void> {
  const apiProcess = await apiStart?.catch(() => undefined);
  await apiProcess?.stopProcess('SIGKILL');
}

/** Returns the new API's URL. */
async function restartApi(): Promise<string> {
  await killApi();
  apiStart = startServerProcess('src/server.ts', {
    DATABASE_URL: getDatabaseUrl(databaseName),
    PGAPPNAME: APPLICATION_NAME,
    SMTP_URL: mailSink.url,
    MAIL_FROM: 'no-reply@example.com',
    ADMIN_EMAILS: 'admin@example.com',
    AUTH_SECRET,
    STORAGE_DIRECTORY: storageDirectory,
  });
  return (await apiStart).url;
}

/** Terminates the API's connections to this database alone, and returns their count. */
function terminateConnections(): Promise<number> {
  return selectValue(
    ownerDatabase,
    `(select count(pg_terminate_backend(pid)) from pg_stat_activity
      where datname = current_database() and application_name = ?)`,
    [APPLICATION_NAME],
  );
}

async function signIn(email: string, canCreateProjects: boolean): Promise<Session> {
  if (canCreateProjects) {
    await ownerDatabase('project_creators').insert({ email });
  }
  return signInWithoutCode(ownerDatabase, AUTH_SECRET, email);
}

async function loadRecords(projectCode: string, recordCount: number): Promise<void> {
  await loadProject(ownerDatabase, projectCode, recordCount);
  await ownerDatabase.raw('vacuum analyze');
}

async function runCleanup(): Promise<void> {
  await killApi();
  await rm(storageDirectory, { recursive: true, force: true, maxRetries: 3 });
  await dropDatabase(databaseName);
}

const COMMANDS = { prepareDatabase, restartApi, terminateConnections, signIn, loadRecords };

process.on(
  'message',
  ({ name, values }: { name: keyof typeof COMMANDS; values: [never, never] }) => {
    const runCommand: (first: never, second: never) => Promise<unknown> = COMMANDS[name];
    runCommand(...values).then(
      result => process.connected && process.send?.({ result }),
      (error: unknown) => process.connected && process.send?.({ error: String(error) }),
    );
  },
);
// Ctrl-C also reaches the parent process, whose exit starts the clean-up.
process.on('SIGINT', () => undefined).on('SIGTERM', () => undefined);
process.once('disconnect', () => void runCleanup().finally(() => process.exit()));
