import { existsSync } from 'node:fs';
import { connect } from 'node:net';
import { setTimeout } from 'node:timers/promises';

import { concurrently } from 'concurrently';

import { SIGN_IN_PARAMETER, TEST_LOGINS } from '../testLogins';
import { EXPO_ENVIRONMENT } from './expoEnvironment';

const { HOST = '127.0.0.1', PORT = '3000', PREVIEW_PORT = '8082' } = process.env;
const API_URL = `http://${HOST === '0.0.0.0' ? '127.0.0.1' : HOST}:${PORT}`;
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
const POLL_INTERVAL_MS = 500;

function isListening(url: string): Promise<boolean> {
  const { hostname, port } = new URL(url);
  const socket = connect(Number(port), hostname);
  return new Promise<boolean>(resolve => {
    socket.on('connect', () => resolve(true)).on('error', () => resolve(false));
  }).finally(() => socket.destroy());
}

/** The API reports an unreachable database itself. */
async function findSetupProblem(): Promise<string | null> {
  if (!existsSync('server/node_modules')) {
    return "The server's packages are missing. Run: npm ci --prefix server";
  }
  if (await isListening(API_URL)) {
    return `Port ${PORT} is in use. Stop the process that holds it, or set PORT.`;
  }
  if (await isListening(PREVIEW_URL)) {
    return `Port ${PREVIEW_PORT} is in use. Stop the process that holds it, or set PREVIEW_PORT.`;
  }
  return null;
}

async function waitUntilListening(url: string): Promise<void> {
  while (!(await isListening(url))) await setTimeout(POLL_INTERVAL_MS);
}

/** Metro builds on the first request, which would otherwise be a minute of blank page. */
async function buildPreviewBundle(): Promise<void> {
  await waitUntilListening(PREVIEW_URL);
  console.log('Building the preview. The first build takes about a minute…');
  const html = await (await fetch(PREVIEW_URL)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1] ?? '';
  await (await fetch(PREVIEW_URL + bundlePath)).arrayBuffer();
}

async function printAddressesWhenReady(): Promise<void> {
  await Promise.all([
    waitUntilListening(API_URL),
    buildPreviewBundle().catch(() => console.warn('The preview will finish building when opened.')),
  ]);
  console.log(`\nKilopost is ready.\n\n  Preview  ${PREVIEW_URL}\n  API      ${API_URL}\n`);
  for (const { email, name, description } of TEST_LOGINS) {
    const label = `${description} (${name})`.padEnd(26);
    console.log(`  ${label}${PREVIEW_URL}/?${SIGN_IN_PARAMETER}=${email}`);
  }
  console.log('\nPress Ctrl-C to stop.\n');
}

/** Resolves with the exit code once both processes have ended. Arguments go to the API. */
async function startDevelopment(): Promise<number> {
  const setupProblem = await findSetupProblem();
  if (setupProblem) {
    console.error(setupProblem);
    return 1;
  }

  const { result } = concurrently(
    [
      { command: 'npm run --silent dev -- {@}', cwd: 'server' },
      {
        command: `npx expo start --localhost --port ${PREVIEW_PORT}`,
        cwd: 'dev',
        env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_PREVIEW_API_URL: API_URL },
      },
    ],
    { raw: true, killOthersOn: ['success', 'failure'], additionalArguments: process.argv.slice(2) },
  );
  void printAddressesWhenReady();
  return result.then(
    () => 0,
    () => 1,
  );
}

void startDevelopment().then(exitCode => process.exit(exitCode));
