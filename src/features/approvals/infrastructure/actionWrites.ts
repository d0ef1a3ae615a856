import type { QualityRecord } from '../../../shared/domain/models';
import type { OutboxItem } from '../../../shared/infrastructure/database/schema/localTables';
import type { Workspace } from '../../../shared/infrastructure/openWorkspace';
import type { ActionOperation } from '../../../shared/infrastructure/outbox/operations';
import { deleteOutboxItem } from '../../../shared/infrastructure/outbox/outboxStore';
import { discardSubmission } from '../../records';
import { deleteUnsentValues } from './unsentActions';

/** Queues a decision or a reply, and returns the outbox item's id. */
export function enqueueAction(
  workspace: Workspace,
  { id, projectId, title }: QualityRecord,
  fields: Omit<ActionOperation, 'kind' | 'entity'>,
): string {
  return workspace.enqueueWrite(
    { projectId, entityId: id, title, payload: { kind: 'action', entity: 'record', ...fields } },
    transaction => deleteUnsentValues(transaction, id),
  );
}

export function discardRefusedWrite(workspace: Workspace, item: OutboxItem): void {
  if (item.payload.kind === 'submit') {
    discardSubmission(workspace, item);
    return;
  }
  workspace.database.transaction(transaction => {
    deleteOutboxItem(transaction, item.id);
    deleteUnsentValues(transaction, item.entityId);
  });
  workspace.notifyDataChanged();
}
