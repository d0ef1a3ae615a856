import { and, count, eq, inArray, max, min, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { OPEN_STATUSES } from '../../../shared/domain/recordFields';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import {
  approvedRangeTable,
  recordSummaryTable,
  workItemTable,
} from '../../../shared/infrastructure/database/schema';
import { selectSubtreeIds } from '../../work-items';
import type { RouteLine } from '../domain/routeLines';
import {
  CELL_COUNT,
  createStripSegments,
  getLengthMeters,
  getOpenState,
  type StateRange,
  type StripSegment,
  type StripState,
} from '../domain/stripSegments';
import { createLeafCondition, createLineCondition } from './lineConditions';

type RangeTable = typeof approvedRangeTable | typeof recordSummaryTable | typeof workItemTable;

export interface UnitStrip {
  segments: StripSegment[];
  itemCount: number;
  /** The work items that have approved work. */
  approvedCount: number;
}

/** Returns one range per starting cell, so the result is small however many rows match. */
function listRanges(
  database: LocalDatabase,
  line: RouteLine,
  table: RangeTable,
  state: StripState,
  condition: SQL | undefined,
): StateRange[] {
  const cellIndex = sql`cast((${table.fromMeters} - ${line.fromMeters}) * ${CELL_COUNT} / ${getLengthMeters(line)} as integer)`;
  return database
    .select({
      fromMeters: min(table.fromMeters).mapWith(Number),
      toMeters: max(table.toMeters).mapWith(Number),
    })
    .from(table)
    .where(condition)
    .groupBy(cellIndex)
    .all()
    .map(range => ({ ...range, state }));
}

function listRecordRanges(database: LocalDatabase, line: RouteLine, unitId?: string): StateRange[] {
  const createScope = (table: Record<'projectId' | 'workItemId', SQLiteColumn>): SQL | undefined =>
    and(
      unitId
        ? inArray(table.workItemId, selectSubtreeIds(line.projectId, unitId))
        : eq(table.projectId, line.projectId),
      createLineCondition(table.workItemId, line),
    );
  return [
    ...listRanges(database, line, approvedRangeTable, 'approved', createScope(approvedRangeTable)),
    ...OPEN_STATUSES.flatMap(status =>
      listRanges(
        database,
        line,
        recordSummaryTable,
        getOpenState(status),
        and(createScope(recordSummaryTable), eq(recordSummaryTable.status, status)),
      ),
    ),
  ];
}

export function getLineSegments(database: LocalDatabase, line: RouteLine): StripSegment[] {
  return createStripSegments(
    [{ ...line, state: 'notStarted' }, ...listRecordRanges(database, line)],
    line,
  );
}

export function getUnitStrip(database: LocalDatabase, line: RouteLine, unitId: string): UnitStrip {
  const isUnitLeaf = and(
    inArray(workItemTable.id, selectSubtreeIds(line.projectId, unitId)),
    createLineCondition(workItemTable.id, line),
    createLeafCondition(),
  );
  const ranges = [
    ...listRanges(database, line, workItemTable, 'notStarted', isUnitLeaf),
    ...listRecordRanges(database, line, unitId),
  ];
  const counts = database
    .select({ itemCount: count(), approvedCount: count(approvedRangeTable.workItemId) })
    .from(workItemTable)
    .leftJoin(approvedRangeTable, eq(approvedRangeTable.workItemId, workItemTable.id))
    .where(isUnitLeaf)
    .get();
  return { segments: createStripSegments(ranges, line), itemCount: 0, approvedCount: 0, ...counts };
}
