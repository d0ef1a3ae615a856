import { and, countDistinct, eq, inArray, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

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
  type CellRange,
  createStripSegments,
  getLengthMeters,
  getOpenState,
  type MeterRange,
  type StateRange,
  type StripSegment,
} from '../domain/stripSegments';
import {
  createLineCondition,
  createOverlapCondition,
  createUnitLeafCondition,
} from './lineConditions';
import { createOpenCondition } from './recordConditions';

interface UnitStrip {
  segments: StripSegment[];
  itemCount: number;
  /** The work items that have approved work. */
  approvedCount: number;
}

/** Selected as distinct values, these keep a result small however many rows match. */
function selectCellRange(
  table: Record<keyof MeterRange, SQLiteColumn>,
  line: RouteLine,
): Record<keyof CellRange, SQL<number>> {
  const selectCellIndex = (meters: SQLiteColumn): SQL<number> =>
    sql<number>`cast((${meters} - ${line.fromMeters}) * ${CELL_COUNT} / ${getLengthMeters(line)} as integer)`;
  return {
    firstCellIndex: selectCellIndex(table.fromMeters),
    lastCellIndex: selectCellIndex(table.toMeters),
  };
}

function listRecordRanges(database: LocalDatabase, line: RouteLine, unitId?: string): StateRange[] {
  const createScope = (
    table: typeof approvedRangeTable | typeof recordSummaryTable,
  ): SQL | undefined =>
    and(
      unitId
        ? inArray(table.workItemId, selectSubtreeIds(line.projectId, unitId))
        : eq(table.projectId, line.projectId),
      createLineCondition(table.workItemId, line),
      // As a negation, this keeps SQLite off the index of stakes, which would match every record.
      sql`not (${table.toMeters} < ${line.fromMeters} or ${table.fromMeters} > ${line.toMeters})`,
    );
  const { status } = recordSummaryTable;
  const approvedRanges = database
    .selectDistinct(selectCellRange(approvedRangeTable, line))
    .from(approvedRangeTable)
    .where(createScope(approvedRangeTable))
    .all();
  const openRanges = database
    .selectDistinct({ ...selectCellRange(recordSummaryTable, line), status })
    .from(recordSummaryTable)
    .where(and(createScope(recordSummaryTable), createOpenCondition(line.projectId)))
    .all();
  return [
    ...approvedRanges.map<StateRange>(range => ({ ...range, state: 'approved' })),
    ...openRanges.map(range => ({ ...range, state: getOpenState(range.status) })),
  ];
}

export function getLineSegments(database: LocalDatabase, line: RouteLine): StripSegment[] {
  return createStripSegments([
    { firstCellIndex: 0, lastCellIndex: CELL_COUNT - 1, state: 'notStarted' },
    ...listRecordRanges(database, line),
  ]);
}

export function getUnitStrip(database: LocalDatabase, line: RouteLine, unitId: string): UnitStrip {
  const isUnitLeaf = createUnitLeafCondition(line, unitId);
  const itemRanges = database
    .selectDistinct(selectCellRange(workItemTable, line))
    .from(workItemTable)
    .where(and(isUnitLeaf, createOverlapCondition(workItemTable, line)))
    .all()
    .map<StateRange>(range => ({ ...range, state: 'notStarted' }));
  const counts = database
    .select({
      itemCount: countDistinct(workItemTable.id),
      approvedCount: countDistinct(approvedRangeTable.workItemId),
    })
    .from(workItemTable)
    .leftJoin(approvedRangeTable, eq(approvedRangeTable.workItemId, workItemTable.id))
    .where(isUnitLeaf)
    .get();
  const segments = createStripSegments([
    ...itemRanges,
    ...listRecordRanges(database, line, unitId),
  ]);
  return { segments, itemCount: 0, approvedCount: 0, ...counts };
}
