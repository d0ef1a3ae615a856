import { and, count, desc, not, type SQL } from 'drizzle-orm';

import type { WorkItem } from '../../../shared/domain/models';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import { createRecordsInRangeCondition } from '../../../shared/infrastructure/database/recordsInRange';
import {
  type RecordSummary,
  recordSummaryTable,
  workItemTable,
} from '../../../shared/infrastructure/database/schema';
import { sortWorkItems } from '../../work-items';
import type { RouteLine } from '../domain/routeLines';
import type { MeterRange } from '../domain/stripSegments';
import {
  createLineCondition,
  createLineLeafCondition,
  createOverlapCondition,
} from './lineConditions';
import { createOpenCondition } from './recordConditions';

export interface StakeContents {
  workItems: (WorkItem & MeterRange)[];
  openRecords: RecordSummary[];
}

function createRangeCondition(line: RouteLine, range: MeterRange): SQL | undefined {
  return and(
    createRecordsInRangeCondition(line.projectId, range),
    createLineCondition(recordSummaryTable.workItemId, line),
  );
}

export function getStakeContents(
  database: LocalDatabase,
  line: RouteLine,
  range: MeterRange,
): StakeContents {
  const workItems = database
    .select()
    .from(workItemTable)
    .where(and(createLineLeafCondition(line), createOverlapCondition(workItemTable, range)))
    .all();
  const openRecords = database
    .select()
    .from(recordSummaryTable)
    .where(and(createRangeCondition(line, range), createOpenCondition(line.projectId)))
    .orderBy(desc(recordSummaryTable.statusChangedAt))
    .all();
  return { workItems: sortWorkItems(workItems), openRecords };
}

/** Of the records in the range that need no further action, returns the latest `limit`. */
export function getSettledRecords(
  database: LocalDatabase,
  line: RouteLine,
  range: MeterRange,
  limit: number,
): { records: RecordSummary[]; totalCount: number } {
  const isSettled = and(
    createRangeCondition(line, range),
    not(createOpenCondition(line.projectId)),
  );
  const records = database
    .select()
    .from(recordSummaryTable)
    .where(isSettled)
    .orderBy(desc(recordSummaryTable.statusChangedAt))
    .limit(limit)
    .all();
  const total = database
    .select({ rowCount: count() })
    .from(recordSummaryTable)
    .where(isSettled)
    .get();
  return { records, totalCount: total?.rowCount ?? 0 };
}
