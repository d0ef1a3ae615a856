import { and, asc, eq, notInArray, type SQL, sql } from 'drizzle-orm';

import type { RoadProject } from '../../../shared/domain/models';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import {
  outboxTable,
  type RecordSummary,
  recordSummaryTable,
} from '../../../shared/infrastructure/database/schema';
import { createAwaitingCondition } from '../../records';

export type AwaitingRecord = Pick<
  RecordSummary,
  'id' | 'type' | 'status' | 'dueAt' | 'requestedFor'
>;

/** Matches the project's records on which the user must act, less those with a queued action. */
export function createActionableCondition(
  database: LocalDatabase,
  project: RoadProject,
  userId: string,
): SQL | undefined {
  if (project.archived || project.role === 'admin') return sql`false`;
  const queuedIds = database
    .select({ id: outboxTable.entityId })
    .from(outboxTable)
    .where(eq(outboxTable.state, 'pending'));
  return and(
    eq(recordSummaryTable.projectId, project.id),
    createAwaitingCondition(project.role, userId),
    notInArray(recordSummaryTable.id, queuedIds),
  );
}

/** Returns the records on which the user must act, oldest first. A negative `limit` means all. */
export function listAwaitingRecords(
  database: LocalDatabase,
  project: RoadProject,
  userId: string,
  limit = -1,
): AwaitingRecord[] {
  const { id, type, status, dueAt, requestedFor, statusChangedAt } = recordSummaryTable;
  return database
    .select({ id, type, status, dueAt, requestedFor })
    .from(recordSummaryTable)
    .where(createActionableCondition(database, project, userId))
    .orderBy(asc(statusChangedAt))
    .limit(limit)
    .all();
}
