import { and, count, desc, eq, inArray, not, type SQL, sql } from 'drizzle-orm';

import type { WorkItem } from '../../../shared/domain/models';
import { OPEN_STATUSES } from '../../../shared/domain/recordFields';
import { MAIN_ALIGNMENTS } from '../../../shared/domain/stakes';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import {
  type RecordSummary,
  recordSummaryTable,
  workItemTable,
} from '../../../shared/infrastructure/database/schema';
import { selectSubtreeIds, sortWorkItems } from '../../work-items';
import type { RouteLine } from '../domain/routeLines';
import type { MeterRange } from '../domain/stripSegments';
import type { RecordCount } from '../domain/workItemProgress';
import { createAbandonedCondition } from './abandonedCondition';
import { createLeafCondition, createLineCondition, createOverlapCondition } from './lineConditions';

const MAX_SETTLED_RECORD_COUNT = 5;

export interface StakeContents {
  workItems: (WorkItem & MeterRange)[];
  openRecords: RecordSummary[];
  /** The latest few that need no further action. */
  settledRecords: RecordSummary[];
}

export function createSubtreeCondition({ projectId, id }: WorkItem): SQL {
  return inArray(recordSummaryTable.workItemId, selectSubtreeIds(projectId, id));
}

/** Counts the records of a work item and its descendants by type and status. */
export function listRecordCounts(database: LocalDatabase, workItem: WorkItem): RecordCount[] {
  const { status, type } = recordSummaryTable;
  return database
    .select({ type, status, recordCount: count() })
    .from(recordSummaryTable)
    .where(and(createSubtreeCondition(workItem), not(createAbandonedCondition(workItem.projectId))))
    .groupBy(status, type)
    .all();
}

function listWorkItemsInRange(
  database: LocalDatabase,
  line: RouteLine,
  range: MeterRange,
): StakeContents['workItems'] {
  const { alignment, id, projectId } = workItemTable;
  const isOnLine = line.ramp ? createLineCondition(id, line) : inArray(alignment, MAIN_ALIGNMENTS);
  const condition = and(
    eq(projectId, line.projectId),
    isOnLine,
    createOverlapCondition(workItemTable, range),
    createLeafCondition(line.projectId),
  );
  return sortWorkItems(database.select().from(workItemTable).where(condition).all());
}

export function getStakeContents(
  database: LocalDatabase,
  line: RouteLine,
  range: MeterRange,
): StakeContents {
  const { id, projectId, status, statusChangedAt, workItemId } = recordSummaryTable;
  const isOpen = sql`${inArray(status, OPEN_STATUSES)} and not ${createAbandonedCondition(line.projectId)}`;
  const matches = database
    .select({ id, isOpen: isOpen.mapWith(Boolean) })
    .from(recordSummaryTable)
    .where(
      and(
        eq(projectId, line.projectId),
        createOverlapCondition(recordSummaryTable, range),
        createLineCondition(workItemId, line),
      ),
    )
    .orderBy(desc(statusChangedAt))
    .all();
  const listSummaries = (rows: typeof matches): RecordSummary[] =>
    database
      .select()
      .from(recordSummaryTable)
      .where(
        inArray(
          id,
          rows.map(row => row.id),
        ),
      )
      .orderBy(desc(statusChangedAt))
      .all();

  return {
    workItems: listWorkItemsInRange(database, line, range),
    openRecords: listSummaries(matches.filter(row => row.isOpen)),
    settledRecords: listSummaries(
      matches.filter(row => !row.isOpen).slice(0, MAX_SETTLED_RECORD_COUNT),
    ),
  };
}
