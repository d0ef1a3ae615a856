import { and, count, eq, inArray, isNotNull, type SQL, sql } from 'drizzle-orm';

import type { Change } from '../../domain/models';
import type { LocalDatabase } from '../database/LocalDatabase';
import {
  lostCopyTable,
  pullStateTable,
  recordDocumentTable,
  unverifiedWriteTable,
} from '../database/schema';

type CopyData = NonNullable<Change['data']>;

type UnverifiedWrite = typeof unverifiedWriteTable.$inferSelect;

const EVIDENCE_ENTITIES: Change['entity'][] = ['record', 'logEntry', 'drawing'];

/** Until a resync completes, the table also holds copies that the server still has. */
export function createLossCondition(database: LocalDatabase): SQL {
  const resyncedProjectIds = database
    .select({ projectId: pullStateTable.projectId })
    .from(pullStateTable)
    .where(and(isNotNull(pullStateTable.completedAt), eq(pullStateTable.remainingCount, 0)));
  return inArray(lostCopyTable.projectId, resyncedProjectIds);
}

export function countLostCopies(
  database: LocalDatabase,
  { isAcknowledged }: { isAcknowledged: boolean },
): number {
  const row = database
    .select({ copyCount: count() })
    .from(lostCopyTable)
    .where(and(createLossCondition(database), eq(lostCopyTable.isAcknowledged, isAcknowledged)))
    .get();
  return row?.copyCount ?? 0;
}

export function listUnverifiedWrites(
  database: LocalDatabase,
  projectId: string,
): UnverifiedWrite[] {
  return database
    .select()
    .from(unverifiedWriteTable)
    .where(eq(unverifiedWriteTable.projectId, projectId))
    .all();
}

export function retainCopy(database: LocalDatabase, copy: typeof lostCopyTable.$inferInsert): void {
  database.insert(lostCopyTable).values(copy).onConflictDoNothing().run();
}

export function retainUnverifiedWrites(database: LocalDatabase, projectId: string): void {
  for (const write of listUnverifiedWrites(database, projectId)) {
    if (EVIDENCE_ENTITIES.includes(write.entity)) retainCopy(database, write);
  }
}

export function retainRecords(database: LocalDatabase, ids: string[]): void {
  const { id, projectId, data } = recordDocumentTable;
  const records = database
    .select({
      id,
      projectId,
      entity: sql<'record'>`'record'`.as('entity'),
      data,
      isAcknowledged: sql<boolean>`false`.as('is_acknowledged'),
    })
    .from(recordDocumentTable)
    .where(inArray(id, ids));
  database.insert(lostCopyTable).select(records).onConflictDoNothing().run();
}

function containsCopy(serverData: CopyData, copy: CopyData): boolean {
  if ('serialNo' in serverData && 'serialNo' in copy) {
    return serverData.actions.some(action => action.id === copy.actions.at(-1)?.id);
  }
  return !('version' in serverData && 'version' in copy) || serverData.version >= copy.version;
}

/** Versions repeat after a restore, so a later edit reaches the lost version without its text. */
function lacksLogText(serverData: CopyData, copy: CopyData): boolean {
  if (!('activities' in serverData && 'activities' in copy)) return false;
  return (['activities', 'problems', 'actions'] as const).some(key =>
    copy[key].split('\n').some(line => !serverData[key].includes(line.trim())),
  );
}

function isConfirmedLost(database: LocalDatabase, id: string): boolean {
  const condition = and(eq(lostCopyTable.id, id), createLossCondition(database));
  return (
    database.select({ id: lostCopyTable.id }).from(lostCopyTable).where(condition).get() !==
    undefined
  );
}

/** Deletes the lost copies and unverified writes that `changes` prove to be on the server. */
export function releaseVerifiedCopies(database: LocalDatabase, changes: Change[]): void {
  const serverDataById = new Map(changes.map(change => [change.id, change.data]));
  for (const table of [lostCopyTable, unverifiedWriteTable]) {
    const copies = database
      .select({ id: table.id, entity: table.entity, data: table.data })
      .from(table)
      .where(inArray(table.id, [...serverDataById.keys()]))
      .all();
    for (const { id, entity, data } of copies) {
      const serverData = serverDataById.get(id);
      // Evidence cannot be deleted, so only a deletion of anything else follows from the copy.
      const isVerified = serverData
        ? containsCopy(serverData, data)
        : !EVIDENCE_ENTITIES.includes(entity);
      const isStillLost =
        table === lostCopyTable &&
        serverData &&
        lacksLogText(serverData, data) &&
        isConfirmedLost(database, id);
      if (isVerified && !isStillLost) database.delete(table).where(eq(table.id, id)).run();
    }
  }
}
