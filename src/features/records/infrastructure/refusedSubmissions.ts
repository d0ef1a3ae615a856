import type { Services } from '../../../shared/application/ports/Services';
import type { OutboxItem } from '../../../shared/infrastructure/database/schema';
import type { Workspace } from '../../../shared/infrastructure/openWorkspace';
import { NEW_VERSION } from '../../../shared/infrastructure/outbox/operations';
import { deleteOutboxItem } from '../../../shared/infrastructure/outbox/outboxStore';
import { copyAttachedFiles } from '../../attachments';
import { findProject } from '../../projects';
import { getRecordFormValues, type RecordFormValues } from '../domain/recordForm';
import { canEditRecord } from '../domain/workflow';
import { deleteUnsubmittedCopies, type RecordDraft, writeRecordDraft } from './recordDrafts';
import { getRecordState } from './recordQueries';

function getSubmittedDraft({
  id,
  entityId,
  payload,
  savedVersion,
  state,
}: OutboxItem): RecordDraft {
  // The server may already have accepted a pending item, so its content must not change.
  if (payload.kind !== 'submit' || state === 'pending') {
    throw new Error(
      `outbox item ${id} must be a refused submission, received a ${state} ${payload.kind}`,
    );
  }
  const version = savedVersion ?? payload.version;
  const values = (payload.formValues as RecordFormValues | undefined) ?? {
    ...getRecordFormValues(payload.content, payload.files),
    comment: payload.comment,
  };
  return { id: entityId, values, baseVersion: version === NEW_VERSION ? null : version };
}

function replaceItemWithDraft(workspace: Workspace, item: OutboxItem, draft: RecordDraft): void {
  workspace.database.transaction(transaction => {
    writeRecordDraft(transaction, draft, workspace.serverClock.getTimestamp());
    deleteOutboxItem(transaction, item.id);
  });
  workspace.notifyDataChanged();
}

/** Turns a refused submission back into a draft, which remembers the reason and the refused file. */
export function reopenSubmission(workspace: Workspace, item: OutboxItem): void {
  const draft = getSubmittedDraft(item);
  replaceItemWithDraft(workspace, item, {
    ...draft,
    values: { ...draft.values, refusal: item.lastError },
  });
}

/**
 * Makes a draft of a kept submission and returns its record id. It goes back onto its record if the
 * user can still edit that and has no newer changes to it. Otherwise it becomes a new record.
 */
export async function recoverAsNewDraft(
  workspace: Workspace,
  services: Services,
  item: OutboxItem,
): Promise<string> {
  const { database, serverClock, userId } = workspace;
  const keptDraft = getSubmittedDraft(item);
  const project = findProject(database, item.projectId);
  const { record, draft, outboxItem } = getRecordState(database, item.entityId);
  const hasNewerChanges = draft !== null || (outboxItem !== null && outboxItem.id !== item.id);

  if (record && project && canEditRecord(record, project, userId) && !hasNewerChanges) {
    replaceItemWithDraft(workspace, item, { ...keptDraft, baseVersion: record.version });
    return record.id;
  }

  // An attachment belongs to one record, so the new record needs its own copies.
  const files = await copyAttachedFiles(workspace, services, keptDraft.values.files);
  const newDraft = {
    id: services.operatingSystem.createUuid(),
    values: { ...keptDraft.values, files },
    baseVersion: null,
  };
  deleteUnsubmittedCopies(workspace, keptDraft, transaction => {
    writeRecordDraft(transaction, newDraft, serverClock.getTimestamp());
    deleteOutboxItem(transaction, item.id);
  });
  return newDraft.id;
}

export function discardSubmission(workspace: Workspace, item: OutboxItem): void {
  deleteUnsubmittedCopies(workspace, getSubmittedDraft(item), transaction =>
    deleteOutboxItem(transaction, item.id),
  );
}
