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
type Copy = Pick<typeof lostCopyTable.$inferSelect, 'projectId' | 'entity' | 'data'>;
type UnverifiedWrite = typeof unverifiedWriteTable.$inferSelect;

export interface LossSummary {
  lostCount: number;
  /** False while the user has not opened the list since the latest loss. */
  isAcknowledged: boolean;
}

const EVIDENCE_ENTITIES: Change['entity'][] = ['record', 'logEntry', 'drawing'];

/** Until a resync completes, the table also holds copies that the server still has. */
export function createLossCondition(database: LocalDatabase): SQL {
  const resyncedProjectIds = database
    .select({ projectId: pullStateTable.projectId })
    .from(pullStateTable)
    .where(and(isNotNull(pullStateTable.completedAt), eq(pullStateTable.remainingCount, 0)));
  return inArray(lostCopyTable.projectId, resyncedProjectIds);
}

export function getLossSummary(database: LocalDatabase): LossSummary {
  const groups = database
    .select({ isAcknowledged: lostCopyTable.isAcknowledged, copyCount: count() })
    .from(lostCopyTable)
    .where(createLossCondition(database))
    .groupBy(lostCopyTable.isAcknowledged)
    .all();
  return {
    lostCount: groups.reduce((total, group) => total + group.copyCount, 0),
    isAcknowledged: groups.every(group => group.isAcknowledged),
  };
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

/** Identifies the content of a copy, which `version` cannot, since versions repeat after a restore. */
function getRevision(data: CopyData): string {
  if ('serialNo' in data) return data.actions.at(-1)?.id ?? '';
  return 'updatedAt' in data ? data.updatedAt : '';
}

export function retainCopy(database: LocalDatabase, { projectId, entity, data }: Copy): void {
  database
    .insert(lostCopyTable)
    .values({ id: `${data.id}:${getRevision(data)}`, projectId, entity, entityId: data.id, data })
    .onConflictDoNothing()
    .run();
}

export function retainUnverifiedWrites(database: LocalDatabase, projectId: string): void {
  for (const write of listUnverifiedWrites(database, projectId)) {
    if (EVIDENCE_ENTITIES.includes(write.entity)) retainCopy(database, write);
  }
}

/** Like `retainCopy`, without moving the documents through JavaScript. */
export function retainRecords(database: LocalDatabase, ids: string[]): void {
  const { id, projectId, data } = recordDocumentTable;
  const records = database
    .select({
      id: sql<string>`${id} || ':' || coalesce(json_extract(${data}, '$.actions[#-1].id'), '')`.as(
        'copy_id',
      ),
      projectId,
      entity: sql<'record'>`'record'`.as('entity'),
      entityId: id,
      data,
      isAcknowledged: sql<boolean>`false`.as('is_acknowledged'),
    })
    .from(recordDocumentTable)
    .where(inArray(id, ids));
  database.insert(lostCopyTable).select(records).onConflictDoNothing().run();
}

/** Returns whether `serverData`, which is null after a deletion, is `copy` or a successor of it. */
function containsCopy(serverData: CopyData | null, { entity, data }: Copy): boolean {
  // Evidence cannot be deleted, so only a deletion of anything else follows from the copy.
  if (serverData === null) return !EVIDENCE_ENTITIES.includes(entity);
  if ('serialNo' in serverData && 'serialNo' in data) {
    return serverData.actions.some(action => action.id === data.actions.at(-1)?.id);
  }
  return !('version' in serverData && 'version' in data) || serverData.version >= data.version;
}

/** Versions repeat after a restore, so a later edit reaches the lost version without its text. */
function isLogTextMissing(serverData: CopyData | null, { data }: Copy): boolean {
  if (!(serverData && 'activities' in serverData && 'activities' in data)) return false;
  return (['activities', 'problems', 'actions'] as const).some(key =>
    data[key].split('\n').some(line => !serverData[key].includes(line.trim())),
  );
}

/** Deletes the lost copies and unverified writes that `changes` prove to be on the server. */
export function releaseVerifiedCopies(database: LocalDatabase, changes: Change[]): void {
  const ids = changes.map(change => change.id);
  const getServerData = ({ data }: Copy): CopyData | null =>
    changes.find(change => change.id === data.id)?.data ?? null;

  const writes = database
    .select()
    .from(unverifiedWriteTable)
    .where(inArray(unverifiedWriteTable.id, ids))
    .all();
  for (const write of writes) {
    if (!containsCopy(getServerData(write), write)) continue;
    database.delete(unverifiedWriteTable).where(eq(unverifiedWriteTable.id, write.id)).run();
  }

  const copies = database
    .select()
    .from(lostCopyTable)
    .where(inArray(lostCopyTable.entityId, ids))
    .all();
  for (const copy of copies) {
    const serverData = getServerData(copy);
    if (!containsCopy(serverData, copy) || isLogTextMissing(serverData, copy)) continue;
    database.delete(lostCopyTable).where(eq(lostCopyTable.id, copy.id)).run();
  }
}
