import type { OutboxItem } from '../../src/shared/infrastructure/database/schema';
import type { OutboxRequest } from '../../src/shared/infrastructure/outbox/outboxStore';

export interface Write extends OutboxRequest {
  /** Unique. The write carries it in its text, by which it is found on the server. */
  token: string;
  /** The outbox item when it was refused, or null for a write that was never refused. */
  refusedItem: OutboxItem | null;
  /** How many writes had been queued by then. A later one cannot have caused the refusal. */
  writeCountAtRefusal?: number;
}

/** What the users did and were told, which the server's final state is checked against. */
export class History {
  readonly writeByItemId = new Map<string, Write>();
  readonly countByEvent: Record<string, number> = {};
  private lastNumber = 0;

  allocateNumber(): number {
    this.lastNumber += 1;
    return this.lastNumber;
  }

  countEvent(name: string, count = 1): void {
    this.countByEvent[name] = (this.countByEvent[name] ?? 0) + count;
  }

  recordRefusal(item: OutboxItem): void {
    const write = this.writeByItemId.get(item.id);
    if (!write) throw new Error(`outbox item ${item.id} is not in the history`);
    write.refusedItem ??= item;
    write.writeCountAtRefusal ??= this.writeByItemId.size;
  }
}
