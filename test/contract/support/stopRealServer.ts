import { once } from 'node:events';

export default async function stopRealServer(): Promise<void> {
  if (globalThis.realServerProcess.kill()) await once(globalThis.realServerProcess, 'exit');
}
