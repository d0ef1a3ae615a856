import { and, eq, sql } from 'drizzle-orm';

import { findDraft } from '../database/draftStore';
import type { LocalDatabase } from '../database/LocalDatabase';
import { type OutboxItem, outboxTable, recordSummaryTable } from '../database/schema';
import { LinkedRecordError } from './failures';
import { listOutboxHeaders, requeueFailedItems } from './outboxStore';

/** An instruction's source or a first piece's briefing, which the server must have first. */
export const linkedRecordIdColumn = sql<string | null>`coalesce(
  json_extract(${outboxTable.payload}, '$.content.extra.sourceRecordId'),
  json_extract(${outboxTable.payload}, '$.content.extra.briefingRecordId'))`;

/**
 * Throws when `item` links to a record that is still refused or a draft on this phone. The server
 * would accept a link to the hidden draft that a refused upload leaves, which nobody else can open.
 */
export function checkLinkedRecord(database: LocalDatabase, item: OutboxItem): void {
  // After an earlier attempt, only the server knows whether the item was applied.
  if (item.attempts > 0 || item.savedVersion !== null) return;
  const link = database
    .select({ recordId: linkedRecordIdColumn, serverCopyId: recordSummaryTable.id })
    .from(outboxTable)
    .leftJoin(recordSummaryTable, eq(recordSummaryTable.id, linkedRecordIdColumn))
    .where(eq(outboxTable.id, item.id))
    .get();
  if (!link?.recordId || link.serverCopyId) return;

  const hasOutboxItem = listOutboxHeaders(database, { entityId: link.recordId }).length > 0;
  if (hasOutboxItem || findDraft(database, 'record', link.recordId)) {
    throw new LinkedRecordError(link.recordId);
  }
}

/** Queues again the submissions that were refused because the server lacked `recordId`. */
export function requeueLinkedSubmissions(database: LocalDatabase, recordId: string): void {
  const items = database
    .select({ entityId: outboxTable.entityId, lastError: outboxTable.lastError })
    .from(outboxTable)
    .where(and(eq(outboxTable.state, 'failed'), eq(linkedRecordIdColumn, recordId)))
    .all();
  for (const { entityId, lastError } of items) {
    if (lastError?.code === 'linked_record_missing') requeueFailedItems(database, entityId);
  }
}
