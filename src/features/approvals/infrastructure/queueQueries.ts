import { and, asc, eq, inArray } from 'drizzle-orm';

import type { RecordType, RoadProject } from '../../../shared/domain/models';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import {
  type RecordSummary,
  recordSummaryTable,
} from '../../../shared/infrastructure/database/schema/recordTables';
import { findMemberByUserId } from '../../members';
import { findRecordSummary, RECORD_TYPES } from '../../records';
import { listAwaitingRecords } from './awaitingRecords';

export interface QueueEntry extends RecordSummary {
  submitterName: string;
}

export interface QueuePage {
  entries: QueueEntry[];
  totalCount: number;
  /** The types that have records in the queue. */
  typeCounts: { type: RecordType; count: number }[];
  /** The requested filter, or null when no record of that type is left. */
  appliedType: RecordType | null;
}

/** Returns, oldest first, what awaits a supervisor. Other roles get everything that is in review. */
function listQueuedRecords(
  database: LocalDatabase,
  project: RoadProject,
  userId: string,
): Pick<RecordSummary, 'id' | 'type'>[] {
  if (project.role === 'supervisor') {
    return listAwaitingRecords(database, project, userId).filter(
      ({ status }) => status === 'submitted',
    );
  }
  const { id, type, projectId, status, statusChangedAt } = recordSummaryTable;
  return database
    .select({ id, type })
    .from(recordSummaryTable)
    .where(and(eq(projectId, project.id), eq(status, 'submitted')))
    .orderBy(asc(statusChangedAt))
    .all();
}

function listQueueEntries(database: LocalDatabase, projectId: string, ids: string[]): QueueEntry[] {
  const summaries = database
    .select()
    .from(recordSummaryTable)
    .where(inArray(recordSummaryTable.id, ids))
    .orderBy(asc(recordSummaryTable.statusChangedAt))
    .all();
  const submitterIds = [...new Set(summaries.map(summary => summary.lastActorId))];
  const namesById = new Map(
    submitterIds.map(id => [id, findMemberByUserId(database, projectId, id)?.displayName]),
  );
  return summaries.map(summary => ({
    ...summary,
    submitterName: namesById.get(summary.lastActorId) ?? '',
  }));
}

export function getQueuePage(
  database: LocalDatabase,
  project: RoadProject,
  userId: string,
  filter: { type: RecordType | null; limit: number },
): QueuePage {
  const records = listQueuedRecords(database, project, userId);
  const typeCounts = RECORD_TYPES.map(type => ({
    type,
    count: records.filter(record => record.type === type).length,
  })).filter(({ count }) => count > 0);
  const appliedType = typeCounts.find(({ type }) => type === filter.type)?.type ?? null;
  const pageIds = records
    .filter(({ type }) => appliedType === null || type === appliedType)
    .slice(0, filter.limit)
    .map(record => record.id);
  return {
    entries: listQueueEntries(database, project.id, pageIds),
    totalCount: records.length,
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
  const records = listAwaitingRecords(database, project, userId).filter(
    ({ id }) => id !== recordId,
  );
  // Replies to verify follow the approval queue.
  const next = records.find(({ status }) => status === 'submitted') ?? records[0];
  const record = next && findRecordSummary(database, next.id);
  return record ? { record, remainingCount: records.length } : null;
}
