import { eq, inArray, sql } from 'drizzle-orm';

import type { Change } from '../../domain/models';
import type { LocalDatabase } from '../database/LocalDatabase';
import {
  drawingTable,
  logEntryTable,
  lostCopyTable,
  recordDocumentTable,
} from '../database/schema';

type CopyData = NonNullable<Change['data']>;

/** Presumes the project's evidence lost. The resync then releases each copy that the server has. */
export function retainCopiesAsLost(database: LocalDatabase, projectId: string): void {
  const { id, data } = recordDocumentTable;
  const records = database
    .select({
      id,
      projectId: recordDocumentTable.projectId,
      entity: sql<'record'>`'record'`.as('entity'),
      data,
    })
    .from(recordDocumentTable)
    .where(eq(recordDocumentTable.projectId, projectId));
  database.insert(lostCopyTable).select(records).onConflictDoNothing().run();

  const retainCopy = (entity: Change['entity'], copy: CopyData): void => {
    database
      .insert(lostCopyTable)
      .values({ id: copy.id, projectId, entity, data: copy })
      .onConflictDoNothing()
      .run();
  };
  for (const entry of database
    .select()
    .from(logEntryTable)
    .where(eq(logEntryTable.projectId, projectId))
    .all())
    retainCopy('logEntry', entry);
  for (const drawing of database
    .select()
    .from(drawingTable)
    .where(eq(drawingTable.projectId, projectId))
    .all())
    retainCopy('drawing', drawing);
}

function containsCopy(serverData: CopyData, copy: CopyData): boolean {
  if ('serialNo' in serverData && 'serialNo' in copy) {
    return serverData.actions.some(action => action.id === copy.actions.at(-1)?.id);
  }
  return !('version' in serverData && 'version' in copy) || serverData.version >= copy.version;
}

export function releaseLostCopies(database: LocalDatabase, changes: Change[]): void {
  const serverDataById = new Map(changes.map(change => [change.id, change.data]));
  const copies = database
    .select()
    .from(lostCopyTable)
    .where(inArray(lostCopyTable.id, [...serverDataById.keys()]))
    .all();
  for (const copy of copies) {
    const serverData = serverDataById.get(copy.id);
    if (serverData && containsCopy(serverData, copy.data)) {
      database.delete(lostCopyTable).where(eq(lostCopyTable.id, copy.id)).run();
    }
  }
}
