import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { promisify } from 'node:util';
import { describe, expect, it, onTestFinished } from 'vitest';

/** Holds a loopback port for the current test, and closes every connection to it. */
async function reservePort() {
  const listener = createServer(socket => socket.destroy()).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => listener.close());
  return listener.address().port;
}

function runDevEntry(environment) {
  const commandArguments = ['--import', 'tsx', 'dev/main.ts', '--temporary', '--empty'];
  return promisify(execFile)(process.execPath, commandArguments, {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...environment },
  });
}

describe('the dev entry', () => {
  it('exits with one line when PostgreSQL is unreachable', async () => {
    const DATABASE_URL = `postgres://postgres@127.0.0.1:${await reservePort()}/kilopost_dev`;

    await expect(runDevEntry({ DATABASE_URL })).rejects.toMatchObject({
      code: 1,
      stdout: '',
      stderr: expect.stringMatching(/^Cannot connect to PostgreSQL .* set DATABASE_URL\.\n$/),
    });
  });

  it('exits with one line when its port is in use', async () => {
    const port = await reservePort();

    await expect(runDevEntry({ PORT: String(port) })).rejects.toMatchObject({
      code: 1,
      stderr: `Port ${port} is in use. Stop the process that holds it, or set PORT.\n`,
    });
  });
});
