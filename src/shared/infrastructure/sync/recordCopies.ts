import { inArray } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { QualityRecord } from '../../domain/models';
import { getNameKey } from '../../domain/names';
import { listBriefedNames } from '../../domain/recordFields';
import { createPlaceholders } from '../database/createPlaceholders';
import type { LocalDatabase } from '../database/LocalDatabase';
import {
  briefedWorkerTable,
  recordActionTable,
  recordDocumentTable,
  type RecordSummary,
  recordSummaryTable,
} from '../database/schema';
import { addToApprovalTotals } from './approvalTotals';
import { getSubmittedRecord } from './getSubmittedRecord';
import { summarizeRecord } from './summarizeRecord';

type StoredRecord = Pick<RecordSummary, 'status' | 'version'>;

function getStoredRecords(database: LocalDatabase, ids: string[]): Map<string, StoredRecord> {
  const { id, status, version } = recordSummaryTable;
  const rows = database
    .select({ id, status, version })
    .from(recordSummaryTable)
    .where(inArray(id, ids))
    .all();
  return new Map(rows.map(row => [row.id, row]));
}

/** Skips the rows whose primary key is already stored. */
function insertRows<Table extends SQLiteTable>(
  database: LocalDatabase,
  table: Table,
  rows: Table['$inferSelect'][],
): void {
  if (rows.length === 0) return;
  const statement = database
    .insert<SQLiteTable>(table)
    .values(createPlaceholders(table))
    .onConflictDoNothing()
    .prepare();
  for (const row of rows) statement.run(row);
}

/** An approved briefing is immutable, so its rows are only ever added. */
function storeBriefedWorkers(database: LocalDatabase, record: QualityRecord): void {
  if (record.type !== 'briefing' || record.status !== 'approved') return;
  const hasAttachment = record.attachments.some(attachment => !attachment.isRemoved);
  const rows = listBriefedNames(record, hasAttachment).map(name => ({
    projectId: record.projectId,
    processKey: getNameKey(record.extra.workProcess),
    teamKey: getNameKey(record.extra.teamName),
    workerKey: getNameKey(name),
  }));
  insertRows(database, briefedWorkerTable, rows);
}

/**
 * Stores each record unless the phone has a later version. A draft on the server is a submission
 * that is still uploading: its author's outbox stands for it, so it is not stored.
 */
export function storeRecords(database: LocalDatabase, records: QualityRecord[]): void {
  const storedRecords = getStoredRecords(
    database,
    records.map(record => record.id),
  );
  const newRecords = records
    .filter(
      record =>
        record.status !== 'draft' && record.version >= (storedRecords.get(record.id)?.version ?? 0),
    )
    .map(getSubmittedRecord);
  if (newRecords.length === 0) return;

  const replacedIds = newRecords.map(record => record.id).filter(id => storedRecords.has(id));
  if (replacedIds.length > 0) {
    database.delete(recordSummaryTable).where(inArray(recordSummaryTable.id, replacedIds)).run();
    database.delete(recordDocumentTable).where(inArray(recordDocumentTable.id, replacedIds)).run();
  }

  const documentRows = newRecords.map(data => ({ id: data.id, projectId: data.projectId, data }));
  const actionRows = newRecords.flatMap(({ projectId, actions }) =>
    actions.map(action => ({ ...action, projectId })),
  );
  const summaries = newRecords.map(summarizeRecord);
  insertRows(database, recordSummaryTable, summaries);
  insertRows(database, recordDocumentTable, documentRows);
  insertRows(database, recordActionTable, actionRows);
  addToApprovalTotals(
    database,
    summaries.filter(
      ({ id, status }) => status === 'approved' && storedRecords.get(id)?.status !== 'approved',
    ),
  );
  for (const record of newRecords) storeBriefedWorkers(database, record);
}
