import type { DeviceEvents, Unsubscribe } from '../../application/ports/DeviceEvents';
import { listUnblockedItems } from '../outbox/listUnblockedItems';
import { clearRetryDelays, findOutboxItem } from '../outbox/outboxStore';
import { getRemainingDelayMs, type ScheduledItem } from '../outbox/retrySchedule';
import { createSerialRunner } from './createSerialRunner';
import { pullProjects } from './pullProjects';
import { pushOutboxItem } from './pushOutboxItem';
import type { SyncContext } from './SyncContext';

const POLL_INTERVAL_MS = 30_000;

/** Decides when to push and pull. No method rejects: outcomes are in the outbox and the status. */
export class SyncEngine {
  /** Sends the items that are due, and pulls if the server answered any. */
  readonly push = createSerialRunner(() => this.runPush());
  readonly pull = createSerialRunner(() => this.runPull());

  private readonly context: SyncContext;
  private subscriptions: Unsubscribe[] = [];
  private pollTimer?: ReturnType<typeof setInterval>;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private isStopped = false;

  constructor(context: SyncContext) {
    this.context = context;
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
    clearTimeout(this.retryTimer);
    this.context.api.close();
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

  private listSendableItems(): (ScheduledItem & { delayMs: number })[] {
    if (!this.canSync()) return [];
    const { clock, database } = this.context;
    const items = listUnblockedItems(database);
    return items.map(item => ({ ...item, delayMs: getRemainingDelayMs(item, clock.getTimeMs()) }));
  }

  /** Returns whether an item was due. */
  private async pushNextItem(): Promise<boolean> {
    const dueItem = this.listSendableItems().find(({ delayMs }) => delayMs === 0);
    const item = dueItem && findOutboxItem(this.context.database, dueItem.id);
    if (item) await pushOutboxItem(this.context, item);
    return Boolean(item);
  }

  private async runPush(): Promise<void> {
    clearTimeout(this.retryTimer);
    try {
      let attemptCount = 0;
      while (await this.pushNextItem()) attemptCount += 1;
      if (attemptCount > 0 && !this.context.statusStore.getStatus().isOffline) void this.pull();

      const delaysMs = this.listSendableItems().map(item => item.delayMs);
      if (delaysMs.length > 0)
        this.retryTimer = setTimeout(() => void this.push(), Math.min(...delaysMs));
    } catch {
      // The database refused a write. The item is unchanged, and the next poll sends it again.
    }
  }

  private async runPull(): Promise<void> {
    if (!this.canSync()) return;
    const { statusStore } = this.context;
    statusStore.updateStatus({ isPulling: true });
    try {
      await pullProjects(this.context);
      statusStore.updateStatus({ isPulling: false, pullError: null });
    } catch (error) {
      statusStore.updateStatus({ isPulling: false, pullError: error as Error });
    }
  }
}
