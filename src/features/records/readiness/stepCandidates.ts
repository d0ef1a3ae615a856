import { and, eq, inArray, ne, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { getNameKey } from '../../../shared/domain/names';
import { TEAM_RECORD_TYPES } from '../../../shared/domain/recordFields';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import {
  draftTable,
  outboxTable,
  recordSummaryTable as records,
} from '../../../shared/infrastructure/database/schema';
import { UNSETTLED_STATES } from '../../../shared/infrastructure/outbox/outboxStore';
import type { ReadinessState, ReadinessStepType, StepCandidate } from './readinessRules';

type CandidateRow = Omit<StepCandidate, 'processKey' | 'teamKey'>;

/** A briefing needs a signature or an attached sign-in sheet. */
const HAS_EVIDENCE = sql`(${records.type} <> 'briefing' or ${records.signatureCount} + ${records.attachmentCount} > 0)`;

/**
 * Returns one record per type, process, team and status: the latest, with one that has evidence
 * before one that has none. The groups come from the index alone.
 */
function listServerCandidates(
  database: LocalDatabase,
  projectId: string,
  processKey?: string,
): CandidateRow[] {
  // Beside max(), SQLite takes a bare column from the row that has the maximum.
  const groups = database
    .select({
      rowId: sql`rowid`.as('row_id'),
      rank: sql`max(${HAS_EVIDENCE} || ${records.statusChangedAt})`.as('rank'),
    })
    .from(records)
    .where(
      and(
        eq(records.projectId, projectId),
        inArray(records.type, TEAM_RECORD_TYPES),
        processKey === undefined ? ne(records.processKey, '') : eq(records.processKey, processKey),
      ),
    )
    .groupBy(records.type, records.processKey, records.teamKey, records.status)
    .as('record_groups');

  return database
    .select({
      type: sql<ReadinessStepType>`${records.type}`,
      state: sql<ReadinessState>`case
        when ${records.status} = 'approved' and not ${HAS_EVIDENCE} then 'unsigned'
        else ${records.status} end`,
      recordId: records.id,
      processName: records.processName,
      teamName: records.teamName,
      changedAt: records.statusChangedAt,
    })
    .from(groups)
    .innerJoin(records, eq(sql`${records}.rowid`, groups.rowId))
    .all();
}

/** Reads single fields in SQL, because a briefing's JSON can hold 200 signatures. */
function selectContentFields(
  column: SQLiteColumn,
  contentPath: string,
): { type: SQL<ReadinessStepType>; processName: SQL<string>; teamName: SQL<string> } {
  const selectText = <Text>(path: string): SQL<Text> =>
    sql<Text>`coalesce(json_extract(${column}, ${`${contentPath}.${path}`}), '')`;
  return {
    type: selectText('type'),
    processName: selectText('extra.workProcess'),
    teamName: selectText('extra.teamName'),
  };
}

function listQueuedCandidates(database: LocalDatabase, projectId: string): CandidateRow[] {
  const { entity, entityId, payload, state, createdAt } = outboxTable;
  const fields = selectContentFields(payload, '$.content');
  return database
    .select({ ...fields, state, recordId: entityId, changedAt: createdAt })
    .from(outboxTable)
    .where(
      and(
        eq(outboxTable.projectId, projectId),
        eq(entity, 'record'),
        inArray(state, UNSETTLED_STATES),
        inArray(fields.type, TEAM_RECORD_TYPES),
      ),
    )
    .all()
    .map(row => ({ ...row, state: row.state === 'pending' ? 'queued' : 'refused' }));
}

function listDraftCandidates(database: LocalDatabase, projectId: string): CandidateRow[] {
  const { id, kind, values, updatedAt } = draftTable;
  const fields = selectContentFields(values, '$');
  return database
    .select({ ...fields, recordId: id, changedAt: updatedAt })
    .from(draftTable)
    .where(
      and(
        eq(kind, 'record'),
        eq(draftTable.projectId, projectId),
        inArray(fields.type, TEAM_RECORD_TYPES),
      ),
    )
    .all()
    .map(row => ({ ...row, state: 'draft' }));
}

/** Without `processKey`, returns the candidates of every process. */
export function listStepCandidates(
  database: LocalDatabase,
  projectId: string,
  processKey?: string,
): StepCandidate[] {
  return [
    ...listServerCandidates(database, projectId, processKey),
    ...listQueuedCandidates(database, projectId),
    ...listDraftCandidates(database, projectId),
  ]
    .map(row => ({
      ...row,
      processKey: getNameKey(row.processName),
      teamKey: getNameKey(row.teamName),
    }))
    .filter(candidate => candidate.processKey !== '')
    .filter(candidate => processKey === undefined || candidate.processKey === processKey);
}
