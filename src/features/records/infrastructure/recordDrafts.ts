import {
  deleteDraft,
  type StoredDraft,
  writeDraft,
} from '../../../shared/infrastructure/database/draftStore';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import type { Workspace } from '../../../shared/infrastructure/openWorkspace';
import { findProject } from '../../projects';
import type { RecordFormValues } from '../domain/recordForm';
import { findRecordSummary } from './recordQueries';

export type RecordDraft = Pick<StoredDraft<RecordFormValues>, 'id' | 'values' | 'baseVersion'>;

export function writeRecordDraft(
  database: LocalDatabase,
  { id, values, baseVersion }: RecordDraft,
  updatedAt: string,
): void {
  writeDraft(database, {
    kind: 'record',
    id,
    projectId: values.projectId,
    values,
    baseVersion,
    updatedAt,
  });
}

/**
 * Runs `deleteLocalCopy`. Where an interrupted submission left a hidden draft on the server, the
 * same transaction queues its deletion.
 */
export function deleteUnsubmittedCopies(
  workspace: Workspace,
  { id, values, baseVersion }: RecordDraft,
  deleteLocalCopy: (transaction: LocalDatabase) => void,
): void {
  const { database } = workspace;
  const hasServerDraft = baseVersion !== null && !findRecordSummary(database, id);
  const isProjectWritable = findProject(database, values.projectId)?.archived === false;
  if (hasServerDraft && isProjectWritable) {
    workspace.enqueueWrite(
      {
        projectId: values.projectId,
        entityId: id,
        title: values.title,
        payload: { kind: 'delete', entity: 'record' },
      },
      deleteLocalCopy,
    );
  } else {
    database.transaction(deleteLocalCopy);
    workspace.notifyDataChanged();
  }
}

/** Deletes a new record's draft, or discards the changes to a returned record. */
export function discardRecordDraft(workspace: Workspace, draft: RecordDraft): void {
  deleteUnsubmittedCopies(workspace, draft, transaction =>
    deleteDraft(transaction, 'record', draft.id),
  );
}
