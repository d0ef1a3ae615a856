import { and, asc, eq, inArray, notInArray, sql } from 'drizzle-orm';

import type { LocalDatabase } from '../database/LocalDatabase';
import { outboxTable, projectTable } from '../database/schema';
import type { ScheduledItem } from './retrySchedule';

interface PendingItem extends ScheduledItem {
  /** The patrol or standby that a queued instruction was raised from. */
  sourceRecordId: string | null;
}

function listPendingItems(database: LocalDatabase): PendingItem[] {
  const { id, projectId, entity, entityId, attempts, nextAttemptAtMs, payload } = outboxTable;
  const sourceRecordId = sql<
    string | null
  >`json_extract(${payload}, '$.content.extra.sourceRecordId')`;
  return database
    .select({ id, projectId, entity, entityId, attempts, nextAttemptAtMs, sourceRecordId })
    .from(outboxTable)
    .where(eq(outboxTable.state, 'pending'))
    .orderBy(asc(outboxTable.sequence))
    .all();
}

/** Returns the projects whose creation is queued, or refused and awaiting a correction. */
function listUncreatedProjectIds(database: LocalDatabase): string[] {
  const createdIds = database.select({ id: projectTable.id }).from(projectTable);
  return database
    .select({ projectId: outboxTable.projectId })
    .from(outboxTable)
    .where(
      and(
        eq(outboxTable.entity, 'project'),
        inArray(outboxTable.state, ['pending', 'failed']),
        notInArray(outboxTable.projectId, createdIds),
      ),
    )
    .all()
    .map(row => row.projectId);
}

/** A member, work item or drawing revision may depend on an earlier one of its kind. */
function getQueueKey({ entity, entityId, projectId }: ScheduledItem): string {
  const isOrderedPerProject = entity === 'member' || entity === 'workItem' || entity === 'drawing';
  return `${entity}:${isOrderedPerProject ? projectId : entityId}`;
}

/** Returns the pending items, oldest first, that depend on no other item in the outbox. */
export function listUnblockedItems(database: LocalDatabase): ScheduledItem[] {
  const uncreatedProjectIds = listUncreatedProjectIds(database);
  const occupiedKeys = new Set<string>();
  return listPendingItems(database).filter(item => {
    const queueKey = getQueueKey(item);
    const dependencyKeys = [queueKey, `project:${item.projectId}`, `record:${item.sourceRecordId}`];
    const lacksProject = item.entity !== 'project' && uncreatedProjectIds.includes(item.projectId);
    const isBlocked = lacksProject || dependencyKeys.some(key => occupiedKeys.has(key));
    occupiedKeys.add(queueKey);
    return !isBlocked;
  });
}
