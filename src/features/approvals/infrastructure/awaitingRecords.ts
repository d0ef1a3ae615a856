import { and, asc, eq, inArray, ne, or, type SQL } from 'drizzle-orm';

import type { RoadProject } from '../../../shared/domain/models';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import {
  type RecordSummary,
  recordSummaryTable,
} from '../../../shared/infrastructure/database/schema/recordTables';
import { listOutboxHeaders } from '../../../shared/infrastructure/outbox/outboxStore';

export type AwaitingRecord = Pick<
  RecordSummary,
  'id' | 'type' | 'status' | 'dueAt' | 'requestedFor'
>;

function createAwaitingCondition(
  role: 'contractor' | 'supervisor',
  userId: string,
): SQL | undefined {
  const { createdBy, lastActorId, status } = recordSummaryTable;
  if (role === 'contractor') {
    return and(
      inArray(status, ['issued', 'returned']),
      or(ne(status, 'returned'), eq(createdBy, userId)),
    );
  }
  // Nobody decides on a submission or a reply that they wrote as a contractor.
  return and(inArray(status, ['submitted', 'replied']), ne(lastActorId, userId));
}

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
