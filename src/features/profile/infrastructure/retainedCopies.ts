import { and, count, eq, inArray, isNotNull, type SQL } from 'drizzle-orm';

import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import { lostCopyTable, pullStateTable } from '../../../shared/infrastructure/database/schema';
import type { RetainedCopy } from '../domain/retainedCopy';

/** Until a resync completes, the table also holds copies that the server still has. */
function createLossCondition(database: LocalDatabase): SQL {
  const resyncedProjectIds = database
    .select({ projectId: pullStateTable.projectId })
    .from(pullStateTable)
    .where(and(isNotNull(pullStateTable.completedAt), eq(pullStateTable.remainingCount, 0)));
  return inArray(lostCopyTable.projectId, resyncedProjectIds);
}

export function countRetainedCopies(database: LocalDatabase): number {
  const row = database
    .select({ copyCount: count() })
    .from(lostCopyTable)
    .where(createLossCondition(database))
    .get();
  return row?.copyCount ?? 0;
}

export function listRetainedCopies(database: LocalDatabase, limit: number): RetainedCopy[] {
  return database
    .select()
    .from(lostCopyTable)
    .where(createLossCondition(database))
    .limit(limit)
    .all() as RetainedCopy[];
}

export function findRetainedCopy(database: LocalDatabase, id: string): RetainedCopy | null {
  const row = database.select().from(lostCopyTable).where(eq(lostCopyTable.id, id)).get();
  return (row as RetainedCopy | undefined) ?? null;
}

export function deleteRetainedCopy(database: LocalDatabase, id: string): void {
  database.delete(lostCopyTable).where(eq(lostCopyTable.id, id)).run();
}
