// Runs the production server on a database and storage directory of its own, for the app's
// simulation and first-sync benchmark. The parent process sends commands over IPC, and everything
// is deleted when it disconnects.
import { spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { SMTPServer } from 'smtp-server';
import { loadProject } from '../bench/loadProject.js';
import type { Session } from '../src/auth/schemas.js';
import { createOwnerDatabase, selectValue } from '../src/database/connection.js';
import { migrateDatabase } from '../src/database/migrations.js';
import { createDatabase, dropDatabase, getDatabaseUrl } from './databaseServer.js';
import { signInWithoutCode } from './signInWithoutCode.js';

const AUTH_SECRET = randomBytes(32).toString('hex');
const APPLICATION_NAME = 'kilopost-api';

const databaseName = `kilopost_temporary_${randomBytes(4).toString('hex')}`;
const storageDirectory = await mkdtemp(path.join(tmpdir(), 'kilopost-storage-'));
const ownerDatabase = createOwnerDatabase(getDatabaseUrl(databaseName));
const smtpListener = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  onData: (stream, _session, callback) => stream.resume().on('end', () => callback()),
})
  // Killing the API resets its connections.
  .on('error', () => undefined)
  .listen(0, '127.0.0.1');
let apiProcess: ChildProcess | undefined;

async function prepareDatabase(): Promise<void> {
  await createDatabase(databaseName);
  await migrateDatabase(ownerDatabase, []);
}

/** Kills a running API as a power cut would, and returns the new one's URL. */
function restartApi(): Promise<string> {
  apiProcess?.kill('SIGKILL');
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/server.ts'], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      DATABASE_URL: getDatabaseUrl(databaseName),
      PGAPPNAME: APPLICATION_NAME,
      SMTP_URL: `smtp://127.0.0.1:${(smtpListener.address() as AddressInfo).port}`,
      MAIL_FROM: 'no-reply@example.com',
      ADMIN_EMAILS: 'admin@example.com',
      AUTH_SECRET,
      STORAGE_DIRECTORY: storageDirectory,
      PORT: '0',
    },
  });
  apiProcess = child;
  return new Promise((resolve, reject) => {
    child.once('exit', exitCode => reject(new Error(`the API exited with code ${exitCode}`)));
    createInterface(child.stdout).on('line', line => {
      if (!line.includes('"listening"')) return;
      const { address } = JSON.parse(line) as { address: AddressInfo };
      resolve(`http://127.0.0.1:${address.port}`);
    });
  });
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

async function cleanUp(): Promise<void> {
  apiProcess?.kill('SIGKILL');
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
process.once('disconnect', () => void cleanUp().finally(() => process.exit()));
