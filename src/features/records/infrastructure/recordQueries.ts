import { eq } from 'drizzle-orm';

import type { AttachedFile, QualityRecord, RecordContent } from '../../../shared/domain/models';
import { findDraft, type StoredDraft } from '../../../shared/infrastructure/database/draftStore';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import {
  type OutboxItem,
  recordDocumentTable,
  type RecordSummary,
  recordSummaryTable,
} from '../../../shared/infrastructure/database/schema';
import {
  listOutboxItems,
  UNSETTLED_STATES,
} from '../../../shared/infrastructure/outbox/outboxStore';
import { getSubmittedFiles } from '../domain/recordFiles';
import type { RecordFormValues } from '../domain/recordForm';

/** Everything that the phone holds under one record id. */
export interface RecordState {
  /** The server copy. */
  record: QualityRecord | null;
  /** The user's submission, decision or reply that the server has not accepted yet. */
  outboxItem: OutboxItem | null;
  draft: StoredDraft<RecordFormValues> | null;
  /** What to show: the user's queued submission, or else the server copy. */
  content: RecordContent | null;
  files: AttachedFile[];
}

export function findRecordDocument(
  database: LocalDatabase,
  recordId: string,
): QualityRecord | null {
  return (
    database.select().from(recordDocumentTable).where(eq(recordDocumentTable.id, recordId)).get()
      ?.data ?? null
  );
}

export function findRecordSummary(database: LocalDatabase, recordId: string): RecordSummary | null {
  return (
    database.select().from(recordSummaryTable).where(eq(recordSummaryTable.id, recordId)).get() ??
    null
  );
}

export function getRecordState(database: LocalDatabase, recordId: string): RecordState {
  const record = findRecordDocument(database, recordId);
  const draft = findDraft<RecordFormValues>(database, 'record', recordId);
  const outboxItem =
    listOutboxItems(database, { entityId: recordId, states: UNSETTLED_STATES }).at(-1) ?? null;
  const isSuperseded = record !== null && outboxItem?.state === 'conflict';

  if (outboxItem?.payload.kind === 'submit' && !isSuperseded) {
    const { content, files } = outboxItem.payload;
    return { record, outboxItem, draft, content, files };
  }
  return {
    record,
    outboxItem,
    draft,
    content: record,
    files: record ? getSubmittedFiles(record) : [],
  };
}
