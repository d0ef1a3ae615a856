import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import { yieldToEventLoop } from '../../../shared/infrastructure/sync/yieldToEventLoop';

const queueTails = new WeakMap<LocalDatabase, Promise<void>>();

/**
 * SQLite blocks the JavaScript thread, so this yields to the event loop between queued reads. It
 * rejects without calling `readData` if `signal` aborts while the read is queued.
 */
export function enqueueRead<Data>(
  database: LocalDatabase,
  readData: (database: LocalDatabase) => Data,
  signal?: AbortSignal,
): Promise<Data> {
  const queueTail = queueTails.get(database) ?? Promise.resolve();
  const result = queueTail.then(() => {
    if (signal?.aborted) throw new Error('signal was aborted before the queued read started');
    return readData(database);
  });
  // The caller handles a rejection, and the queue continues.
  const nextQueueTail = result.then(yieldToEventLoop, () => undefined);
  queueTails.set(database, nextQueueTail);
  return result;
}
