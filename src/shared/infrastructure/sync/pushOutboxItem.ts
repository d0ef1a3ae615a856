import { hasErrorCode } from '../api/errors';
import type { OutboxItem } from '../database/schema';
import { classifyError, getStateAfterError } from '../outbox/failures';
import { requeueLinkedSubmissions } from '../outbox/linkedSubmissions';
import { getOperationFiles } from '../outbox/operations';
import { deleteOutboxItem, markRefused, updateOutboxItem } from '../outbox/outboxStore';
import { getRetryDelayMs } from '../outbox/retrySchedule';
import { type ConfirmedChange, sendOutboxItem } from './sendOutboxItem';
import { storeProject } from './serverCopies';
import { storeResponse } from './storeResponse';
import type { SyncContext } from './SyncContext';

function confirmItem(
  { attachmentStore, database }: SyncContext,
  item: OutboxItem,
  change: ConfirmedChange,
): void {
  database.transaction(transaction => {
    if (change.entity === 'project') storeProject(transaction, change.data);
    else storeResponse(transaction, item, change);
    getOperationFiles(item.payload).forEach(file => attachmentStore.markCached(file));
    deleteOutboxItem(transaction, item.id);
    if (item.payload.kind === 'submit') requeueLinkedSubmissions(transaction, item.entityId);
  });
}

/**
 * The user may withdraw an item after `internal_error`, which must therefore prove that no attempt
 * was applied. It does only while the database works, since the retry would get the stored response.
 */
async function diagnoseError({ api }: SyncContext, error: unknown): Promise<unknown> {
  if (!hasErrorCode(error, 'internal_error')) return error;
  try {
    await api.sendRequest('GET', '/health');
  } catch (healthError) {
    if (hasErrorCode(healthError, 'database_unavailable')) return healthError;
  }
  return error;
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
  context.statusStore.setUpload(item.id, { fileNumber: 0, fileCount, fraction: 0 });
  try {
    confirmItem(context, item, await sendOutboxItem(context, item));
  } catch (error) {
    recordFailure(context, item, await diagnoseError(context, error));
  } finally {
    context.statusStore.setUpload(item.id, null);
    context.notifyDataChanged();
  }
}
