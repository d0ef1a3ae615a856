import { type ChildProcess, spawn } from 'node:child_process';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

declare global {
  var realServerProcess: ChildProcess;
}

/** Starts the dev entry on a free port and a new database, which it drops when it is stopped. */
export default async function startRealServer(): Promise<void> {
  const serverProcess = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/main.ts', '--temporary', '--empty'],
    {
      cwd: join(__dirname, '../../../server'),
      env: { ...process.env, HOST: '127.0.0.1', PORT: '0' },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  globalThis.realServerProcess = serverProcess;
  process.once('exit', () => serverProcess.kill());

  process.env.REAL_SERVER_URL = await new Promise<string>((resolve, reject) => {
    serverProcess.once('exit', exitCode =>
      reject(new Error(`the server exited with code ${exitCode}`)),
    );
    createInterface(serverProcess.stdout).on('line', line => {
      const url = /Kilopost API: (\S+)/.exec(line)?.[1];
      if (url) resolve(url);
    });
  });
}
