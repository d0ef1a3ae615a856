import { setTimeout } from 'node:timers/promises';
import { describeError } from '../http/logging.js';
import { sendQueuedMail } from '../notifications/mailQueue.js';
import type { Services } from '../services.js';
import { deleteExpiredData } from './cleanup.js';

interface Job {
  run: (services: Services, signal: AbortSignal) => Promise<void>;
  intervalMs: number;
}

/** Every process runs every job, so each must be safe to run concurrently. */
const JOBS: Job[] = [
  { run: sendQueuedMail, intervalMs: 5000 },
  { run: deleteExpiredData, intervalMs: 3_600_000 },
];

async function repeatJob(job: Job, services: Services, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    try {
      await job.run(services, signal);
    } catch (error) {
      services.logger.error({ job: job.run.name, error: describeError(error) }, 'job failed');
    }
    // The timer rejects only when the signal aborts, which ends the loop.
    await setTimeout(job.intervalMs, undefined, { signal }).catch(() => undefined);
  }
}

/** Returns a function that stops the jobs, and resolves when those in progress have ended. */
export function startBackgroundJobs(services: Services): () => Promise<void> {
  const controller = new AbortController();
  const loops = JOBS.map(job => repeatJob(job, services, controller.signal));
  return async () => {
    controller.abort();
    await Promise.all(loops);
  };
}
