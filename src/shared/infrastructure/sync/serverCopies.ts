import { eq, lte, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Change, RoadProject } from '../../domain/models';
import { getStakeMeters } from '../../domain/stakes';
import { createPlaceholders } from '../database/createPlaceholders';
import type { LocalDatabase } from '../database/LocalDatabase';
import {
  drawingTable,
  logEntryTable,
  memberTable,
  projectTable,
  recordSummaryTable,
  workItemTable,
  workProcessTable,
  workTeamTable,
} from '../database/schema';
import { storeRecords } from './recordCopies';

const RESOURCE_TABLES = {
  member: memberTable,
  workItem: workItemTable,
  workTeam: workTeamTable,
  workProcess: workProcessTable,
  logEntry: logEntryTable,
  drawing: drawingTable,
};

type ResourceChange = Exclude<Change, { entity: 'record' }>;

function createResourceRow(data: NonNullable<ResourceChange['data']>): Record<string, unknown> {
  // A 1.0.0 server, and a response that one stored for a retry, omit this field.
  if ('inviteEmail' in data) return { isInvitationUndeliverable: false, ...data };
  if (!('stakeFrom' in data)) return data;
  return {
    ...data,
    fromMeters: getStakeMeters(data.stakeFrom),
    toMeters: getStakeMeters(data.stakeTo),
  };
}

function applyResourceChanges(
  database: LocalDatabase,
  entity: ResourceChange['entity'],
  changes: ResourceChange[],
): void {
  const table = RESOURCE_TABLES[entity];
  const values = createPlaceholders(table);
  // A page of a pull can be older than the response to a push that overtook it.
  const setWhere = 'version' in table ? lte(table.version, sql.placeholder('version')) : undefined;
  const upsertStatement = database
    .insert<SQLiteTable>(table)
    .values(values)
    .onConflictDoUpdate({ target: table.id, set: values, setWhere })
    .prepare();
  for (const { id, data } of changes) {
    if (data === null) database.delete(table).where(eq(table.id, id)).run();
    else upsertStatement.run(createResourceRow(data));
  }
}

/** Writes server copies only. Call it inside a transaction. */
export function applyChanges(database: LocalDatabase, changes: Change[]): void {
  const records = changes.flatMap(change =>
    change.entity === 'record' && change.data ? [change.data] : [],
  );
  if (records.length > 0) storeRecords(database, records);

  const resourceChanges = changes.filter(change => change.entity !== 'record');
  for (const entity of new Set(resourceChanges.map(change => change.entity))) {
    const entityChanges = resourceChanges.filter(change => change.entity === entity);
    applyResourceChanges(database, entity, entityChanges);
  }
}

export function findStoredVersion(
  database: LocalDatabase,
  entity: Exclude<Change['entity'], 'member' | 'drawing'>,
  id: string,
): number | null {
  const table = entity === 'record' ? recordSummaryTable : RESOURCE_TABLES[entity];
  const row = database.select({ version: table.version }).from(table).where(eq(table.id, id)).get();
  return row?.version ?? null;
}

export function storeProject(database: LocalDatabase, project: RoadProject): void {
  const row = { ...project, isListed: true };
  database
    .insert(projectTable)
    .values(row)
    .onConflictDoUpdate({ target: projectTable.id, set: row })
    .run();
}

export function unlistProject(database: LocalDatabase, projectId: string): void {
  database
    .update(projectTable)
    .set({ isListed: false })
    .where(eq(projectTable.id, projectId))
    .run();
}
