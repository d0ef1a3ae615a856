import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export interface ServerProcess {
  url: string;
  processId: number;
  stopProcess(signal?: NodeJS.Signals): Promise<void>;
}

/** Starts an entry point whose first line of output is JSON with its loopback `address`. */
export async function startServerProcess(
  entryPath: string,
  settings: Record<string, string>,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    cwd: path.join(import.meta.dirname, '..'),
    env: { ...settings, NODE_ENV: 'production', HOST: '127.0.0.1', PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const lineReader = createInterface(child.stdout);
  const [firstLine] = (await Promise.race([once(lineReader, 'line'), exit])) as unknown[];
  if (typeof firstLine !== 'string' || child.pid === undefined) {
    throw new Error(`${entryPath} exited before it listened`);
  }
  lineReader.close();
  child.stdout.resume();

  const { address } = JSON.parse(firstLine) as { address: { port: number } };
  return {
    url: `http://127.0.0.1:${address.port}`,
    processId: child.pid,
    async stopProcess(signal) {
      child.kill(signal);
      await exit;
    },
  };
}
