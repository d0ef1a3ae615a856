import type { QualityRecord } from '../../../shared/domain/models';
import { deleteDraft, findDraft } from '../../../shared/infrastructure/database/draftStore';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import { listOutboxItems } from '../../../shared/infrastructure/outbox/outboxStore';
import type { ActionValues, RecordAction } from '../domain/actionRules';

const RECORD_ACTIONS: RecordAction[] = ['approve', 'return', 'reject', 'reply', 'close'];

/** Each action has its own draft, so that a reason for returning never ends up in an approval. */
export function getActionDraftId(recordId: string, action: RecordAction): string {
  return `${recordId}:${action}`;
}

function findActionValues(
  database: LocalDatabase,
  recordId: string,
  action: RecordAction,
): ActionValues | undefined {
  return findDraft<ActionValues>(database, 'action', getActionDraftId(recordId, action))?.values;
}

/** Returns the draft's values, or else those of the same action that the server refused. */
export function getInitialActionValues(
  database: LocalDatabase,
  { id, title }: QualityRecord,
  action: RecordAction,
): ActionValues {
  const payload = listOutboxItems(database, { entityId: id, states: ['failed'] }).at(-1)?.payload;
  const { comment, files } =
    payload?.kind === 'action' && payload.action === action ? payload : { comment: '', files: [] };
  return findActionValues(database, id, action) ?? { title, comment, files };
}

/** Returns the record's drafts that are not empty. */
export function listActionDrafts(database: LocalDatabase, recordId: string): ActionValues[] {
  return RECORD_ACTIONS.flatMap(
    action => findActionValues(database, recordId, action) ?? [],
  ).filter(({ comment, files }) => comment.trim() !== '' || files.length > 0);
}

export function deleteActionDrafts(database: LocalDatabase, recordId: string): void {
  for (const action of RECORD_ACTIONS) {
    deleteDraft(database, 'action', getActionDraftId(recordId, action));
  }
}
