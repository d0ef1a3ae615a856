import { and, asc, eq, inArray, notInArray, sql } from 'drizzle-orm';

import type { LocalDatabase } from '../database/LocalDatabase';
import { outboxTable, projectTable } from '../database/schema';
import { linkedRecordIdColumn } from './linkedSubmissions';
import type { ScheduledItem } from './retrySchedule';

export interface PendingItem extends ScheduledItem {
  linkedRecordId: string | null;
  hasFiles: boolean;
  isArchived: boolean;
}

function listPendingItems(database: LocalDatabase): PendingItem[] {
  const { id, projectId, entity, entityId, attempts, nextAttemptAtMs, payload } = outboxTable;
  return database
    .select({
      id,
      projectId,
      entity,
      entityId,
      attempts,
      nextAttemptAtMs,
      linkedRecordId: linkedRecordIdColumn,
      hasFiles: sql`json_extract(${payload}, '$.files[0]') is not null`.mapWith(Boolean),
      isArchived: sql`json_extract(${payload}, '$.data.archived') is 1`.mapWith(Boolean),
    })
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
export function listUnblockedItems(database: LocalDatabase): PendingItem[] {
  const uncreatedProjectIds = listUncreatedProjectIds(database);
  const blockedKeys = new Set<string>();
  const pendingProjectIds = new Set<string>();
  return listPendingItems(database).filter(item => {
    const queueKey = getQueueKey(item);
    const dependencyKeys = [queueKey, `project:${item.projectId}`, `record:${item.linkedRecordId}`];
    // An archived project would refuse the writes that were queued before its archiving.
    const isBlockedByProject =
      item.entity === 'project'
        ? item.isArchived && pendingProjectIds.has(item.projectId)
        : uncreatedProjectIds.includes(item.projectId);
    const isBlocked = isBlockedByProject || dependencyKeys.some(key => blockedKeys.has(key));
    blockedKeys.add(queueKey);
    pendingProjectIds.add(item.projectId);
    return !isBlocked;
  });
}
