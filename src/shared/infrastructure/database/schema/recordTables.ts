import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ActionName, QualityRecord, RecordStatus, RecordType } from '../../../domain/models';

/** The server copy of each record, with its timeline and attachments. */
export const recordDocumentTable = sqliteTable('record_documents', {
  id: text().primaryKey(),
  projectId: text().notNull(),
  data: text({ mode: 'json' }).$type<QualityRecord>().notNull(),
});

/** Few records are longer, and they have an index of their own. */
export const MAX_SHORT_RECORD_METERS = 1_000;

/** The columns that lists filter and sort by. `summarizeRecord` derives them from the document. */
export const recordSummaryTable = sqliteTable(
  'record_summaries',
  {
    id: text().primaryKey(),
    projectId: text().notNull(),
    type: text().$type<RecordType>().notNull(),
    status: text().$type<RecordStatus>().notNull(),
    serialNo: text(),
    title: text().notNull(),
    /** The title and serial number in lower case, since SQLite folds the case of ASCII only. */
    searchText: text().notNull(),
    workItemId: text().notNull(),
    /** The work item's at the latest submission, as the record's own screen shows it. */
    alignment: text().notNull(),
    fromMeters: integer().notNull(),
    toMeters: integer().notNull(),
    occurredAt: text().notNull(),
    /** A standby's end. For other types it equals `occurredAt`. */
    endedAt: text().notNull(),
    dueAt: text(),
    requestedFor: text(),
    /** The server's time of the latest action. */
    statusChangedAt: text().notNull(),
    lastActorId: text().notNull(),
    returnCount: integer().notNull(),
    createdBy: text().notNull(),
    version: integer().notNull(),
    processName: text().notNull(),
    processKey: text().notNull(),
    teamName: text().notNull(),
    teamKey: text().notNull(),
    sourceRecordId: text(),
    coverPhotoId: text(),
    attachmentCount: integer().notNull(),
    signatureCount: integer().notNull(),
  },
  table => [
    index('record_summaries_by_type').on(
      table.projectId,
      table.type,
      table.occurredAt,
      table.searchText,
      table.status,
      table.workItemId,
      table.createdBy,
    ),
    index('record_summaries_by_status').on(
      table.projectId,
      table.status,
      table.type,
      table.returnCount,
    ),
    index('record_summaries_by_work_item').on(table.workItemId, table.status, table.type),
    index('record_summaries_by_process').on(
      table.projectId,
      table.type,
      table.processKey,
      table.teamKey,
      table.status,
      table.statusChangedAt,
      table.signatureCount,
      table.attachmentCount,
    ),
    index('record_summaries_by_status_time').on(
      table.projectId,
      table.status,
      table.statusChangedAt,
      table.type,
      table.returnCount,
    ),
    index('record_summaries_by_stake').on(table.projectId, table.fromMeters, table.toMeters),
    index('long_record_summaries')
      .on(table.projectId)
      .where(sql.raw(`to_meters - from_meters > ${MAX_SHORT_RECORD_METERS}`)),
    index('record_summaries_by_time').on(table.projectId, table.occurredAt, table.searchText),
    index('record_summaries_by_source').on(table.sourceRecordId),
  ],
);

/** One row per timeline entry, to find a user's actions by time. */
export const recordActionTable = sqliteTable(
  'record_actions',
  {
    id: text().primaryKey(),
    projectId: text().notNull(),
    recordId: text().notNull(),
    actorId: text().notNull(),
    action: text().$type<ActionName>().notNull(),
    at: text().notNull(),
  },
  table => [index('record_actions_by_actor').on(table.projectId, table.actorId, table.at)],
);

/** Who attended an approved briefing, by name key, so that readiness reads no documents. */
export const briefedWorkerTable = sqliteTable(
  'briefed_workers',
  {
    projectId: text().notNull(),
    processKey: text().notNull(),
    teamKey: text().notNull(),
    workerKey: text().notNull(),
  },
  table => [
    primaryKey({ columns: [table.projectId, table.processKey, table.teamKey, table.workerKey] }),
  ],
);

/** Each work item's approved work, for the route's strips. Ranges that start close together merge. */
export const approvedRangeTable = sqliteTable(
  'approved_ranges',
  {
    workItemId: text().notNull(),
    /** The interval of the road in which the merged ranges start. */
    bucketIndex: integer().notNull(),
    projectId: text().notNull(),
    fromMeters: integer().notNull(),
    toMeters: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.workItemId, table.bucketIndex] })],
);

/** The `searchText` of a work item's approved records, so that a search reads one row per work item. */
export const approvedTextTable = sqliteTable('approved_texts', {
  workItemId: text().primaryKey(),
  projectId: text().notNull(),
  searchText: text().notNull(),
});

/** How many of the contractor's records are approved, so that Home does not count the history. */
export const approvalCountTable = sqliteTable('approval_counts', {
  projectId: text().primaryKey(),
  approvedCount: integer().notNull(),
  /** Those that were never returned. */
  firstTimeCount: integer().notNull(),
});

export type RecordSummary = typeof recordSummaryTable.$inferSelect;
