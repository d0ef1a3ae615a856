import { and, asc, count, eq, ne, type SQL } from 'drizzle-orm';

import type { RecordType, RoadProject } from '../../../shared/domain/models';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import {
  type RecordSummary,
  recordSummaryTable,
} from '../../../shared/infrastructure/database/schema/recordTables';
import { findMemberByUserId } from '../../members';
import { RECORD_TYPES } from '../../records';
import { createActionableCondition } from './awaitingRecords';

const isSubmittedCondition = eq(recordSummaryTable.status, 'submitted');

export interface QueueEntry extends RecordSummary {
  submitterName: string;
}

interface TypeCount {
  type: RecordType;
  count: number;
}

export interface QueuePage {
  entries: QueueEntry[];
  totalCount: number;
  /** The types that have records in the queue. */
  typeCounts: TypeCount[];
  /** The requested filter, or null when no record of that type is left. */
  appliedType: RecordType | null;
}

function listOldestRecords(
  database: LocalDatabase,
  condition: SQL | undefined,
  limit: number,
): RecordSummary[] {
  return database
    .select()
    .from(recordSummaryTable)
    .where(condition)
    .orderBy(asc(recordSummaryTable.statusChangedAt))
    .limit(limit)
    .all();
}

function countRecordsByType(database: LocalDatabase, condition: SQL | undefined): TypeCount[] {
  return database
    .select({ type: recordSummaryTable.type, count: count() })
    .from(recordSummaryTable)
    .where(condition)
    .groupBy(recordSummaryTable.type)
    .all()
    .sort((first, second) => RECORD_TYPES.indexOf(first.type) - RECORD_TYPES.indexOf(second.type));
}

function addSubmitterNames(
  database: LocalDatabase,
  projectId: string,
  summaries: RecordSummary[],
): QueueEntry[] {
  const submitterIds = [...new Set(summaries.map(summary => summary.lastActorId))];
  const namesById = new Map(
    submitterIds.map(id => [id, findMemberByUserId(database, projectId, id)?.displayName]),
  );
  return summaries.map(summary => ({
    ...summary,
    submitterName: namesById.get(summary.lastActorId) ?? '',
  }));
}

/** Returns, oldest first, what awaits a supervisor. Other roles get everything that is in review. */
export function getQueuePage(
  database: LocalDatabase,
  project: RoadProject,
  userId: string,
  filter: { type: RecordType | null; limit: number },
): QueuePage {
  const condition = and(
    isSubmittedCondition,
    project.role === 'supervisor'
      ? createActionableCondition(database, project, userId)
      : eq(recordSummaryTable.projectId, project.id),
  );
  const typeCounts = countRecordsByType(database, condition);
  const appliedType = typeCounts.find(({ type }) => type === filter.type)?.type ?? null;
  const typeCondition = appliedType ? eq(recordSummaryTable.type, appliedType) : undefined;
  const summaries = listOldestRecords(database, and(condition, typeCondition), filter.limit);
  return {
    entries: addSubmitterNames(database, project.id, summaries),
    totalCount: typeCounts.reduce((total, typeCount) => total + typeCount.count, 0),
    typeCounts,
    appliedType,
  };
}

/** Returns the oldest record other than `recordId` on which the user must act, and their count. */
export function findNextRecord(
  database: LocalDatabase,
  project: RoadProject,
  userId: string,
  recordId: string,
): { record: RecordSummary; remainingCount: number } | null {
  const condition = and(
    createActionableCondition(database, project, userId),
    ne(recordSummaryTable.id, recordId),
  );
  // Replies to verify follow the approval queue.
  const record =
    listOldestRecords(database, and(isSubmittedCondition, condition), 1)[0] ??
    listOldestRecords(database, condition, 1)[0];
  const total = database
    .select({ remainingCount: count() })
    .from(recordSummaryTable)
    .where(condition)
    .get();
  return record && total ? { record, ...total } : null;
}
