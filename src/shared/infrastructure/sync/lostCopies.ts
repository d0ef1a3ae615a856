import { eq, inArray, sql } from 'drizzle-orm';

import type { Change } from '../../domain/models';
import type { LocalDatabase } from '../database/LocalDatabase';
import { lostCopyTable, recordDocumentTable, unverifiedWriteTable } from '../database/schema';

type CopyData = NonNullable<Change['data']>;

type UnverifiedWrite = typeof unverifiedWriteTable.$inferSelect;

const EVIDENCE_ENTITIES: Change['entity'][] = ['record', 'logEntry', 'drawing'];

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
    .select({ id, projectId, entity: sql<'record'>`'record'`.as('entity'), data })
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
      if (isVerified) database.delete(table).where(eq(table.id, id)).run();
    }
  }
}
