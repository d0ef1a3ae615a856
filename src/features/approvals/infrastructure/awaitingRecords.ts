import { and, asc, eq } from 'drizzle-orm';

import type { RoadProject } from '../../../shared/domain/models';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import {
  type RecordSummary,
  recordSummaryTable,
} from '../../../shared/infrastructure/database/schema/recordTables';
import { listOutboxHeaders } from '../../../shared/infrastructure/outbox/outboxStore';
import { createAwaitingCondition } from '../../records';

export type AwaitingRecord = Pick<
  RecordSummary,
  'id' | 'type' | 'status' | 'dueAt' | 'requestedFor'
>;

/** Returns the records on which the user must act, oldest first, less those with a queued action. */
export function listAwaitingRecords(
  database: LocalDatabase,
  project: RoadProject,
  userId: string,
): AwaitingRecord[] {
  if (project.archived || project.role === 'admin') return [];

  const queuedItems = listOutboxHeaders(database, {
    projectId: project.id,
    entity: 'record',
    states: ['pending'],
  });
  const queuedIds = new Set(queuedItems.map(item => item.entityId));
  const { id, type, status, dueAt, requestedFor, projectId, statusChangedAt } = recordSummaryTable;
  return database
    .select({ id, type, status, dueAt, requestedFor })
    .from(recordSummaryTable)
    .where(and(eq(projectId, project.id), createAwaitingCondition(project.role, userId)))
    .orderBy(asc(statusChangedAt))
    .all()
    .filter(record => !queuedIds.has(record.id));
}
