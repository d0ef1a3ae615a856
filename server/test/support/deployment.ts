// Importing this module compiles the server and creates the logins of docs/deployment.md.
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFile, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { afterAll } from 'vitest';
import { dropDatabase, getDatabaseUrl, runWithOwnerDatabase } from '../../dev/databaseServer.js';
import { generateDatabaseName } from './databaseNames.js';
import { startSmtpServer } from './smtpServer.js';

export const runProgram = promisify(execFile);
export const ADMIN_EMAIL = 'admin@example.com';

const PASSWORD = 'test-password';
// Logins are cluster-wide, so they need unused names too.
const ownerLogin = generateDatabaseName();
const apiLogin = generateDatabaseName();
const rootDirectory = await mkdtemp(path.join(tmpdir(), 'kilopost-deployment-'));
export const outputDirectory = path.join(rootDirectory, 'dist');
const cleanups = [];

function executeAsSuperuser(sql) {
  return runWithOwnerDatabase('postgres', database => database.raw(sql));
}

await runProgram('npm', ['run', 'build', '--', '--noCheck', '--outDir', outputDirectory]);
await copyFile('package.json', path.join(rootDirectory, 'package.json'));
await symlink(path.resolve('node_modules'), path.join(rootDirectory, 'node_modules'));
await executeAsSuperuser(`
  create role ${ownerLogin} login password '${PASSWORD}';
  create role ${apiLogin} login noinherit password '${PASSWORD}' in role kilopost_app;
`);

afterAll(async () => {
  for (const runCleanup of cleanups.toReversed()) {
    await runCleanup();
  }
  await executeAsSuperuser(`drop role ${ownerLogin}, ${apiLogin}`);
  await rm(rootDirectory, { recursive: true });
});

function getLoginUrl(login, databaseName) {
  const url = new URL(getDatabaseUrl(databaseName));
  url.username = login;
  url.password = PASSWORD;
  return url.href;
}

/** Creates an empty database, an empty storage directory and an SMTP listener. */
export async function createEmptyDeployment() {
  const databaseName = generateDatabaseName();
  await executeAsSuperuser(
    `create database ${databaseName} owner ${ownerLogin} encoding 'UTF8' template template0`,
  );
  cleanups.push(() => dropDatabase(databaseName));
  await executeAsSuperuser(`
    revoke all on database ${databaseName} from public;
    grant connect on database ${databaseName} to ${apiLogin};
  `);
  const { smtpUrl, messages } = await startSmtpServer({}, runCleanup => cleanups.push(runCleanup));

  return {
    messages,
    ownerUrl: getLoginUrl(ownerLogin, databaseName),
    settings: {
      DATABASE_URL: getLoginUrl(apiLogin, databaseName),
      SMTP_URL: smtpUrl,
      MAIL_FROM: 'Kilopost <no-reply@example.com>',
      AUTH_SECRET: 'deployment-auth-secret-of-32-characters',
      STORAGE_DIRECTORY: path.join(rootDirectory, databaseName),
      ADMIN_EMAILS: ADMIN_EMAIL,
      PORT: '0',
    },
  };
}

/** Runs a compiled entry point to its end, with the owner's login available. */
export function runEntryPoint({ settings, ownerUrl }, fileName, ...commandArguments) {
  const entryPath = path.join(outputDirectory, 'src', fileName);
  return runProgram(process.execPath, [entryPath, ...commandArguments], {
    env: { ...settings, MIGRATION_DATABASE_URL: ownerUrl },
  });
}

export async function startServerProcess({ settings }) {
  const child = spawn(process.execPath, [path.join(outputDirectory, 'src', 'server.js')], {
    env: settings,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  cleanups.push(() => child.kill('SIGKILL'));
  const exitCode = once(child, 'close').then(([code]) => code);
  const logLines = [];
  const lineReader = createInterface(child.stdout).on('line', line => logLines.push(line));
  const [listeningLine] = await Promise.race([once(lineReader, 'line'), once(lineReader, 'close')]);
  if (!listeningLine) {
    throw new Error(`the server exited with code ${await exitCode} before listening`);
  }

  return {
    url: `http://127.0.0.1:${JSON.parse(listeningLine).address.port}`,
    getLog: () => logLines.join('\n'),
    /** Resolves with the exit code. */
    stopProcess() {
      child.kill('SIGTERM');
      return exitCode;
    },
  };
}
