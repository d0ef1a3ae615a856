import { listUnblockedItems, type PendingItem } from '../outbox/listUnblockedItems';
import { findOutboxItem } from '../outbox/outboxStore';
import { getRemainingDelayMs } from '../outbox/retrySchedule';
import { createSerialRunner } from './createSerialRunner';
import { pushOutboxItem } from './pushOutboxItem';
import type { SyncContext } from './SyncContext';

interface OutboxWorkerOptions {
  canSend: (item: PendingItem) => boolean;
  /** Follows a run in which the server answered. */
  onItemsSent: () => void;
  onRetryDue: () => void;
}

/** Sends outbox items one at a time, and skips any that another worker is sending. */
export class OutboxWorker {
  readonly sendDueItems = createSerialRunner(() => this.drainOutbox());

  private readonly context: SyncContext;
  private readonly options: OutboxWorkerOptions;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(context: SyncContext, options: OutboxWorkerOptions) {
    this.context = context;
    this.options = options;
  }

  cancelRetry(): void {
    clearTimeout(this.retryTimer);
  }

  private listSendableItems(): { id: string; delayMs: number }[] {
    const { clock, database, statusStore } = this.context;
    return listUnblockedItems(database)
      .filter(item => this.options.canSend(item) && !statusStore.findUpload(item.id))
      .map(item => ({ id: item.id, delayMs: getRemainingDelayMs(item, clock.getTimeMs()) }));
  }

  /** Returns whether an item was due. */
  private async sendNextItem(): Promise<boolean> {
    const dueItem = this.listSendableItems().find(({ delayMs }) => delayMs === 0);
    const item = dueItem && findOutboxItem(this.context.database, dueItem.id);
    if (item) await pushOutboxItem(this.context, item);
    return Boolean(item);
  }

  private async drainOutbox(): Promise<void> {
    const { onItemsSent, onRetryDue } = this.options;
    this.cancelRetry();
    try {
      let attemptCount = 0;
      while (await this.sendNextItem()) attemptCount += 1;
      if (attemptCount > 0 && !this.context.statusStore.getStatus().isOffline) onItemsSent();

      const delaysMs = this.listSendableItems().map(item => item.delayMs);
      if (delaysMs.length > 0) this.retryTimer = setTimeout(onRetryDue, Math.min(...delaysMs));
    } catch {
      // The database refused a write. The item is unchanged, and the next poll sends it again.
    }
  }
}
