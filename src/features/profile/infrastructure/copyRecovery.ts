import type { QualityRecord, SupervisionLogEntry } from '../../../shared/domain/models';
import { formatFullDate } from '../../../shared/i18n/dateFormats';
import {
  findDraft,
  getActionDraftId,
  writeDraft,
} from '../../../shared/infrastructure/database/draftStore';
import type { Workspace } from '../../../shared/infrastructure/openWorkspace';
import { NEW_VERSION } from '../../../shared/infrastructure/outbox/operations';
import {
  findRecordDocument,
  getRecordFormValues,
  getSubmittedFiles,
  writeRecordDraft,
} from '../../records';
import { findNextLostReply } from '../domain/retainedCopy';
import { deleteRetainedCopy } from './retainedCopies';

/**
 * Makes a draft under the lost record's id, so that its files and the links to it hold again. The
 * retained copy stays, because it has the only timeline of the lost decisions.
 */
export function recoverLostRecord(
  { database, notifyDataChanged, serverClock }: Workspace,
  record: QualityRecord,
): void {
  const draft = {
    id: record.id,
    values: getRecordFormValues(record, getSubmittedFiles(record)),
    baseVersion: findRecordDocument(database, record.id)?.version ?? null,
  };
  writeRecordDraft(database, draft, serverClock.getTimestamp());
  notifyDataChanged();
}

/** Makes a draft of the reply that the instruction lost, unless the user has started a new one. */
export function recoverLostReply(
  { database, notifyDataChanged, serverClock }: Workspace,
  lostRecord: QualityRecord,
): void {
  const id = getActionDraftId(lostRecord.id, 'reply');
  const record = findRecordDocument(database, lostRecord.id);
  const reply = record && findNextLostReply(lostRecord, record);
  if (!reply || findDraft(database, 'action', id)) return;

  const files = lostRecord.attachments.filter(file => reply.attachmentIds.includes(file.id));
  writeDraft(database, {
    kind: 'action',
    id,
    projectId: record.projectId,
    values: { title: record.title, comment: reply.comment, files },
    baseVersion: record.version,
    updatedAt: serverClock.getTimestamp(),
  });
  notifyDataChanged();
}

/**
 * Moves the entry to the outbox and returns the item's id. It is sent as new, so that an entry
 * which the server has for that day causes a conflict to merge, and is not overwritten.
 */
export function resendLostLogEntry(
  workspace: Workspace,
  copyId: string,
  entry: SupervisionLogEntry,
): string {
  const data = { ...entry, authorId: workspace.userId, version: NEW_VERSION };
  return workspace.enqueueWrite(
    {
      projectId: entry.projectId,
      entityId: entry.id,
      title: formatFullDate(entry.date),
      payload: { kind: 'put', entity: 'logEntry', data },
    },
    transaction => deleteRetainedCopy(transaction, copyId),
  );
}
