import type { QualityRecord } from '../../../shared/domain/models';
import { writeDraft } from '../../../shared/infrastructure/database/draftStore';
import type { OutboxItem } from '../../../shared/infrastructure/database/schema/localTables';
import type { Workspace } from '../../../shared/infrastructure/openWorkspace';
import type { ActionOperation } from '../../../shared/infrastructure/outbox/operations';
import {
  deleteOutboxItem,
  keepConflictingItems,
  requeueFailedItems,
} from '../../../shared/infrastructure/outbox/outboxStore';
import { discardSubmission } from '../../records';
import type { ActionValues } from '../domain/actionRules';
import { deleteActionDrafts, getActionDraftId } from './actionDrafts';

/** Queues a decision or a reply, and returns the outbox item's id. */
export function enqueueAction(
  workspace: Workspace,
  { id, projectId, title }: QualityRecord,
  fields: Omit<ActionOperation, 'kind' | 'entity'>,
): string {
  return workspace.enqueueWrite(
    { projectId, entityId: id, title, payload: { kind: 'action', entity: 'record', ...fields } },
    transaction => deleteActionDrafts(transaction, id),
  );
}

export function retryRefusedWrite(workspace: Workspace, item: OutboxItem): void {
  requeueFailedItems(workspace.database, item.entityId);
  workspace.notifyDataChanged();
  void workspace.syncEngine.push();
}

export function discardRefusedWrite(workspace: Workspace, item: OutboxItem): void {
  if (item.payload.kind === 'submit') {
    discardSubmission(workspace, item);
    return;
  }
  deleteOutboxItem(workspace.database, item.id);
  workspace.notifyDataChanged();
}

/** Sets a conflicting write aside for good. What an action said becomes a draft for the next one. */
export function reloadAfterConflict(
  workspace: Workspace,
  { entityId, projectId, title, payload }: OutboxItem,
): void {
  workspace.database.transaction(transaction => {
    keepConflictingItems(transaction, entityId);
    if (payload.kind !== 'action') return;
    writeDraft(transaction, {
      kind: 'action',
      id: getActionDraftId(entityId, payload.action),
      projectId,
      values: { title, comment: payload.comment, files: payload.files } satisfies ActionValues,
      baseVersion: payload.version,
      updatedAt: workspace.serverClock.getTimestamp(),
    });
  });
  workspace.notifyDataChanged();
  void workspace.syncEngine.pull();
}
