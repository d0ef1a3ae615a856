import type { Workspace } from '../infrastructure/openWorkspace';
import { keepConflictingItems, requeueFailedItems } from '../infrastructure/outbox/outboxStore';

/** Sends the refused writes again, of one entity or of all, and the pending ones without backoff. */
export function retryWrites(workspace: Workspace, entityId?: string): void {
  requeueFailedItems(workspace.database, entityId);
  void workspace.syncEngine.pushNow();
  workspace.notifyDataChanged();
}

/** Sets the entity's conflicting writes aside as `kept`, and pulls the server's version. */
export function reloadAfterConflict(workspace: Workspace, entityId: string): void {
  keepConflictingItems(workspace.database, entityId);
  workspace.notifyDataChanged();
  void workspace.syncEngine.pull();
}
