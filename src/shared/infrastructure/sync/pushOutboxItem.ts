import type { LocalDatabase } from '../database/LocalDatabase';
import type { OutboxItem } from '../database/schema';
import { classifyError, getStateAfterError } from '../outbox/failures';
import { getOperationFiles } from '../outbox/operations';
import { deleteOutboxItem, markRefused, updateOutboxItem } from '../outbox/outboxStore';
import { getRetryDelayMs } from '../outbox/retrySchedule';
import { type ConfirmedChange, sendOutboxItem } from './sendOutboxItem';
import { applyChanges, hasResourceCopy, storeProject } from './serverCopies';
import type { SyncContext } from './SyncContext';

/**
 * A retry may receive the stored response to its first attempt, which a pull has since overtaken.
 * Members and drawings have no version to tell by, so the pull's copy stands.
 */
function canOverwriteCopy(
  database: LocalDatabase,
  item: OutboxItem,
  change: ConfirmedChange,
): boolean {
  if (change.entity !== 'member' && change.entity !== 'drawing') return true;
  return item.attempts === 0 || !hasResourceCopy(database, change);
}

function confirmItem(
  { attachmentStore, database }: SyncContext,
  item: OutboxItem,
  change: ConfirmedChange,
): void {
  database.transaction(transaction => {
    if (change.entity === 'project') storeProject(transaction, change.data);
    else if (canOverwriteCopy(transaction, item, change)) applyChanges(transaction, [change]);
    getOperationFiles(item.payload).forEach(file => attachmentStore.markCached(file));
    deleteOutboxItem(transaction, item.id);
  });
}

function recordFailure({ clock, database }: SyncContext, item: OutboxItem, error: unknown): void {
  const lastError = classifyError(error);
  const state = getStateAfterError(error);
  if (state !== 'pending') {
    markRefused(database, item, state, lastError);
    return;
  }
  const attempts = item.attempts + 1;
  updateOutboxItem(database, item.id, {
    attempts,
    lastError,
    nextAttemptAtMs: clock.getTimeMs() + getRetryDelayMs(attempts),
  });
}

/** Makes one attempt and stores its outcome. Rejects only when the outcome cannot be stored. */
export async function pushOutboxItem(context: SyncContext, item: OutboxItem): Promise<void> {
  const fileCount = getOperationFiles(item.payload).length;
  context.statusStore.updateStatus({
    upload: { itemId: item.id, fileNumber: 0, fileCount, fraction: 0 },
  });
  try {
    confirmItem(context, item, await sendOutboxItem(context, item));
  } catch (error) {
    recordFailure(context, item, error);
  } finally {
    context.statusStore.updateStatus({ upload: null });
    context.notifyDataChanged();
  }
}
