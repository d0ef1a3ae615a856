import { eq, lte } from 'drizzle-orm';

import type { Change, RoadProject } from '../../domain/models';
import { getStakeMeters } from '../../domain/stakes';
import type { LocalDatabase } from '../database/LocalDatabase';
import {
  approvedRangeTable,
  briefedWorkerTable,
  drawingTable,
  logEntryTable,
  memberTable,
  projectTable,
  recordActionTable,
  recordDocumentTable,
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

function applyResourceChange(database: LocalDatabase, change: ResourceChange): void {
  const table = RESOURCE_TABLES[change.entity];
  if (change.data === null) {
    database.delete(table).where(eq(table.id, change.id)).run();
    return;
  }
  const row =
    change.entity === 'workItem'
      ? {
          ...change.data,
          fromMeters: getStakeMeters(change.data.stakeFrom),
          toMeters: getStakeMeters(change.data.stakeTo),
        }
      : change.data;
  // A page of a pull can be older than the response to a push that overtook it.
  const setWhere =
    'version' in table && 'version' in row ? lte(table.version, row.version) : undefined;
  database
    .insert(table)
    .values(row)
    .onConflictDoUpdate({ target: table.id, set: row, setWhere })
    .run();
}

/** Writes server copies only. Call it inside a transaction. */
export function applyChanges(database: LocalDatabase, changes: Change[]): void {
  const records = changes.flatMap(change =>
    change.entity === 'record' && change.data ? [change.data] : [],
  );
  if (records.length > 0) storeRecords(database, records);
  for (const change of changes) {
    if (change.entity !== 'record') applyResourceChange(database, change);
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

export function deleteServerCopies(database: LocalDatabase, projectId: string): void {
  const tables = [
    ...Object.values(RESOURCE_TABLES),
    recordSummaryTable,
    recordDocumentTable,
    recordActionTable,
    briefedWorkerTable,
    approvedRangeTable,
  ];
  for (const table of tables) database.delete(table).where(eq(table.projectId, projectId)).run();
}
