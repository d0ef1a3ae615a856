import type { DeviceEvents, Unsubscribe } from '../../application/ports/DeviceEvents';
import { clearRetryDelays } from '../outbox/outboxStore';
import { createSerialRunner } from './createSerialRunner';
import { OutboxWorker } from './OutboxWorker';
import { pullProjects } from './pullProjects';
import type { SyncContext } from './SyncContext';

const POLL_INTERVAL_MS = 30_000;

/** Decides when to push and pull. No method rejects: outcomes are in the outbox and the status. */
export class SyncEngine {
  readonly pull = createSerialRunner(() => this.runPull());

  private readonly context: SyncContext;
  private readonly mainWorker: OutboxWorker;
  /** Sends writes without files, so that a decision never waits for a long upload. */
  private readonly priorityWorker: OutboxWorker;
  private subscriptions: Unsubscribe[] = [];
  private pollTimer?: ReturnType<typeof setInterval>;
  private isStopped = false;

  constructor(context: SyncContext) {
    this.context = context;
    const callbacks = {
      onItemsSent: () => void this.pull(),
      onRetryDue: () => void this.push(),
    };
    this.mainWorker = new OutboxWorker(context, { ...callbacks, canSend: () => this.canSync() });
    this.priorityWorker = new OutboxWorker(context, {
      ...callbacks,
      canSend: item => this.canSync() && !item.hasFiles,
    });
  }

  start(deviceEvents: DeviceEvents): void {
    this.isStopped = false;
    this.context.api.open();
    this.subscriptions = [
      deviceEvents.onNetworkChange(() => void this.syncNow()),
      deviceEvents.onForegroundChange(isForeground => this.setForeground(isForeground)),
    ];
    this.setForeground(true);
  }

  /** An interrupted item stays in the outbox, and is sent again after the next start. */
  stop(): void {
    this.isStopped = true;
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    clearInterval(this.pollTimer);
    this.mainWorker.cancelRetry();
    this.priorityWorker.cancelRetry();
    this.context.api.close();
  }

  /** Sends the items that are due, and pulls if the server answered any. */
  async push(): Promise<void> {
    await this.pushItemsWithoutFiles();
    await this.mainWorker.sendDueItems();
  }

  pushItemsWithoutFiles(): Promise<void> {
    return this.priorityWorker.sendDueItems();
  }

  /** Pushes without waiting for any backoff. */
  pushNow(): Promise<void> {
    try {
      clearRetryDelays(this.context.database);
    } catch {
      // On a full disk the items keep their delays, and are sent when those end.
    }
    return this.push();
  }

  async syncNow(): Promise<void> {
    await Promise.all([this.pushNow(), this.pull()]);
  }

  private setForeground(isForeground: boolean): void {
    clearInterval(this.pollTimer);
    if (!isForeground) return;
    this.pollTimer = setInterval(
      () => void Promise.all([this.push(), this.pull()]),
      POLL_INTERVAL_MS,
    );
    void this.syncNow();
  }

  private canSync(): boolean {
    return !this.isStopped && !this.context.statusStore.getStatus().isSessionExpired;
  }

  private async runPull(): Promise<void> {
    if (!this.canSync()) return;
    const { statusStore } = this.context;
    statusStore.updateStatus({ isPulling: true });
    try {
      await pullProjects(this.context, () => void this.push());
      statusStore.updateStatus({ isPulling: false, pullError: null });
    } catch (error) {
      statusStore.updateStatus({ isPulling: false, pullError: error as Error });
    }
  }
}
