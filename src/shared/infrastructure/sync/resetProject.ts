import { eq, inArray, sql } from 'drizzle-orm';

import type { LocalDatabase } from '../database/LocalDatabase';
import {
  approvalCountTable,
  approvedRangeTable,
  approvedTextTable,
  briefedWorkerTable,
  drawingTable,
  logEntryTable,
  memberTable,
  pullStateTable,
  recordActionTable,
  recordDocumentTable,
  recordSummaryTable,
  type ResetReason,
  unverifiedWriteTable,
  workItemTable,
  workProcessTable,
  workTeamTable,
} from '../database/schema';
import { markProjectPulled } from '../outbox/outboxStore';
import { retainCopy, retainRecords, retainUnverifiedWrites } from './lostCopies';
import { yieldToEventLoop } from './yieldToEventLoop';

/** SQLite blocks the JavaScript thread, so one transaction deletes this many copies at most. */
const BATCH_SIZE = 100;

/** The tables whose rows are never retained as lost. */
const DISPOSABLE_TABLES = [
  recordActionTable,
  briefedWorkerTable,
  approvalCountTable,
  approvedRangeTable,
  approvedTextTable,
  workItemTable,
  workTeamTable,
  workProcessTable,
  memberTable,
];

interface Reset {
  projectId: string;
  reason: ResetReason;
}

function startReset(database: LocalDatabase, { projectId, reason }: Reset): void {
  database
    .update(pullStateTable)
    .set({ pendingReset: reason, receivedCount: 0, completedAt: null })
    .where(eq(pullStateTable.projectId, projectId))
    .run();
  // These come first, because a pull may have replaced their server copies since the restore.
  if (reason === 'server_restored') retainUnverifiedWrites(database, projectId);
  database.delete(unverifiedWriteTable).where(eq(unverifiedWriteTable.projectId, projectId)).run();
  markProjectPulled(database, projectId);
}

function deleteRecordBatch(database: LocalDatabase, { projectId, reason }: Reset): number {
  const ids = database
    .select({ id: recordSummaryTable.id })
    .from(recordSummaryTable)
    .where(eq(recordSummaryTable.projectId, projectId))
    .limit(BATCH_SIZE)
    .all()
    .map(row => row.id);
  if (reason === 'server_restored') retainRecords(database, ids);
  for (const table of [recordSummaryTable, recordDocumentTable]) {
    database.delete(table).where(inArray(table.id, ids)).run();
  }
  return ids.length;
}

function deleteEvidenceBatch(
  database: LocalDatabase,
  entity: 'logEntry' | 'drawing',
  { projectId, reason }: Reset,
): number {
  const table = entity === 'logEntry' ? logEntryTable : drawingTable;
  const copies = database
    .select()
    .from(table)
    .where(eq(table.projectId, projectId))
    .limit(BATCH_SIZE)
    .all();
  if (reason === 'server_restored') {
    for (const data of copies) retainCopy(database, { projectId, entity, data });
  }
  const ids = copies.map(copy => copy.id);
  return database.delete(table).where(inArray(table.id, ids)).run().changes;
}

function deleteRowBatch(
  database: LocalDatabase,
  table: (typeof DISPOSABLE_TABLES)[number],
  projectId: string,
): number {
  const rowId = sql`rowid`;
  const rowIds = database
    .select({ rowId })
    .from(table)
    .where(eq(table.projectId, projectId))
    .limit(BATCH_SIZE);
  return database.delete(table).where(inArray(rowId, rowIds)).run().changes;
}

/** Also deletes what a push stored between two batches, which may lack some of its derived rows. */
function finishReset(database: LocalDatabase, reset: Reset): void {
  deleteRecordBatch(database, reset);
  for (const table of DISPOSABLE_TABLES) deleteRowBatch(database, table, reset.projectId);
  database.delete(pullStateTable).where(eq(pullStateTable.projectId, reset.projectId)).run();
}

/** `deleteBatch` returns how many copies it deleted. */
async function deleteInBatches(
  database: LocalDatabase,
  deleteBatch: (transaction: LocalDatabase) => number,
): Promise<void> {
  while (database.transaction(deleteBatch) === BATCH_SIZE) await yieldToEventLoop();
}

/**
 * Deletes the project's server copies, and then its pull state, whose `pendingReset` makes the next
 * pull repeat an interrupted reset. After a restore, all evidence is presumed lost: the resync then
 * releases each copy that the server has.
 */
export async function resetProject(
  database: LocalDatabase,
  projectId: string,
  reason: ResetReason,
): Promise<void> {
  const reset = { projectId, reason };
  database.transaction(transaction => startReset(transaction, reset));
  await deleteInBatches(database, transaction => deleteRecordBatch(transaction, reset));
  for (const entity of ['logEntry', 'drawing'] as const) {
    await deleteInBatches(database, transaction => deleteEvidenceBatch(transaction, entity, reset));
  }
  for (const table of DISPOSABLE_TABLES) {
    await deleteInBatches(database, transaction => deleteRowBatch(transaction, table, projectId));
  }
  database.transaction(transaction => finishReset(transaction, reset));
}
