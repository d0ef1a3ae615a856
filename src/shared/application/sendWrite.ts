import type { Workspace } from '../infrastructure/openWorkspace';
import { type FailureCode, getOperationFiles } from '../infrastructure/outbox/operations';
import {
  deleteOutboxItem,
  findOutboxItem,
  listOutboxHeaders,
  type OutboxRequest,
} from '../infrastructure/outbox/outboxStore';

const FIRST_ATTEMPT_TIMEOUT_MS = 6_000;

type WriteOutcome =
  { status: 'confirmed' | 'queued' | 'conflict' } | { status: 'refused'; code: FailureCode };

async function waitWithTimeout(promise: Promise<void>, timeoutMs: number): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<void>(resolve => {
    timer = setTimeout(resolve, timeoutMs);
  });
  await Promise.race([promise, timeout]);
  clearTimeout(timer);
}

/**
 * Queues a write and waits for its first attempt. A refused write leaves the outbox, because the
 * caller still has what the user typed and shows the reason there. A refused correction stays,
 * since it has replaced the write that it corrects.
 */
export async function sendWrite(
  workspace: Workspace,
  request: OutboxRequest,
): Promise<WriteOutcome> {
  const failedItems = listOutboxHeaders(workspace.database, {
    entityId: request.entityId,
    states: ['failed'],
  });
  const itemId = workspace.enqueueWrite(request);
  const { syncEngine } = workspace;
  const hasFiles = getOperationFiles(request.payload).length > 0;
  const push = hasFiles ? syncEngine.push() : syncEngine.pushItemsWithoutFiles();
  await waitWithTimeout(push, FIRST_ATTEMPT_TIMEOUT_MS);

  const item = findOutboxItem(workspace.database, itemId);
  if (!item) return { status: 'confirmed' };
  if (item.state === 'pending') return { status: 'queued' };
  if (item.state !== 'failed') {
    await waitWithTimeout(syncEngine.pull(), FIRST_ATTEMPT_TIMEOUT_MS);
    return { status: 'conflict' };
  }
  if (failedItems.length === 0) {
    deleteOutboxItem(workspace.database, itemId);
    workspace.notifyDataChanged();
  }
  return { status: 'refused', code: item.lastError?.code ?? 'unexpected' };
}
