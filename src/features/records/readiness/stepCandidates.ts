import { and, desc, eq, inArray, ne, type SQL, sql } from 'drizzle-orm';
import { alias, type SQLiteColumn } from 'drizzle-orm/sqlite-core';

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

type LocalCandidate = Omit<StepCandidate, 'processKey' | 'teamKey'>;
type EvidenceColumns = Record<'type' | 'signatureCount' | 'attachmentCount', SQLiteColumn>;

function createEvidenceCondition(columns: EvidenceColumns): SQL {
  const { type, signatureCount, attachmentCount } = columns;
  return sql`(${type} <> 'briefing' or ${signatureCount} + ${attachmentCount} > 0)`;
}

/**
 * Returns one record per type, process, team and status: the latest, or for briefings the latest
 * signed one. The groups come from the index alone, and only the selected rows are read.
 */
function listServerCandidates(
  database: LocalDatabase,
  projectId: string,
  processKey?: string,
): StepCandidate[] {
  const groups = database
    .selectDistinct({
      type: records.type,
      processKey: records.processKey,
      teamKey: records.teamKey,
      status: records.status,
    })
    .from(records)
    .where(
      and(
        eq(records.projectId, projectId),
        inArray(records.type, TEAM_RECORD_TYPES),
        processKey === undefined ? ne(records.processKey, '') : eq(records.processKey, processKey),
      ),
    )
    .as('record_groups');

  const members = alias(records, 'group_members');
  const selectLatestRowId = (condition?: SQL): SQL =>
    database
      .select({ rowId: sql`rowid` })
      .from(members)
      .where(
        and(
          eq(members.projectId, projectId),
          eq(members.type, groups.type),
          eq(members.processKey, groups.processKey),
          eq(members.teamKey, groups.teamKey),
          eq(members.status, groups.status),
          condition,
        ),
      )
      .orderBy(desc(members.statusChangedAt))
      .limit(1)
      .getSQL();
  const latestRowId = sql`coalesce((${selectLatestRowId(createEvidenceCondition(members))}), (${selectLatestRowId()}))`;

  return database
    .select({
      type: sql<ReadinessStepType>`${records.type}`,
      state: sql<ReadinessState>`case
        when ${records.status} = 'approved' and not ${createEvidenceCondition(records)} then 'unsigned'
        else ${records.status} end`,
      recordId: records.id,
      processName: records.processName,
      processKey: records.processKey,
      teamName: records.teamName,
      teamKey: records.teamKey,
      changedAt: records.statusChangedAt,
    })
    .from(groups)
    .crossJoin(records)
    .where(sql`${records}.rowid = ${latestRowId}`)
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

function listQueuedCandidates(database: LocalDatabase, projectId: string): LocalCandidate[] {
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

function listDraftCandidates(database: LocalDatabase, projectId: string): LocalCandidate[] {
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
  const localCandidates = [
    ...listQueuedCandidates(database, projectId),
    ...listDraftCandidates(database, projectId),
  ]
    .map(candidate => ({
      ...candidate,
      processKey: getNameKey(candidate.processName),
      teamKey: getNameKey(candidate.teamName),
    }))
    .filter(candidate => processKey === undefined || candidate.processKey === processKey);
  return [...listServerCandidates(database, projectId, processKey), ...localCandidates].filter(
    candidate => candidate.processKey !== '',
  );
}
