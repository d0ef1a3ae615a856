import {
  deleteDraft,
  findDraft,
  getActionDraftId,
} from '../../../shared/infrastructure/database/draftStore';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import {
  deleteOutboxItem,
  listOutboxItems,
} from '../../../shared/infrastructure/outbox/outboxStore';
import type { ActionValues, RecordAction } from '../domain/actionRules';

const RECORD_ACTIONS: RecordAction[] = ['approve', 'return', 'reject', 'reply', 'close'];

interface RefusedAction {
  itemId: string;
  action: RecordAction;
  values: ActionValues;
}

function listRefusedActions(database: LocalDatabase, recordId: string): RefusedAction[] {
  const items = listOutboxItems(database, { entityId: recordId, states: ['failed', 'kept'] });
  return items.flatMap(({ id, title, payload }) => {
    if (payload.kind !== 'action') return [];
    const { action, comment, files } = payload;
    return { itemId: id, action, values: { title, comment, files } };
  });
}

/** Returns the draft of `action`, or else its latest attempt that the server did not apply. */
export function findUnsentValues(
  database: LocalDatabase,
  recordId: string,
  action: RecordAction,
): ActionValues | null {
  const draft = findDraft<ActionValues>(database, 'action', getActionDraftId(recordId, action));
  if (draft) return draft.values;
  const attempts = listRefusedActions(database, recordId).filter(item => item.action === action);
  return attempts.at(-1)?.values ?? null;
}

/** Returns the record's unsent comments and replies that are not empty. */
export function listUnsentValues(database: LocalDatabase, recordId: string): ActionValues[] {
  return RECORD_ACTIONS.flatMap(
    action => findUnsentValues(database, recordId, action) ?? [],
  ).filter(({ comment, files }) => comment.trim() !== '' || files.length > 0);
}

export function deleteUnsentValues(database: LocalDatabase, recordId: string): void {
  for (const action of RECORD_ACTIONS) {
    deleteDraft(database, 'action', getActionDraftId(recordId, action));
  }
  for (const { itemId } of listRefusedActions(database, recordId)) {
    deleteOutboxItem(database, itemId);
  }
}
